import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { getAvailableAmount } from './balanceSummary';

const RETENTION_MS = 14 * millisecondsInDay;
const MIN_OBSERVED_MS = millisecondsInDay;
// Shorter intervals are merged, which bounds a record to about 60 intervals.
const MIN_INTERVAL_MS = 6 * millisecondsInHour;

/** Extracts the fields of `snapshot` that spend is measured against. */
function createBaseline(snapshot) {
  const available = getAvailableAmount(snapshot);
  if (available === null) {
    return null;
  }
  const isQuota = available === snapshot.remaining;
  const period = isQuota ? snapshot.limitPeriod ?? 'total' : 'balance';
  const limitWindow = snapshot.windows.find(
    candidate =>
      candidate.period === period && candidate.remaining === available,
  );
  return {
    fetchedAt: snapshot.fetchedAt,
    currency: snapshot.currency,
    period,
    resetsAt: limitWindow?.resetsAt ?? null,
    available,
    used: isQuota ? snapshot.used : null,
    granted: snapshot.granted,
    toppedUp: snapshot.toppedUp,
  };
}

/** True for a periodic limit, unless its reset is known to follow `timeMs`. */
function canResetBy({ period, resetsAt }, timeMs) {
  if (period === 'balance' || period === 'total') {
    return false;
  }
  return resetsAt === null || Date.parse(resetsAt) <= timeMs;
}

/** Returns the spend between two baselines, or null when it is unknown. */
function measureSpend(previous, current) {
  if (
    previous.period !== current.period ||
    previous.available <= 0 ||
    canResetBy(previous, Date.parse(current.fetchedAt))
  ) {
    return null;
  }
  // A usage counter is unaffected by top-ups and by changes of the limit.
  if (previous.used !== null && current.used !== null) {
    return current.used >= previous.used ? current.used - previous.used : null;
  }
  const wasToppedUp = ['available', 'granted', 'toppedUp'].some(
    field => current[field] > (previous[field] ?? Infinity),
  );
  return wasToppedUp ? null : previous.available - current.available;
}

function getDurationMs({ startedAt, endedAt }) {
  return Date.parse(endedAt) - Date.parse(startedAt);
}

function appendInterval(intervals, interval) {
  const last = intervals[intervals.length - 1];
  if (!last || getDurationMs(last) >= MIN_INTERVAL_MS) {
    return [...intervals, interval];
  }
  // The start moves past any unmeasured gap, so the gap adds no duration.
  const startMs = Date.parse(interval.startedAt) - getDurationMs(last);
  const merged = {
    startedAt: new Date(startMs).toISOString(),
    endedAt: interval.endedAt,
    amount: last.amount + interval.amount,
  };
  return [...intervals.slice(0, -1), merged];
}

/**
 * Returns `record` (undefined at first) updated with `snapshot`, as
 * `{ cardId, baseline, intervals: [{ startedAt, endedAt, amount }] }`. Time
 * whose spend is unknown is excluded, so it does not lower the rate. The
 * caller discards the record when the card's key or base URL changes.
 */
export function recordSpend(record, snapshot) {
  const { cardId, fetchedAt } = snapshot;
  const previous = record?.baseline;
  const baseline = createBaseline(snapshot);
  // One reading lacks an amount when a provider's balance route fails briefly.
  if (previous && (!baseline || previous.fetchedAt === fetchedAt)) {
    return record;
  }
  if (!previous || previous.currency !== baseline.currency) {
    return { cardId, baseline, intervals: [] };
  }

  const fetchedAtMs = Date.parse(fetchedAt);
  // A negative age or duration means that the clock was moved backwards.
  const intervals = record.intervals.filter(({ endedAt }) => {
    const ageMs = fetchedAtMs - Date.parse(endedAt);
    return ageMs >= 0 && ageMs < RETENTION_MS;
  });
  const interval = {
    startedAt: previous.fetchedAt,
    endedAt: fetchedAt,
    amount: measureSpend(previous, baseline),
  };
  const isMeasured = interval.amount !== null && getDurationMs(interval) > 0;
  return {
    cardId,
    baseline,
    intervals: isMeasured ? appendInterval(intervals, interval) : intervals,
  };
}

/** Sums the time and spend after `sinceMs`, prorating a partial interval. */
function sumIntervals(intervals, sinceMs) {
  let observedMs = 0;
  let spend = 0;
  for (const interval of intervals) {
    const durationMs = getDurationMs(interval);
    const overlapMs = Math.min(
      durationMs,
      Date.parse(interval.endedAt) - sinceMs,
    );
    if (overlapMs > 0) {
      observedMs += overlapMs;
      spend += interval.amount * (overlapMs / durationMs);
    }
  }
  return { observedMs, spend };
}

/**
 * Returns `{ dailySpend, remainingDays }` from the 14 days before `now` (a Date
 * or epoch ms). `remainingDays` counts whole days, so it can be 0. Returns null
 * before 24 hours have been observed, when nothing was spent or is left, and
 * when a periodic limit may reset before it runs out.
 */
export function getForecast(record, snapshot, now) {
  const current = createBaseline(snapshot);
  if (
    !current ||
    current.available <= 0 ||
    current.currency !== record?.baseline?.currency
  ) {
    return null;
  }
  const nowMs = Number(now);
  const { observedMs, spend } = sumIntervals(
    record.intervals,
    nowMs - RETENTION_MS,
  );
  if (observedMs < MIN_OBSERVED_MS || spend <= 0) {
    return null;
  }

  // Rounding to milliseconds keeps 86.40 / 3.60 from flooring to 23 days.
  const remainingMs = Math.round((current.available / spend) * observedMs);
  const depletedAtMs = Date.parse(current.fetchedAt) + remainingMs;
  if (canResetBy(current, Math.max(depletedAtMs, nowMs))) {
    return null;
  }
  return {
    dailySpend: (spend / observedMs) * millisecondsInDay,
    remainingDays: Math.floor(remainingMs / millisecondsInDay),
  };
}
