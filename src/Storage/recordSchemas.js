import { array, boolean, number, object, string } from 'yup';
import {
  APPEARANCES,
  BalanceStatus,
  CHECK_METHODS,
  CheckOutcome,
  LANGUAGES,
  ProviderKind,
  REMINDER_LEAD_DAYS,
} from '../Constants/enums';
import {
  MAX_CHECK_TIMEOUT_MS,
  MAX_NAME_LENGTH,
  MAX_PRICE,
  MAX_RENEWAL_DAY,
  MAX_URL_LENGTH,
  MIN_CHECK_TIMEOUT_MS,
} from '../Constants/limits';
import { parseJson } from '../Utils/parseJson';

const CHECK_OUTCOMES = Object.values(CheckOutcome);

const isTimestamp = value =>
  typeof value === 'string' && !Number.isNaN(Date.parse(value));

const isSpendInterval = interval =>
  isTimestamp(interval?.startedAt) &&
  isTimestamp(interval.endedAt) &&
  Number.isFinite(interval.amount);

// Ids are part of storage keys, where a dot is the separator.
const id = string()
  .required()
  .matches(/^[A-Za-z0-9-]{1,64}$/);
const text = string().defined();
const flag = boolean().required();
const amount = number()
  .defined()
  .test({ name: 'finite', skipAbsent: true, test: Number.isFinite });
const timestamp = text.test({
  name: 'timestamp',
  skipAbsent: true,
  test: isTimestamp,
});
const currencyCode = text.matches(/^[A-Z]{3}$/);

const ratesTableSchema = object({
  base: currencyCode,
  rates: object()
    .required()
    .test('positive', rates =>
      Object.values(rates ?? {}).every(
        rate => Number.isFinite(rate) && rate > 0,
      ),
    ),
}).required();

export const cardSchema = object({
  id,
  providerKind: text.oneOf(Object.values(ProviderKind)),
  providerId: text.nullable(),
  name: string()
    .required()
    .test('length', (name = '') => [...name].length <= MAX_NAME_LENGTH),
  iconKey: string().required(),
  colorHex: text.matches(/^#[0-9A-F]{6}$/i),
  isFavorite: flag,
  isVisible: flag,
  sortIndex: number().required().integer(),
  lowBalanceThreshold: amount.nullable(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const planSchema = object({
  cardId: id,
  presetId: text.nullable(),
  monthlyPrice: amount.min(0).max(MAX_PRICE),
  currency: currencyCode,
  renewalDay: number().required().integer().min(1).max(MAX_RENEWAL_DAY),
});

export const credentialSchema = object({
  cardId: id,
  baseUrl: text.max(MAX_URL_LENGTH).nullable(),
  hasKey: flag,
  allowsInsecureHttp: flag,
});

export const checkConfigSchema = object({
  cardId: id,
  endpointUrl: text.max(MAX_URL_LENGTH),
  method: text.oneOf(CHECK_METHODS),
  timeoutMs: number()
    .required()
    .integer()
    .min(MIN_CHECK_TIMEOUT_MS)
    .max(MAX_CHECK_TIMEOUT_MS),
});

const accountBalanceFields = {
  currency: text.nullable(),
  total: amount.nullable(),
  granted: amount.nullable(),
  toppedUp: amount.nullable(),
};

export const balanceSnapshotSchema = object({
  id,
  cardId: id,
  fetchedAt: timestamp.nullable(),
  failedAt: timestamp.nullable(),
  status: text.oneOf(Object.values(BalanceStatus)),
  reason: text.nullable(),
  rawNote: text.nullable(),
  ...accountBalanceFields,
  quotaLimit: amount.nullable(),
  used: amount.nullable(),
  remaining: amount.nullable(),
  isUnlimited: flag,
  limitPeriod: text.nullable(),
  windows: array(
    object({
      period: text,
      limit: amount.nullable(),
      used: amount.nullable(),
      remaining: amount.nullable(),
      resetsAt: timestamp.nullable(),
    }),
  ).required(),
  otherBalances: array(object(accountBalanceFields)).required(),
  expiresAt: timestamp.nullable(),
  format: object({ id: text, root: text }).defined().nullable(),
});

export const spendRecordSchema = object({
  cardId: id,
  baseline: object().defined().nullable(),
  // A nested schema per interval would triple the launch time.
  intervals: array()
    .required()
    .test('intervals', intervals => intervals?.every(isSpendInterval)),
});

export const tokenRouteRecordSchema = object({
  cardId: id,
  host: text,
  requestedAt: timestamp.nullable(),
  queuedAt: timestamp.nullable(),
});

export const settingsSchema = object({
  hideIps: flag,
  homeCurrency: currencyCode.nullable(),
  lastRatesJson: text.nullable().test({
    name: 'ratesTable',
    skipAbsent: true,
    test: json => isValidRecord(ratesTableSchema, parseJson(json)),
  }),
  ratesFetchedAt: timestamp.nullable(),
  appearance: text.oneOf(APPEARANCES),
  language: text.oneOf(LANGUAGES),
  reminderLeadDays: number().defined().oneOf(REMINDER_LEAD_DAYS).nullable(),
  refreshOnOpen: flag,
});

export const entitlementSchema = object({
  active: flag,
  inTrial: flag,
  expiresAt: timestamp.nullable(),
  lastVerifiedAt: timestamp.nullable(),
  wasActive: flag,
});

/** Validates without casting: the string '5' is not a number. */
export function isValidRecord(schema, record) {
  return record !== undefined && schema.isValidSync(record, { strict: true });
}

/** Copies the schema's fields only, so a stray value is never stored. */
export function pickFields(schema, values) {
  return Object.fromEntries(
    Object.keys(schema.fields).map(field => [field, values[field]]),
  );
}

/** Not a yup schema: one read validates thousands of results. */
export function isValidCheckResult(result) {
  return (
    typeof result?.id === 'string' &&
    typeof result.cardId === 'string' &&
    isTimestamp(result.startedAt) &&
    CHECK_OUTCOMES.includes(result.outcome) &&
    (result.durationMs === null || Number.isFinite(result.durationMs)) &&
    (result.httpStatus === null || Number.isInteger(result.httpStatus)) &&
    typeof result.host === 'string' &&
    (result.ip === null || typeof result.ip === 'string')
  );
}
