import { formatISO } from 'date-fns/formatISO';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSettingsSchema,
  pickBackupCard,
} from './backupSchema';
import { pickFields } from './recordSchemas';

/** Returns { fileName, text } for `services`, which are in dashboard order. */
export function createBackupFile({ services, settings, now }) {
  const backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    cards: services.map(({ card, plan, credential, checkConfig }) =>
      pickBackupCard({
        ...card,
        baseUrl: credential.baseUrl,
        plan,
        checkConfig,
      }),
    ),
    settings: pickFields(backupSettingsSchema, settings),
  };
  // parseBackup reads an unescaped U+FFFD as a decoding error.
  const json = JSON.stringify(backup, null, 2).replace(/\uFFFD/g, '\\ufffd');
  const localDate = formatISO(now, { representation: 'date' });
  return { fileName: `${BACKUP_FORMAT}-${localDate}.json`, text: `${json}\n` };
}
