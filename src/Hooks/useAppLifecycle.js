import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import {
  networkStatusChanged,
  todayUpdated,
} from '../Redux/slices/appStatusSlice';
import { refreshEntitlement } from '../Redux/thunks/entitlementThunks';
import {
  abortRequests,
  cleanUpStorage,
  enterBackground,
  enterForeground,
} from '../Redux/thunks/lifecycleThunks';
import { refreshStaleCards } from '../Redux/thunks/refreshThunks';

function watchNetwork(dispatch, networkStatus) {
  // The launch refresh waits for the first report.
  let wasOnline = null;
  return networkStatus.subscribe(isOnline => {
    dispatch(networkStatusChanged(isOnline));
    if (!isOnline) {
      // The refresh after reconnecting would otherwise join a stalled request.
      dispatch(abortRequests());
    } else if (!wasOnline && AppState.currentState !== 'background') {
      dispatch(refreshStaleCards({ isReconnected: wasOnline === false }));
    }
    wasOnline = isOnline;
  });
}

function watchAppStateAndMidnight(dispatch) {
  let midnightTimer;

  function scheduleMidnightUpdate() {
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(() => {
      dispatch(todayUpdated());
      scheduleMidnightUpdate();
    }, startOfDay(addDays(Date.now(), 1)) - Date.now());
  }

  scheduleMidnightUpdate();
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      // The clock or the time zone may have changed in the background.
      scheduleMidnightUpdate();
      dispatch(enterForeground());
    } else if (appState === 'background') {
      dispatch(enterBackground());
    }
  });

  return () => {
    clearTimeout(midnightTimer);
    subscription.remove();
  };
}

/** Runs the launch work once `store` exists, and follows device events. */
export function useAppLifecycle(store, { billing, networkStatus }) {
  useEffect(() => {
    if (!store) {
      return undefined;
    }
    const { dispatch } = store;
    const unsubscribeFunctions = [
      watchNetwork(dispatch, networkStatus),
      watchAppStateAndMidnight(dispatch),
      billing.subscribe(() => dispatch(refreshEntitlement())),
    ];
    dispatch(refreshEntitlement());
    dispatch(cleanUpStorage());

    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      dispatch(enterBackground());
    };
  }, [store, billing, networkStatus]);
}
