import {
  createNewApiRoutes,
  createUnlimitedRoutes,
  getReading,
  readRelay,
  SUBSCRIPTION_PATH,
  TOKEN_PATH,
  UNAUTHORIZED,
  UNLIMITED_SENTINEL,
} from '../../support/balanceFixtures';

const ACCOUNT_TOKEN = { user_quota: { total_available: 5000000 } };

function createLimitedToken(granted, used) {
  return {
    unlimited_quota: false,
    total_granted: granted,
    total_used: used,
    total_available: granted - used,
  };
}

function createRejectingRoutes(token) {
  return {
    ...createNewApiRoutes({ token }),
    [SUBSCRIPTION_PATH]: UNAUTHORIZED,
  };
}

test.each([
  ['a limited key', createNewApiRoutes()],
  [
    'a 403',
    { ...createNewApiRoutes(), [SUBSCRIPTION_PATH]: { status: 403, body: {} } },
  ],
])('is not requested for %s', async (_name, routes) => {
  const { paths } = await readRelay(routes);
  expect(paths).not.toContain(TOKEN_PATH);
});

describe('after the sentinel', () => {
  test('ignores the negative total of an unlimited key', async () => {
    const token = { total_granted: 0, total_available: -4600000 };
    expect(await getReading(createUnlimitedRoutes({ token }))).toMatchObject({
      isUnlimited: true,
      total: null,
      remaining: null,
    });
  });

  test.each([
    ['USD', 10],
    ['CNY', 72],
    ['TOKENS', 5000000],
  ])('converts the account balance for %s', async (displayType, total) => {
    const routes = createUnlimitedRoutes({ displayType, token: ACCOUNT_TOKEN });
    expect(await getReading(routes)).toMatchObject({
      total,
      used: 12.5,
      isUnlimited: false,
    });
  });

  test('finds a real limit of 100000000 raw units', async () => {
    const token = createLimitedToken(UNLIMITED_SENTINEL, 40);
    expect(
      await getReading(createUnlimitedRoutes({ displayType: 'TOKENS', token })),
    ).toMatchObject({ isUnlimited: false, remaining: 99999960 });
  });

  test('retains the billing result when it fails', async () => {
    const routes = {
      ...createUnlimitedRoutes(),
      [TOKEN_PATH]: { status: 429 },
    };
    expect(await getReading(routes)).toMatchObject({
      status: 'ok',
      used: 12.5,
    });
  });
});

describe('after a 401', () => {
  test('reads an overdrawn key, clamped at zero', async () => {
    const routes = createRejectingRoutes(createLimitedToken(5000000, 5020000));
    expect(await getReading(routes)).toMatchObject({
      status: 'ok',
      quotaLimit: 10,
      used: 10.04,
      remaining: 0,
    });
  });

  test.each([
    ['quota left', createLimitedToken(5, 1), 'key_rejected'],
    ['no limit', { total_granted: 0, total_available: -5 }, 'key_rejected'],
    [
      'a past expiry',
      { ...createLimitedToken(5, 5), expires_at: 1 },
      'key_expired',
    ],
  ])('rejects a key with %s', async (_name, token, reason) => {
    expect(await getReading(createRejectingRoutes(token))).toMatchObject({
      status: 'auth_error',
      reason,
    });
  });
});

describe('when acquireTokenRoute returns false', () => {
  const options = { acquireTokenRoute: () => false };

  test('is not requested', async () => {
    const { paths } = await readRelay(createUnlimitedRoutes(), options);
    expect(paths).not.toContain(TOKEN_PATH);
  });

  test('marks the billing result of an unlimited key as partial', async () => {
    expect(await getReading(createUnlimitedRoutes(), options)).toMatchObject({
      status: 'ok',
      reason: 'interval_skipped',
      used: 12.5,
    });
  });

  test('marks a 401 as partial', async () => {
    const routes = createRejectingRoutes(createLimitedToken(5, 5));
    expect(await getReading(routes, options)).toMatchObject({
      status: 'network_error',
      reason: 'interval_skipped',
    });
  });
});
