import { parsePrice } from '../Utils/money';
import { parseHttpUrl } from '../Utils/url';
import {
  cardSchema,
  checkConfigSchema,
  credentialSchema,
  pickFields,
  planSchema,
  settingsSchema,
} from './recordSchemas';

export const BACKUP_FORMAT = 'meterdeck-backup';
export const BACKUP_VERSION = 1;

const HTTP_URL_TEST = {
  name: 'httpUrl',
  test: text => !text || !parseHttpUrl(text).error,
};

const PRICE_TEST = {
  name: 'price',
  test: price => parsePrice(String(price)) === price,
};

/** A card with its plan, base URL and check settings. Array order replaces sortIndex. */
export const backupCardSchema = cardSchema
  .omit(['sortIndex'])
  .shape({
    name: cardSchema.fields.name.matches(/\S/),
    baseUrl: credentialSchema.fields.baseUrl.test(HTTP_URL_TEST),
    plan: planSchema
      .omit(['cardId'])
      .shape({ monthlyPrice: planSchema.fields.monthlyPrice.test(PRICE_TEST) })
      .defined()
      .nullable(),
    checkConfig: checkConfigSchema
      .omit(['cardId'])
      .shape({
        endpointUrl: checkConfigSchema.fields.endpointUrl.test(HTTP_URL_TEST),
      })
      .required(),
  })
  .required();

// Partial, so that a backup stays valid after a setting is added.
export const backupSettingsSchema = settingsSchema
  .partial()
  .shape({
    ratesFetchedAt: settingsSchema.fields.ratesFetchedAt.when(
      'lastRatesJson',
      ([ratesJson], schema) =>
        ratesJson ? schema.required() : schema.optional(),
    ),
  })
  .required();

/** Copies the fields of backupCardSchema only, nested ones included. */
export function pickBackupCard(values) {
  const { plan, checkConfig } = backupCardSchema.fields;
  return {
    ...pickFields(backupCardSchema, values),
    plan: values.plan ? pickFields(plan, values.plan) : null,
    checkConfig: pickFields(checkConfig, values.checkConfig),
  };
}
