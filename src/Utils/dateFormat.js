import { millisecondsInMinute } from 'date-fns/constants';
import { memoize } from './memoize';

const FORMAT_OPTIONS = {
  monthDay: { month: 'short', day: 'numeric' },
  month: { month: 'short' },
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
};

const getDateTimeFormat = memoize(
  (formatName, locale) =>
    new Intl.DateTimeFormat(locale, {
      ...FORMAT_OPTIONS[formatName],
      timeZone: 'UTC',
    }),
);

// A formatter keeps the time zone it was created in. Formatting the local wall
// clock as UTC keeps cached formatters correct after the device changes zone.
function formatLocalDate(formatName, value, locale) {
  const date = new Date(value);
  const wallClockMs =
    date.getTime() - date.getTimezoneOffset() * millisecondsInMinute;
  return getDateTimeFormat(formatName, locale).format(wallClockMs);
}

/** "Feb 5". Here and below, `date` is a Date, epoch ms or an ISO string. */
export function formatMonthDay(date, locale) {
  return formatLocalDate('monthDay', date, locale);
}

/** "Feb" */
export function formatMonth(date, locale) {
  return formatLocalDate('month', date, locale);
}

/** "09:41" */
export function formatTime(date, locale) {
  return formatLocalDate('time', date, locale);
}
