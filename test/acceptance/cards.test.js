import { screen } from '@testing-library/react-native';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import {
  openNewCardEditor,
  openSavedCardEditor,
} from '../support/editorActions';
import { chooseOption, enterText, pressButton } from '../support/userActions';

test('check 1: a new DeepSeek card shows its price and days to renewal', async () => {
  await openNewCardEditor('DeepSeek', { now: new Date(2027, 0, 10, 9) });
  await enterText('Monthly price', '10');
  await chooseOption('Renewal day', '5');
  await pressButton('Save');
  await pressButton('Back');

  const card = screen.getByRole('button', { name: /^DeepSeek,/ });
  expect(card).toHaveTextContent(/\$10\.00 \/ month/);
  expect(card).toHaveTextContent(/Renews in 26 days/);
});

test('check 10: deleting a card permanently removes its key and results', async () => {
  const { cardId, keychain, storage, restartApp } = await openSavedCardEditor({
    apiKey: TEST_API_KEYS.valid,
    plan: {},
    snapshot: { total: 5 },
    results: [{}, {}],
  });
  await pressButton('Delete card');
  await pressButton('Delete');
  expect(keychain.entries.size).toBe(0);

  await restartApp();

  expect(screen.getByText('Add your first service')).toBeOnTheScreen();
  expect(keychain.entries.size).toBe(0);
  expect(JSON.stringify([...storage.entries])).not.toContain(cardId);
});
