import { millisecondsInMinute } from 'date-fns/constants';
import {
  BalanceStatus,
  CheckOutcome,
  FailureReason,
} from '../../Constants/enums';
import {
  selectCheckConfig,
  selectIsOnline,
  selectLatestResult,
  selectOrderedCards,
  selectSettings,
  selectSnapshot,
} from '../selectors';
import { getLastAttemptTime } from '../snapshots';
import { refreshBalance } from './balanceThunks';
import { runCheck } from './checkThunks';

const STALE_AFTER_MS = 15 * millisecondsInMinute;

const CONNECTION_REASONS = [
  FailureReason.OFFLINE,
  FailureReason.TIMEOUT,
  FailureReason.UNREACHABLE,
];
const CONNECTION_OUTCOMES = [CheckOutcome.TIMEOUT, CheckOutcome.UNREACHABLE];

// A time in the future means that the clock moved backwards.
function isStale(timestamp) {
  const ageMs = Date.now() - Date.parse(timestamp);
  return !timestamp || ageMs < 0 || ageMs > STALE_AFTER_MS;
}

function selectVisibleCardIds(state) {
  return selectOrderedCards(state)
    .filter(card => card.isVisible)
    .map(card => card.id);
}

function refreshCards(balanceCardIds, checkCardIds) {
  return async (dispatch, getState) => {
    const state = getState();
    await Promise.all([
      ...balanceCardIds.map(cardId => dispatch(refreshBalance(cardId))),
      ...checkCardIds
        .filter(cardId => selectCheckConfig(state, cardId).endpointUrl !== '')
        .map(cardId => dispatch(runCheck(cardId))),
    ]);
  };
}

/** Pull to refresh. Resolves when every visible card has settled. */
export function refreshAllCards() {
  return (dispatch, getState) => {
    const cardIds = selectVisibleCardIds(getState());
    return dispatch(refreshCards(cardIds, cardIds));
  };
}

/**
 * Refresh when opened. With `isReconnected`, it also repeats recent requests
 * that reached no server.
 */
export function refreshStaleCards({ isReconnected = false } = {}) {
  return async (dispatch, getState) => {
    const state = getState();
    if (!selectSettings(state).refreshOnOpen || !selectIsOnline(state)) {
      return;
    }

    function isBalanceDue(cardId) {
      const snapshot = selectSnapshot(state, cardId);
      return (
        isStale(getLastAttemptTime(snapshot)) ||
        (isReconnected && CONNECTION_REASONS.includes(snapshot.reason))
      );
    }

    function isCheckDue(cardId) {
      const result = selectLatestResult(state, cardId);
      return (
        isStale(result?.startedAt) ||
        (isReconnected && CONNECTION_OUTCOMES.includes(result.outcome))
      );
    }

    // Providers lock out clients that repeat a rejected key.
    const cardIds = selectVisibleCardIds(state).filter(
      cardId =>
        selectSnapshot(state, cardId)?.status !== BalanceStatus.AUTH_ERROR,
    );
    await dispatch(
      refreshCards(cardIds.filter(isBalanceDue), cardIds.filter(isCheckDue)),
    );
  };
}
