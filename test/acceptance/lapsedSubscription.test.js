import { screen } from '@testing-library/react-native';
import { buildService } from '../../dev/scenarios/builders';
import { listResultRows } from '../support/cardDetail';
import { renderApp } from '../support/renderApp';
import { openCard, pressButton, pressControl } from '../support/userActions';

const CARD_NAMES = ['One', 'Two', 'Three', 'Four', 'Five'];

async function openFifthCard() {
  await renderApp({
    services: CARD_NAMES.map(name => buildService({ name })),
    settings: { refreshOnOpen: false },
    billingState: 'lapsed',
  });
  await openCard('Five');
}

const listDashboardNames = () =>
  CARD_NAMES.filter(name =>
    screen.queryByRole('button', { name: new RegExp(`^${name},`) }),
  );

test('a lapsed user checks a card beyond the free limit', async () => {
  await openFifthCard();

  await pressButton('Run check');

  expect(listResultRows()[0][0]).toMatch(/^Reachable/);
});

test('a lapsed user hides a card beyond the free limit', async () => {
  await openFifthCard();

  await pressButton('Edit');
  await pressControl('switch', 'Show on dashboard');
  await pressButton('Save');
  await pressButton('Back');

  expect(listDashboardNames()).toEqual(['One', 'Two', 'Three', 'Four']);
});

test('a lapsed user deletes a card beyond the free limit', async () => {
  await openFifthCard();

  await pressButton('Edit');
  await pressButton('Delete card');
  await pressButton('Delete');

  expect(listDashboardNames()).toEqual(['One', 'Two', 'Three', 'Four']);
});
