import {
  DEFAULT_CHECK_CONFIG,
  DEFAULT_CREDENTIAL,
} from '../Storage/defaultRecords';
import {
  cardSchema,
  checkConfigSchema,
  credentialSchema,
  isValidRecord,
  pickFields,
  planSchema,
} from '../Storage/recordSchemas';

/** Builds the four records that describe one card. */
export function createService({ card, plan, credential, checkConfig }) {
  const cardId = card.id;
  return {
    card: pickFields(cardSchema, card),
    plan: plan ? pickFields(planSchema, { ...plan, cardId }) : null,
    credential: pickFields(credentialSchema, {
      ...DEFAULT_CREDENTIAL,
      ...credential,
      cardId,
    }),
    checkConfig: pickFields(checkConfigSchema, {
      ...DEFAULT_CHECK_CONFIG,
      ...checkConfig,
      cardId,
    }),
  };
}

/** An invalid record would be dropped at the next launch: never store one. */
export function isValidService({ card, plan, credential, checkConfig }) {
  return (
    isValidRecord(cardSchema, card) &&
    (plan === null || isValidRecord(planSchema, plan)) &&
    isValidRecord(credentialSchema, credential) &&
    isValidRecord(checkConfigSchema, checkConfig)
  );
}
