import { useState } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';
import { testApiKey } from '../Redux/thunks/balanceThunks';

/**
 * Tests `request`, the argument of testApiKey. `reading` is null unless it
 * belongs to the current `request`, so an edit hides a stale result.
 */
export function useApiKeyTest(request) {
  const dispatch = useDispatch();
  const [lastTest, setLastTest] = useState(null);
  const isCurrent = shallowEqual(lastTest?.request, request);

  async function runTest() {
    setLastTest({ request, reading: null });
    const reading = await dispatch(testApiKey(request));
    setLastTest(test =>
      test.request === request ? { request, reading } : test,
    );
  }

  return {
    reading: isCurrent ? lastTest.reading : null,
    isTesting: isCurrent && lastTest.reading === null,
    runTest,
  };
}
