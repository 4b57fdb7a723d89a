import { fetchBalance } from '../../src/Api/balanceApi';
import { ProviderKind } from '../../src/Constants/enums';
import {
  API_KEY,
  createOneApiRoutes,
  createSub2apiRoutes,
  createUnlimitedRoutes,
  getReading,
  HTML_PAGE,
  readRelay,
  RELAY_URL,
  STATUS_PATH,
  TOKEN_PATH,
  UNAUTHORIZED,
} from '../support/balanceFixtures';

const DEEPSEEK_CARD = { providerKind: ProviderKind.DEEPSEEK, apiKey: API_KEY };

const readDeepSeek = defaultRoute =>
  getReading({}, { ...DEEPSEEK_CARD, defaultRoute });

test.each([
  [{ status: 401, body: 'Plain text' }, 'auth_error', 'key_rejected'],
  [{ status: 403, body: {} }, 'auth_error', 'key_rejected'],
  [{ ...HTML_PAGE, status: 403 }, 'network_error', 'blocked'],
  [{ status: 402 }, 'network_error', 'payment_required'],
  [{ status: 429 }, 'network_error', 'rate_limited'],
  [{ status: 503 }, 'network_error', 'server_error'],
  [{ status: 404 }, 'unsupported', 'unknown_format'],
  [{ status: 410 }, 'unsupported', 'unknown_format'],
  [HTML_PAGE, 'network_error', 'malformed_response'],
  [{ body: { error: {} } }, 'network_error', 'malformed_response'],
  [{ error: new TypeError('DNS failure') }, 'network_error', 'unreachable'],
])('%j gives %s, %s', async (route, status, reason) => {
  expect(await readDeepSeek(route)).toMatchObject({
    status,
    reason,
    total: null,
  });
});

describe('key rules', () => {
  test.each([
    [{ providerKind: ProviderKind.CUSTOM }, 'unknown_format'],
    [{ apiKey: '' }, 'unknown_format'],
    [{ apiKey: 'inert\nkey' }, 'key_rejected'],
    [{ baseUrl: 'ftp://relay.test' }, 'invalid_url'],
    [{ baseUrl: 'http://relay.test' }, 'insecure_url'],
  ])('%j sends nothing', async (request, reason) => {
    const { reading, paths } = await readRelay({}, request);
    expect(reading.reason).toBe(reason);
    expect(paths).toEqual([]);
  });

  test.each([
    { baseUrl: 'http://relay.test', allowsInsecureHttp: true },
    { baseUrl: 'http://192.168.1.5:3000' },
  ])('%j may use http', async request => {
    expect((await getReading(createSub2apiRoutes(), request)).status).toBe(
      'ok',
    );
  });

  test('the key goes to every route but the status route', async () => {
    const { requests } = await readRelay(createOneApiRoutes());
    const withoutKey = requests.filter(
      ({ headers }) => headers.Authorization !== `Bearer ${API_KEY}`,
    );
    expect(withoutKey.map(({ pathname }) => pathname)).toEqual([STATUS_PATH]);
    expect(JSON.stringify(withoutKey)).not.toContain(API_KEY);
  });

  test('a remembered root on another origin is ignored', async () => {
    const format = { id: 'sub2api', root: 'https://old.test' };
    const { requests } = await readRelay(createSub2apiRoutes(), { format });
    expect(requests.map(({ url }) => new URL(url).origin)).toEqual([
      RELAY_URL,
      RELAY_URL,
    ]);
  });

  test('a DeepSeek card ignores its base URL', async () => {
    const { requests } = await readRelay({}, DEEPSEEK_CARD);
    expect(requests.map(({ url }) => url)).toEqual([
      'https://api.deepseek.com/user/balance',
    ]);
  });

  test('requests use no cookies and no cache', async () => {
    const { requests } = await readRelay({}, DEEPSEEK_CARD);
    expect(requests[0]).toMatchObject({
      credentials: 'omit',
      headers: { 'Cache-Control': 'no-cache, no-store' },
    });
  });

  test('error text never reaches the reading', async () => {
    const reading = await readDeepSeek({
      status: 401,
      body: { error: { message: API_KEY } },
    });
    expect(JSON.stringify(reading)).not.toContain(API_KEY);
  });
});

describe('redirects', () => {
  const body = { balance_infos: [{ currency: 'USD', total_balance: '1' }] };
  const sameOriginUrl = 'https://api.deepseek.com/moved';

  test.each([
    ['an unfollowed redirect', { status: 302 }],
    ['a balance from another origin', { body, url: 'https://other.test/' }],
    ['a 401 after a redirect', { ...UNAUTHORIZED, url: sameOriginUrl }],
  ])('%s is reported as a redirect', async (_name, route) => {
    expect(await readDeepSeek(route)).toMatchObject({
      reason: 'redirected',
      total: null,
    });
  });

  test.each([sameOriginUrl, ''])(
    'a balance with the final URL %j is accepted',
    async url => {
      expect((await readDeepSeek({ body, url })).total).toBe(1);
    },
  );

  test('a relay that redirects every path is reported as a redirect', async () => {
    const defaultRoute = { ...UNAUTHORIZED, url: 'https://www.relay.test/' };
    expect((await getReading({}, { defaultRoute })).reason).toBe('redirected');
  });
});

test.each([
  ['its header', { headers: { 'Content-Length': '2000000' } }],
  ['its length', { body: { balance_infos: [], padding: 'x'.repeat(1000000) } }],
  ['its bytes', { body: { balance_infos: [], padding: '中'.repeat(400000) } }],
])('a response over 1 MB by %s is rejected', async (_name, route) => {
  expect((await readDeepSeek(route)).reason).toBe('response_too_large');
});

describe('timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function advanceToTimeout(promise) {
    await jest.advanceTimersByTimeAsync(15000);
    return promise;
  }

  test('covers the whole refresh, not each request', async () => {
    const defaultRoute = { status: 404, delayMs: 6000 };
    const { reading, paths } = await advanceToTimeout(
      readRelay({}, { defaultRoute }),
    );
    expect(reading).toMatchObject({
      status: 'network_error',
      reason: 'timeout',
    });
    expect(paths).toHaveLength(3);
  });

  test('ends a fetch that ignores its signal', async () => {
    const fetch = () => new Promise(() => {});
    const reading = await advanceToTimeout(
      fetchBalance(DEEPSEEK_CARD, { fetch }),
    );
    expect(reading.reason).toBe('timeout');
  });

  test('of the token route retains the billing result', async () => {
    const routes = {
      ...createUnlimitedRoutes(),
      [TOKEN_PATH]: { delayMs: Infinity },
    };
    expect((await advanceToTimeout(getReading(routes))).used).toBe(12.5);
  });

  test('independent requests run concurrently', async () => {
    const slowRoutes = Object.entries(createOneApiRoutes()).map(
      ([path, route]) => [path, { ...route, delayMs: 10000 }],
    );
    const format = { id: 'one-api', root: RELAY_URL };
    const reading = await advanceToTimeout(
      getReading(Object.fromEntries(slowRoutes), { format }),
    );
    expect(reading.status).toBe('ok');
  });

  test('an aborted signal sends nothing and leaves no timer', async () => {
    const { paths } = await readRelay({}, { signal: AbortSignal.abort() });
    expect(paths).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });
});
