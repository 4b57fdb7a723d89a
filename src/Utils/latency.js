import { CheckOutcome } from '../Constants/enums';

// 30 minutes over 24 hours, and 3.5 hours over 7 days.
const BUCKET_COUNT = 48;
const MIN_AXIS_MS = 20;
const AXIS_MULTIPLES = [1, 2, 3, 4, 6, 8, 10];

function getMedian(sortedValues) {
  const middleIndex = (sortedValues.length - 1) / 2;
  const lower = sortedValues[Math.floor(middleIndex)];
  const upper = sortedValues[Math.ceil(middleIndex)];
  return Math.round((lower + upper) / 2);
}

/** The nearest-rank percentile, which is always a measured value. */
function getPercentile(sortedValues, percent) {
  return sortedValues[Math.ceil((sortedValues.length * percent) / 100) - 1];
}

/** A result has a duration exactly when it has an HTTP status, 5xx included. */
function getStatistics(samples) {
  const durations = samples
    .map(sample => sample.durationMs)
    .filter(durationMs => durationMs !== null)
    .sort((first, second) => first - second);
  const hasDurations = durations.length > 0;

  return {
    resultCount: samples.length,
    failureCount: samples.length - durations.length,
    serverErrorCount: samples.filter(
      sample => sample.outcome === CheckOutcome.HTTP_ERROR,
    ).length,
    medianMs: hasDurations ? getMedian(durations) : null,
    p95Ms: hasDurations ? getPercentile(durations, 95) : null,
    reachableFraction:
      samples.length > 0 ? durations.length / samples.length : null,
  };
}

/** Buckets are aligned to the epoch, so they do not regroup as time passes. */
function createBuckets(samples, bucketMs) {
  const samplesByIndex = new Map();
  for (const sample of samples) {
    const index = Math.floor(sample.timeMs / bucketMs);
    if (!samplesByIndex.has(index)) {
      samplesByIndex.set(index, []);
    }
    samplesByIndex.get(index).push(sample);
  }
  return [...samplesByIndex.values()].map(bucketSamples => ({
    timeMs: getMedian(bucketSamples.map(sample => sample.timeMs)),
    ...getStatistics(bucketSamples),
  }));
}

/**
 * Returns the statistics of the `results` (oldest first) between `startMs` and
 * `endMs`, and `buckets`: the same statistics and a `timeMs` for each interval
 * that has results. `medianMs` and `p95Ms` are null without any response.
 */
export function summarizeLatency(results, startMs, endMs) {
  const samples = results
    .map(({ startedAt, durationMs, outcome }) => ({
      timeMs: Date.parse(startedAt),
      durationMs,
      outcome,
    }))
    .filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);

  return {
    startMs,
    endMs,
    ...getStatistics(samples),
    buckets: createBuckets(samples, (endMs - startMs) / BUCKET_COUNT),
  };
}

/** Returns a round, even duration that is at least the highest bucket median. */
export function getAxisMaximum(buckets) {
  const highestMs = Math.max(
    MIN_AXIS_MS,
    ...buckets.map(bucket => bucket.medianMs ?? 0),
  );
  const magnitude = 10 ** Math.floor(Math.log10(highestMs));
  return AXIS_MULTIPLES.map(multiple => multiple * magnitude).find(
    candidateMs => candidateMs >= highestMs,
  );
}

/** `buckets` must not be empty. */
export function findNearestBucket(buckets, timeMs) {
  const getDistance = bucket => Math.abs(bucket.timeMs - timeMs);
  return buckets.reduce((nearest, bucket) =>
    getDistance(bucket) < getDistance(nearest) ? bucket : nearest,
  );
}
