import { v4 as createUuid } from 'uuid';
import { isValidRecord, settingsSchema } from '../../Storage/recordSchemas';
import { getKeyOrigin } from '../../Utils/baseUrl';
import { reorderCards, sortCards } from '../../Utils/cardOrder';
import { commitWithApiKey, selectKeyOrigin } from '../savedApiKey';
import {
  selectCanAddCard,
  selectCard,
  selectCheckConfig,
  selectCredential,
  selectOrderedCards,
  selectRemainingCardCount,
  selectSettings,
} from '../selectors';
import { createService, isValidService } from '../serviceRecords';
import {
  cardDeleted,
  cardSaved,
  cardsImported,
  cardsReordered,
  cardVisibilityChanged,
} from '../slices/recordsSlice';
import { createChangeThunk } from './changeThunk';
import { mergeSettings } from './settingsThunks';

// These thunks resolve to {} or { error }, with the state unchanged. `error` is
// 'storage', 'keychain', 'card_limit', 'card_missing' or 'invalid_data'.
// The exception is saveCard's 'key_not_stored', which follows a stored edit.

function selectNextSortIndex(state) {
  const sortIndexes = selectOrderedCards(state).map(card => card.sortIndex);
  return Math.max(-1, ...sortIndexes) + 1;
}

function createServiceFromDraft(state, draft, keyOrigin) {
  const now = new Date().toISOString();
  const { id, sortIndex, createdAt } = selectCard(state, draft.cardId) ?? {
    id: createUuid(),
    sortIndex: selectNextSortIndex(state),
    createdAt: now,
  };
  const hasKey =
    keyOrigin !== null &&
    (draft.apiKey === undefined
      ? keyOrigin === selectKeyOrigin(state, id)
      : draft.apiKey !== null);
  return createService({
    ...draft,
    card: { ...draft.card, id, sortIndex, createdAt, updatedAt: now },
    credential: { ...draft.credential, hasKey },
  });
}

async function storeService(state, service, keyEntry, extraArgument) {
  const { keychain, persistence, refreshTasks, checkTasks } = extraArgument;
  const { credential, checkConfig } = service;
  const cardId = service.card.id;
  const previous = selectCredential(state, cardId);
  const isAccountChanged =
    keyEntry !== null ||
    credential.hasKey !== previous?.hasKey ||
    credential.baseUrl !== previous.baseUrl;

  if (
    isAccountChanged ||
    credential.allowsInsecureHttp !== previous.allowsInsecureHttp
  ) {
    refreshTasks.abortTask(cardId);
  }
  if (
    checkConfig.endpointUrl !== selectCheckConfig(state, cardId)?.endpointUrl
  ) {
    checkTasks.abortTask(cardId);
  }

  const commit = () =>
    persistence.commitAction(cardSaved({ service, isAccountChanged }));
  const outcome = await (keyEntry
    ? commitWithApiKey(keychain, cardId, keyEntry, commit)
    : commit());
  if (outcome.error) {
    return outcome;
  }
  if (previous?.hasKey && !credential.hasKey) {
    // On failure, the clean-up at the next launch removes the entry.
    await Promise.allSettled([keychain.removeApiKey(cardId)]);
  }
  return { cardId };
}

/**
 * Creates a card when `draft.cardId` is null, or replaces it, and resolves to
 * { cardId }. `draft.apiKey`: a string replaces the saved key, null removes it,
 * and undefined keeps it unless the origin changed.
 */
export function saveCard(draft) {
  return createChangeThunk((state, extraArgument) => {
    if (draft.cardId && !selectCard(state, draft.cardId)) {
      return { error: 'card_missing' };
    }
    if (!draft.cardId && !selectCanAddCard(state)) {
      return { error: 'card_limit' };
    }
    const { apiKey, card, credential } = draft;
    const origin = getKeyOrigin({
      providerKind: card.providerKind,
      baseUrl: credential.baseUrl,
    });
    const service = createServiceFromDraft(state, draft, origin);
    if (!isValidService(service) || (apiKey && !origin) || apiKey === '') {
      return { error: 'invalid_data' };
    }
    const keyEntry = apiKey ? { origin, apiKey } : null;
    return storeService(state, service, keyEntry, extraArgument);
  });
}

export function deleteCard(cardId) {
  return createChangeThunk(async (_state, extraArgument) => {
    const { keychain, persistence, refreshTasks, checkTasks } = extraArgument;
    refreshTasks.abortTask(cardId);
    checkTasks.abortTask(cardId);
    const outcome = await persistence.commitAction(cardDeleted(cardId));
    if (!outcome.error) {
      // On failure, the clean-up at the next launch removes what is left.
      await Promise.allSettled([
        keychain.removeApiKey(cardId),
        persistence.removeCardResults(cardId),
      ]);
    }
    return outcome;
  });
}

export function setCardVisibility(cardId, isVisible) {
  return createChangeThunk((state, { persistence }) => {
    if (!selectCard(state, cardId)) {
      return { error: 'card_missing' };
    }
    const updatedAt = new Date().toISOString();
    return persistence.commitAction(
      cardVisibilityChanged({ cardId, isVisible, updatedAt }),
    );
  });
}

export function reorderCardGroup(orderedGroupIds) {
  return createChangeThunk((state, { persistence }) => {
    const cardIds = reorderCards(selectOrderedCards(state), orderedGroupIds);
    return persistence.commitAction(cardsReordered(cardIds));
  });
}

function createImportedServices(state, contents) {
  const indexByCardId = records =>
    new Map(records.map(record => [record.cardId, record]));
  const plans = indexByCardId(contents.plans);
  const credentials = indexByCardId(contents.credentials);
  const checkConfigs = indexByCardId(contents.checkConfigs);
  const firstSortIndex = selectNextSortIndex(state);

  return sortCards(contents.cards)
    .filter(card => !selectCard(state, card.id))
    .map((card, index) =>
      createService({
        card: { ...card, sortIndex: firstSortIndex + index },
        plan: plans.get(card.id),
        credential: { ...credentials.get(card.id), hasKey: false },
        checkConfig: checkConfigs.get(card.id),
      }),
    );
}

/**
 * Adds { cards, plans, credentials, checkConfigs } after the existing cards,
 * without keys, and merges the partial `settings`, all in one write. Skips ids
 * that exist already. Resolves to { importedCount }.
 */
export function importCards(contents) {
  return createChangeThunk(async (state, { persistence }) => {
    const services = createImportedServices(state, contents);
    const settings = mergeSettings(
      selectSettings(state),
      contents.settings ?? {},
    );
    if (services.length > selectRemainingCardCount(state)) {
      return { error: 'card_limit' };
    }
    if (
      !services.every(isValidService) ||
      !isValidRecord(settingsSchema, settings)
    ) {
      return { error: 'invalid_data' };
    }
    const outcome = await persistence.commitAction(
      cardsImported({ services, settings }),
    );
    return outcome.error ? outcome : { importedCount: services.length };
  });
}
