import { useState } from 'react';

/** Tracks whether the last result passed to handleSaveResult had an `error`. */
export function useSaveFailure() {
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  return {
    hasSaveFailed,
    handleSaveResult: ({ error }) => setHasSaveFailed(Boolean(error)),
    dismissSaveFailure: () => setHasSaveFailed(false),
  };
}
