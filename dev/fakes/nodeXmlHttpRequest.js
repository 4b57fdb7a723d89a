import { request as createHttpRequest } from 'node:http';

const HEADERS_RECEIVED = 2;
const DONE = 4;

/**
 * The part of XMLHttpRequest that checks use, over node:http. As in React
 * Native, `cookie` is sent unless withCredentials is false, and abort() zeroes
 * the status.
 */
export function createNodeRequest({ cookie } = {}) {
  let httpRequest;

  function changeState(readyState, status) {
    Object.assign(request, { readyState, status });
    request.onreadystatechange?.();
  }

  const request = {
    withCredentials: true,
    open(method, url) {
      httpRequest = createHttpRequest(url, { method, agent: false });
      httpRequest.on('error', () => changeState(DONE, 0));
      httpRequest.on('response', response => {
        response.on('end', () => changeState(DONE, response.statusCode));
        response.resume();
        changeState(HEADERS_RECEIVED, response.statusCode);
      });
    },
    setRequestHeader: (name, value) => httpRequest.setHeader(name, value),
    send() {
      if (cookie && request.withCredentials) {
        httpRequest.setHeader('Cookie', cookie);
      }
      httpRequest.end();
    },
    abort() {
      httpRequest.destroy();
      changeState(DONE, 0);
    },
  };
  return request;
}
