import {
  getBalanceSummary,
  isLowBalance,
} from '../../src/Utils/balanceSummary';
import { createSnapshot } from '../support/snapshotFixture';

describe('getBalanceSummary', () => {
  test.each([
    [{ total: -2 }, { kind: 'balance', amount: -2, limit: null }],
    [
      { remaining: 30, quotaLimit: 50 },
      { kind: 'limit', amount: 30, limit: 50, remainingFraction: 0.6 },
    ],
    [
      { remaining: 0, quotaLimit: 0 },
      { kind: 'limit', remainingFraction: 0 },
    ],
    [{ remaining: 30 }, { kind: 'balance', amount: 30 }],
    [
      { total: 5, remaining: 30, quotaLimit: 50 },
      { kind: 'balance', amount: 5 },
    ],
    [
      { total: 90, remaining: 30, quotaLimit: 50 },
      { kind: 'limit', amount: 30 },
    ],
    [
      { isUnlimited: true, used: 7 },
      { kind: 'unlimited', amount: 7 },
    ],
    [{ used: 0 }, { kind: 'usage', amount: 0 }],
  ])('summarizes %j', (fields, expected) => {
    expect(getBalanceSummary(createSnapshot(fields))).toMatchObject({
      currency: 'USD',
      ...expected,
    });
  });

  test.each([undefined, createSnapshot()])(
    'is null without amounts',
    snapshot => {
      expect(getBalanceSummary(snapshot)).toBeNull();
    },
  );
});

test.each([
  ['a zero balance', true, { total: 0 }, {}],
  [
    'a zero balance with a zero threshold',
    true,
    { total: 0 },
    { threshold: 0 },
  ],
  ['a small balance without a forecast', false, { total: 0.5 }, {}],
  ['under the threshold', true, { total: 9 }, { threshold: 10 }],
  ['at the threshold', false, { total: 10 }, { threshold: 10 }],
  ['under 10% of the limit', true, { remaining: 9, quotaLimit: 100 }, {}],
  ['at 10% of the limit', false, { remaining: 10, quotaLimit: 100 }, {}],
  [
    'under 10% but over the threshold',
    false,
    { remaining: 9, quotaLimit: 100 },
    { threshold: 5 },
  ],
  [
    '2 days of forecast',
    true,
    { total: 9 },
    { forecast: { remainingDays: 2 } },
  ],
  [
    '3 days of forecast',
    false,
    { total: 9 },
    { forecast: { remainingDays: 3 } },
  ],
  ['an unlimited key', false, { isUnlimited: true }, { threshold: 10 }],
])('isLowBalance for %s is %s', (_, expected, fields, options) => {
  const snapshot = createSnapshot(fields);
  expect(
    isLowBalance({ snapshot, threshold: null, forecast: null, ...options }),
  ).toBe(expected);
});
