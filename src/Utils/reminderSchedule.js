import { addMonths } from 'date-fns/addMonths';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { getNextRenewalDate } from './renewal';

// iOS keeps at most 64 pending notifications for an app.
export const MAX_REMINDER_COUNT = 64;
const REMINDER_HOUR = 9;

function createReminder({ card, plan }, monthStart, leadDays) {
  const renewalDate = getNextRenewalDate(
    plan.renewalDay,
    subDays(monthStart, 1),
  );
  const triggerDate = setHours(subDays(renewalDate, leadDays), REMINDER_HOUR);
  const triggerAt = triggerDate.getTime();
  return { id: `${card.id}.${triggerAt}`, card, plan, renewalDate, triggerAt };
}

/**
 * Returns the nearest MAX_REMINDER_COUNT reminders after `now`, soonest first,
 * for `billedServices`, a list of { card, plan }.
 */
export function listReminders(billedServices, leadDays, now) {
  const reminders = [];
  let monthStart = startOfMonth(now);
  while (billedServices.length > 0 && reminders.length < MAX_REMINDER_COUNT) {
    for (const service of billedServices) {
      const reminder = createReminder(service, monthStart, leadDays);
      if (reminder.triggerAt > now) {
        reminders.push(reminder);
      }
    }
    monthStart = addMonths(monthStart, 1);
  }
  return reminders
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}

/** Today's reminders whose time has passed. Android may not have delivered them yet. */
export function listOverdueReminders(billedServices, leadDays, now) {
  return listReminders(billedServices, leadDays, startOfDay(now)).filter(
    ({ triggerAt }) => triggerAt <= now,
  );
}
