import { fetchBalance } from '../../Api/balanceApi';
import { createLimitedFetch } from '../../Api/requestLimiter';
import { BalanceStatus, FailureReason } from '../../Constants/enums';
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
import { applyReading, createFailedReading } from '../snapshots';

const createNetworkFailure = reason =>
  createFailedReading(BalanceStatus.NETWORK_ERROR, reason);

/**
 * Resolves to a reading, or to null when `signal` aborted the request before it
 * was sent or the saved key is missing. Without `request.apiKey`, it uses the
 * key saved for `cardId`.
 */
function requestBalance({ cardId, ...request }, signal) {
  return async (_dispatch, getState, extraArgument) => {
    const { fetch, guardTokenRoute, keychain, limitRequest } = extraArgument;
    if (!selectIsOnline(getState())) {
      return createNetworkFailure(FailureReason.OFFLINE);
    }
    const url = getBalanceUrl(request);
    const host = url ? getHostname(url) : '';

    return guardTokenRoute(host, request, async tokenRouteRequestedAt => {
      // A keychain read can take seconds: it holds no slot and no timeout.
      const { apiKey, isLocked } =
        request.apiKey === undefined
          ? await readApiKey(keychain, cardId, getKeyOrigin(request))
          : request;
      if (isLocked) {
        return createNetworkFailure(FailureReason.KEYCHAIN_LOCKED);
      }
      return limitRequest(host, () =>
        apiKey === null || signal?.aborted
          ? null
          : fetchBalance(
              { ...request, apiKey, tokenRouteRequestedAt },
              { fetch: createLimitedFetch(fetch, host, limitRequest), signal },
            ),
      );
    });
  };
}

function storeReading(cardId, reading) {
  return (dispatch, getState) => {
    const previous = selectSnapshot(getState(), cardId);
    const snapshot = applyReading(cardId, previous, reading);
    const isComplete = reading.reason === null;
    const spendRecord = isComplete
      ? recordSpend(selectSpendRecord(getState(), cardId), snapshot)
      : undefined;
    dispatch(balanceRefreshed({ snapshot, spendRecord }));
  };
}

/** Refreshes the card's snapshot. Does nothing for a card without a key. */
export function refreshBalance(cardId) {
  return async (dispatch, getState, { enqueueChange, refreshTasks }) => {
    if (!selectCredential(getState(), cardId)?.hasKey) {
      return;
    }
    await refreshTasks.runTask(cardId, async signal => {
      // Read after pending changes; a later change aborts `signal`.
      const state = await enqueueChange(getState);
      const credential = selectCredential(state, cardId);
      if (!credential?.hasKey) {
        return;
      }
      const request = {
        cardId,
        providerKind: selectCard(state, cardId).providerKind,
        baseUrl: credential.baseUrl,
        allowsInsecureHttp: credential.allowsInsecureHttp,
        format: selectSnapshot(state, cardId)?.format,
      };
      const reading = await dispatch(requestBalance(request, signal));
      if (!signal.aborted) {
        dispatch(reading ? storeReading(cardId, reading) : apiKeyLost(cardId));
      }
    });
  };
}

/**
 * Resolves to the reading for { cardId, providerKind, baseUrl,
 * allowsInsecureHttp, apiKey } and stores nothing. An undefined `apiKey` uses
 * the saved key; when none is saved for that origin, the reason is KEY_REJECTED.
 */
export function testApiKey(request) {
  return async dispatch =>
    (await dispatch(requestBalance(request))) ??
    createFailedReading(BalanceStatus.AUTH_ERROR, FailureReason.KEY_REJECTED);
}
