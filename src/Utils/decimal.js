import { CURRENCIES } from '../Constants/currencies';
import { cleanPastedText } from './pastedText';

const MAX_INPUT_LENGTH = 64;

const CURRENCY_CODE = [...CURRENCIES.map(({ code }) => code), 'RMB'].join('|');
const SIGN_QUALIFIER = 'US|CA|AU|NZ|HK|NT|SG|MX|CN|JP|[ACRS]';
const CURRENCY_SIGN = `(?:${SIGN_QUALIFIER})?[$£¥฿\\u20A0-\\u20BF]`;
const CURRENCY_WORD = '人民币|[美欧日港]?元|块|円|원|kr|zł|kč';
const CURRENCY = `(?:${CURRENCY_SIGN}|${CURRENCY_CODE}|${CURRENCY_WORD})`;
const CURRENCY_PREFIX = new RegExp(`^(?:${CURRENCY} ?){1,2}`, 'i');
const CURRENCY_SUFFIX = new RegExp(`(?: ?${CURRENCY}){1,2}$`, 'i');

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
 * Parses a non-negative number as typed or pasted in any common convention,
 * ignoring a currency sign or code around it.
 *
 * @returns `{ value }`, or `{ error }` with one of the codes that
 *   getPriceError and getRateError document.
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
  return value > maxValue ? { error: 'too_large' } : { value };
}
