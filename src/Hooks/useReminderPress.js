import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { selectCard } from '../Redux/selectors';
import { useDependencies } from './useDependencies';

/**
 * Calls `onPress(cardId)` for each pressed reminder whose card still exists.
 * The press that launched the app is held until `isEnabled`.
 */
export function useReminderPress(onPress, isEnabled) {
  const { notifications } = useDependencies();
  const store = useStore();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return notifications.subscribeToPress(cardId => {
      if (selectCard(store.getState(), cardId)) {
        onPress(cardId);
      }
    });
  }, [notifications, store, onPress, isEnabled]);
}
