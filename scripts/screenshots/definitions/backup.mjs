import { readFileSync } from 'node:fs';
import { combineSteps, failWrites } from '../steps.mjs';

const FIXTURE_TEXT = readFileSync(
  new URL('../../../test/fixtures/backup-format-1.json', import.meta.url),
  'utf8',
);

const pressButton = (page, name) => page.getByRole('button', { name }).click();

async function openImport(page, t) {
  await pressButton(page, t('common.settings'));
  await pressButton(page, t('backup.title'));
}

async function chooseFile(page, t, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, t('backup.chooseFile')),
  ]);
  await chooser.setFiles(file);
}

const createPickSteps = text => async (page, t) => {
  await openImport(page, t);
  await chooseFile(page, t, {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
};

const pickFixture = createPickSteps(FIXTURE_TEXT);

async function importFixture(page, t) {
  await pickFixture(page, t);
  await pressButton(page, t('backup.preview.importCards', { count: 4 }));
}

async function exportBackup(page, t) {
  await pressButton(page, t('common.settings'));
  await pressButton(page, t('backup.export.title'));
}

async function pickOwnExport(page, t) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    exportBackup(page, t),
  ]);
  await pressButton(page, t('backup.title'));
  await chooseFile(page, t, await download.path());
}

export default [
  {
    name: 'backup-export-saved',
    query: 'scenario=free&permission=denied&settings={"reminderLeadDays":1}',
    steps: exportBackup,
    isFullLength: true,
  },
  {
    name: 'backup-export-failed',
    query: 'scenario=free',
    steps: async (page, t) => {
      await page.evaluate(() => {
        window.preview.dependencies.fileSystem.saveTextFile = () =>
          Promise.reject(new Error('Injected failure in saveTextFile'));
      });
      await exportBackup(page, t);
    },
    isFullLength: true,
  },
  { name: 'backup-import-start', query: 'scenario=empty', steps: openImport },
  {
    name: 'backup-import-invalid',
    query: 'scenario=empty',
    steps: createPickSteps(
      FIXTURE_TEXT.replace('"renewalDay": 11', '"renewalDay": 32'),
    ),
  },
  {
    name: 'backup-import-preview',
    query: 'scenario=populated',
    steps: pickFixture,
  },
  {
    name: 'backup-import-over-limit',
    query: 'scenario=empty',
    steps: pickFixture,
    isMain: true,
    isFullLength: true,
  },
  { name: 'backup-import-full', query: 'scenario=free', steps: pickFixture },
  {
    name: 'backup-import-skipped',
    query: 'scenario=extremes',
    steps: pickOwnExport,
  },
  {
    name: 'backup-import-save-failed',
    query: 'scenario=populated',
    steps: combineSteps([failWrites, importFixture]),
  },
  {
    name: 'backup-import-result',
    query: 'scenario=empty&billing=active',
    steps: importFixture,
    isMain: true,
  },
];
