import { getKeyOrigin } from '../Utils/baseUrl';
import { selectCard, selectCredential } from './selectors';

/** The origin that the card's saved key belongs to; null without a key. */
export function selectKeyOrigin(state, cardId) {
  const credential = selectCredential(state, cardId);
  return credential?.hasKey
    ? getKeyOrigin({
        providerKind: selectCard(state, cardId).providerKind,
        baseUrl: credential.baseUrl,
      })
    : null;
}

/**
 * Resolves to { apiKey }, which is null when the entry is missing or belongs
 * to another origin, or to { isLocked: true }.
 */
export async function readApiKey(keychain, cardId, origin) {
  try {
    const entry = await keychain.getApiKey(cardId);
    return { apiKey: entry?.origin === origin ? entry.apiKey : null };
  } catch {
    return { isLocked: true };
  }
}

/**
 * Writes `entry`, then runs `commit`. The keychain and storage share no
 * transaction, so the previous entry is put back when either write fails.
 */
export async function commitWithApiKey(keychain, cardId, entry, commit) {
  let previousEntry;
  try {
    previousEntry = await keychain.getApiKey(cardId);
  } catch {
    return { error: 'keychain' };
  }

  const outcome = await keychain
    .setApiKey(cardId, entry)
    .then(commit, () => ({ error: 'keychain' }));
  if (outcome.error) {
    // iOS replaces an entry by deleting it first, so a failed write needs this too.
    await Promise.allSettled([
      previousEntry
        ? keychain.setApiKey(cardId, previousEntry)
        : keychain.removeApiKey(cardId),
    ]);
  }
  return outcome;
}
