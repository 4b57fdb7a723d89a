import { addFailureInjection } from './failureInjection';

/** The keychain over `entries`, a Map of cardId to `{ origin, apiKey }`. */
export function createFakeKeychain(entries = new Map()) {
  return {
    entries,
    ...addFailureInjection({
      getApiKey: cardId => entries.get(cardId) ?? null,
      setApiKey(cardId, { origin, apiKey }) {
        entries.set(cardId, { origin, apiKey });
      },
      removeApiKey(cardId) {
        entries.delete(cardId);
      },
      listCardIds: () => [...entries.keys()],
    }),
  };
}
