import fc from 'fast-check';
import { getAxisMaximum, summarizeLatency } from '../../src/Utils/latency';

const DAY_MS = 24 * 60 * 60 * 1000;

const createResult = (timeMs, durationMs, outcome = 'ok') => ({
  startedAt: new Date(timeMs).toISOString(),
  durationMs,
  outcome: durationMs === null ? 'timeout' : outcome,
});
const summarizeDay = results => summarizeLatency(results, 0, DAY_MS);
const summarizeDurations = durations =>
  summarizeDay(
    durations.map((durationMs, index) => createResult(index, durationMs)),
  );

test.each([
  [[], null, null, null],
  [[null], null, null, 0],
  [[0], 0, 0, 1],
  [[100, 300], 200, 300, 1],
  [[9, null, 1000, 80], 80, 1000, 0.75],
])(
  'durations %j have median %s, p95 %s and reachable share %s',
  (durations, medianMs, p95Ms, reachableFraction) => {
    expect(summarizeDurations(durations)).toMatchObject({
      medianMs,
      p95Ms,
      reachableFraction,
    });
  },
);

test('takes the 95th percentile from results, not from bucket medians', () => {
  const summary = summarizeDurations([...Array(18).fill(100), 900, 2000]);
  expect(summary.buckets.map(bucket => bucket.medianMs)).toEqual([100]);
  expect(summary.p95Ms).toBe(900);
});

test('counts a server error as reachable', () => {
  expect(summarizeDay([createResult(0, 38, 'http_error')])).toMatchObject({
    reachableFraction: 1,
    serverErrorCount: 1,
    medianMs: 38,
  });
});

test('ignores results outside the range', () => {
  const results = [-1, 5, DAY_MS + 1].map(timeMs => createResult(timeMs, 10));
  expect(summarizeDay(results).buckets).toMatchObject([
    { timeMs: 5, resultCount: 1 },
  ]);
});

test('buckets hold every result and fit the axes', () => {
  const sampleArbitrary = fc.tuple(fc.nat(DAY_MS), fc.option(fc.nat(60000)));
  const property = fc.property(
    fc.array(sampleArbitrary, { maxLength: 200, size: 'max' }),
    samples => {
      const { buckets } = summarizeDay(
        samples
          .sort((first, second) => first[0] - second[0])
          .map(([timeMs, durationMs]) => createResult(timeMs, durationMs)),
      );
      const maximumMs = getAxisMaximum(buckets);

      expect(buckets.reduce((sum, bucket) => sum + bucket.resultCount, 0)).toBe(
        samples.length,
      );
      expect(
        buckets.filter(
          ({ timeMs, medianMs }) => timeMs > DAY_MS || medianMs > maximumMs,
        ),
      ).toEqual([]);
    },
  );
  fc.assert(property, { seed: 1 });
});

test.each([
  [null, 20],
  [100, 100],
  [305, 400],
  [59999, 60000],
])('the axis for a median of %s ends at %d', (medianMs, expectedMs) => {
  expect(getAxisMaximum([{ medianMs }])).toBe(expectedMs);
});
