import { screen } from '@testing-library/react-native';
import { MOCK_URLS } from '../../dev/mockProviders/mockUrls';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import {
  openNewCardEditor,
  openSavedCardEditor,
} from '../support/editorActions';
import { readStored } from '../support/storedData';
import { enterText, pressButton, pressControl } from '../support/userActions';

const RELAY = 'OpenAI-compatible relay';
const HTTP_SWITCH = /^Allow unencrypted http, Your key will travel unencrypted/;
const savedRelay = {
  providerId: 'relay',
  baseUrl: MOCK_URLS.oneApi,
  apiKey: TEST_API_KEYS.valid,
  snapshot: { remaining: 7 },
};

describe('a new key', () => {
  test('is not asked for by a service without a balance', async () => {
    await openNewCardEditor('Claude');

    expect(screen.queryByText('Credentials')).toBeNull();
  });

  test('is pasted without surrounding whitespace', async () => {
    const { clipboard } = await openNewCardEditor('DeepSeek');
    clipboard.setString(` ${TEST_API_KEYS.valid}\n`);
    await pressButton('Paste key');

    expect(screen.getByLabelText('API key')).toHaveDisplayValue(
      TEST_API_KEYS.valid,
    );
  });

  test('is masked until shown', async () => {
    const { clipboard } = await openNewCardEditor('DeepSeek');
    const input = screen.getByLabelText('API key');
    clipboard.setString(TEST_API_KEYS.valid);
    await pressButton('Paste key');
    expect(input).toHaveProp('secureTextEntry', true);
    await pressButton('Show key');

    expect(input).toHaveProp('secureTextEntry', false);
  });

  test('is kept when the clipboard is empty', async () => {
    await openNewCardEditor('DeepSeek');
    await enterText('API key', TEST_API_KEYS.valid);
    await pressButton('Paste key');

    expect(screen.getByText(/^There is no text to paste/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(TEST_API_KEYS.valid)).toBeOnTheScreen();
  });

  test('is stored only in the keychain', async () => {
    const { keychain, storage } = await openNewCardEditor('DeepSeek');
    await enterText('API key', `Bearer ${TEST_API_KEYS.valid}`);
    await pressButton('Save');

    expect([...keychain.entries.values()]).toEqual([
      { origin: 'https://api.deepseek.com', apiKey: TEST_API_KEYS.valid },
    ]);
    expect(JSON.stringify([...storage.entries])).not.toContain(
      TEST_API_KEYS.valid,
    );
  });

  test('loads the balance on Save', async () => {
    await openNewCardEditor('DeepSeek');
    await enterText('API key', TEST_API_KEYS.valid);
    await pressButton('Save');

    expect(screen.getAllByText(/CN¥86\.40/)).not.toEqual([]);
  });

  test('has its balance compared with the entered threshold', async () => {
    await openNewCardEditor('DeepSeek');
    await enterText('API key', TEST_API_KEYS.valid);
    await enterText('Warn when the balance is below', '100');
    await pressButton('Save');

    expect(screen.getByText('Low balance')).toBeOnTheScreen();
  });
});

describe('a saved key', () => {
  test('stays, with its balance and no request, after an unrelated edit', async () => {
    const { keychain, storage, fetch } = await openSavedCardEditor(savedRelay);
    await enterText('Name', 'Renamed');
    await pressButton('Save');

    expect(keychain.entries.size).toBe(1);
    expect(readStored(storage, 'balanceSnapshots')[0].remaining).toBe(7);
    expect(fetch).not.toHaveBeenCalled();
  });

  test('can be replaced, which refreshes the balance', async () => {
    const { cardId, keychain } = await openSavedCardEditor(savedRelay);
    await pressButton('Replace key');
    await enterText('API key', TEST_API_KEYS.lowBalance);
    await pressButton('Save');

    expect(keychain.entries.get(cardId).apiKey).toBe(TEST_API_KEYS.lowBalance);
    expect(screen.getAllByText(/\$4\.10/)).not.toEqual([]);
  });

  test('is removed on Save, not before', async () => {
    const { keychain } = await openSavedCardEditor(savedRelay);
    await pressButton('Remove key');
    expect(keychain.entries.size).toBe(1);

    await pressButton('Save');

    expect(keychain.entries.size).toBe(0);
  });

  test('stays when its removal is undone', async () => {
    const { keychain } = await openSavedCardEditor(savedRelay);
    await pressButton('Remove key');
    await pressButton('Keep saved key');
    await pressButton('Save');

    expect(keychain.entries.size).toBe(1);
  });

  test('is neither tested nor saved for another origin', async () => {
    const { storage, fetch } = await openSavedCardEditor(savedRelay);
    await enterText('Base URL', MOCK_URLS.liteLlm);
    await pressButton('Test key');
    await pressButton('Save');

    expect(screen.getByText(/^The address changed/)).toBeOnTheScreen();
    expect(fetch).not.toHaveBeenCalled();
    expect(readStored(storage, 'credentials')[0].baseUrl).toBe(
      MOCK_URLS.oneApi,
    );
  });

  test('applies again once the base URL is back at its origin', async () => {
    await openSavedCardEditor(savedRelay);
    await enterText('Base URL', MOCK_URLS.liteLlm);
    await enterText('Base URL', `${MOCK_URLS.oneApi}/v1`);
    await pressButton('Test key');

    expect(screen.getByText(/^Works · \$31\.20 left/)).toBeOnTheScreen();
  });
});

describe('a replaced key whose last keychain write fails', () => {
  async function saveWithFailedConfirmation() {
    const app = await openSavedCardEditor(savedRelay);
    jest
      .spyOn(app.keychain, 'setApiKey')
      .mockImplementationOnce(async (cardId, entry) =>
        app.keychain.entries.set(cardId, entry),
      )
      .mockRejectedValueOnce(new Error('Keychain is locked'));
    await enterText('Name', 'Renamed');
    await pressButton('Replace key');
    await enterText('API key', TEST_API_KEYS.lowBalance);
    await pressButton('Save');
    return app;
  }

  test('is reported as the only change that was not saved', async () => {
    const { storage } = await saveWithFailedConfirmation();

    expect(
      screen.getByText(/^Your other changes were saved/),
    ).toBeOnTheScreen();
    expect(readStored(storage, 'cards')[0].name).toBe('Renamed');
    expect(readStored(storage, 'credentials')[0].hasKey).toBe(false);
  });

  test('is stored by the next Save', async () => {
    await saveWithFailedConfirmation();
    await pressButton('OK');
    await pressButton('Save');

    expect(screen.getAllByText(/\$4\.10/)).not.toEqual([]);
  });
});

describe('a public http relay', () => {
  test('receives the key only after the switch is turned on', async () => {
    const { fetch } = await openNewCardEditor(RELAY);
    await enterText('Base URL', 'http://one-api.example.com');
    await enterText('API key', TEST_API_KEYS.valid);
    await pressButton('Test key');
    expect(screen.getByText(/^The key was not sent/)).toBeOnTheScreen();
    expect(fetch).not.toHaveBeenCalled();

    await pressControl('switch', HTTP_SWITCH);
    await pressButton('Test key');

    expect(screen.getByText(/^Works/)).toBeOnTheScreen();
  });

  test('loses the consent when its origin changes', async () => {
    await openNewCardEditor(RELAY);
    await enterText('Base URL', 'http://one.example.com');
    await pressControl('switch', HTTP_SWITCH);
    await enterText('Base URL', 'http://two.example.com');

    expect(screen.getByRole('switch', { name: HTTP_SWITCH })).not.toBeChecked();
  });
});
