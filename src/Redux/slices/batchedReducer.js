import { prepareAutoBatched } from '@reduxjs/toolkit';

/**
 * For an action that a refresh dispatches once per card. The state changes at
 * once, but subscribers run once per batch instead of once per action.
 */
export function createBatchedReducer(reducer) {
  return { reducer, prepare: prepareAutoBatched() };
}
