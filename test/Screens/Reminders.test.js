import { screen } from '@testing-library/react-native';
import { createFakeNotifications } from '../../dev/fakes/notifications';
import { buildService } from '../../dev/scenarios/builders';
import { reopenApp } from '../support/appState';
import { renderApp } from '../support/renderApp';
import {
  openSettings,
  pressButton,
  pressControl,
} from '../support/userActions';

async function openReminders({ leadDays = null, services, ...script } = {}) {
  const notifications = createFakeNotifications(script);
  jest.spyOn(notifications, 'requestPermission');
  const app = await renderApp({
    now: '2027-01-10T08:00',
    services: services ?? [buildService({ plan: { renewalDay: 20 } })],
    settings: { reminderLeadDays: leadDays, refreshOnOpen: false },
    notifications,
  });
  await openSettings();
  await pressButton(/^Renewal reminders/);
  return app;
}

test('is off and asks for no permission until enabled', async () => {
  const { notifications } = await openReminders();

  expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
  expect(notifications.requestPermission).not.toHaveBeenCalled();
  expect(notifications.getReminders()).toEqual([]);
});

test('enabling asks for permission and lists the next reminders', async () => {
  const { notifications } = await openReminders();
  await pressControl('radio', '3 days before');

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Jan 17')).toBeOnTheScreen();
  expect(screen.getByText('$10.00 due Jan 20')).toBeOnTheScreen();
});

test('Settings shows the chosen lead time', async () => {
  await openReminders();
  await pressControl('radio', 'On the day');
  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: 'Renewal reminders, On the day' }),
  ).toBeOnTheScreen();
});

test('turning reminders off cancels them', async () => {
  const { notifications } = await openReminders({
    leadDays: 1,
    permission: 'granted',
  });
  expect(notifications.getReminders()).toHaveLength(64);

  await pressControl('radio', 'Off');
  expect(notifications.getReminders()).toEqual([]);
});

test('a denied prompt links to system settings and recovers on return', async () => {
  const { notifications } = await openReminders({ promptResult: 'denied' });
  await pressControl('radio', '1 day before');
  await pressButton('Open system settings');
  expect(notifications.getSettingsOpenCount()).toBe(1);

  notifications.setPermission('granted');
  await reopenApp();
  expect(screen.queryByText('Notifications are off')).toBeNull();
  expect(notifications.getReminders()).toHaveLength(64);
});

test('a permission revoked later shows here and in Settings', async () => {
  const { notifications } = await openReminders({
    leadDays: 1,
    permission: 'granted',
  });
  notifications.setPermission('denied');
  await reopenApp();
  expect(screen.queryByText('Next reminders')).toBeNull();

  await pressButton('Back');
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('reminders that are on without permission ask only on request', async () => {
  const { notifications } = await openReminders({ leadDays: 1 });
  expect(notifications.requestPermission).not.toHaveBeenCalled();

  await pressButton('Allow notifications');
  expect(notifications.getReminders()).toHaveLength(64);
});

test.each(['replaceReminders', 'getPermission'])(
  'a failure in %s is shown and can be retried',
  async methodName => {
    const { notifications } = await openReminders();
    notifications.failOn(methodName);
    await pressControl('radio', '1 day before');
    expect(screen.getByText("Reminders couldn't be updated")).toBeOnTheScreen();

    notifications.clearFailures();
    await pressButton('Try again');
    expect(screen.getByText('Next reminders')).toBeOnTheScreen();
  },
);

test('a failed save is shown and leaves reminders off', async () => {
  const { storage, notifications } = await openReminders();
  storage.failOn('setMany');
  await pressControl('radio', '1 day before');

  expect(screen.getByText(/storage couldn't be written/)).toBeOnTheScreen();
  expect(notifications.getReminders()).toEqual([]);
});

test('says what to do when no card has a plan', async () => {
  await openReminders({ leadDays: 1, permission: 'granted', services: [] });
  expect(screen.getByText(/^Nothing to remind you of yet/)).toBeOnTheScreen();
});
