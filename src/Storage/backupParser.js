import { ICON_KEYS } from '../Constants/cardStyles';
import { parseJson } from '../Utils/parseJson';
import { findPreset, findProvider } from '../Utils/providerCatalog';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupCardSchema,
  backupSettingsSchema,
  pickBackupCard,
} from './backupSchema';
import { isValidRecord } from './recordSchemas';

/** Returns the path of an invalid field, '' for an invalid record, or null. */
function findInvalidField(schema, record) {
  try {
    schema.validateSync(record, { strict: true });
    return null;
  } catch (error) {
    return error.path;
  }
}

function findCardError(cards) {
  const numbersById = new Map();
  for (const [index, card] of cards.entries()) {
    const cardNumber = index + 1;
    const field = findInvalidField(backupCardSchema, card);
    if (field !== null) {
      const hasName = isValidRecord(backupCardSchema.fields.name, card?.name);
      return hasName
        ? { code: 'invalid_card', cardNumber, field, name: card.name }
        : { code: 'invalid_card_name', cardNumber };
    }
    if (numbersById.has(card.id)) {
      const firstCardNumber = numbersById.get(card.id);
      return { code: 'duplicate_id', firstCardNumber, cardNumber };
    }
    numbersById.set(card.id, cardNumber);
  }
  return null;
}

function findBackupError(backup) {
  if (backup?.format !== BACKUP_FORMAT) {
    return { code: 'not_backup' };
  }
  if (Number.isInteger(backup.version) && backup.version > BACKUP_VERSION) {
    return { code: 'newer_version' };
  }
  if (backup.version !== BACKUP_VERSION) {
    return { code: 'invalid_field', field: 'version' };
  }
  if (!Array.isArray(backup.cards)) {
    return { code: 'invalid_field', field: 'cards' };
  }
  const field = findInvalidField(backupSettingsSchema, backup.settings);
  if (field !== null) {
    const path = field ? `settings.${field}` : 'settings';
    return { code: 'invalid_field', field: path };
  }
  return findCardError(backup.cards);
}

/** Another release's catalog can have providers, presets and icons that this one lacks. */
function replaceUnknownCatalogIds({ providerId, iconKey, plan, ...card }) {
  const isProviderKnown = findProvider(providerId)?.kind === card.providerKind;
  return {
    ...card,
    providerId: isProviderKnown ? providerId : null,
    iconKey: ICON_KEYS.includes(iconKey) ? iconKey : ICON_KEYS[0],
    plan: plan && { ...plan, presetId: findPreset(plan.presetId)?.id ?? null },
  };
}

function pickKnownSettings(settings) {
  return Object.fromEntries(
    Object.keys(backupSettingsSchema.fields)
      .filter(field => field in settings)
      .map(field => [field, settings[field]]),
  );
}

/**
 * Validates the whole of `text`. Returns { backup: { cards, settings } }, or
 * { error } with a `code` and the values that locate the cause.
 */
export function parseBackup(text) {
  // The decoder leaves U+FFFD for bytes of another encoding, which would
  // otherwise import as garbled names.
  if (text.includes('\uFFFD')) {
    return { error: { code: 'not_utf8' } };
  }
  const backup = parseJson(text.replace(/^\uFEFF/, ''));
  const error =
    backup === undefined ? { code: 'not_json' } : findBackupError(backup);
  if (error) {
    return { error };
  }
  return {
    backup: {
      cards: backup.cards.map(pickBackupCard).map(replaceUnknownCatalogIds),
      settings: pickKnownSettings(backup.settings),
    },
  };
}
