import { parseBackup } from '../../Storage/backupParser';
import { createBackupFile } from '../../Storage/backupWriter';
import {
  selectCheckConfig,
  selectServices,
  selectSettings,
} from '../selectors';
import { importCards } from './cardThunks';

const MAX_BACKUP_BYTES = 5 * 1024 * 1024;

/** Resolves to 'saved', 'cancelled' or 'failed'. */
export function exportBackup() {
  return (_dispatch, getState, { fileSystem }) => {
    const state = getState();
    const file = createBackupFile({
      services: selectServices(state).map(service => ({
        ...service,
        checkConfig: selectCheckConfig(state, service.card.id),
      })),
      settings: selectSettings(state),
      now: new Date(),
    });
    return fileSystem.saveTextFile(file).then(
      isSaved => (isSaved ? 'saved' : 'cancelled'),
      () => 'failed',
    );
  };
}

/** Resolves to { backup } or { error }, as parseBackup does, or null when cancelled. */
export function pickBackup() {
  return (_dispatch, _getState, { fileSystem }) =>
    fileSystem.pickTextFile({ maxBytes: MAX_BACKUP_BYTES }).then(
      file =>
        file?.isTooLarge
          ? { error: { code: 'too_large' } }
          : file && parseBackup(file.text),
      () => ({ error: { code: 'read_failed' } }),
    );
}

/** Imports `cards` and the optional `settings` of a parsed backup. */
export function importBackup({ cards, settings }) {
  const listRecords = getRecord =>
    cards
      .filter(getRecord)
      .map(card => ({ ...getRecord(card), cardId: card.id }));

  return importCards({
    cards: cards.map((card, sortIndex) => ({ ...card, sortIndex })),
    plans: listRecords(card => card.plan),
    credentials: listRecords(({ baseUrl }) => ({ baseUrl })),
    checkConfigs: listRecords(card => card.checkConfig),
    settings,
  });
}
