import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDate } from 'date-fns/getDate';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import { startOfDay } from 'date-fns/startOfDay';

function clampDayToMonth(renewalDay, date) {
  return Math.min(renewalDay, getDaysInMonth(date));
}

/**
 * Returns the start of the first local renewal day after `today`, a Date or
 * epoch milliseconds. A day beyond the month's length falls on its last day.
 */
export function getNextRenewalDate(renewalDay, today) {
  const isLaterThisMonth = clampDayToMonth(renewalDay, today) > getDate(today);
  const month = isLaterThisMonth ? today : addMonths(today, 1);
  return startOfDay(setDate(month, clampDayToMonth(renewalDay, month)));
}

/** Counts local calendar days, so the result is 1 to 31 at any time of day. */
export function getDaysUntilRenewal(renewalDay, today) {
  return differenceInCalendarDays(getNextRenewalDate(renewalDay, today), today);
}

export function isRenewalDay(renewalDay, today) {
  return clampDayToMonth(renewalDay, today) === getDate(today);
}

/** Returns { card, plan, date, days } for each service with a plan, soonest first. */
export function listRenewals(services, today) {
  return services
    .filter(({ plan }) => plan)
    .map(({ card, plan }) => {
      const date = getNextRenewalDate(plan.renewalDay, today);
      return { card, plan, date, days: differenceInCalendarDays(date, today) };
    })
    .sort((first, second) => first.days - second.days);
}
