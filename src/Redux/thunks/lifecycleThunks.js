import { selectCredential } from '../selectors';
import { todayUpdated } from '../slices/appStatusSlice';
import { refreshEntitlement } from './entitlementThunks';
import { refreshStaleCards } from './refreshThunks';

async function removeOrphanedApiKeys(getState, { keychain, enqueueChange }) {
  const cardIds = await keychain.listCardIds();
  // Queued, because a running Save writes its key before its card.
  await enqueueChange(() =>
    Promise.allSettled(
      cardIds
        .filter(cardId => !selectCredential(getState(), cardId)?.hasKey)
        .map(cardId => keychain.removeApiKey(cardId)),
    ),
  );
}

/** Stores repairs, prunes results and removes what interrupted changes left. */
export function cleanUpStorage() {
  return async (_dispatch, getState, extraArgument) => {
    await extraArgument.persistence.flushWrites();
    try {
      const { hasCorruptCopy } = await extraArgument.persistence.pruneResults();
      if (!hasCorruptCopy) {
        await removeOrphanedApiKeys(getState, extraArgument);
      }
    } catch {
      // Nothing depends on the clean-up, and the next launch repeats it.
    }
  };
}

export function enterForeground() {
  return (dispatch, _getState, { persistence }) => {
    dispatch(todayUpdated());
    return Promise.all([
      persistence.flushWrites(),
      dispatch(refreshEntitlement()),
      dispatch(refreshStaleCards()),
    ]);
  };
}

/** Aborts every refresh and check, without recording a result. */
export function abortRequests() {
  return (_dispatch, _getState, { refreshTasks, checkTasks }) => {
    refreshTasks.abortAllTasks();
    checkTasks.abortAllTasks();
  };
}

/** Timers pause in the background, so running requests would report false times. */
export function enterBackground() {
  return (dispatch, _getState, { persistence }) => {
    dispatch(abortRequests());
    return persistence.flushWrites();
  };
}
