import { FailureReason } from '../Constants/enums';
import { BalanceError } from './balanceError';
import { readResponse } from './balanceResponse';

const REFRESH_TIMEOUT_MS = 15000;

/**
 * Opens the HTTP session of one refresh. All its requests share one timeout,
 * and each URL is requested at most once, so detection never repeats a request
 * or resends a rejected key to a route. The caller must call close().
 */
export function openSession({ fetch, signal, apiKey }) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const aborted = new Promise(resolve => {
    controller.signal.addEventListener('abort', resolve);
  });
  const timeoutId = setTimeout(abort, REFRESH_TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) {
    abort();
  }

  async function sendRequest(url, headers) {
    try {
      const response = await fetch(url, {
        method: 'GET',
        headers: {
          Accept: 'application/json',
          // React Native implements the `cache` option by altering the URL.
          'Cache-Control': 'no-cache, no-store',
          ...headers,
        },
        credentials: 'omit',
        redirect: 'manual',
        signal: controller.signal,
      });
      return await readResponse(response, url);
    } catch (error) {
      throw error instanceof BalanceError
        ? error
        : new BalanceError(FailureReason.UNREACHABLE);
    }
  }

  // The race also ends a stalled body and a fetch that ignores its signal.
  async function sendUntilAborted(url, headers) {
    const response = controller.signal.aborted
      ? null
      : await Promise.race([aborted, sendRequest(url, headers)]);
    if (controller.signal.aborted) {
      throw new BalanceError(FailureReason.TIMEOUT);
    }
    return response;
  }

  const responsesByUrl = new Map();

  function requestOnce(url, headers) {
    if (!responsesByUrl.has(url)) {
      responsesByUrl.set(url, sendUntilAborted(url, headers));
    }
    return responsesByUrl.get(url);
  }

  /** Returns the client that formats use; every path is relative to root. */
  function createClient(root) {
    const get = path =>
      requestOnce(root + path, { Authorization: `Bearer ${apiKey}` });
    return {
      root,
      get,
      getJson: async path => (await get(path)).body,
      getJsonWithoutKey: async path => (await requestOnce(root + path)).body,
    };
  }

  function close() {
    clearTimeout(timeoutId);
    signal?.removeEventListener('abort', abort);
    // Releases the connections of responses whose body was not read.
    abort();
  }

  return { createClient, close };
}
