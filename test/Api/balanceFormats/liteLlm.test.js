import { createLiteLlmRoutes, getReading } from '../../support/balanceFixtures';

const readInfo = info => getReading(createLiteLlmRoutes({ spend: 2, ...info }));

test('reads a periodic budget; a time without an offset is UTC', async () => {
  const reading = await readInfo({
    max_budget: 10,
    budget_duration: '30d',
    budget_reset_at: '2099-01-01T00:00:00',
  });
  expect(reading.windows).toEqual([
    {
      period: 'monthly',
      limit: 10,
      used: 2,
      remaining: 8,
      resetsAt: '2099-01-01T00:00:00.000Z',
    },
  ]);
});

test.each([
  [null, { max_budget: 5 }, { quotaLimit: 5, isUnlimited: false }],
  [0, { max_budget: 5 }, { quotaLimit: 0, remaining: 0, isUnlimited: false }],
  [null, null, { quotaLimit: null, used: 2, isUnlimited: true }],
])(
  'reads max_budget %j with the budget table %j',
  async (maxBudget, table, expected) => {
    expect(
      await readInfo({ max_budget: maxBudget, litellm_budget_table: table }),
    ).toMatchObject(expected);
  },
);
