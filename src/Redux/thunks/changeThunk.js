/** A thunk that runs `change(state, extraArgument)` after earlier changes. */
export function createChangeThunk(change) {
  return (_dispatch, getState, extraArgument) =>
    extraArgument.enqueueChange(() => change(getState(), extraArgument));
}
