import { millisecondsInSecond } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';

const DECIMAL_TEXT = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const TIME_WITHOUT_OFFSET = /[T ][\d:.]+$/;
const DECIMAL_PLACES = 8;
const SIGNIFICANT_DIGITS = 15;
const MAX_TIME_MS = Date.UTC(9999, 11, 31);

export function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function hasAnyField(value, fieldNames) {
  return isObject(value) && fieldNames.some(name => name in value);
}

/** Parses a number or decimal string, without binary noise; otherwise null. */
export function parseAmount(value) {
  const isDecimalText =
    typeof value === 'string' && DECIMAL_TEXT.test(value.trim());
  const amount = isDecimalText ? Number(value) : value;
  if (!Number.isFinite(amount) || Math.abs(amount) > Number.MAX_SAFE_INTEGER) {
    return null;
  }
  const rounded = Number(amount.toPrecision(SIGNIFICANT_DIGITS));
  // Adding zero turns -0 into 0.
  return Number(rounded.toFixed(DECIMAL_PLACES)) + 0;
}

/** Returns minuend - subtrahend, or null when either is not an amount. */
export function subtractAmounts(minuend, subtrahend) {
  const [left, right] = [minuend, subtrahend].map(parseAmount);
  return left === null || right === null ? null : parseAmount(left - right);
}

/** Returns value / divisor, or null when either is not an amount. */
export function divideAmount(value, divisor) {
  const amount = parseAmount(value);
  return amount === null ? null : parseAmount(amount / divisor);
}

export function parseCurrency(value) {
  const isCode = typeof value === 'string' && /^[a-z]{3}$/i.test(value);
  return isCode ? value.toUpperCase() : null;
}

// Servers write "never" as 0, -1 or the year 1.
function formatTime(timeMs) {
  return timeMs > 0 && timeMs <= MAX_TIME_MS
    ? new Date(timeMs).toISOString()
    : null;
}

export function parseEpochSeconds(value) {
  return formatTime(parseAmount(value) * millisecondsInSecond);
}

/** Parses an ISO 8601 time, as UTC when it has no offset; otherwise null. */
export function parseIsoTime(value) {
  if (typeof value !== 'string' || !/^\d{4}-\d\d-\d\d/.test(value)) {
    return null;
  }
  const text = TIME_WITHOUT_OFFSET.test(value) ? `${value}Z` : value;
  return formatTime(parseISO(text).getTime());
}
