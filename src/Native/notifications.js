import pLimit from 'p-limit';
import { Linking } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import { subscribeToPress } from './notificationPresses';

const CHANNEL_ID = 'renewals';

const PERMISSION_BY_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

// Overlapping replacements would leave the older call's reminders scheduled.
const runSerially = pLimit(1);

async function getPermission() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return PERMISSION_BY_STATUS[authorizationStatus];
}

async function requestPermission() {
  const { authorizationStatus } = await notifee.requestPermission({
    badge: false,
    carPlay: false,
  });
  return PERMISSION_BY_STATUS[authorizationStatus];
}

function createNotification({ id, cardId, title, body, triggerAt }) {
  return {
    id,
    title,
    body,
    data: { cardId, triggerAt: String(triggerAt) },
    android: { channelId: CHANNEL_ID, smallIcon: 'ic_notification' },
    ios: { sound: 'default' },
  };
}

function scheduleReminder(reminder) {
  return notifee.createTriggerNotification(createNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.triggerAt,
    // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

function replaceReminders(reminders, { channelName }) {
  return runSerially(async () => {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      sound: 'default',
    });
    const undeliveredIds = await notifee.getTriggerNotificationIds();
    await notifee.cancelTriggerNotifications();
    for (const reminder of reminders) {
      // createTriggerNotification throws for a timestamp in the past.
      if (reminder.triggerAt > Date.now()) {
        await scheduleReminder(reminder);
      } else if (undeliveredIds.includes(reminder.id)) {
        // Its inexact alarm was late and has just been cancelled.
        await notifee.displayNotification(createNotification(reminder));
      }
    }
  });
}

export const notifications = {
  getPermission,
  requestPermission,
  replaceReminders,
  subscribeToPress,
  // notifee.openNotificationSettings does nothing on iOS.
  openSettings: () => Linking.openSettings(),
};
