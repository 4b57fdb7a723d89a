import pLimit from 'p-limit';
import {
  corruptDataFound,
  writeFailed,
  writeSucceeded,
} from './slices/appStatusSlice';
import { recordsReducer } from './slices/recordsSlice';

/** Connects `store` to `database`, which it calls one operation at a time. */
export function createPersistence(store, database) {
  const queue = pLimit(1);
  let reportedCorruptCopyCount = 0;

  function reportCorruptData() {
    if (database.getCorruptCopyCount() > reportedCorruptCopyCount) {
      reportedCorruptCopyCount = database.getCorruptCopyCount();
      store.dispatch(corruptDataFound());
    }
  }

  function enqueue(operation) {
    return queue(() => operation().finally(reportCorruptData));
  }

  function enqueueResultsRead(read) {
    return enqueue(async () => {
      await database.stageAddedResults();
      return read();
    });
  }

  /** Writes what is not stored yet. After a failure, the next call retries. */
  function flushWrites() {
    return enqueue(async () => {
      const { hasFailedWrite } = store.getState().appStatus;
      try {
        await database.stageAddedResults();
        await database.writeRecords(store.getState().records);
        if (hasFailedWrite) {
          store.dispatch(writeSucceeded());
        }
      } catch {
        store.dispatch(writeFailed());
      }
    });
  }

  return {
    flushWrites,
    reportCorruptData,

    /**
     * Stores the result of `action` and only then dispatches it, so a failed
     * write needs no rollback. Resolves to {} or { error: 'storage' }.
     */
    commitAction: action =>
      enqueue(async () => {
        const records = recordsReducer(store.getState().records, action);
        try {
          await database.writeRecords(records);
        } catch {
          return { error: 'storage' };
        }
        store.dispatch(action);
        return {};
      }),

    appendResult(result) {
      database.addResult(result);
      return flushWrites();
    },

    readRecentResults: cardId =>
      enqueueResultsRead(() => database.readRecentResults(cardId)),

    readResultsSince: (cardId, sinceMs) =>
      enqueueResultsRead(() => database.readResultsSince(cardId, sinceMs)),

    removeCardResults: cardId =>
      enqueue(() => database.removeCardResults(cardId)),

    pruneResults: () => enqueue(database.pruneResults),
  };
}
