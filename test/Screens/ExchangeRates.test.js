import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  CNY_LABEL,
  openRates,
  SAVED_RATES,
  USD_PLAN,
} from '../support/exchangeRates';
import { advanceTime } from '../support/renderApp';
import {
  enterText,
  getHeading,
  pressButton,
  pressControl,
} from '../support/userActions';

test('asks for a home currency first', async () => {
  await openRates({});

  await pressButton('Choose currency');
  await pressControl('radio', /^USD/);

  expect(screen.getByLabelText(CNY_LABEL)).toBeOnTheScreen();
});

test('says when every plan is in the home currency', async () => {
  await openRates(SAVED_RATES, [USD_PLAN]);

  expect(screen.getByText('Nothing to convert')).toBeOnTheScreen();
});

test('converts an example while a rate is typed', async () => {
  await openRates();

  await enterText(CNY_LABEL, '0.15');

  expect(screen.getByText('Your CN¥100.00 a month ≈ $15.00')).toBeOnTheScreen();
});

test.each([
  ['0,14', '0.14'],
  [' ０．１４ ', '0.14'],
  ['0.000001', '0.000001'],
])('saves "%s" as %s', async (text, rate) => {
  await openRates();

  await enterText(CNY_LABEL, text);
  await pressButton('Save');

  expect(screen.getByText(`1 CNY = ${rate} USD · Jan 10`)).toBeOnTheScreen();
});

test.each([
  ['-1', /can't be negative/],
  ['1e3', /plain number/],
  ['0.1234567', /6 decimal places/],
  ['100000000', /above 99,999,999/],
  ['0', /more than zero/],
  ['1,350', /thousands or decimals/],
])('rejects "%s" with its cause', async (text, message) => {
  await openRates();

  await enterText(CNY_LABEL, text);
  await pressButton('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('goes back one screen when Save is tapped twice', async () => {
  await openRates(SAVED_RATES);
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await advanceTime(1000);

  expect(getHeading('Settings')).toBeOnTheScreen();
});

test('keeps the text after a failed save, and saves it on a retry', async () => {
  const { storage } = await openRates();
  storage.failOn('setMany');
  await enterText(CNY_LABEL, '0.15');
  await pressButton('Save');
  expect(screen.getByText(/storage couldn't be written/)).toBeOnTheScreen();

  storage.clearFailures();
  await pressButton('Save');

  expect(screen.getByText(/^1 CNY = 0\.15 USD/)).toBeOnTheScreen();
});

test('leaves without a question when nothing was edited', async () => {
  await openRates(SAVED_RATES);

  await pressButton('Back');

  expect(getHeading('Settings')).toBeOnTheScreen();
});

test('keeps unsaved edits on "Keep editing"', async () => {
  await openRates(SAVED_RATES);
  await enterText(CNY_LABEL, '0.15');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText(CNY_LABEL)).toHaveDisplayValue('0.15');
});

test('drops unsaved edits on "Discard"', async () => {
  await openRates(SAVED_RATES);
  await enterText(CNY_LABEL, '0.15');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByText('1 CNY = 0.14 USD · Jan 3')).toBeOnTheScreen();
});
