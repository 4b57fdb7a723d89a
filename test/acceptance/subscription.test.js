import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../dev/fakes/billing';
import { buildService } from '../../dev/scenarios/builders';
import { advanceTime, renderApp } from '../support/renderApp';
import { readStored } from '../support/storedData';
import {
  enterText,
  getCard,
  getHeading,
  openCard,
  openSettings,
  pressButton,
} from '../support/userActions';

const CARD_NAMES = ['One', 'Two', 'Three', 'Four', 'Five'];

const buildServices = cardCount =>
  CARD_NAMES.slice(0, cardCount).map(name => buildService({ name }));

test('check 2: "+" with 3 cards opens the Paywall and creates no card', async () => {
  const { storage } = await renderApp({ services: buildServices(3) });

  await pressButton('Add a service');
  expect(getHeading('Meterdeck Plus')).toBeOnTheScreen();
  await pressButton('Close');

  expect(readStored(storage, 'cards')).toHaveLength(3);
});

test('check 3: a trial purchase opens Add Service and a 4th card saves', async () => {
  await renderApp({ services: buildServices(3) });
  await pressButton('Add a service');

  await pressButton('Subscribe');
  await pressButton(/^DeepSeek,/);
  await pressButton('Save');
  await pressButton('Back');
  expect(getCard('DeepSeek')).toBeOnTheScreen();
  await openSettings();

  expect(screen.getByText('Trial')).toBeOnTheScreen();
});

describe('check 4: a lapsed subscription with 5 cards', () => {
  // The cache is still active, so the app learns of the lapse at launch.
  const renderLapsedApp = () =>
    renderApp({
      services: buildServices(5),
      billingState: 'lapsed',
      entitlement: { active: true },
    });

  test('keeps every card', async () => {
    await renderLapsedApp();

    CARD_NAMES.forEach(name => expect(getCard(name)).toBeOnTheScreen());
  });

  test('saves an edit of the fifth card', async () => {
    await renderLapsedApp();
    await openCard('Five');
    await pressButton('Edit');

    await enterText('Name', 'Renamed');
    await pressButton('Save');
    await pressButton('Back');

    expect(getCard('Renamed')).toBeOnTheScreen();
  });

  test('opens the Paywall on "+"', async () => {
    await renderLapsedApp();

    await pressButton('Add a service');

    expect(getHeading('Meterdeck Plus')).toBeOnTheScreen();
  });
});

test.each([
  ['none', 2],
  ['trial', 5],
  ['active', 5],
  ['lapsed', 2],
])(
  '"+" opens Add Service in state %s with %i cards',
  async (billingState, cardCount) => {
    await renderApp({ services: buildServices(cardCount), billingState });

    await pressButton('Add a service');

    expect(getHeading('Add service')).toBeOnTheScreen();
  },
);

test('hidden cards count toward the limit', async () => {
  await renderApp({
    services: [...buildServices(2), buildService({ isVisible: false })],
  });

  await pressButton('Add a service');

  expect(getHeading('Meterdeck Plus')).toBeOnTheScreen();
});

test.each([
  ['failed', () => Promise.reject(new Error('The store is unreachable'))],
  ['slow', () => new Promise(() => {})],
])(
  'a %s verification keeps the cached entitlement',
  async (_name, getStatus) => {
    await renderApp({
      services: buildServices(5),
      billingState: 'active',
      billing: { ...createFakeBilling(), getStatus },
    });
    await advanceTime(60000);

    await pressButton('Add a service');

    expect(getHeading('Add service')).toBeOnTheScreen();
  },
);
