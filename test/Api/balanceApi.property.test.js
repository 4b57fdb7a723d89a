import fc from 'fast-check';
import { FORMATS } from '../../src/Api/balanceFormats';
import { BalanceStatus } from '../../src/Constants/enums';
import {
  getReading,
  RELAY_URL,
  UNLIMITED_SENTINEL,
} from '../support/balanceFixtures';

const RESPONSE_TEXT = 'secret response text';

const leafArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.double({ noNaN: true, noDefaultInfinity: true }),
  fc.constantFrom(
    0,
    -1,
    5e-324,
    1e308,
    UNLIMITED_SENTINEL,
    true,
    false,
    '',
    '1e999',
    'CNY',
    '2099-13-45',
    RESPONSE_TEXT,
    { toString: 1, valueOf: 1 },
  ),
);

/** An object with the listed fields, each holding any JSON value. */
function createRecord(fieldNames, nestedFields) {
  const fields = fieldNames.split(' ').map(name => [name, leafArbitrary]);
  return fc.record({ ...Object.fromEntries(fields), ...nestedFields });
}

const mixWithAnyValue = arbitrary =>
  fc.oneof({ arbitrary, weight: 4 }, { arbitrary: leafArbitrary, weight: 1 });
const createList = arbitrary =>
  mixWithAnyValue(fc.array(mixWithAnyValue(arbitrary), { maxLength: 3 }));

// Random JSON rarely passes a shape check, so this body has every format's fields.
const bodyArbitrary = createRecord(
  'mode balance remaining expires_at hard_limit_usd access_until total_usage total_used availableBalance error message',
  {
    isValid: mixWithAnyValue(fc.constant(true)),
    code: fc.constantFrom(0, 20000, true),
    quota: mixWithAnyValue(createRecord('limit used remaining')),
    rate_limits: createList(
      createRecord('window limit used remaining reset_at'),
    ),
    subscription: mixWithAnyValue(
      createRecord('daily_limit_usd daily_usage_usd'),
    ),
    balance_infos: createList(
      createRecord('currency total_balance total_available frozen_balance'),
    ),
    info: mixWithAnyValue(
      createRecord(
        'spend max_budget budget_duration budget_reset_at expires litellm_budget_table',
      ),
    ),
    data: mixWithAnyValue(
      createRecord(
        'quota_per_unit usd_exchange_rate total_granted total_used total_available unlimited_quota expires_at limit limit_remaining limit_reset usage effective_budget total_credits total_usage available_balance totalBalance',
        {
          object: fc.constant('token_usage'),
          quota_display_type: mixWithAnyValue(fc.constant('CNY')),
          user_quota: createRecord('total_available'),
        },
      ),
    ),
  },
);

function listLeaves(value) {
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listLeaves)
    : [value];
}

test.each(FORMATS)(
  'no JSON body makes $id throw, return NaN or leak text',
  async ({ id, hostnames }) => {
    const property = fc.asyncProperty(
      mixWithAnyValue(bodyArbitrary),
      fc.constantFrom(200, 200, 200, 401),
      async (body, status) => {
        const reading = await getReading(
          {},
          {
            baseUrl: hostnames?.[0] ?? RELAY_URL,
            format: { id, root: RELAY_URL },
            defaultRoute: { status, body: JSON.stringify(body) },
          },
        );
        const invalidLeaves = listLeaves(reading).filter(
          value =>
            value === undefined ||
            value === RESPONSE_TEXT ||
            (typeof value === 'number' && !Number.isFinite(value)),
        );
        expect(invalidLeaves).toEqual([]);
        expect(Object.values(BalanceStatus)).toContain(reading.status);
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 60 });
  },
);
