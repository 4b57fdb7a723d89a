import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { RECENT_RESULT_COUNT } from '../Constants/limits';
import { selectRecentResults } from '../Redux/selectors';
import { loadRecentResults, runCheck } from '../Redux/thunks/checkThunks';

/** A card's recent results, newest first; loads those that launch did not read. */
export function useConnectionChecks(cardId) {
  const dispatch = useDispatch();
  const results = useSelector(state => selectRecentResults(state, cardId));
  const [hasReadFailed, setHasReadFailed] = useState(false);
  const isComplete = results.length === RECENT_RESULT_COUNT;

  const loadResults = useCallback(async () => {
    const { error } = await dispatch(loadRecentResults(cardId));
    setHasReadFailed(Boolean(error));
  }, [dispatch, cardId]);

  useEffect(() => {
    if (!isComplete) {
      loadResults();
    }
  }, [isComplete, loadResults]);

  return {
    results,
    hasReadFailed: hasReadFailed && !isComplete,
    loadResults,
    startCheck: () => dispatch(runCheck(cardId)),
  };
}
