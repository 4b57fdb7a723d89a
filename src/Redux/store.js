import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { createRequestLimiter } from '../Api/requestLimiter';
import { NewerVersionError, openDatabase } from '../Storage/database';
import { createCardTasks } from './cardTasks';
import { createPersistence } from './persistence';
import { appStatusReducer } from './slices/appStatusSlice';
import { recentResultsReducer } from './slices/recentResultsSlice';
import { recordsReducer } from './slices/recordsSlice';

// The longest delay between a batched action and its subscribers.
const BATCH_INTERVAL_MS = 16;

function createStore(dependencies, { records, recentResults, database }) {
  // The store's middleware needs these before the store exists.
  const dispatch = action => store.dispatch(action);
  const getState = () => store.getState();
  const persistence = createPersistence({ dispatch, getState }, database);

  const listener = createListenerMiddleware();
  listener.startListening({
    predicate: (_action, state, previousState) =>
      state.records !== previousState.records,
    effect: persistence.flushWrites,
  });

  const extraArgument = {
    ...dependencies,
    persistence,
    // User changes run one at a time, each from validation to its last write.
    enqueueChange: pLimit(1),
    limitRequest: createRequestLimiter(),
    refreshTasks: createCardTasks('refresh', dispatch),
    checkTasks: createCardTasks('check', dispatch),
    entitlementSequence: { issued: 0, applied: 0 },
  };

  const store = configureStore({
    reducer: {
      records: recordsReducer,
      recentResults: recentResultsReducer,
      appStatus: appStatusReducer,
    },
    preloadedState: { records, recentResults },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both walk the whole state on every action of a debug build.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listener.middleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({
        autoBatch: { type: 'timer', timeout: BATCH_INTERVAL_MS },
      }),
  });
  persistence.reportCorruptData();
  return store;
}

/**
 * Resolves to { status: 'ready', store }, or, with nothing written, to
 * { status: 'read_failed' | 'newer_version' }.
 */
export function loadStore(dependencies) {
  return openDatabase(dependencies.storage).then(
    contents => ({
      status: 'ready',
      store: createStore(dependencies, contents),
    }),
    error => ({
      status:
        error instanceof NewerVersionError ? 'newer_version' : 'read_failed',
    }),
  );
}
