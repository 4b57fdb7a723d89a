import { CheckOutcome } from '../../src/Constants/enums';
import { parseHttpUrl } from '../../src/Utils/url';
import { getMockReply } from './mockReply';

export function createJsonResponse(url, status, text) {
  const headers = { 'Content-Type': 'application/json' };
  const response = new Response(text, { status, headers });
  return Object.defineProperty(response, 'url', { value: url });
}

/** A fetch that the mock providers answer at once, without a socket. */
export async function fetchInProcess(url, { headers, signal } = {}) {
  const reply = getMockReply(url, new Headers(headers).get('Authorization'));
  if (reply.status === 0) {
    throw new TypeError('Network request failed');
  }
  if (reply.isUnresponsive) {
    return new Promise((resolve, reject) =>
      signal?.addEventListener('abort', () => reject(signal.reason)),
    );
  }
  return createJsonResponse(url, reply.status, reply.text);
}

const createFailure = outcome => ({
  outcome,
  durationMs: null,
  httpStatus: null,
});

/** The result of a check of `endpointUrl`, with the host's typical latency. */
export function getMockCheckResult(endpointUrl) {
  const { url } = parseHttpUrl(endpointUrl);
  if (!url) {
    return createFailure(CheckOutcome.INVALID_URL);
  }
  const reply = getMockReply(url.href);
  if (reply.status === 0) {
    return createFailure(CheckOutcome.UNREACHABLE);
  }
  if (reply.isUnresponsive) {
    return createFailure(CheckOutcome.TIMEOUT);
  }
  return {
    outcome: reply.status < 500 ? CheckOutcome.OK : CheckOutcome.HTTP_ERROR,
    durationMs: reply.latencyMs,
    httpStatus: reply.status,
  };
}

/** A checkConnection that answers at once, except for a timeout. */
export async function checkConnectionInProcess(config, { signal } = {}) {
  const result = getMockCheckResult(config.endpointUrl);
  if (result.outcome !== CheckOutcome.TIMEOUT) {
    return result;
  }
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(result), config.timeoutMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve(null);
    });
  });
}
