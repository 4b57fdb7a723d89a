import { parseJson } from '../Utils/parseJson';
import {
  DEFAULT_CHECK_CONFIG,
  DEFAULT_CREDENTIAL,
  DEFAULT_ENTITLEMENT,
  DEFAULT_SETTINGS,
} from './defaultRecords';
import {
  balanceSnapshotSchema,
  cardSchema,
  checkConfigSchema,
  credentialSchema,
  entitlementSchema,
  isValidRecord,
  planSchema,
  settingsSchema,
  spendRecordSchema,
  tokenRouteRecordSchema,
} from './recordSchemas';

/** Arrays in storage; in memory, objects keyed by card id, like `cards`. */
const CARD_CHILD_SCHEMAS = {
  plans: planSchema,
  credentials: credentialSchema,
  checkConfigs: checkConfigSchema,
  balanceSnapshots: balanceSnapshotSchema,
  spendRecords: spendRecordSchema,
  tokenRouteRecords: tokenRouteRecordSchema,
};

const SINGLE_ROWS = {
  settings: { schema: settingsSchema, defaults: DEFAULT_SETTINGS },
  entitlement: { schema: entitlementSchema, defaults: DEFAULT_ENTITLEMENT },
};

export const CARD_COLLECTION_KEYS = [
  'cards',
  ...Object.keys(CARD_CHILD_SCHEMAS),
];
export const COLLECTION_KEYS = [
  ...CARD_COLLECTION_KEYS,
  ...Object.keys(SINGLE_ROWS),
];

export function serializeCollection(key, collection) {
  return JSON.stringify(
    key in SINGLE_ROWS ? collection : Object.values(collection),
  );
}

function parseList(text, idField, isValid) {
  const list = parseJson(text ?? '[]');
  if (!Array.isArray(list)) {
    return { collection: {}, isCorrupt: true };
  }
  const collection = Object.fromEntries(
    list.filter(isValid).map(record => [record[idField], record]),
  );
  return {
    collection,
    isCorrupt: Object.keys(collection).length < list.length,
  };
}

function parseRow(text, { schema, defaults }) {
  const row = parseJson(text ?? '{}');
  if (row?.constructor !== Object) {
    return { collection: defaults, isCorrupt: true };
  }
  const storedFields = Object.keys(defaults).filter(field => field in row);
  const validEntries = storedFields
    .map(field => [field, row[field]])
    .filter(([field, value]) => isValidRecord(schema.fields[field], value));
  return {
    collection: { ...defaults, ...Object.fromEntries(validEntries) },
    isCorrupt: validEntries.length < storedFields.length,
  };
}

/**
 * Parses `entries`, the stored text of every COLLECTION_KEYS key. `records`
 * holds the valid remainder; `corruptKeys` lists the keys that lost something.
 */
export function parseCollections(entries) {
  const records = {};
  const corruptKeys = [];

  function addCollection(key, { collection, isCorrupt }) {
    records[key] = collection;
    if (isCorrupt) {
      corruptKeys.push(key);
    }
  }

  addCollection(
    'cards',
    parseList(entries.cards, 'id', card => isValidRecord(cardSchema, card)),
  );
  for (const [key, schema] of Object.entries(CARD_CHILD_SCHEMAS)) {
    const isValid = record =>
      isValidRecord(schema, record) && record.cardId in records.cards;
    addCollection(key, parseList(entries[key], 'cardId', isValid));
  }
  for (const [key, row] of Object.entries(SINGLE_ROWS)) {
    addCollection(key, parseRow(entries[key], row));
  }

  for (const cardId of Object.keys(records.cards)) {
    records.credentials[cardId] ??= { cardId, ...DEFAULT_CREDENTIAL };
    records.checkConfigs[cardId] ??= { cardId, ...DEFAULT_CHECK_CONFIG };
  }
  return { records, corruptKeys };
}
