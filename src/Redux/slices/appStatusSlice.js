import { createSlice } from '@reduxjs/toolkit';
import { startOfDay } from 'date-fns/startOfDay';
import { createBatchedReducer } from './batchedReducer';

const getToday = () => startOfDay(Date.now()).getTime();

/** State that lasts for one launch and is never stored. */
const appStatusSlice = createSlice({
  name: 'appStatus',
  initialState: () => ({
    isOnline: true,
    today: getToday(),
    hasCorruptData: false,
    hasFailedWrite: false,
    runningTasks: { refresh: {}, check: {} },
  }),
  reducers: {
    networkStatusChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    todayUpdated: {
      prepare: () => ({ payload: getToday() }),
      reducer(state, { payload: today }) {
        state.today = today;
      },
    },
    taskStarted: createBatchedReducer(
      (state, { payload: { kind, cardId } }) => {
        state.runningTasks[kind][cardId] = true;
      },
    ),
    taskEnded: createBatchedReducer((state, { payload: { kind, cardId } }) => {
      delete state.runningTasks[kind][cardId];
    }),
    corruptDataFound(state) {
      state.hasCorruptData = true;
    },
    writeFailed(state) {
      state.hasFailedWrite = true;
    },
    writeSucceeded(state) {
      state.hasFailedWrite = false;
    },
    // Dismisses the notice that selectStorageNotice shows first.
    storageNoticeDismissed(state) {
      if (state.hasCorruptData) {
        state.hasCorruptData = false;
      } else {
        state.hasFailedWrite = false;
      }
    },
  },
});

export const {
  corruptDataFound,
  networkStatusChanged,
  storageNoticeDismissed,
  taskEnded,
  taskStarted,
  todayUpdated,
  writeFailed,
  writeSucceeded,
} = appStatusSlice.actions;
export const appStatusReducer = appStatusSlice.reducer;
