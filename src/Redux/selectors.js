import { createSelector } from '@reduxjs/toolkit';
import { FREE_CARD_LIMIT } from '../Constants/limits';
import { sortCards } from '../Utils/cardOrder';

const NO_RESULTS = [];

const selectCardsById = state => state.records.cards;
const selectPlansByCardId = state => state.records.plans;
const selectCredentialsByCardId = state => state.records.credentials;
const selectSnapshotsByCardId = state => state.records.balanceSnapshots;
const selectSpendRecordsByCardId = state => state.records.spendRecords;

// A selector of one record returns undefined when the record does not exist.
export const selectCard = (state, cardId) => selectCardsById(state)[cardId];

export const selectPlan = (state, cardId) => selectPlansByCardId(state)[cardId];

export const selectCredential = (state, cardId) =>
  selectCredentialsByCardId(state)[cardId];

export const selectCheckConfig = (state, cardId) =>
  state.records.checkConfigs[cardId];

export const selectSnapshot = (state, cardId) =>
  selectSnapshotsByCardId(state)[cardId];

export const selectSpendRecord = (state, cardId) =>
  selectSpendRecordsByCardId(state)[cardId];

export const selectTokenRouteRecords = state => state.records.tokenRouteRecords;

export const selectRecentResults = (state, cardId) =>
  state.recentResults[cardId] ?? NO_RESULTS;

export const selectLatestResult = (state, cardId) =>
  selectRecentResults(state, cardId)[0];

export const selectIsRefreshing = (state, cardId) =>
  state.appStatus.runningTasks.refresh[cardId] === true;

export const selectIsChecking = (state, cardId) =>
  state.appStatus.runningTasks.check[cardId] === true;

export const selectOrderedCards = createSelector([selectCardsById], cards =>
  sortCards(Object.values(cards)),
);

export const selectPlans = createSelector([selectPlansByCardId], plans =>
  Object.values(plans),
);

export const selectServices = createSelector(
  [
    selectOrderedCards,
    selectPlansByCardId,
    selectCredentialsByCardId,
    selectSnapshotsByCardId,
    selectSpendRecordsByCardId,
  ],
  (cards, plans, credentials, snapshots, spendRecords) =>
    cards.map(card => ({
      card,
      plan: plans[card.id],
      credential: credentials[card.id],
      snapshot: snapshots[card.id],
      spendRecord: spendRecords[card.id],
    })),
);

export const selectSettings = state => state.records.settings;

export const selectEntitlement = state => state.records.entitlement;

export const selectCardCount = state => selectOrderedCards(state).length;

/** How many more cards may be created; Infinity for a subscriber. */
export const selectRemainingCardCount = state =>
  selectEntitlement(state).active
    ? Infinity
    : Math.max(FREE_CARD_LIMIT - selectCardCount(state), 0);

export const selectCanAddCard = state => selectRemainingCardCount(state) > 0;

export const selectIsOnline = state => state.appStatus.isOnline;

export const selectToday = state => state.appStatus.today;

export function selectStorageNotice({ appStatus }) {
  if (appStatus.hasCorruptData) {
    return 'corrupt_data';
  }
  return appStatus.hasFailedWrite ? 'write_failed' : null;
}
