import { act, screen } from '@testing-library/react-native';
import { MOCK_URLS } from '../../dev/mockProviders/mockUrls';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import { openNewCardEditor } from '../support/editorActions';
import { enterText, pressButton } from '../support/userActions';

describe('Test key', () => {
  test('sends nothing while offline', async () => {
    const { fetch } = await openNewCardEditor('DeepSeek', { isOnline: false });
    await enterText('API key', TEST_API_KEYS.valid);
    await pressButton('Test key');

    expect(screen.getByText(/^No network/)).toBeOnTheScreen();
    expect(fetch).not.toHaveBeenCalled();
  });

  test('asks for a key when there is none', async () => {
    await openNewCardEditor('DeepSeek');
    await pressButton('Test key');

    expect(screen.getByText('Enter a key to test')).toBeOnTheScreen();
  });

  test.each([
    [TEST_API_KEYS.valid, 'Works · CN¥86.40 left'],
    [TEST_API_KEYS.wrong, /^Key rejected\./],
    [TEST_API_KEYS.rateLimited, /^Too many requests/],
  ])('with %s reports %s until the key changes', async (apiKey, message) => {
    await openNewCardEditor('DeepSeek');
    await enterText('API key', apiKey);
    await pressButton('Test key');
    expect(screen.getByText(message)).toBeOnTheScreen();

    await enterText('API key', `${apiKey}2`);

    expect(screen.queryByText(message)).toBeNull();
  });

  test('ignores a reply that arrives after the key changed', async () => {
    let rejectRequest;
    const fetch = () => new Promise((_, reject) => (rejectRequest = reject));
    await openNewCardEditor('DeepSeek', { fetch });
    await enterText('API key', TEST_API_KEYS.wrong);
    await pressButton('Test key');
    await enterText('API key', TEST_API_KEYS.valid);

    await act(async () => rejectRequest(new TypeError('Network failure')));

    expect(screen.queryByText(/couldn't be reached/)).toBeNull();
  });

  test('just before Save leaves a new-api card with its balance', async () => {
    await openNewCardEditor('OpenAI-compatible relay');
    await enterText('Base URL', MOCK_URLS.newApi);
    await enterText('API key', TEST_API_KEYS.valid);
    await pressButton('Test key');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.getAllByText(/\$31\.20/)).not.toEqual([]);
  });
});
