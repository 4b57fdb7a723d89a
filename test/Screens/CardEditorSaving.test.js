import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildService } from '../../dev/scenarios/builders';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import {
  openNewCardEditor,
  openSavedCardEditor,
} from '../support/editorActions';
import { advanceTime, renderApp } from '../support/renderApp';
import { readStored } from '../support/storedData';
import { enterText, getHeading, pressButton } from '../support/userActions';

const queryButton = name => screen.queryByRole('button', { name });

describe('Save', () => {
  test('of a new card opens Card Detail, with the Dashboard behind it', async () => {
    await openNewCardEditor('Claude');
    await pressButton('Save');
    expect(queryButton('Run check')).toBeOnTheScreen();

    await pressButton('Back');

    expect(queryButton('Settings')).toBeOnTheScreen();
  });

  test('of a saved card returns to its one Card Detail', async () => {
    await openSavedCardEditor();
    await enterText('Name', 'Renamed');
    await pressButton('Save');
    await pressButton('Back');

    expect(queryButton(/^Renamed,/)).toBeOnTheScreen();
  });

  test('keeps a name of 40 emoji across a restart', async () => {
    const name = '🚀'.repeat(40);
    const { restartApp } = await openNewCardEditor('Claude');
    await enterText('Name', name);
    await pressButton('Save');
    await restartApp();

    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  test('tapped twice creates one card', async () => {
    const { storage } = await openNewCardEditor('Claude');
    const saveButton = queryButton('Save');
    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();
    fireEvent.press(saveButton);
    await advanceTime(1000);

    expect(readStored(storage, 'cards')).toHaveLength(1);
  });

  test.each([
    ['storage', 'setMany', /storage couldn't be written/],
    ['keychain', 'setApiKey', /couldn't be stored in this phone's keychain/],
  ])('after a %s failure keeps the form', async (name, method, message) => {
    const app = await openNewCardEditor('DeepSeek');
    await enterText('Name', 'Work');
    await enterText('API key', TEST_API_KEYS.valid);
    app[name].failOn(method);
    await pressButton('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(readStored(app.storage, 'cards')).toEqual([]);
    expect(app.keychain.entries.size).toBe(0);

    app[name].clearFailures();
    await pressButton('OK');
    await pressButton('Save');

    const [card] = readStored(app.storage, 'cards');
    expect(card.name).toBe('Work');
    expect(app.keychain.entries.get(card.id).apiKey).toBe(TEST_API_KEYS.valid);
  });
});

describe('an entitlement that lapses while the editor is open', () => {
  async function saveAfterLapse() {
    const app = await openNewCardEditor('Claude', {
      services: [buildService(), buildService(), buildService()],
      billingState: 'active',
    });
    await enterText('Name', 'Fourth');
    await act(async () => app.billing.changeState('lapsed'));
    await pressButton('Save');
    return app;
  }

  test('creates no fourth card and keeps the form', async () => {
    const { storage } = await saveAfterLapse();
    await pressButton('Not now');

    expect(readStored(storage, 'cards')).toHaveLength(3);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fourth');
  });

  test('offers the Paywall, after which the form saves', async () => {
    const { storage } = await saveAfterLapse();
    await pressButton('See Plus');
    await pressButton('Subscribe');
    await pressButton('Save');

    expect(readStored(storage, 'cards')[3].name).toBe('Fourth');
  });
});

describe('leaving', () => {
  test('does not ask when the edits were undone', async () => {
    await openNewCardEditor('OpenAI-compatible relay');
    await enterText('Base URL', 'relay.example.com');
    await enterText('Base URL', '');
    await pressButton('Back');

    expect(screen.getByLabelText('Search providers')).toBeOnTheScreen();
  });

  test('with edits keeps them on "Keep editing"', async () => {
    await openSavedCardEditor();
    await enterText('Name', 'Renamed');
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  });

  test('with edits drops them on "Discard"', async () => {
    const { keychain } = await openSavedCardEditor({
      apiKey: TEST_API_KEYS.valid,
    });
    await pressButton('Remove key');
    await pressButton('Back');
    await pressButton('Discard');

    expect(queryButton('Edit')).toBeOnTheScreen();
    expect(keychain.entries.size).toBe(1);
  });
});

describe('Delete', () => {
  test('does nothing when cancelled', async () => {
    const { storage } = await openSavedCardEditor();
    await pressButton('Delete card');
    await pressButton('Cancel');

    expect(readStored(storage, 'cards')).toHaveLength(1);
  });

  test('returns to the screen that opened the card, despite edits', async () => {
    await renderApp({
      services: [
        buildService({ plan: {} }),
        buildService({ providerId: 'claude', plan: {} }),
      ],
    });
    await pressButton('Renewals');
    await pressButton(/^Claude,/);
    await pressButton('Edit');
    await enterText('Name', 'Renamed');
    await pressButton('Delete card');
    await pressButton('Delete');

    expect(getHeading('Renewals')).toBeOnTheScreen();
    expect(queryButton(/^Claude,/)).toBeNull();
  });

  test('of a hidden card returns to Settings', async () => {
    await renderApp({
      services: [buildService({ name: 'Old', isVisible: false })],
    });
    await pressButton('Settings');
    await pressButton(/^Old/);
    await pressButton('Edit');
    await pressButton('Delete card');
    await pressButton('Delete');

    expect(getHeading('Settings')).toBeOnTheScreen();
    expect(queryButton(/^Old/)).toBeNull();
  });

  test('reports a failed write and keeps the card and its key', async () => {
    const { storage, keychain } = await openSavedCardEditor({
      apiKey: TEST_API_KEYS.valid,
    });
    storage.failOn('setMany');
    await pressButton('Delete card');
    await pressButton('Delete');

    expect(screen.getByText("The card wasn't deleted")).toBeOnTheScreen();
    expect(readStored(storage, 'cards')).toHaveLength(1);
    expect(keychain.entries.size).toBe(1);
  });
});
