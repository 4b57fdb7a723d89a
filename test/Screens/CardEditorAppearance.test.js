import { screen } from '@testing-library/react-native';
import { openNewCardEditor } from '../support/editorActions';
import { readStored } from '../support/storedData';
import { enterText, pressButton, pressControl } from '../support/userActions';

test('the preview follows the name and the price', async () => {
  await openNewCardEditor('Claude');
  await enterText('Name', 'Work');
  await enterText('Monthly price', '19,99');

  expect(screen.getByLabelText(/^Work,.*\$19\.99 \/ month$/)).toBeOnTheScreen();
});

test('an icon search leaves out icons that do not match', async () => {
  await openNewCardEditor('Claude');
  await pressButton(/^Icon,/);
  expect(screen.getByRole('radio', { name: 'Rocket' })).toBeOnTheScreen();
  await enterText('Search icons', 'robot');

  expect(screen.queryByRole('radio', { name: 'Rocket' })).toBeNull();
});

test('a searched icon is saved', async () => {
  const { storage } = await openNewCardEditor('Claude');
  await pressButton(/^Icon,/);
  await enterText('Search icons', 'robot');
  await pressControl('radio', 'Robot');
  await pressButton('Save');

  expect(readStored(storage, 'cards')).toMatchObject([
    { iconKey: 'smart-toy' },
  ]);
});

test('a palette colour is saved', async () => {
  const { storage } = await openNewCardEditor('Claude');
  await pressButton('More colours');
  await pressControl('radio', 'Magenta');
  await pressButton('Save');

  expect(readStored(storage, 'cards')).toMatchObject([{ colorHex: '#A82C9C' }]);
});

test.each([
  ['Favourite', { isFavorite: true, isVisible: true }],
  ['Show on dashboard', { isFavorite: false, isVisible: false }],
])('the switch "%s" is saved', async (label, expected) => {
  const { storage } = await openNewCardEditor('Claude');
  await pressControl('switch', label);
  await pressButton('Save');

  expect(readStored(storage, 'cards')).toMatchObject([expected]);
});

test('a hex colour is applied only when it is valid', async () => {
  await openNewCardEditor('Claude');
  await pressButton('More colours');
  await enterText('Hex colour', 'red');
  await pressButton('Use this colour');
  expect(screen.getByText(/^Enter 3 or 6 hex digits/)).toBeOnTheScreen();

  await enterText('Hex colour', 'fe0');
  await pressButton('Use this colour');

  expect(screen.getByRole('radio', { name: '#FFEE00' })).toBeChecked();
});
