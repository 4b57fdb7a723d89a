import { createSub2apiRoutes, getReading } from '../../support/balanceFixtures';

const readUsage = fields => getReading(createSub2apiRoutes(fields));

test('reads a wallet from a release without mode', async () => {
  const usage = { total: { cost: 5, actual_cost: 2.5 } };
  expect(
    await readUsage({
      mode: undefined,
      planName: 'Wallet',
      balance: 7.5,
      usage,
    }),
  ).toMatchObject({ currency: 'USD', total: 7.5, used: 2.5 });
});

test('reads -1 in a wallet as a debt', async () => {
  expect(await readUsage({ balance: -1, remaining: -1 })).toMatchObject({
    status: 'ok',
    total: -1,
    isUnlimited: false,
  });
});

test('reads -1 beside a subscription as no limit', async () => {
  const subscription = { daily_limit_usd: null, weekly_limit_usd: 0 };
  expect(await readUsage({ remaining: -1, subscription })).toMatchObject({
    isUnlimited: true,
    quotaLimit: null,
  });
});

test('reads no subscription as neither zero nor unlimited', async () => {
  expect(await readUsage({})).toMatchObject({
    status: 'ok',
    remaining: null,
    isUnlimited: false,
  });
});

test('labels an exhausted daily window and an open monthly one', async () => {
  const subscription = {
    daily_limit_usd: 5,
    daily_usage_usd: 5.2,
    monthly_limit_usd: 100,
    monthly_usage_usd: 40,
  };
  expect(await readUsage({ subscription })).toMatchObject({
    limitPeriod: 'daily',
    remaining: 0,
    windows: [
      { period: 'daily', used: 5.2, remaining: 0 },
      { period: 'monthly', used: 40, remaining: 60 },
    ],
  });
});

test('lists the total quota beside rate limits', async () => {
  const resetsAt = '2099-01-01T03:00:00.000Z';
  const reading = await readUsage({
    quota: { limit: 10, used: 9, remaining: 1 },
    rate_limits: [
      { window: '7d', limit: 5, used: 1, reset_at: resetsAt },
      { window: 'any text', limit: 6, used: 1 },
    ],
  });
  expect(reading).toMatchObject({
    quotaLimit: 10,
    limitPeriod: null,
    windows: [
      { period: 'total' },
      { period: 'weekly', resetsAt },
      { period: 'other' },
    ],
  });
});

test.each([
  [{ expires_at: '2020-09-13T20:00:00.123456+08:00' }, 'key_expired'],
  [{ status: 'expired' }, 'key_expired'],
  [{ isValid: false }, 'key_rejected'],
])('reads %j as %s', async (fields, reason) => {
  expect(await readUsage(fields)).toMatchObject({
    status: 'auth_error',
    reason,
  });
});
