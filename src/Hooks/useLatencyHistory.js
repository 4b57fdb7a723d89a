import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectLatestResult } from '../Redux/selectors';
import { readResultsSince } from '../Redux/thunks/checkThunks';
import { summarizeLatency } from '../Utils/latency';
import { useNow } from './useNow';

/**
 * The summarizeLatency result for the last rangeMs, read again after each new
 * result. history is null until the first read ends and after a failed one;
 * during a later read it keeps its previous value, including its range.
 */
export function useLatencyHistory(cardId, rangeMs) {
  const dispatch = useDispatch();
  const latestResult = useSelector(state => selectLatestResult(state, cardId));
  const [lastRead, setLastRead] = useState({});
  const [retryCount, setRetryCount] = useState(0);
  // The end of the current minute: stable between renders, and after every result.
  const endMs =
    (Math.floor(useNow() / millisecondsInMinute) + 1) * millisecondsInMinute;

  useEffect(() => {
    let isCurrent = true;
    dispatch(readResultsSince(cardId, Date.now() - rangeMs))
      .then(
        results => ({ results, rangeMs }),
        () => ({ hasFailed: true }),
      )
      .then(read => isCurrent && setLastRead(read));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, cardId, rangeMs, latestResult, retryCount]);

  const history = useMemo(
    () =>
      lastRead.results
        ? summarizeLatency(lastRead.results, endMs - lastRead.rangeMs, endMs)
        : null,
    [lastRead, endMs],
  );

  return {
    history,
    hasReadFailed: Boolean(lastRead.hasFailed),
    retryRead: () => setRetryCount(count => count + 1),
  };
}
