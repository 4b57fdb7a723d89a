import { useWindowDimensions } from 'react-native';
import SafeAreaProvider from '../fakes/SafeAreaProvider';

const PHONE_WITHOUT_NOTCH_MAX_HEIGHT = 700;
const STATUS_BAR_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** For the frameless preview, where the window is the phone's screen. */
export default function WindowSafeAreaProvider({ children }) {
  const { width, height } = useWindowDimensions();
  const hasNotch = height > PHONE_WITHOUT_NOTCH_MAX_HEIGHT;

  return (
    <SafeAreaProvider
      frame={{ x: 0, y: 0, width, height }}
      insets={hasNotch ? undefined : STATUS_BAR_INSETS}
    >
      {children}
    </SafeAreaProvider>
  );
}
