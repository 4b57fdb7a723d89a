import { screen } from '@testing-library/react-native';
import { createFakeFileSystem } from '../../dev/fakes/fileSystem';
import { buildService } from '../../dev/scenarios/builders';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import fixture from '../fixtures/backup-format-1.json';
import { pickBackupText } from '../support/backupActions';
import { renderApp } from '../support/renderApp';
import { readStored } from '../support/storedData';
import { openCard, openSettings, pressButton } from '../support/userActions';

const NOW = '2027-01-10T12:00:00.000Z';

async function exportBackup({ fileSystem }) {
  await openSettings();
  await pressButton(/^Export backup/);
  return fileSystem.savedFiles[0];
}

const listButtonLabels = () =>
  screen.getAllByRole('button').map(button => button.props.accessibilityLabel);

test('an export is saved as a dated file and confirmed', async () => {
  const { fileName } = await exportBackup(
    await renderApp({ now: '2027-01-10T12:00' }),
  );
  expect(fileName).toBe('meterdeck-backup-2027-01-10.json');
  expect(screen.getByText(/^Backup saved/)).toBeOnTheScreen();
});

test('an export has every card but no key, balance or entitlement', async () => {
  const { text } = await exportBackup(
    await renderApp({ scenario: 'populated' }),
  );
  expect(JSON.parse(text).cards).toHaveLength(5);
  expect(text).not.toContain(TEST_API_KEYS.valid);
  expect(text).not.toMatch(/hasKey|allowsInsecureHttp|inTrial|toppedUp/);
});

test('a cancelled export reports nothing', async () => {
  const fileSystem = createFakeFileSystem({ isSaveCancelled: true });
  await exportBackup(await renderApp({ fileSystem }));

  expect(screen.queryByText(/^Backup saved|couldn't be saved/)).toBeNull();
});

test('a failed export is shown', async () => {
  const app = await renderApp();
  app.fileSystem.failOn('saveTextFile');
  await exportBackup(app);

  expect(screen.getByText(/backup couldn't be saved/)).toBeOnTheScreen();
});

test('export, then import on a fresh install, reproduces the dashboard', async () => {
  const services = [
    buildService({ providerId: 'claude', sortIndex: 3, plan: {} }),
    buildService({ providerId: 'relay', plan: { currency: 'CNY' } }),
    buildService({ providerId: 'cursor', isVisible: false, plan: {} }),
    buildService({ sortIndex: 4, isFavorite: true }),
  ];
  const options = { now: NOW, billingState: 'active' };
  const settings = { ...fixture.settings, reminderLeadDays: null };
  const firstApp = await renderApp({ ...options, services, settings });
  const expectedLabels = listButtonLabels();
  const { text } = await exportBackup(firstApp);
  screen.unmount();

  const secondApp = await renderApp(options);
  await pickBackupText(secondApp, text);
  await pressButton('Import 4 cards');
  await secondApp.restartApp();

  expect(expectedLabels).toContainEqual(expect.stringMatching(/^Claude, /));
  expect(listButtonLabels()).toEqual(expectedLabels);
});

test.each(['DeepSeek', 'Team relay'])(
  '%s asks for its key after an import',
  async cardName => {
    const { text } = await exportBackup(await renderApp({ scenario: 'free' }));
    screen.unmount();

    await pickBackupText(await renderApp(), text);
    await pressButton('Import 3 cards');
    expect(screen.getByText(/^2 cards need their API keys/)).toBeOnTheScreen();
    await pressButton('Go to my cards');
    await openCard(cardName);

    expect(
      screen.getByRole('button', { name: 'Add API key' }),
    ).toBeOnTheScreen();
  },
);

describe('the format 1 fixture', () => {
  async function pickFixture() {
    const app = await renderApp({ now: NOW, billingState: 'active' });
    await pickBackupText(app, JSON.stringify(fixture));
    return app;
  }

  test('imports in one write', async () => {
    const { storage } = await pickFixture();
    const setMany = jest.spyOn(storage, 'setMany');
    await pressButton('Import 4 cards');

    expect(setMany).toHaveBeenCalledTimes(1);
  });

  test('imports with every field', async () => {
    const app = await pickFixture();
    await pressButton('Import 4 cards');
    expect(readStored(app.storage, 'settings')).toEqual(fixture.settings);
    await app.restartApp();
    const { cards } = JSON.parse((await exportBackup(app)).text);
    expect(cards).toEqual(fixture.cards);
  });
});
