import { once } from 'node:events';
import { createNodeRequest } from '../../dev/fakes/nodeXmlHttpRequest';
import { createConnectionChecker } from '../../src/Api/connectionCheckApi';
import { startLoopbackServer } from '../support/loopbackServer';

const checkConnection = createConnectionChecker(() =>
  createNodeRequest({ cookie: 'session=1' }),
);

async function checkServer(handleRequest, config, options) {
  const endpointUrl = await startLoopbackServer(handleRequest);
  return checkConnection(
    { endpointUrl, method: 'GET', timeoutMs: 30000, ...config },
    options,
  );
}

test('reports the time of the headers when the body is endless', async () => {
  let clockMs = 1000;
  performance.now.mockImplementation(() => clockMs);

  const measurement = await checkServer((request, response) => {
    clockMs += 200;
    response.write('first chunk');
  });

  expect(measurement).toEqual({
    outcome: 'ok',
    durationMs: 200,
    httpStatus: 200,
  });
});

test('closes the connection instead of downloading the body', async () => {
  let closeEvent;

  await checkServer((request, response) => {
    closeEvent = once(response, 'close');
    response.write('first chunk');
  });

  await expect(closeEvent).resolves.toEqual([]);
});

test('sends no Authorization header or cookie, and forbids caching', async () => {
  let headers;

  await checkServer((request, response) => {
    headers = request.headers;
    response.end();
  });

  expect(headers).toEqual({
    'cache-control': 'no-cache, no-store',
    connection: 'close',
    host: expect.any(String),
  });
});

test.each([
  [204, 'ok'],
  [401, 'ok'],
  [429, 'ok'],
  [499, 'ok'],
  [500, 'http_error'],
])('status %i gives %s', async (httpStatus, outcome) => {
  const measurement = await checkServer(
    (request, response) => response.writeHead(httpStatus).end(),
    { method: 'HEAD' },
  );

  expect(measurement).toMatchObject({ outcome, httpStatus });
});

test('a server that never answers gives timeout', async () => {
  expect(await checkServer(() => {}, { timeoutMs: 50 })).toEqual({
    outcome: 'timeout',
    durationMs: null,
    httpStatus: null,
  });
});

test('a connection reset gives unreachable', async () => {
  const { outcome } = await checkServer(({ socket }) =>
    socket.resetAndDestroy(),
  );

  expect(outcome).toBe('unreachable');
});

test('an aborted check resolves to null', async () => {
  const controller = new AbortController();

  expect(
    await checkServer(() => controller.abort(), {}, controller),
  ).toBeNull();
});

test.each(['', 'not a url', 'ftp://example.com', 'https://a:b@example.com'])(
  '%p gives invalid_url without a request',
  async endpointUrl => {
    const createRequest = jest.fn();

    const { outcome } = await createConnectionChecker(createRequest)({
      endpointUrl,
    });

    expect(outcome).toBe('invalid_url');
    expect(createRequest).not.toHaveBeenCalled();
  },
);
