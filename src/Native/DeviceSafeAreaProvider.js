import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

/** With initialMetrics, the first frame renders without waiting for insets. */
export default function DeviceSafeAreaProvider({ children }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {children}
    </SafeAreaProvider>
  );
}
