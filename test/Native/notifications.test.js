import notifee, {
  AlarmType,
  AuthorizationStatus,
} from 'react-native-notify-kit';
import { notifications } from '../../src/Native/notifications';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const OPTIONS = { channelName: 'Renewals' };
const HOUR_MS = 3_600_000;

function createReminder(id, triggerAt = Date.now() + HOUR_MS) {
  return { id, cardId: 'card-1', title: 'Claude', body: 'Renews', triggerAt };
}

let scheduledIds;

beforeEach(() => {
  scheduledIds = [];
  notifee.displayNotification.mockClear();
  notifee.getTriggerNotificationIds.mockImplementation(
    async () => scheduledIds,
  );
  notifee.createTriggerNotification.mockImplementation(async ({ id }) => {
    scheduledIds.push(id);
  });
  notifee.cancelTriggerNotifications.mockImplementation(async () => {
    scheduledIds = [];
  });
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('maps the status %s to %s', async (status, permission) => {
  const settings = { authorizationStatus: AuthorizationStatus[status] };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
  expect(await notifications.getPermission()).toBe(permission);
  expect(await notifications.requestPermission()).toBe(permission);
});

test('schedules an inexact alarm that carries the card id', async () => {
  const reminder = createReminder('a');
  await notifications.replaceReminders([reminder], OPTIONS);
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  expect(notification.data.cardId).toBe('card-1');
  expect(trigger).toMatchObject({
    timestamp: reminder.triggerAt,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('skips a reminder whose time has passed', async () => {
  const reminders = [createReminder('a', Date.now() - 1), createReminder('b')];
  await notifications.replaceReminders(reminders, OPTIONS);
  expect(scheduledIds).toEqual(['b']);
});

describe('an overdue reminder', () => {
  const reminder = createReminder('a', Date.now() - HOUR_MS);

  test('is displayed once if its alarm has not fired', async () => {
    scheduledIds = ['a'];
    await notifications.replaceReminders([reminder], OPTIONS);
    await notifications.replaceReminders([reminder], OPTIONS);
    expect(notifee.displayNotification.mock.calls).toMatchObject([
      [{ id: 'a' }],
    ]);
  });

  test('is not repeated after its delivery', async () => {
    await notifications.replaceReminders([reminder], OPTIONS);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('is dropped when it is no longer listed', async () => {
    scheduledIds = ['a'];
    await notifications.replaceReminders([], OPTIONS);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

test('keeps only the last of two overlapping replacements', async () => {
  await Promise.all([
    notifications.replaceReminders([createReminder('a')], OPTIONS),
    notifications.replaceReminders([createReminder('b')], OPTIONS),
  ]);
  expect(scheduledIds).toEqual(['b']);
});
