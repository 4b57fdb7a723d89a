import fc from 'fast-check';
import { getForecast, recordSpend } from '../../src/Utils/spendForecast';
import { createSnapshot } from '../support/snapshotFixture';

const toIsoTime = hour =>
  new Date(Date.UTC(2027, 0, 1) + Math.round(hour * 3600000)).toISOString();

/** Records `[hour, fields]` readings and forecasts at `nowHour`. */
function replayReadings(readings, nowHour = readings.at(-1)[0]) {
  const snapshots = readings.map(([hour, fields]) =>
    createSnapshot({ fetchedAt: toIsoTime(hour), ...fields }),
  );
  const record = snapshots.reduce(recordSpend, undefined);
  const forecast = getForecast(
    record,
    snapshots.at(-1),
    new Date(toIsoTime(nowHour)),
  );
  return { record, forecast };
}

function createQuota(used, quotaLimit = 100) {
  return { used, quotaLimit, remaining: quotaLimit - used };
}

function createWindow(period, used, resetHour) {
  const quota = createQuota(used);
  const resetsAt = resetHour === null ? null : toIsoTime(resetHour);
  return {
    ...quota,
    limitPeriod: period,
    windows: [
      { period, limit: 100, used, remaining: quota.remaining, resetsAt },
    ],
  };
}

test('forecasts from the spend between refreshes', () => {
  const { forecast } = replayReadings([
    [0, { total: 90 }],
    [24, { total: 86.4 }],
  ]);
  expect(forecast).toEqual({
    dailySpend: expect.closeTo(3.6),
    remainingDays: 24,
  });
});

test.each([
  [
    'before 24 hours',
    [
      [0, { total: 90 }],
      [23, { total: 80 }],
    ],
  ],
  [
    'when nothing was spent',
    [
      [0, { total: 90 }],
      [48, { total: 90 }],
    ],
  ],
  [
    'when nothing is left',
    [
      [0, { total: 90 }],
      [48, { total: 0 }],
    ],
  ],
  [
    'for an unlimited key',
    [
      [0, { isUnlimited: true, used: 1 }],
      [48, { isUnlimited: true, used: 9 }],
    ],
  ],
  [
    'after a change of currency',
    [
      [0, { total: 90 }],
      [48, { total: 80 }],
      [96, { total: 10, currency: 'CNY' }],
    ],
  ],
  [
    'when the limit resets first',
    [
      [0, createWindow('weekly', 0, 168)],
      [24, createWindow('weekly', 10, 168)],
    ],
  ],
  [
    'when the reset time is unknown',
    [
      [0, createWindow('weekly', 0, null)],
      [24, createWindow('weekly', 50, null)],
    ],
  ],
])('gives no forecast %s', (_, readings) => {
  expect(replayReadings(readings).forecast).toBeNull();
});

test('keeps the observed spend through a reading without an amount', () => {
  const { forecast } = replayReadings([
    [0, { total: 90 }],
    [24, { total: 80 }],
    [30, { isUnlimited: true }],
    [48, { total: 70 }],
  ]);
  expect(forecast.dailySpend).toBeCloseTo(10);
});

test('gives no forecast without a record or a snapshot', () => {
  expect(getForecast(undefined, createSnapshot({ total: 5 }), 0)).toBeNull();
  expect(getForecast(undefined, undefined, 0)).toBeNull();
});

test('gives no forecast once the record is older than 14 days', () => {
  const readings = [
    [0, { total: 90 }],
    [48, { total: 80 }],
  ];
  expect(replayReadings(readings, 16 * 24).forecast).toBeNull();
});

test.each([
  [
    'a top-up',
    [
      [0, { total: 90 }],
      [24, { total: 50 }],
      [96, { total: 500 }],
    ],
  ],
  [
    'a top-up smaller than the spend',
    [
      [0, { total: 90, granted: 80, toppedUp: 10 }],
      [24, { total: 50, granted: 40, toppedUp: 10 }],
      [96, { total: 45, granted: 0, toppedUp: 45 }],
    ],
  ],
  [
    'an exhausted balance',
    [
      [0, { total: 40 }],
      [24, { total: 0 }],
      [72, { total: 0 }],
      [96, { total: 50 }],
    ],
  ],
  [
    'a lowered limit',
    [
      [0, createQuota(0, 900)],
      [24, createQuota(40, 100)],
    ],
  ],
  [
    'a reset usage counter',
    [
      [0, createQuota(0)],
      [24, createQuota(40)],
      [96, createQuota(5)],
    ],
  ],
  [
    'a window reset',
    [
      [0, createWindow('weekly', 0, 30)],
      [24, createWindow('weekly', 40, 30)],
      [96, createWindow('weekly', 45, 198)],
    ],
  ],
  [
    'a switch of window',
    [
      [0, createWindow('monthly', 0, 700)],
      [24, createWindow('monthly', 40, 700)],
      [25, createWindow('weekly', 90, 168)],
    ],
  ],
  [
    'a clock moved backwards',
    [
      [0, { total: 200 }],
      [24, { total: 160 }],
      [96, { total: 150 }],
      [30, { total: 100 }],
    ],
  ],
  [
    'a failed refresh',
    [
      [0, { total: 90 }],
      [24, { total: 50 }],
      [24, { total: 50, status: 'network_error' }],
    ],
  ],
])('%s does not change the rate', (_, readings) => {
  expect(replayReadings(readings).forecast.dailySpend).toBeCloseTo(40);
});

test('stays small and exact when refreshed every 5 minutes', () => {
  const readings = Array.from({ length: 20 * 288 }, (_, index) => [
    index / 12,
    { total: 900 - index * 0.01 + Math.floor(index / 3) },
  ]);
  const { record, forecast } = replayReadings(readings);
  expect(record.intervals.length).toBeLessThanOrEqual(60);
  expect(forecast.dailySpend).toBeCloseTo(2.88);
});

test('is within 15% over 30 days with two top-ups and irregular refreshes', () => {
  const hourArbitrary = fc.integer({ min: 1, max: 719 });
  fc.assert(
    fc.property(
      fc.uniqueArray(hourArbitrary, { minLength: 20, maxLength: 90 }),
      fc.tuple(hourArbitrary, hourArbitrary),
      (refreshHours, topUpHours) => {
        const readings = [0, ...refreshHours, 720]
          .sort((first, second) => first - second)
          .map(hour => {
            const topUps = topUpHours.filter(topUpHour => topUpHour <= hour);
            return [hour, { total: 120 + topUps.length * 50 - hour * 0.15 }];
          });
        const { dailySpend, remainingDays } = replayReadings(readings).forecast;
        expect(Math.abs(dailySpend / 3.6 - 1)).toBeLessThan(0.15);
        expect(Math.abs(remainingDays / (112 / 3.6) - 1)).toBeLessThan(0.15);
      },
    ),
    { seed: 1 },
  );
});
