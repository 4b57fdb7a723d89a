import pLimit from 'p-limit';

// Android queues beyond 5 requests per host or 64 in total, and iOS beyond 4 to
// 6 per host. Time spent in a native queue would count as a check's duration.
const MAX_REQUESTS_PER_HOST = 4;
const MAX_REQUESTS = 48;

/** Returns limitHost(host, task), which runs `concurrency` tasks per host. */
export function createHostLimiter(concurrency) {
  const limitsByHost = new Map();

  return function limitHost(host, task) {
    if (!limitsByHost.has(host)) {
      limitsByHost.set(host, pLimit(concurrency));
    }
    return limitsByHost.get(host)(task);
  };
}

/** Returns limitRequest(host, task), shared by checks and balance requests. */
export function createRequestLimiter() {
  const limitHost = createHostLimiter(MAX_REQUESTS_PER_HOST);
  const limitTotal = pLimit(MAX_REQUESTS);

  // The host slot comes first, so a stalled host holds at most
  // MAX_REQUESTS_PER_HOST of the shared slots.
  return (host, task) => limitHost(host, () => limitTotal(task));
}

/**
 * Wraps `fetch` for a task that holds one slot of `host` and may send requests
 * in parallel. Each request takes that slot or a further one, whichever is free
 * first; waiting only for further slots could deadlock.
 */
export function createLimitedFetch(fetch, host, limitRequest) {
  const limitHeldSlot = pLimit(1);

  return (url, options) =>
    new Promise(resolve => {
      let isSent = false;
      async function sendOnce() {
        if (!isSent) {
          isSent = true;
          const response = fetch(url, options);
          resolve(response);
          await Promise.allSettled([response]);
        }
      }
      limitHeldSlot(sendOnce);
      limitRequest(host, sendOnce);
    });
}
