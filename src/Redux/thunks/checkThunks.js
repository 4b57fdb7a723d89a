import { v4 as createUuid } from 'uuid';
import { isIpAddress } from '../../Utils/ipAddress';
import { getHostname, parseHttpUrl } from '../../Utils/url';
import { selectCard, selectCheckConfig, selectIsOnline } from '../selectors';
import {
  olderResultsLoaded,
  resultRecorded,
} from '../slices/recentResultsSlice';

async function measureEndpoint(checkConfig, signal, extraArgument) {
  const { checkConnection, limitRequest } = extraArgument;
  const { cardId, endpointUrl, method, timeoutMs } = checkConfig;
  const { url } = parseHttpUrl(endpointUrl);
  const host = url ? getHostname(url) : '';
  const ip = isIpAddress(host) ? host : null;

  return limitRequest(host, async () => {
    if (signal.aborted) {
      return null;
    }
    const startedAt = new Date().toISOString();
    const measurement = await checkConnection(
      { endpointUrl, method, timeoutMs },
      { signal },
    );
    return { id: createUuid(), cardId, startedAt, ...measurement, host, ip };
  });
}

/** Runs one check and records its result. Does nothing while offline. */
export function runCheck(cardId) {
  return (dispatch, getState, extraArgument) =>
    extraArgument.checkTasks.runTask(cardId, async signal => {
      const { enqueueChange, persistence } = extraArgument;
      // Read after pending changes; a later change aborts `signal`.
      const state = await enqueueChange(getState);
      const checkConfig = selectCheckConfig(state, cardId);
      if (!checkConfig || !selectIsOnline(state)) {
        return;
      }
      const result = await measureEndpoint(checkConfig, signal, extraArgument);
      if (!signal.aborted) {
        dispatch(resultRecorded(result));
        await persistence.appendResult(result);
      }
    });
}

/**
 * Launch reads one day of results per card; this adds earlier days. Resolves to
 * {} or { error: 'storage' }.
 */
export function loadRecentResults(cardId) {
  return async (dispatch, getState, { persistence }) => {
    let results;
    try {
      results = await persistence.readRecentResults(cardId);
    } catch {
      return { error: 'storage' };
    }
    if (results.length > 0 && selectCard(getState(), cardId)) {
      dispatch(olderResultsLoaded({ cardId, results }));
    }
    return {};
  };
}

/** Resolves to results that Redux does not keep; rejects on a failed read. */
export function readResultsSince(cardId, sinceMs) {
  return (_dispatch, _getState, { persistence }) =>
    persistence.readResultsSince(cardId, sinceMs);
}
