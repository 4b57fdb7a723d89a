import { screen } from '@testing-library/react-native';
import {
  getSubscribeButton,
  openPaywall,
  openPaywallFromSettings,
} from '../support/paywallActions';
import { advanceTime } from '../support/renderApp';
import { getHeading, pressButton } from '../support/userActions';

describe('the offer', () => {
  test('disables Subscribe until the price has loaded', async () => {
    await openPaywall({ offerDelayMs: 5000 });
    expect(screen.getByText('Loading the price…')).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();

    await advanceTime(5000);

    expect(getSubscribeButton()).toBeEnabled();
  });

  test('shows the trial and the price after it to an eligible account', async () => {
    await openPaywall();

    expect(screen.getByText('7 days free')).toBeOnTheScreen();
    expect(
      screen.getByText(/^Free for 7 days, then \$1\.99 every month\. Renews/),
    ).toBeOnTheScreen();
  });

  test('shows no trial to an account that is not eligible', async () => {
    await openPaywall({ isTrialEligible: false });

    expect(screen.getByText(/^\$1\.99 today and then every/)).toBeOnTheScreen();
    expect(screen.queryByText(/7 days/)).toBeNull();
  });

  test('takes the price, period and trial length from the store', async () => {
    await openPaywall({
      offer: {
        price: '9,99 €',
        period: { value: 3, unit: 'month' },
        trialPeriod: { value: 1, unit: 'month' },
      },
    });

    expect(screen.getByText('9,99 €')).toBeOnTheScreen();
    expect(screen.getByText('/ 3 months')).toBeOnTheScreen();
    expect(screen.getByText('1 month free')).toBeOnTheScreen();
  });

  test('loads on Retry after the store was unreachable', async () => {
    const billing = await openPaywall({ isReachable: false });
    expect(screen.getByText(/Couldn't reach the store/)).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();

    billing.configure({ isReachable: true });
    await pressButton('Retry');

    expect(screen.getByText('$1.99')).toBeOnTheScreen();
  });

  test.each([
    /cancel in your store settings/,
    /Doesn't include AI subscriptions, API credits or relay fees/,
    /works without Plus/,
  ])('states %s', async text => {
    await openPaywall();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test.each([
    ['Terms', 'Terms of use'],
    ['Privacy', 'Privacy'],
  ])('links to %s', async (label, title) => {
    await openPaywall();

    await pressButton(label);

    expect(getHeading(title)).toBeOnTheScreen();
  });
});

describe('the subtitle', () => {
  test.each([
    [3, "You're using all 3 free cards."],
    [5, 'You keep all 5 cards. Subscribe to add more.'],
  ])('describes %i cards', async (cardCount, subtitle) => {
    await openPaywall({}, { cardCount });

    expect(screen.getByText(subtitle)).toBeOnTheScreen();
  });

  test('claims no limit when the Paywall was not opened to add a card', async () => {
    await openPaywallFromSettings();

    expect(screen.getByText(/^Keep track of every service/)).toBeOnTheScreen();
  });
});
