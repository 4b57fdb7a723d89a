import { addFailureInjection } from './failureInjection';

/** The keychain over `entries`, a Map of cardId to `{ origin, apiKey }`. */
export function createFakeKeychain(entries = new Map()) {
  return {
    entries,
    ...addFailureInjection({
      getApiKey: cardId => entries.get(cardId) ?? null,
      async setApiKey(cardId, { origin, apiKey }) {
        await entries.set(cardId, { origin, apiKey });
      },
      async removeApiKey(cardId) {
        await entries.delete(cardId);
      },
      listCardIds: () => [...entries.keys()],
    }),
  };
}
