import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildService } from '../../dev/scenarios/builders';
import { chooseOption } from '../support/editorActions';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  enterText,
  openSettings,
  pressButton,
  pressControl,
} from '../support/userActions';

const NOW = new Date(2027, 0, 10, 12);
const HOUR_MS = 60 * 60 * 1000;
const CNY_LABEL = '1 CNY in USD';
const USD_PLAN = { monthlyPrice: 20, currency: 'USD' };
const CNY_PLAN = { monthlyPrice: 100, currency: 'CNY' };
const EUR_PLAN = { monthlyPrice: 10, currency: 'EUR' };
const SAVED_RATES = {
  homeCurrency: 'USD',
  lastRatesJson: JSON.stringify({ base: 'USD', rates: { CNY: 0.14 } }),
  ratesFetchedAt: new Date(2027, 0, 3, 12).toISOString(),
};

function renderPlans(settings, plans = [USD_PLAN, CNY_PLAN]) {
  return renderApp({
    now: NOW,
    services: () => plans.map(plan => buildService({ plan })),
    settings,
  });
}

async function openRates(settings = { homeCurrency: 'USD' }, plans) {
  const app = await renderPlans(settings, plans);
  await openSettings();
  await pressButton(/^Exchange rates/);
  return app;
}

const queryConvertedTotal = () => screen.queryByText(/^≈ /);

describe('the converted total', () => {
  it('is off by default', async () => {
    await renderPlans();

    expect(screen.queryByText(/≈|Add a rate/)).toBeNull();
  });

  it('is hidden until the missing rate is added from the Dashboard', async () => {
    await renderPlans(SAVED_RATES, [CNY_PLAN, EUR_PLAN]);
    expect(queryConvertedTotal()).toBeNull();

    await pressButton('Add a rate for EUR');
    await enterText('1 EUR in USD', '1.1');
    await pressButton('Save');

    expect(queryConvertedTotal()).toHaveTextContent('≈ $25.00 in USD');
  });

  it('is labelled with the date of its rates after 24 hours', async () => {
    const { restartApp } = await openRates(SAVED_RATES);
    await pressButton('Save');

    jest.setSystemTime(NOW.getTime() + 23 * HOUR_MS);
    await restartApp();
    expect(queryConvertedTotal()).toHaveTextContent('≈ $34.00 in USD');
    await advanceTime(2 * HOUR_MS);

    expect(queryConvertedTotal()).toHaveTextContent(/rates from Jan 10$/);
  });

  it('is hidden again after its rate is cleared', async () => {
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

  it('is kept after a restart', async () => {
    const { restartApp } = await renderPlans();
    await openSettings();

    await chooseOption('Home currency', /^USD/);
    await restartApp();

    expect(screen.getByText('Add a rate for CNY')).toBeOnTheScreen();
  });

  it('never applies the rates of the previous one', async () => {
    const { restartApp } = await renderPlans(SAVED_RATES, [CNY_PLAN]);
    await openSettings();

    await changeHomeCurrency(/^EUR/);
    await restartApp();
    expect(queryConvertedTotal()).toBeNull();
    await pressButton('Add a rate for CNY');

    expect(screen.getByLabelText('1 CNY in EUR')).toHaveDisplayValue('');
  });

  it('keeps the rates when it is chosen again', async () => {
    await renderPlans(SAVED_RATES);
    await openSettings();

    await changeHomeCurrency(/^USD/);

    expect(screen.getByText('1 CNY = 0.14 USD · Jan 3')).toBeOnTheScreen();
  });

  it('removes the converted total when it is Off', async () => {
    await renderPlans(SAVED_RATES);
    await openSettings();

    await changeHomeCurrency('Off');
    await pressButton('Back');

    expect(screen.queryByText(/≈|Add a rate/)).toBeNull();
  });

  it('opens no picker when the warning about the rates is cancelled', async () => {
    await renderPlans(SAVED_RATES);
    await openSettings();

    await pressButton(/^Home currency/);
    expect(screen.getByText(/convert into USD.*clears them/)).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('the Exchange rates screen', () => {
  it('asks for a home currency first', async () => {
    await openRates({});

    await pressButton('Choose currency');
    await pressControl('radio', /^USD/);

    expect(screen.getByLabelText(CNY_LABEL)).toBeOnTheScreen();
  });

  it('says when every plan is in the home currency', async () => {
    await openRates(SAVED_RATES, [USD_PLAN]);

    expect(screen.getByText('Nothing to convert')).toBeOnTheScreen();
  });

  it('converts an example while a rate is typed', async () => {
    await openRates();

    await enterText(CNY_LABEL, '0.15');

    expect(
      screen.getByText('Your CN¥100.00 a month ≈ $15.00'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['0,14', '0.14'],
    [' ０．１４ ', '0.14'],
    ['0.000001', '0.000001'],
  ])('saves "%s" as %s', async (text, rate) => {
    await openRates();

    await enterText(CNY_LABEL, text);
    await pressButton('Save');

    expect(screen.getByText(`1 CNY = ${rate} USD · Jan 10`)).toBeOnTheScreen();
  });

  it.each([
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

  it('goes back one screen when Save is tapped twice', async () => {
    await openRates(SAVED_RATES);
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('keeps the text after a failed save, and saves it on a retry', async () => {
    const { storage } = await openRates();
    storage.failOn('setMany');
    await enterText(CNY_LABEL, '0.15');
    await pressButton('Save');
    expect(screen.getByText(/storage couldn't be written/)).toBeOnTheScreen();

    storage.clearFailures();
    await pressButton('Save');

    expect(screen.getByText(/^1 CNY = 0\.15 USD/)).toBeOnTheScreen();
  });

  it('leaves without a question when nothing was edited', async () => {
    await openRates(SAVED_RATES);

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('keeps unsaved edits on "Keep editing"', async () => {
    await openRates(SAVED_RATES);
    await enterText(CNY_LABEL, '0.15');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText(CNY_LABEL)).toHaveDisplayValue('0.15');
  });

  it('drops unsaved edits on "Discard"', async () => {
    await openRates(SAVED_RATES);
    await enterText(CNY_LABEL, '0.15');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('1 CNY = 0.14 USD · Jan 3')).toBeOnTheScreen();
  });
});
