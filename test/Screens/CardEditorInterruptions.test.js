import { act, screen } from '@testing-library/react-native';
import { fetchInProcess } from '../../dev/mockProviders/inProcessTransport';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import { renderCardDetail } from '../support/cardDetail';
import {
  openNewCardEditor,
  openSavedCardEditor,
} from '../support/editorActions';
import { createBlockedMock } from '../support/promises';
import { advanceTime } from '../support/renderApp';
import { enterText, pressButton } from '../support/userActions';

async function releaseCalls(blockedMock) {
  await act(async () => blockedMock.release());
  await advanceTime(1000);
}

test('Back during Save is ignored, and Card Detail opens', async () => {
  const { keychain } = await openNewCardEditor('DeepSeek');
  keychain.setApiKey = createBlockedMock(keychain.setApiKey);
  await enterText('API key', TEST_API_KEYS.valid);
  await pressButton('Save');
  await pressButton('Back');

  await releaseCalls(keychain.setApiKey);

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('Back during Delete is ignored, and the Dashboard opens', async () => {
  const { keychain } = await openSavedCardEditor();
  keychain.removeApiKey = createBlockedMock(keychain.removeApiKey);
  await pressButton('Delete card');
  await pressButton('Delete');
  await pressButton('Back');

  await releaseCalls(keychain.removeApiKey);

  expect(screen.getByText('Add your first service')).toBeOnTheScreen();
});

test('leaving during Test key stores no key', async () => {
  const fetch = createBlockedMock(fetchInProcess);
  const { keychain } = await openNewCardEditor('DeepSeek', { fetch });
  await enterText('API key', TEST_API_KEYS.valid);
  await pressButton('Test key');
  await pressButton('Back');
  await pressButton('Discard');

  await releaseCalls(fetch);

  expect(screen.getByLabelText('Search providers')).toBeOnTheScreen();
  expect(keychain.entries.size).toBe(0);
});

test('a refresh that ends during an edit updates the preview and keeps the edit', async () => {
  const fetch = createBlockedMock(fetchInProcess);
  await renderCardDetail({ apiKey: TEST_API_KEYS.valid }, { fetch });
  await pressButton('Refresh');
  await pressButton('Edit');
  await enterText('Name', 'Renamed');

  await releaseCalls(fetch);

  expect(screen.getByLabelText(/^Renamed,.*CN¥86\.40/)).toBeOnTheScreen();
});
