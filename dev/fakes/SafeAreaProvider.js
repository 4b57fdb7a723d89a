import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const PHONE_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

export default function SafeAreaProvider({
  frame = PHONE_FRAME,
  insets = PHONE_INSETS,
  children,
}) {
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
