import { fetchBalance } from '../../Api/balanceApi';
import { createFailedReading } from '../../Api/balanceReading';
import { createLimitedFetch } from '../../Api/requestLimiter';
import { FailureReason } from '../../Constants/enums';
import { getBalanceUrl, getKeyOrigin } from '../../Utils/baseUrl';
import { recordSpend } from '../../Utils/spendForecast';
import { getHostname } from '../../Utils/url';
import { readApiKey } from '../savedApiKey';
import {
  selectCard,
  selectCredential,
  selectIsOnline,
  selectSnapshot,
  selectSpendRecord,
} from '../selectors';
import { apiKeyLost, balanceRefreshed } from '../slices/recordsSlice';
import { applyReading, resolveSkippedReading } from '../snapshots';
import { acquireTokenRoute } from './tokenRouteThunks';

/**
 * Resolves to a reading, or to null when `signal` aborted the request before it
 * was sent or the saved key is missing. Without `request.apiKey`, it uses the
 * key saved for `cardId`.
 */
function requestBalance({ cardId, ...request }, { signal, usesTokenRoute }) {
  return async (dispatch, getState, { fetch, keychain, limitRequest }) => {
    if (!selectIsOnline(getState())) {
      return createFailedReading(FailureReason.OFFLINE);
    }
    // A keychain read can take seconds: it holds no slot and no timeout.
    const { apiKey, isLocked } =
      request.apiKey === undefined
        ? await readApiKey(keychain, cardId, getKeyOrigin(request))
        : request;
    if (isLocked) {
      return createFailedReading(FailureReason.KEYCHAIN_LOCKED);
    }
    if (apiKey === null) {
      return null;
    }

    const url = getBalanceUrl(request);
    const host = url ? getHostname(url) : '';
    const options = {
      fetch: createLimitedFetch(fetch, host, limitRequest),
      signal,
      acquireTokenRoute: () =>
        usesTokenRoute && dispatch(acquireTokenRoute(cardId, host)),
    };
    return limitRequest(host, () =>
      signal?.aborted ? null : fetchBalance({ ...request, apiKey }, options),
    );
  };
}

/** Returns the reading as it was stored. */
function storeReading(cardId, fetchedReading) {
  return (dispatch, getState) => {
    const previous = selectSnapshot(getState(), cardId);
    const reading = resolveSkippedReading(previous, fetchedReading);
    const snapshot = applyReading(cardId, previous, reading);
    const isComplete = reading.reason === null;
    const spendRecord = isComplete
      ? recordSpend(selectSpendRecord(getState(), cardId), snapshot)
      : undefined;
    const isQueued = fetchedReading.reason === FailureReason.INTERVAL_SKIPPED;
    dispatch(balanceRefreshed({ snapshot, spendRecord, isQueued }));
    return reading;
  };
}

function fetchAndStoreReading(cardId, signal) {
  return async (dispatch, getState, { enqueueChange }) => {
    // Read after pending changes; a later change aborts `signal`.
    const state = await enqueueChange(getState);
    const credential = selectCredential(state, cardId);
    if (!credential?.hasKey) {
      return null;
    }
    const request = {
      cardId,
      providerKind: selectCard(state, cardId).providerKind,
      baseUrl: credential.baseUrl,
      allowsInsecureHttp: credential.allowsInsecureHttp,
      format: selectSnapshot(state, cardId)?.format,
    };
    const reading = await dispatch(
      requestBalance(request, { signal, usesTokenRoute: true }),
    );
    if (signal.aborted) {
      return null;
    }
    if (!reading) {
      dispatch(apiKeyLost(cardId));
      return null;
    }
    return dispatch(storeReading(cardId, reading));
  };
}

/**
 * Refreshes the card's snapshot. Resolves to the reading, or to null when the
 * card has no key or the refresh was aborted.
 */
export function refreshBalance(cardId) {
  return async (dispatch, getState, { refreshTasks }) =>
    selectCredential(getState(), cardId)?.hasKey
      ? refreshTasks.runTask(cardId, signal =>
          dispatch(fetchAndStoreReading(cardId, signal)),
        )
      : null;
}

/**
 * Resolves to the reading for { cardId, providerKind, baseUrl,
 * allowsInsecureHttp, apiKey } and stores nothing. An undefined `apiKey` uses
 * the saved key; when none is saved for that origin, the reason is KEY_REJECTED.
 */
export function testApiKey(request) {
  return async dispatch => {
    // The token route's one request per interval is left to the refresh after Save.
    const reading = await dispatch(
      requestBalance(request, { usesTokenRoute: false }),
    );
    return reading
      ? resolveSkippedReading(undefined, reading)
      : createFailedReading(FailureReason.KEY_REJECTED);
  };
}
