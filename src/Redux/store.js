import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { createRequestLimiter } from '../Api/requestLimiter';
import { NewerVersionError, openDatabase } from '../Storage/database';
import { createCardTasks } from './cardTasks';
import { createPersistence } from './persistence';
import { appStatusReducer } from './slices/appStatusSlice';
import { recentResultsReducer } from './slices/recentResultsSlice';
import { recordsReducer } from './slices/recordsSlice';
import { createTokenRouteGuard } from './tokenRouteGuard';

function createStore(dependencies, { records, recentResults, database }) {
  const listener = createListenerMiddleware();
  const extraArgument = { ...dependencies };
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
  });

  const persistence = createPersistence(store, database);
  listener.startListening({
    predicate: (_action, state, previousState) =>
      state.records !== previousState.records,
    effect: persistence.flushWrites,
  });

  // Thunks receive these beside the dependencies.
  Object.assign(extraArgument, {
    persistence,
    // User changes run one at a time, each from validation to its last write.
    enqueueChange: pLimit(1),
    limitRequest: createRequestLimiter(),
    guardTokenRoute: createTokenRouteGuard(),
    refreshTasks: createCardTasks('refresh', store.dispatch),
    checkTasks: createCardTasks('check', store.dispatch),
    entitlementSequence: { issued: 0, applied: 0 },
  });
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
