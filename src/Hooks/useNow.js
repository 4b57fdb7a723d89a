import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current time. Re-renders its caller each minute and on foreground. */
export function useNow() {
  const [, setTickCount] = useState(0);

  useEffect(() => {
    const handleTick = () => setTickCount(count => count + 1);
    const timer = setInterval(handleTick, millisecondsInMinute);
    const subscription = AppState.addEventListener('change', handleTick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return new Date();
}
