import { millisecondsInMinute } from 'date-fns/constants';
import { BalanceStatus } from '../../Constants/enums';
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
    const getAttemptMs = cardId =>
      Date.parse(getLastAttemptTime(selectSnapshot(state, cardId))) || 0;

    await Promise.all([
      // Oldest first, so cards on one host take turns at new-api's token route.
      ...[...balanceCardIds]
        .sort((first, second) => getAttemptMs(first) - getAttemptMs(second))
        .map(cardId => dispatch(refreshBalance(cardId))),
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

/** Refresh when opened. Providers lock out clients that repeat a bad key. */
export function refreshStaleCards() {
  return async (dispatch, getState) => {
    const state = getState();
    if (!selectSettings(state).refreshOnOpen || !selectIsOnline(state)) {
      return;
    }
    const cardIds = selectVisibleCardIds(state).filter(
      cardId =>
        selectSnapshot(state, cardId)?.status !== BalanceStatus.AUTH_ERROR,
    );
    await dispatch(
      refreshCards(
        cardIds.filter(cardId =>
          isStale(getLastAttemptTime(selectSnapshot(state, cardId))),
        ),
        cardIds.filter(cardId =>
          isStale(selectLatestResult(state, cardId)?.startedAt),
        ),
      ),
    );
  };
}
