import {
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useReminderPress } from '../Hooks/useReminderPress';
import { Route } from './routes';

/** Opens the card of a pressed reminder. Returns props for NavigationContainer. */
export function useReminderNavigation() {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  const openCard = useCallback(
    cardId => {
      // The card's own detail or editor may be open already.
      if (navigationRef.getCurrentRoute().params?.cardId !== cardId) {
        // A push leaves an editor with unsaved changes mounted underneath.
        navigationRef.dispatch(
          StackActions.push(Route.CARD_DETAIL, { cardId }),
        );
      }
    },
    [navigationRef],
  );
  useReminderPress(openCard, isReady);

  return { ref: navigationRef, onReady: () => setIsReady(true) };
}
