import { parseAmount, parseIsoTime, subtractAmounts } from './values';

const MAX_WINDOW_COUNT = 8;

const PERIOD_BY_NAME = new Map([
  ['5h', '5h'],
  ['24h', 'daily'],
  ['1d', 'daily'],
  ['daily', 'daily'],
  ['7d', 'weekly'],
  ['1w', 'weekly'],
  ['weekly', 'weekly'],
  ['30d', 'monthly'],
  ['1mo', 'monthly'],
  ['monthly', 'monthly'],
  ['lifetime', 'total'],
]);

function parsePeriod(periodName, resetsAt) {
  if (!periodName && !resetsAt) {
    return 'total';
  }
  return PERIOD_BY_NAME.get(periodName) ?? 'other';
}

function parseWindow({ periodName, limit, used, remaining, resetsAt }) {
  const signedRemaining =
    parseAmount(remaining) ?? subtractAmounts(limit, used);
  return {
    period: parsePeriod(periodName, resetsAt),
    limit: parseAmount(limit),
    used: parseAmount(used) ?? subtractAmounts(limit, remaining),
    remaining: signedRemaining === null ? null : Math.max(0, signedRemaining),
    resetsAt: parseIsoTime(resetsAt),
  };
}

function selectTighterWindow(first, second) {
  const isSecondTighter =
    (second.remaining ?? Infinity) < (first.remaining ?? Infinity);
  return isSecondTighter ? second : first;
}

/**
 * Maps unparsed limits, [{periodName, limit, used, remaining, resetsAt}], to
 * fields of a reading. The one with the least remaining is primary. Returns
 * null when no entry has a limit.
 */
export function summarizeLimits(limits) {
  const windows = limits.map(parseWindow).filter(({ limit }) => limit !== null);
  if (windows.length === 0) {
    return null;
  }
  const primary = windows.reduce(selectTighterWindow);
  const hasPeriod = windows.some(({ period }) => period !== 'total');
  return {
    quotaLimit: primary.limit,
    used: primary.used,
    remaining: primary.remaining,
    limitPeriod: primary.period === 'total' ? null : primary.period,
    windows: hasPeriod ? windows.slice(0, MAX_WINDOW_COUNT) : [],
  };
}
