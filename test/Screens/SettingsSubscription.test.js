import { act, screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../dev/fakes/billing';
import { renderApp } from '../support/renderApp';
import { openSettings, pressButton } from '../support/userActions';

async function renderSettings(options) {
  const app = await renderApp({ now: new Date(2027, 0, 10, 12), ...options });
  await openSettings();
  return app;
}

describe('the status', () => {
  test.each([
    ['none', 'Free', 'Get unlimited cards'],
    ['trial', 'Trial', 'Free until Jan 17'],
    ['active', 'Active', 'This period ends Feb 9'],
    ['lapsed', 'Expired', 'Your cards are kept'],
  ])('of state %s reads %s', async (billingState, badge, detail) => {
    await renderSettings({ billingState });

    expect(screen.getByText(badge)).toBeOnTheScreen();
    expect(screen.getByText(detail)).toBeOnTheScreen();
  });

  test.each([
    ['no expiry date', null],
    ['a past expiry date in a grace period', '2027-01-05T00:00:00.000Z'],
  ])('is Active without a date for %s', async (_name, expiresAt) => {
    const getStatus = async () => ({ active: true, inTrial: false, expiresAt });
    await renderSettings({ billing: { ...createFakeBilling(), getStatus } });

    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(screen.getByText('Unlimited cards and charts')).toBeOnTheScreen();
  });

  test('opens the Paywall after a lapse', async () => {
    await renderSettings({ billingState: 'lapsed' });

    await pressButton(/^Meterdeck Plus, Expired/);

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  test('is not a button for a subscriber', async () => {
    await renderSettings({ billingState: 'active' });

    expect(screen.queryByRole('button', { name: /Meterdeck Plus/ })).toBeNull();
  });
});

describe('Restore purchases', () => {
  test.each([
    [{ restoredState: 'active' }, /subscription is restored/],
    [{}, /no subscription to restore/],
    [{ isReachable: false }, /couldn't be restored/],
  ])('with store %j reports %s', async (script, message) => {
    await renderSettings({ billing: createFakeBilling(script) });

    await pressButton('Restore purchases');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('drops its outcome once the entitlement contradicts it', async () => {
    const { billing } = await renderSettings();
    await pressButton('Restore purchases');

    await act(async () => billing.changeState('active'));

    expect(screen.queryByText(/no subscription to restore/)).toBeNull();
  });
});

describe('Manage subscription', () => {
  test('shows the status that the store reports afterwards', async () => {
    const { billing } = await renderSettings({ billingState: 'active' });
    billing.configure({ state: 'lapsed' });

    await pressButton('Manage subscription');

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  test('reports an unreachable store', async () => {
    const { billing } = await renderSettings({ billingState: 'active' });
    billing.configure({ isReachable: false });

    await pressButton('Manage subscription');

    expect(screen.getByText(/The store didn't answer/)).toBeOnTheScreen();
  });
});
