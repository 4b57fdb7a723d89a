import { millisecondsInSecond } from 'date-fns/constants';
import { mixed, object } from 'yup';
import { ProviderKind } from '../Constants/enums';
import {
  MAX_CHECK_TIMEOUT_MS,
  MAX_NAME_LENGTH,
  MIN_CHECK_TIMEOUT_MS,
} from '../Constants/limits';
import { parseApiKey } from './apiKey';
import { getKeyOrigin } from './baseUrl';
import { parseDecimal } from './decimal';
import { getPriceError, hasCurrencyMismatch } from './money';
import { cleanPastedText } from './pastedText';
import { parseHttpUrl } from './url';

// A relay that reports raw units counts in millions.
const THRESHOLD_LIMITS = { maxDecimals: 2, maxValue: 999999999 };
const TIMEOUT_LIMITS = {
  maxDecimals: 3,
  maxValue: MAX_CHECK_TIMEOUT_MS / millisecondsInSecond,
};
const SECONDS_SUFFIX = /(s|secs?|seconds?|秒)\s*$/i;

/** What the user chose to do with the saved API key. */
export const KeyAction = { KEEP: 'keep', REPLACE: 'replace', REMOVE: 'remove' };

export function normalizeName(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Rejects any currency symbol: the provider decides the balance's currency. */
export function parseThreshold(text) {
  const result = parseDecimal(text, THRESHOLD_LIMITS);
  return result.currencySymbols?.length > 0 ? { error: 'currency' } : result;
}

/** Returns the typed seconds in milliseconds, or null when out of range. */
export function parseTimeoutMs(text) {
  const { value } = parseDecimal(
    text.replace(SECONDS_SUFFIX, ''),
    TIMEOUT_LIMITS,
  );
  const timeoutMs = Math.round(value * millisecondsInSecond);
  return timeoutMs >= MIN_CHECK_TIMEOUT_MS ? timeoutMs : null;
}

export function hasPlan(priceText) {
  return getPriceError(priceText) !== 'empty';
}

/** True when a saved key exists and `baseUrl` no longer has its origin. */
export function isKeyOriginChanged(baseUrl, { providerKind, savedKeyOrigin }) {
  return (
    savedKeyOrigin !== null &&
    getKeyOrigin({ providerKind, baseUrl }) !== savedKeyOrigin
  );
}

const ignoreEmpty = code => (code === 'empty' ? null : code);

function getNameError({ name }) {
  if (cleanPastedText(name) === '') {
    return 'empty';
  }
  return [...normalizeName(name)].length > MAX_NAME_LENGTH ? 'too_long' : null;
}

function getPriceFieldError({ price, currency }) {
  return hasCurrencyMismatch(price, currency)
    ? 'currency'
    : ignoreEmpty(getPriceError(price));
}

function getApiKeyError({ apiKey, keyAction, baseUrl }, context) {
  const { error } = parseApiKey(apiKey);
  const isRequired =
    keyAction !== KeyAction.REMOVE && isKeyOriginChanged(baseUrl, context);
  return error === 'empty' && isRequired ? 'required' : ignoreEmpty(error);
}

/** A field whose error message is `<group>.<code from getErrorCode>`. */
function createField(group, getErrorCode) {
  return mixed()
    .nullable()
    .test(group, (_value, { parent, options, createError }) => {
      const code = getErrorCode(parent, options.context);
      return code ? createError({ message: `${group}.${code}` }) : true;
    });
}

/**
 * Validates the Card Editor's values with the context { providerKind,
 * savedKeyOrigin }. Each message is a translation key under `editor.errors`.
 */
export const cardFormSchema = object({
  name: createField('name', getNameError),
  price: createField('price', getPriceFieldError),
  renewalDay: createField('renewalDay', ({ price, renewalDay }) =>
    hasPlan(price) && renewalDay === null ? 'empty' : null,
  ),
  baseUrl: createField('url', ({ baseUrl }, { providerKind }) =>
    providerKind === ProviderKind.RELAY ? parseHttpUrl(baseUrl).error : null,
  ),
  apiKey: createField('apiKey', getApiKeyError),
  threshold: createField('threshold', ({ threshold }) =>
    ignoreEmpty(parseThreshold(threshold).error),
  ),
  endpointUrl: createField('url', ({ endpointUrl }) =>
    ignoreEmpty(parseHttpUrl(endpointUrl).error),
  ),
  timeout: createField('timeout', ({ timeout }) =>
    parseTimeoutMs(timeout) === null ? 'range' : null,
  ),
});
