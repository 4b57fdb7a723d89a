import { CURRENCY_SYMBOL_PATTERN as SYMBOL } from './currencySymbols';
import { cleanPastedText } from './pastedText';

const MAX_INPUT_LENGTH = 64;

const CURRENCY_SYMBOLS = new RegExp(SYMBOL, 'gi');
const CURRENCY_PREFIX = new RegExp(`^(?:${SYMBOL} ?){1,2}`, 'i');
const CURRENCY_SUFFIX = new RegExp(`(?: ?${SYMBOL}){1,2}$`, 'i');

const UNGROUPED_NUMBER = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
// One repeated group separator, then a different decimal separator.
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([., '])(?:\d{3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const SINGLE_COMMA_GROUP = /^[1-9]\d{0,2},\d{3}$/;

function normalizeInput(text) {
  return cleanPastedText(text)
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/。/g, '.')
    .replace(/’/g, "'")
    .replace(/[−–—]/g, '-')
    .trim();
}

function splitDigits(number) {
  const ungrouped = UNGROUPED_NUMBER.exec(number);
  if (ungrouped) {
    return { integer: ungrouped[1], fraction: ungrouped[2] ?? '' };
  }
  const grouped = GROUPED_NUMBER.exec(number);
  return (
    grouped && {
      integer: grouped[1].replace(/\D/g, ''),
      fraction: grouped[3] ?? '',
    }
  );
}

/**
 * Parses a non-negative number as typed or pasted in any common convention.
 *
 * @returns `{ value, currencySymbols }` with the currency signs or codes around
 *   the number, or `{ error }` with one of the codes that getPriceError and
 *   getRateError document.
 */
export function parseDecimal(text, { maxDecimals, maxValue }) {
  const input = normalizeInput(text);
  if (input === '') {
    return { error: 'empty' };
  }
  if (input.length > MAX_INPUT_LENGTH) {
    return { error: 'format' };
  }
  if (/^\D*-\D*\d/.test(input)) {
    return { error: 'negative' };
  }

  let number = input.replace(CURRENCY_PREFIX, '').replace(CURRENCY_SUFFIX, '');
  if (SINGLE_COMMA_GROUP.test(number)) {
    // "1,299" is 1299, unless three decimals are valid too.
    if (maxDecimals >= 3) {
      return { error: 'ambiguous' };
    }
    number = number.replace(',', '');
  }

  const digits = splitDigits(number);
  if (!digits) {
    return { error: 'format' };
  }
  if (digits.fraction.length > maxDecimals) {
    return { error: 'decimals' };
  }
  const value = Number(`${digits.integer}.${digits.fraction}`);
  return value > maxValue
    ? { error: 'too_large' }
    : { value, currencySymbols: input.match(CURRENCY_SYMBOLS) ?? [] };
}
