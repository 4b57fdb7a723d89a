import { useCallback, useEffect, useState } from 'react';
import { loadStore } from '../Redux/store';
import { useAppLifecycle } from './useAppLifecycle';

const LOADING = { status: 'loading' };

/**
 * Loads the stored data and creates the store. `status` is 'loading', 'ready',
 * 'read_failed' or 'newer_version'; `store` exists only when ready.
 */
export function useAppStore(dependencies) {
  const [{ status, store }, setLoadState] = useState(LOADING);
  const retry = useCallback(() => setLoadState(LOADING), []);

  useEffect(() => {
    let isCurrent = true;
    if (status === 'loading') {
      loadStore(dependencies).then(loadState => {
        if (isCurrent) {
          setLoadState(loadState);
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [dependencies, status]);

  useAppLifecycle(store, dependencies);

  return { status, store, retry };
}
