/* global performance */
import { CheckOutcome } from '../Constants/enums';
import { parseHttpUrl } from '../Utils/url';

const HEADERS_RECEIVED = 2;
const FIRST_SERVER_ERROR_STATUS = 500;

function createFailure(outcome) {
  return { outcome, durationMs: null, httpStatus: null };
}

function createResponse(httpStatus, elapsedMs) {
  return {
    outcome:
      httpStatus < FIRST_SERVER_ERROR_STATUS
        ? CheckOutcome.OK
        : CheckOutcome.HTTP_ERROR,
    durationMs: Math.round(elapsedMs),
    httpStatus,
  };
}

function measureRequest(request, { url, method, timeoutMs }, signal) {
  return new Promise(resolve => {
    // Android reports XMLHttpRequest's own timeout as a plain error.
    const timer = setTimeout(
      () => settle(createFailure(CheckOutcome.TIMEOUT)),
      timeoutMs,
    );

    function settle(measurement) {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
      request.onreadystatechange = null;
      request.abort();
      resolve(measurement);
    }

    function handleAbort() {
      settle(null);
    }

    signal?.addEventListener('abort', handleAbort);
    request.open(method, url.href);
    request.withCredentials = false;
    request.setRequestHeader('Cache-Control', 'no-cache, no-store');

    const sentAt = performance.now();
    request.onreadystatechange = () => {
      if (request.readyState < HEADERS_RECEIVED) {
        return;
      }
      // A DNS, TLS or socket failure reaches DONE with status 0.
      settle(
        request.status === 0
          ? createFailure(CheckOutcome.UNREACHABLE)
          : createResponse(request.status, performance.now() - sentAt),
      );
    };
    request.send();
  });
}

/**
 * Returns checkConnection, which resolves to { outcome, durationMs,
 * httpStatus }, or to null when `signal` aborts it. `createRequest` returns an
 * XMLHttpRequest: React Native's fetch resolves only after the whole body, so
 * it cannot time the response headers.
 */
export function createConnectionChecker(createRequest) {
  return async function checkConnection(checkConfig, { signal } = {}) {
    if (signal?.aborted) {
      return null;
    }
    const { url } = parseHttpUrl(checkConfig.endpointUrl);
    return url
      ? measureRequest(createRequest(), { ...checkConfig, url }, signal)
      : createFailure(CheckOutcome.INVALID_URL);
  };
}
