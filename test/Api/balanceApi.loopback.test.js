import { fetchBalance } from '../../src/Api/balanceApi';
import { ProviderKind } from '../../src/Constants/enums';
import { API_KEY } from '../support/balanceFixtures';
import { startLoopbackServer } from '../support/loopbackServer';

const BODY = JSON.stringify({
  isValid: true,
  mode: 'unrestricted',
  balance: 3,
});

async function readFromServer(handleRequest, fetchImplementation = fetch) {
  const baseUrl = await startLoopbackServer(handleRequest);
  return fetchBalance(
    { providerKind: ProviderKind.RELAY, baseUrl, apiKey: API_KEY },
    { fetch: fetchImplementation },
  );
}

function sendHalfBody(response, onSent) {
  response.writeHead(200, { 'Content-Length': BODY.length });
  response.write(BODY.slice(0, BODY.length / 2), onSent);
}

// Only the timeout is simulated; sockets need the real task queues.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

afterEach(() => jest.useRealTimers());

test('reads a complete response', async () => {
  const reading = await readFromServer((_request, response) =>
    response.end(BODY),
  );
  expect(reading.total).toBe(3);
});

test('a reset connection is unreachable', async () => {
  const reading = await readFromServer(request =>
    request.socket.resetAndDestroy(),
  );
  expect(reading.reason).toBe('unreachable');
});

test('half a body, then a closed connection, gives no amount', async () => {
  const reading = await readFromServer((_request, response) =>
    sendHalfBody(response, () => response.destroy()),
  );
  expect(reading).toMatchObject({ reason: 'unreachable', total: null });
});

test('a server that never answers times out', async () => {
  const reading = await readFromServer(() => jest.advanceTimersByTime(15000));
  expect(reading.reason).toBe('timeout');
});

test('a stalled body times out', async () => {
  async function fetchThenTimeOut(url, options) {
    const response = await fetch(url, options);
    setImmediate(() => jest.advanceTimersByTime(15000));
    return response;
  }
  const reading = await readFromServer(
    (_request, response) => sendHalfBody(response),
    fetchThenTimeOut,
  );
  expect(reading.reason).toBe('timeout');
});

test('a redirect is not followed', async () => {
  const paths = [];
  const reading = await readFromServer((request, response) => {
    paths.push(request.url);
    response.writeHead(302, { Location: '/moved' }).end();
  });
  expect(reading.reason).toBe('redirected');
  expect(paths).not.toContain('/moved');
});
