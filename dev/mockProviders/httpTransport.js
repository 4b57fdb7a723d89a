import { createJsonResponse } from './inProcessTransport';

// The mock server always replies 200 and reports the provider's status in this
// header, because a browser logs a console error for each 4xx and 5xx reply.
// Status 0 means that the host is unreachable.
const STATUS_HEADER = 'X-Mock-Status';

/** A fetch and an XMLHttpRequest factory that send every URL to `origins`. */
export function createHttpTransport(origins) {
  let requestCount = 0;

  function getRoutedUrl(url) {
    const origin = origins[requestCount++ % origins.length];
    return `${origin}/?url=${encodeURIComponent(url)}`;
  }

  async function fetchRouted(url, options) {
    const response = await fetch(getRoutedUrl(url), options);
    const status = Number(response.headers.get(STATUS_HEADER));
    if (status === 0) {
      throw new TypeError('Network request failed');
    }
    return createJsonResponse(url, status, await response.text());
  }

  class RoutedRequest extends XMLHttpRequest {
    open(method, url) {
      this.originalUrl = url;
      super.open(method, getRoutedUrl(url));
    }

    get status() {
      return Number(this.getResponseHeader(STATUS_HEADER));
    }

    get responseURL() {
      return this.originalUrl;
    }
  }

  return { fetch: fetchRouted, createRequest: () => new RoutedRequest() };
}
