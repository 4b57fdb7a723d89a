import { createSlice } from '@reduxjs/toolkit';
import { RECENT_RESULT_COUNT } from '../../Constants/limits';
import { createBatchedReducer } from './batchedReducer';
import { cardDeleted } from './recordsSlice';

/** Each card's last results, newest first. The full history is in storage. */
const recentResultsSlice = createSlice({
  name: 'recentResults',
  initialState: {},
  reducers: {
    resultRecorded: createBatchedReducer((state, { payload: result }) => {
      const results = [result, ...(state[result.cardId] ?? [])];
      state[result.cardId] = results.slice(0, RECENT_RESULT_COUNT);
    }),
    // Appends, so a result recorded during the read stays first.
    olderResultsLoaded(state, { payload: { cardId, results } }) {
      state[cardId] ??= [];
      const knownIds = state[cardId].map(result => result.id);
      const olderResults = results
        .filter(result => !knownIds.includes(result.id))
        .slice(0, RECENT_RESULT_COUNT - knownIds.length);
      state[cardId].push(...olderResults);
    },
  },
  extraReducers: builder =>
    builder.addCase(cardDeleted, (state, { payload: cardId }) => {
      delete state[cardId];
    }),
});

export const { olderResultsLoaded, resultRecorded } =
  recentResultsSlice.actions;
export const recentResultsReducer = recentResultsSlice.reducer;
