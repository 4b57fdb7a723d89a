import { getReading } from '../../support/balanceFixtures';

function readKey(key, creditsRoute = { status: 403, body: {} }) {
  return getReading(
    {
      '/api/v1/key': { body: { data: { limit: null, usage: 212, ...key } } },
      '/api/v1/credits': creditsRoute,
    },
    { baseUrl: 'openrouter.ai/api/v1' },
  );
}

test('takes the remaining amount of a monthly limit, not lifetime usage', async () => {
  expect(
    await readKey({ limit: 30, limit_remaining: 22.5, limit_reset: 'monthly' }),
  ).toMatchObject({ used: 7.5, remaining: 22.5, limitPeriod: 'monthly' });
});

test('prefers the effective budget', async () => {
  const budget = { limit_usd: 5, spend_usd: 1, remaining_usd: 4 };
  expect(await readKey({ limit: 30, effective_budget: budget })).toMatchObject({
    quotaLimit: 5,
    used: 1,
    remaining: 4,
  });
});

test('reads the account balance from credits', async () => {
  const data = { total_credits: 60, total_usage: 41.25 };
  expect(await readKey({}, { body: { data } })).toMatchObject({
    total: 18.75,
    isUnlimited: false,
  });
});

test('retains the key result when credits answers 403', async () => {
  expect(await readKey({})).toMatchObject({
    status: 'ok',
    used: 212,
    isUnlimited: true,
  });
});
