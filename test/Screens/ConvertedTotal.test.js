import { screen } from '@testing-library/react-native';
import {
  CNY_LABEL,
  CNY_PLAN,
  openRates,
  renderPlans,
  SAVED_RATES,
} from '../support/exchangeRates';
import { advanceTime, skipTime } from '../support/renderApp';
import {
  chooseOption,
  enterText,
  openSettings,
  pressButton,
  pressControl,
} from '../support/userActions';

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const EUR_PLAN = { monthlyPrice: 10, currency: 'EUR' };

const queryConvertedTotal = () => screen.queryByText(/^≈ /);

describe('the converted total', () => {
  test('is off by default', async () => {
    await renderPlans();

    expect(screen.queryByText(/≈|Add a rate/)).toBeNull();
  });

  test('is hidden until the missing rate is added from the Dashboard', async () => {
    await renderPlans(SAVED_RATES, [CNY_PLAN, EUR_PLAN]);
    expect(queryConvertedTotal()).toBeNull();

    await pressButton('Add a rate for EUR');
    await enterText('1 EUR in USD', '1.1');
    await pressButton('Save');

    expect(queryConvertedTotal()).toHaveTextContent('≈ $25.00 in USD');
  });

  test('is labelled with the date of its rates after 24 hours', async () => {
    const { restartApp } = await openRates(SAVED_RATES);
    await pressButton('Save');

    skipTime(23 * HOUR_MS);
    await restartApp();
    expect(queryConvertedTotal()).toHaveTextContent('≈ $34.00 in USD');
    skipTime(2 * HOUR_MS);
    await advanceTime(MINUTE_MS);

    expect(queryConvertedTotal()).toHaveTextContent(/rates from Jan 10$/);
  });

  test('is hidden again after its rate is cleared', async () => {
    const { restartApp } = await openRates(SAVED_RATES);

    await enterText(CNY_LABEL, '');
    await pressButton('Save');
    await restartApp();

    expect(queryConvertedTotal()).toBeNull();
  });
});

describe('the home currency', () => {
  async function changeHomeCurrency(optionName) {
    await pressButton(/^Home currency/);
    await pressButton('Continue');
    await pressControl('radio', optionName);
  }

  test('is kept after a restart', async () => {
    const { restartApp } = await renderPlans();
    await openSettings();

    await chooseOption('Home currency', /^USD/);
    await restartApp();

    expect(screen.getByText('Add a rate for CNY')).toBeOnTheScreen();
  });

  test('never applies the rates of the previous one', async () => {
    const { restartApp } = await renderPlans(SAVED_RATES, [CNY_PLAN]);
    await openSettings();

    await changeHomeCurrency(/^EUR/);
    await restartApp();
    expect(queryConvertedTotal()).toBeNull();
    await pressButton('Add a rate for CNY');

    expect(screen.getByLabelText('1 CNY in EUR')).toHaveDisplayValue('');
  });

  test('keeps the rates when it is chosen again', async () => {
    await renderPlans(SAVED_RATES);
    await openSettings();

    await changeHomeCurrency(/^USD/);

    expect(screen.getByText('1 CNY = 0.14 USD · Jan 3')).toBeOnTheScreen();
  });

  test('removes the converted total when it is Off', async () => {
    await renderPlans(SAVED_RATES);
    await openSettings();

    await changeHomeCurrency('Off');
    await pressButton('Back');

    expect(screen.queryByText(/≈|Add a rate/)).toBeNull();
  });

  test('opens no picker when the warning about the rates is cancelled', async () => {
    await renderPlans(SAVED_RATES);
    await openSettings();

    await pressButton(/^Home currency/);
    expect(screen.getByText(/convert into USD.*clears them/)).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(screen.queryByRole('radio')).toBeNull();
  });
});
