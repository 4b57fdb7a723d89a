import { screen } from '@testing-library/react-native';
import { buildService } from '../../dev/scenarios/builders';
import { renderApp } from '../support/renderApp';
import { openCard, pressButton } from '../support/userActions';

const SERVICES = [
  { name: 'Late', plan: { monthlyPrice: 30, renewalDay: 5 } },
  { name: 'Soon', plan: { monthlyPrice: 10, renewalDay: 11 } },
  {
    name: 'Yuan',
    plan: { monthlyPrice: 100, currency: 'CNY', renewalDay: 18 },
    isVisible: false,
  },
];

const CONVERSION_SETTINGS = {
  homeCurrency: 'USD',
  lastRatesJson: JSON.stringify({ base: 'USD', rates: { CNY: 0.1 } }),
  ratesFetchedAt: new Date(2027, 0, 3, 12).toISOString(),
};

async function openRenewals({ services = SERVICES, settings } = {}) {
  await renderApp({
    now: new Date(2027, 0, 10, 12),
    services: services.map(service => buildService(service)),
    settings: { refreshOnOpen: false, ...settings },
  });
  await pressButton('Renewals');
}

test('lists charges by date, hidden cards included', async () => {
  await openRenewals();

  const labels = screen
    .getAllByRole('button', { name: /, (Jan|Feb) / })
    .map(row => row.props.accessibilityLabel);

  expect(labels).toEqual([
    'Soon, Jan 11, Tomorrow, $10.00',
    'Yuan, Jan 18, In 8 days · Hidden, CN¥100.00',
    'Late, Feb 5, In 26 days, $30.00',
  ]);
});

test('gives a yearly cost for each currency without a converted total', async () => {
  await openRenewals();

  expect(screen.getByText('$480.00')).toBeOnTheScreen();
  expect(screen.getByText('CN¥1,200.00')).toBeOnTheScreen();
});

test('computes shares within a currency without a converted total', async () => {
  await openRenewals();

  expect(screen.getByText('Late · 75%')).toBeOnTheScreen();
});

test('gives one yearly cost with a converted total', async () => {
  await openRenewals({ settings: CONVERSION_SETTINGS });

  expect(screen.getByText('≈ $600.00')).toBeOnTheScreen();
});

test('computes shares across currencies with a converted total', async () => {
  await openRenewals({ settings: CONVERSION_SETTINGS });

  expect(screen.getByText('Yuan · 20%')).toBeOnTheScreen();
});

test('dates rates that are older than 24 hours', async () => {
  await openRenewals({ settings: CONVERSION_SETTINGS });

  expect(screen.getByText('Converted with rates from Jan 3')).toBeOnTheScreen();
});

test('gives a free plan no share', async () => {
  await openRenewals({
    services: [...SERVICES, { name: 'Free', plan: { monthlyPrice: 0 } }],
  });

  expect(screen.queryByText(/^Free .*%/)).toBeNull();
});

it('lists the shares beyond the sixth after "Show all"', async () => {
  const prices = [7, 6, 5, 4, 3, 2, 1];
  await openRenewals({
    services: prices.map(monthlyPrice => ({ plan: { monthlyPrice } })),
  });

  await pressButton('Show all 7');

  expect(screen.getAllByText(/%$/)).toHaveLength(7);
});

it('opens the card of a row', async () => {
  await openRenewals();

  await openCard('Late');

  expect(screen.getByText('Next renewal')).toBeOnTheScreen();
});

test('explains how to add a renewal when no card has a plan', async () => {
  await openRenewals({ services: [{}] });

  expect(screen.getByText('No renewals yet')).toBeOnTheScreen();
});
