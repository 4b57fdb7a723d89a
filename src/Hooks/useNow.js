import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 60 * 1000;

/** The current time. Re-renders its caller each minute and on foreground. */
export function useNow() {
  const [, setTickCount] = useState(0);

  useEffect(() => {
    const handleTick = () => setTickCount(count => count + 1);
    const timer = setInterval(handleTick, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', handleTick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return new Date();
}
