import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeFileSystem } from '../../dev/fakes/fileSystem';
import { buildService } from '../../dev/scenarios/builders';
import fixture from '../fixtures/backup-format-1.json';
import { pickBackupText } from '../support/backupActions';
import { advanceTime, renderApp } from '../support/renderApp';
import { readStored } from '../support/storedData';
import { openCard, pressButton, pressControl } from '../support/userActions';

const [deepSeekCard, relayCard, claudeCard] = fixture.cards;
const SETTINGS_SWITCH = /^Import preferences and rates/;

const createText = changes => JSON.stringify({ ...fixture, ...changes });
const listStoredNames = app =>
  readStored(app.storage, 'cards').map(card => card.name);

async function openPreview(options, text = createText()) {
  const app = await renderApp(options);
  await pickBackupText(app, text);
  return app;
}

describe('a file that cannot be imported', () => {
  test.each([
    [/isn't valid JSON/, 'name,price'],
    [/isn't a Meterdeck backup/, '{}'],
    [/newer version/, createText({ version: 2 })],
    [/over 5 MB/, createText().padEnd(5 * 1024 * 1024 + 1)],
    [
      /^Card 2 \(Claude\) has a missing or invalid “colorHex”/,
      createText({ cards: [relayCard, { ...claudeCard, colorHex: 'red' }] }),
    ],
    [
      /^Cards 1 and 2 have the same/,
      createText({ cards: [relayCard, relayCard] }),
    ],
  ])('gets the message %s and changes nothing', async (message, text) => {
    const app = await renderApp();
    const entriesBefore = new Map(app.storage.entries);
    await pickBackupText(app, text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.storage.entries).toEqual(entriesBefore);
  });

  test('can be replaced after a read failure', async () => {
    const fileSystem = createFakeFileSystem();
    fileSystem.failOn('pickTextFile');
    await openPreview({ fileSystem });
    expect(screen.getByText(/couldn't be opened/)).toBeOnTheScreen();

    fileSystem.clearFailures();
    await pressButton('Choose another file');
    expect(screen.getByText('To add (3 of 4)')).toBeOnTheScreen();
  });
});

test('cancelling the picker shows no error', async () => {
  await openPreview({}, null);
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
});

test('shows every host that a card would contact', async () => {
  const cards = [{ ...relayCard, checkConfig: claudeCard.checkConfig }];
  await openPreview({}, createText({ cards }));

  expect(
    screen.getByText('Key goes to relay.example.com Checks api.anthropic.com'),
  ).toBeOnTheScreen();
});

test('skips a card that is present and leaves it unchanged', async () => {
  const services = [buildService({ id: deepSeekCard.id, name: 'Mine' })];
  const app = await openPreview({ services, billingState: 'active' });
  expect(screen.getByText(/^Skipped.*\(1\)/)).toBeOnTheScreen();

  await pressButton('Import 3 cards');
  expect(readStored(app.storage, 'cards')).toHaveLength(4);
  expect(readStored(app.storage, 'cards')[0]).toMatchObject(services[0].card);
});

test('never allows a key over public http', async () => {
  const baseUrl = 'http://relay.example.com';
  const cards = [
    { ...relayCard, baseUrl, allowsInsecureHttp: true, hasKey: true },
  ];
  const app = await openPreview({}, createText({ cards }));
  await pressButton('Import 1 card');

  expect(readStored(app.storage, 'credentials')).toEqual([
    { cardId: relayCard.id, baseUrl, hasKey: false, allowsInsecureHttp: false },
  ]);
});

test('a card with unknown catalog ids opens and can be edited', async () => {
  const card = {
    ...claudeCard,
    providerId: 'future',
    iconKey: 'logo:future',
    plan: { ...claudeCard.plan, presetId: 'future-pro' },
  };
  await openPreview({}, createText({ cards: [card] }));
  await pressButton('Import 1 card');
  await pressButton('Go to my cards');
  await openCard('Claude');
  await pressButton(/^Edit/);

  expect(screen.getByDisplayValue('19.99')).toBeOnTheScreen();
});

test('a failed write is shown and the import can be repeated', async () => {
  const app = await openPreview();
  app.storage.failOn('setMany');
  await pressButton('Import 3 cards');
  expect(screen.getByText(/storage couldn't be written/)).toBeOnTheScreen();

  app.storage.clearFailures();
  await pressButton('Import 3 cards');
  expect(listStoredNames(app)).toHaveLength(3);
});

test('lists a large backup one page at a time', async () => {
  const cards = Array.from({ length: 500 }, (_, index) => ({
    ...relayCard,
    id: `card-${index}`,
  }));
  await openPreview({ billingState: 'active' }, createText({ cards }));
  await pressButton('Show more');

  expect(screen.getAllByText(relayCard.name)).toHaveLength(100);
  expect(screen.getByText('Import 500 cards')).toBeOnTheScreen();
});

describe('over the free limit', () => {
  test('the user chooses which cards to import', async () => {
    const app = await openPreview();
    expect(screen.getByRole('checkbox', { name: /^Café/ })).toBeDisabled();

    await pressControl('checkbox', /^Claude/);
    await pressControl('checkbox', /^Café/);
    await pressButton('Import 3 cards');
    expect(listStoredNames(app)).toEqual([
      'DeepSeek',
      relayCard.name,
      'Café server',
    ]);
  });

  test('subscribing returns with every card selected', async () => {
    const app = await openPreview();
    await pressControl('checkbox', /^Claude/);
    await pressButton('Get Meterdeck Plus');
    await pressButton(/^(Subscribe|Start)/);
    await pressButton('Import 4 cards');

    expect(listStoredNames(app)).toHaveLength(4);
  });

  test('a lapse during the preview limits the selection', async () => {
    const app = await openPreview({ billingState: 'active' });
    await act(async () => app.billing.changeState('lapsed'));
    await pressButton('Import 3 cards');

    expect(listStoredNames(app)).toHaveLength(3);
  });

  test('a double tap imports the selection once', async () => {
    const app = await openPreview();
    const button = screen.getByRole('button', { name: 'Import 3 cards' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(1000);

    expect(screen.getByText('3 cards imported')).toBeOnTheScreen();
    expect(listStoredNames(app)).toHaveLength(3);
  });

  test('no card can be chosen when the limit is reached', async () => {
    await openPreview({ scenario: 'free' });
    expect(
      screen.getByRole('button', { name: 'Nothing to import' }),
    ).toBeDisabled();
  });
});

describe('preferences', () => {
  test.each([
    ['a changed setting', { settings: { homeCurrency: 'EUR' } }],
    ['a card', { services: [buildService()] }],
  ])('are kept by default on a phone with %s', async (_, options) => {
    const app = await openPreview(options, createText({ cards: [claudeCard] }));
    const settingsBefore = readStored(app.storage, 'settings');
    await pressButton('Import 1 card');

    expect(readStored(app.storage, 'settings')).toEqual(settingsBefore);
  });

  test('are replaced once the switch is on', async () => {
    const settings = { homeCurrency: 'EUR' };
    const app = await openPreview({ settings }, createText({ cards: [] }));
    await pressControl('switch', SETTINGS_SWITCH);
    await pressButton('Import preferences');

    expect(readStored(app.storage, 'settings')).toEqual(fixture.settings);
  });

  test('that turn reminders on lead to the permission request', async () => {
    const { notifications } = await openPreview();
    await pressButton('Import 3 cards');
    expect(notifications.getScriptedPermission()).toBe('undetermined');

    await pressButton(/^Reminders are on/);
    await pressButton('Allow notifications');
    expect(notifications.getReminders()).toHaveLength(64);
  });
});
