import { openSettings, pressButton } from './userActions';

/** From the Dashboard, picks a file with `text`; null cancels the picker. */
export async function pickBackupText({ fileSystem }, text) {
  fileSystem.setPickedText(text);
  await openSettings();
  await pressButton('Import backup');
  await pressButton('Choose file');
}
