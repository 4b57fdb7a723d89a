import {
  createNewApiRoutes,
  createOneApiRoutes,
  getReading,
  HTML_PAGE,
  readRelay,
  STATUS_PATH,
  SUBSCRIPTION_PATH,
  TOKEN_PATH,
  UNAUTHORIZED,
  UNLIMITED_SENTINEL,
  USAGE_PATH,
} from '../../support/balanceFixtures';

test('subtracts usage, given in hundredths, from the limit', async () => {
  expect(await getReading(createOneApiRoutes())).toMatchObject({
    currency: 'USD',
    quotaLimit: 50,
    used: 12.5,
    remaining: 37.5,
    limitPeriod: null,
    windows: [],
  });
});

test('removes floating-point error', async () => {
  const routes = createOneApiRoutes({ limit: 9.3, usage: 919.9999999999999 });
  expect(await getReading(routes)).toMatchObject({ used: 9.2, remaining: 0.1 });
});

test('reads the sentinel as no limit, with the amount used', async () => {
  const { reading, paths } = await readRelay(
    createOneApiRoutes({ limit: UNLIMITED_SENTINEL }),
  );
  expect(reading).toMatchObject({
    isUnlimited: true,
    quotaLimit: null,
    used: 12.5,
  });
  expect(paths).not.toContain(TOKEN_PATH);
});

test.each([
  ['CNY', 'CNY'],
  ['CUSTOM', 'USD'],
  ['TOKENS', null],
  ['UNKNOWN', null],
])(
  'reads the display type %s as %s, unconverted',
  async (displayType, currency) => {
    expect(await getReading(createNewApiRoutes({ displayType }))).toMatchObject(
      { currency, remaining: 37.5 },
    );
  },
);

test('reads raw units when display_in_currency is false', async () => {
  const routes = createOneApiRoutes({
    settings: { display_in_currency: false },
  });
  expect((await getReading(routes)).currency).toBeNull();
});

test('has no currency without the status route', async () => {
  const routes = {
    ...createOneApiRoutes(),
    [STATUS_PATH]: { ...HTML_PAGE, status: 403 },
  };
  expect(await getReading(routes)).toMatchObject({
    currency: null,
    remaining: 37.5,
  });
});

test.each([
  [SUBSCRIPTION_PATH, { body: { error: { message: 'Database' } } }],
  [USAGE_PATH, { body: { success: false } }],
  [USAGE_PATH, HTML_PAGE],
])('gives no amount when %s answers 200 with %j', async (path, route) => {
  expect(
    await getReading({ ...createOneApiRoutes(), [path]: route }),
  ).toMatchObject({
    status: 'network_error',
    reason: 'malformed_response',
    quotaLimit: null,
    used: null,
  });
});

test.each([
  ['该令牌额度已用尽', 'key_exhausted'],
  ['该令牌已过期', 'key_expired'],
  ['无效的令牌', 'key_rejected'],
])('reads a 401 with %s as %s', async (message, reason) => {
  const rejection = { status: 401, body: { error: { message } } };
  const routes = { ...createOneApiRoutes(), [SUBSCRIPTION_PATH]: rejection };
  expect(await getReading(routes)).toMatchObject({
    status: 'auth_error',
    reason,
  });
});

test('does not reject a key that the subscription route accepts', async () => {
  const routes = { ...createOneApiRoutes(), [USAGE_PATH]: UNAUTHORIZED };
  expect((await getReading(routes)).status).toBe('unsupported');
});

test.each([
  [4102444800, { status: 'ok', expiresAt: '2100-01-01T00:00:00.000Z' }],
  [1600000000, { status: 'auth_error', reason: 'key_expired', used: null }],
])('reads access_until %d', async (accessUntil, expected) => {
  const body = { hard_limit_usd: 50, access_until: accessUntil };
  expect(
    await getReading({
      ...createOneApiRoutes(),
      [SUBSCRIPTION_PATH]: { body },
    }),
  ).toMatchObject(expected);
});
