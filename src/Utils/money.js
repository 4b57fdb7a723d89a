import { MAX_PRICE } from '../Constants/limits';
import { isSymbolOfCurrency } from './currencySymbols';
import { parseDecimal } from './decimal';
import { memoize } from './memoize';

const PRICE_LIMITS = { maxDecimals: 2, maxValue: MAX_PRICE };
const RATE_LIMITS = { maxDecimals: 6, maxValue: 99999999 };
const MONTHLY_SUFFIX = /(?:[/／]|per)\s*(?:month|mo|月)\s*$/i;
const OTHER_PERIOD = /year|yr|annu|quarter|week|[年季周]/i;
const ONE_CENT = 0.01;

function parsePriceResult(text) {
  return OTHER_PERIOD.test(text)
    ? { error: 'period' }
    : parseDecimal(text.replace(MONTHLY_SUFFIX, ''), PRICE_LIMITS);
}

function parseRateResult(text) {
  const result = parseDecimal(text, RATE_LIMITS);
  return result.value === 0 ? { error: 'zero' } : result;
}

/** Returns the typed price as a number, or null when it is invalid. */
export function parsePrice(text) {
  return parsePriceResult(text).value ?? null;
}

/**
 * Returns null for a valid price, otherwise the cause:
 * - `empty`: nothing but whitespace
 * - `negative`: a leading minus sign
 * - `format`: not a plain number (`1e3`, `20k`, `1,2,3`)
 * - `period`: not a price per month (`$200/year`)
 * - `decimals`: more than 2 decimals (`1.299`)
 * - `too_large`: above MAX_PRICE
 */
export function getPriceError(text) {
  return parsePriceResult(text).error ?? null;
}

/** True when the price `text` has a sign or code that cannot mean `currency`. */
export function hasCurrencyMismatch(text, currency) {
  const { currencySymbols = [] } = parsePriceResult(text);
  return currencySymbols.some(symbol => !isSymbolOfCurrency(symbol, currency));
}

/** Returns the typed exchange rate as a number, or null when it is invalid. */
export function parseRate(text) {
  return parseRateResult(text).value ?? null;
}

/**
 * Returns null for a valid exchange rate, otherwise the cause:
 * - `empty`, `negative`, `format`: as for a price
 * - `decimals`: more than 6 decimals
 * - `too_large`: above 99,999,999
 * - `zero`: equal to zero
 * - `ambiguous`: the comma can be a decimal or a group separator (`1,350`)
 */
export function getRateError(text) {
  return parseRateResult(text).error ?? null;
}

export function toHundredths(amount) {
  return Math.round(amount * 100);
}

const getNumberFormat = memoize((locale, currency, hasCents) => {
  const style = currency ? { style: 'currency', currency } : {};
  // Overrides the currency's default, which would round 99.50 JPY to 100.
  const digits = hasCents
    ? { minimumFractionDigits: 2, maximumFractionDigits: 2 }
    : {};
  return new Intl.NumberFormat(locale, { ...style, ...digits });
});

/**
 * Formats `amount` in an ISO 4217 `currency`, or as raw units when `currency`
 * is null. A non-zero amount under one cent is shown as a bound: `<$0.01`.
 */
export function formatMoney(amount, currency, locale) {
  if (amount === null) {
    return '—';
  }
  if (amount !== 0 && Math.abs(amount) < ONE_CENT) {
    const bound = formatMoney(Math.sign(amount) * ONE_CENT, currency, locale);
    return `${amount > 0 ? '<' : '>'}${bound}`;
  }
  // `|| 0` turns negative zero into zero.
  const hundredths = toHundredths(amount) || 0;
  const hasCents = hundredths % 100 !== 0;
  return getNumberFormat(locale, currency, hasCents).format(hundredths / 100);
}
