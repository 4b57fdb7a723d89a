/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {
  formatMonth,
  formatMonthDay,
  formatTime,
} from '../../src/Utils/dateFormat';

test.each([
  ['en-US', ['Feb 5', 'Feb', '00:41']],
  ['zh-CN', ['2月5日', '2月', '00:41']],
])('formats a local date in %s', (locale, expected) => {
  const date = new Date(2027, 1, 5, 0, 41);
  const formatters = [formatMonthDay, formatMonth, formatTime];
  expect(formatters.map(format => format(date, locale))).toEqual(expected);
});

test('follows a change of time zone after the formatter was cached', () => {
  global.setTimeZone('Asia/Shanghai');
  expect(formatTime('2027-02-05T01:41:00Z', 'en-US')).toBe('09:41');
  global.setTimeZone('America/New_York');
  expect(formatTime('2027-02-05T01:41:00Z', 'en-US')).toBe('20:41');
});
