import pLimit from 'p-limit';

// Android queues beyond 5 requests per host or 64 in total, and iOS beyond 4 to
// 6 per host. Time spent in a native queue would count as a check's duration.
const MAX_REQUESTS_PER_HOST = 4;
const MAX_REQUESTS = 48;

/** Returns limitRequest(host, task), shared by checks and balance requests. */
export function createRequestLimiter() {
  const limitsByHost = new Map();
  const limitTotal = pLimit(MAX_REQUESTS);

  return function limitRequest(host, task) {
    if (!limitsByHost.has(host)) {
      limitsByHost.set(host, pLimit(MAX_REQUESTS_PER_HOST));
    }
    // The host slot comes first, so a stalled host holds at most
    // MAX_REQUESTS_PER_HOST of the shared slots.
    return limitsByHost.get(host)(() => limitTotal(task));
  };
}

/**
 * Wraps `fetch` for a refresh, which holds one slot of `host` throughout so that
 * its timeout is not spent behind other cards. A parallel request uses that slot
 * or a further one, whichever is free first.
 */
export function createLimitedFetch(fetch, host, limitRequest) {
  const limitHeldSlot = pLimit(1);

  return async function limitedFetch(url, options) {
    let response = null;
    // The first slot is held until the response; the second is released at once.
    async function sendOnce() {
      if (!response) {
        response = fetch(url, options);
        await response;
      }
    }
    await Promise.race([limitHeldSlot(sendOnce), limitRequest(host, sendOnce)]);
    return response;
  };
}
