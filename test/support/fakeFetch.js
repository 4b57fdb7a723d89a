const NOT_FOUND = { status: 404, body: '' };

function waitForDelay(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timeoutId = Number.isFinite(delayMs) && setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timeoutId);
      reject(new Error('The request was aborted.'));
    });
  });
}

function createResponse({ status = 200, body = '', headers, url }) {
  const isText = typeof body === 'string';
  const response = new Response(isText ? body : JSON.stringify(body), {
    status,
    headers: {
      'Content-Type': isText ? 'text/plain' : 'application/json',
      ...headers,
    },
  });
  return Object.defineProperty(response, 'url', { value: url });
}

/**
 * Returns a fetch that answers from routes, keyed by pathname, and otherwise
 * with defaultRoute. A route has these optional fields:
 * - status (200), headers, body (a string is sent as is, anything else as JSON)
 * - delayMs: time until the response; Infinity never answers
 * - error: rejects with it, as for a DNS or TLS failure
 * - url: the final URL, as after a followed redirect
 *
 * fetch.requests records {url, pathname, ...options} of every call.
 */
export function createFakeFetch(routes = {}, defaultRoute = NOT_FOUND) {
  async function fakeFetch(url, options = {}) {
    const { pathname } = new URL(url);
    fakeFetch.requests.push({ url, pathname, ...options });
    const route = routes[pathname] ?? defaultRoute;
    if (route.delayMs) {
      await waitForDelay(route.delayMs, options.signal);
    }
    if (route.error) {
      throw route.error;
    }
    return createResponse({ url, ...route });
  }
  fakeFetch.requests = [];
  return fakeFetch;
}
