import { createSlice } from '@reduxjs/toolkit';
import { CARD_COLLECTION_KEYS } from '../../Storage/collections';
import { createBatchedReducer } from './batchedReducer';

function clearBalance(state, cardId) {
  delete state.balanceSnapshots[cardId];
  delete state.spendRecords[cardId];
}

function putService(state, { card, plan, credential, checkConfig }) {
  state.cards[card.id] = card;
  state.credentials[card.id] = credential;
  state.checkConfigs[card.id] = checkConfig;
  if (plan) {
    state.plans[card.id] = plan;
  } else {
    delete state.plans[card.id];
  }
}

/** Everything that is stored under one key per collection. */
const recordsSlice = createSlice({
  name: 'records',
  // The store is always created with the loaded records.
  initialState: null,
  reducers: {
    cardSaved(state, { payload: { service, isAccountChanged } }) {
      putService(state, service);
      if (isAccountChanged) {
        clearBalance(state, service.card.id);
      }
    },
    cardsImported(state, { payload: { services, settings } }) {
      services.forEach(service => putService(state, service));
      state.settings = settings;
    },
    cardDeleted(state, { payload: cardId }) {
      CARD_COLLECTION_KEYS.forEach(key => delete state[key][cardId]);
    },
    cardVisibilityChanged(state, { payload: { cardId, ...changes } }) {
      Object.assign(state.cards[cardId], changes);
    },
    cardsReordered(state, { payload: cardIds }) {
      cardIds.forEach((cardId, sortIndex) => {
        state.cards[cardId].sortIndex = sortIndex;
      });
    },
    apiKeyLost(state, { payload: cardId }) {
      state.credentials[cardId].hasKey = false;
      clearBalance(state, cardId);
    },
    balanceRefreshed: createBatchedReducer((state, { payload }) => {
      const { snapshot, spendRecord, isQueued } = payload;
      const { cardId } = snapshot;
      state.balanceSnapshots[cardId] = snapshot;
      if (spendRecord) {
        state.spendRecords[cardId] = spendRecord;
      }
      if (!isQueued && state.tokenRouteRecords[cardId]) {
        state.tokenRouteRecords[cardId].queuedAt = null;
      }
    }),
    tokenRouteRequested(state, { payload: { cardId, host, now } }) {
      const record = { cardId, host, requestedAt: now, queuedAt: null };
      state.tokenRouteRecords[cardId] = record;
    },
    tokenRouteQueued(state, { payload: { cardId, host, now } }) {
      if (state.tokenRouteRecords[cardId]?.host !== host) {
        const record = { cardId, host, requestedAt: null, queuedAt: null };
        state.tokenRouteRecords[cardId] = record;
      }
      state.tokenRouteRecords[cardId].queuedAt ??= now;
    },
    settingsChanged(state, { payload: settings }) {
      state.settings = settings;
    },
    entitlementVerified(state, { payload: verification }) {
      state.entitlement = {
        ...verification,
        wasActive: state.entitlement.wasActive || verification.active,
      };
    },
  },
});

export const {
  apiKeyLost,
  balanceRefreshed,
  cardDeleted,
  cardSaved,
  cardsImported,
  cardsReordered,
  cardVisibilityChanged,
  entitlementVerified,
  settingsChanged,
  tokenRouteQueued,
  tokenRouteRequested,
} = recordsSlice.actions;
export const recordsReducer = recordsSlice.reducer;
