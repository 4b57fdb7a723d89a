import { taskEnded, taskStarted } from './slices/appStatusSlice';

/** Tracks the running task of one `kind` ('refresh' or 'check') per card. */
export function createCardTasks(kind, dispatch) {
  const tasksByCardId = new Map();

  function removeTask(cardId) {
    tasksByCardId.delete(cardId);
    dispatch(taskEnded({ kind, cardId }));
  }

  function abortTask(cardId) {
    const task = tasksByCardId.get(cardId);
    if (task) {
      task.controller.abort();
      removeTask(cardId);
    }
  }

  return {
    /** Starts `run(signal)`, or joins the card's running task. */
    runTask(cardId, run) {
      if (tasksByCardId.has(cardId)) {
        return tasksByCardId.get(cardId).promise;
      }
      const controller = new AbortController();
      const promise = run(controller.signal).finally(() => {
        if (!controller.signal.aborted) {
          removeTask(cardId);
        }
      });
      tasksByCardId.set(cardId, { controller, promise });
      dispatch(taskStarted({ kind, cardId }));
      return promise;
    },

    abortTask,

    abortAllTasks() {
      [...tasksByCardId.keys()].forEach(abortTask);
    },
  };
}
