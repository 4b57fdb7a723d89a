export default {
  title: 'Renewal reminders',
  leadDaysTitle: 'Remind me at 09:00',
  leadDays: {
    off: 'Off',
    0: 'On the day',
    1: '1 day before',
    3: '3 days before',
    7: '7 days before',
  },
  offHint:
    'Get a notification before each plan renews, hidden cards included. Reminders work offline.',
  blocked: {
    denied: {
      title: 'Notifications are off',
      message:
        "Reminders can't reach you until you allow notifications for Meterdeck in your phone's settings.",
      action: 'Open system settings',
    },
    undetermined: {
      title: 'Permission needed',
      message:
        "Reminders are on, but this phone hasn't allowed Meterdeck to send notifications yet.",
      action: 'Allow notifications',
    },
    failed: {
      title: "Reminders couldn't be updated",
      message:
        "This phone didn't accept the schedule, so reminders may be missing or out of date.",
      action: 'Try again',
    },
  },
  upcoming: {
    title: 'Next reminders',
    renewal: '{{price}} due {{date}}',
    hint: 'Meterdeck keeps the next {{maxCount}} reminders scheduled and tops them up whenever you open it. Battery saving can delay one a little.',
    empty:
      'Nothing to remind you of yet. Give a card a price and a renewal day, and its reminders appear here.',
  },
  notification: {
    title: {
      0: '{{name}} renews today',
      1: '{{name}} renews tomorrow',
      3: '{{name}} renews in 3 days',
      7: '{{name}} renews in 7 days',
    },
    body: '{{price}} is due on {{date}}.',
  },
};
