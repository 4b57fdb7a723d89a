import { getKeyOrigin } from '../Utils/baseUrl';
import { selectCard, selectCredential } from './selectors';

// Matches no URL, so an entry with this origin is never sent.
const UNCONFIRMED_ORIGIN = 'unconfirmed';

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

function writeApiKey(keychain, cardId, entry) {
  return keychain.setApiKey(cardId, entry).then(
    () => ({}),
    () => ({ error: 'keychain' }),
  );
}

/**
 * Writes `entry`, then runs `commit`. The keychain and storage share no
 * transaction, so the previous entry is put back when either write fails.
 * The error 'key_not_stored' means that `commit` succeeded but the key is unusable.
 */
export async function commitWithApiKey(keychain, cardId, entry, commit) {
  let previousEntry;
  try {
    previousEntry = await keychain.getApiKey(cardId);
  } catch {
    return { error: 'keychain' };
  }

  // If the app stopped before `commit`, the old records would accept a new key
  // of the same origin and count the other account's balance as spend.
  const needsConfirmation = previousEntry?.origin === entry.origin;
  const origin = needsConfirmation ? UNCONFIRMED_ORIGIN : entry.origin;
  const written = await writeApiKey(keychain, cardId, { ...entry, origin });
  const outcome = written.error ? written : await commit();
  if (outcome.error) {
    // iOS replaces an entry by deleting it first, so a failed write needs this too.
    await Promise.allSettled([
      previousEntry
        ? keychain.setApiKey(cardId, previousEntry)
        : keychain.removeApiKey(cardId),
    ]);
    return outcome;
  }
  if (needsConfirmation) {
    const confirmed = await writeApiKey(keychain, cardId, entry);
    return confirmed.error ? { error: 'key_not_stored' } : outcome;
  }
  return outcome;
}
