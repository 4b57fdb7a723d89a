import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { refreshBalance } from '../Redux/thunks/balanceThunks';

/** lastReading is the result of the last refresh that this caller started, or null. */
export function useBalanceRefresh(cardId) {
  const dispatch = useDispatch();
  const [lastReading, setLastReading] = useState(null);

  async function refresh() {
    setLastReading(null);
    setLastReading((await dispatch(refreshBalance(cardId))) ?? null);
  }

  return { lastReading, refresh };
}
