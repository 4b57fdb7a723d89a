import { act, screen } from '@testing-library/react-native';
import { fetchInProcess } from '../../dev/mockProviders/inProcessTransport';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import { renderCardDetail } from '../support/cardDetail';
import {
  openNewCardEditor,
  openSavedCardEditor,
} from '../support/editorActions';
import { advanceTime } from '../support/renderApp';
import { enterText, pressButton } from '../support/userActions';

/** Wraps `operation` so that its calls stay pending until resumeCalls(). */
function deferCalls(operation) {
  let resolveResumed;
  const resumed = new Promise(resolve => (resolveResumed = resolve));
  return {
    deferredOperation: (...args) => resumed.then(() => operation(...args)),
    async resumeCalls() {
      await act(async () => resolveResumed());
      await advanceTime(1000);
    },
  };
}

test('Back during Save is ignored, and Card Detail opens', async () => {
  const { keychain } = await openNewCardEditor('DeepSeek');
  const { deferredOperation, resumeCalls } = deferCalls(keychain.setApiKey);
  keychain.setApiKey = deferredOperation;
  await enterText('API key', TEST_API_KEYS.valid);
  await pressButton('Save');
  await pressButton('Back');

  await resumeCalls();

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('Back during Delete is ignored, and the Dashboard opens', async () => {
  const { keychain } = await openSavedCardEditor();
  const { deferredOperation, resumeCalls } = deferCalls(keychain.removeApiKey);
  keychain.removeApiKey = deferredOperation;
  await pressButton('Delete card');
  await pressButton('Delete');
  await pressButton('Back');

  await resumeCalls();

  expect(screen.getByText('Add your first service')).toBeOnTheScreen();
});

test('leaving during Test key stores no key', async () => {
  const { deferredOperation, resumeCalls } = deferCalls(fetchInProcess);
  const { keychain } = await openNewCardEditor('DeepSeek', {
    fetch: deferredOperation,
  });
  await enterText('API key', TEST_API_KEYS.valid);
  await pressButton('Test key');
  await pressButton('Back');
  await pressButton('Discard');

  await resumeCalls();

  expect(screen.getByLabelText('Search providers')).toBeOnTheScreen();
  expect(keychain.entries.size).toBe(0);
});

test('a refresh that ends during an edit updates the preview and keeps the edit', async () => {
  const { deferredOperation, resumeCalls } = deferCalls(fetchInProcess);
  await renderCardDetail(
    { apiKey: TEST_API_KEYS.valid },
    { fetch: deferredOperation },
  );
  await pressButton('Refresh');
  await pressButton('Edit');
  await enterText('Name', 'Renamed');

  await resumeCalls();

  expect(screen.getByLabelText(/^Renamed,.*CN¥86\.40/)).toBeOnTheScreen();
});
