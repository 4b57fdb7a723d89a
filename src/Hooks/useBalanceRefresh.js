import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectSnapshot } from '../Redux/selectors';
import { refreshBalance } from '../Redux/thunks/balanceThunks';

/**
 * lastReading is the result of this caller's last refresh. It is null during a
 * refresh, and once something else has changed the card's snapshot.
 */
export function useBalanceRefresh(cardId) {
  const { dispatch, getState } = useStore();
  const snapshot = useSelector(state => selectSnapshot(state, cardId));
  const [lastRefresh, setLastRefresh] = useState({ reading: null });

  async function startRefresh() {
    setLastRefresh({ reading: null });
    const reading = await dispatch(refreshBalance(cardId));
    setLastRefresh({ reading, snapshot: selectSnapshot(getState(), cardId) });
  }

  return {
    lastReading: lastRefresh.snapshot === snapshot ? lastRefresh.reading : null,
    startRefresh,
  };
}
