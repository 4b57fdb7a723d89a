/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { formatISO } from 'date-fns/formatISO';
import { listReminders } from '../../src/Utils/reminderSchedule';

function listRemindersForDays(renewalDays, leadDays, localNow) {
  const subscriptions = renewalDays.map((renewalDay, index) => ({
    card: { id: `card-${index}` },
    plan: { renewalDay },
  }));
  return listReminders(subscriptions, leadDays, Date.parse(localNow));
}

const listTimes = (...args) =>
  listRemindersForDays(...args).map(({ triggerAt }) => formatISO(triggerAt));

beforeEach(() => global.setTimeZone('UTC'));

test.each([
  ['before 09:00 on the day', 10, 0, '2027-01-10T08:59', '2027-01-10'],
  ['at 09:00 on the day', 10, 0, '2027-01-10T09:00', '2027-02-10'],
  ['inside the lead time', 12, 3, '2027-01-10T08:00', '2027-02-09'],
  ['for day 31 in February', 31, 1, '2027-02-10T08:00', '2027-02-27'],
  ['for day 31 in a leap February', 31, 0, '2028-02-10T08:00', '2028-02-29'],
  ['across the year end', 2, 7, '2027-12-20T08:00', '2027-12-26'],
])('finds the first reminder %s', (_, renewalDay, leadDays, now, date) => {
  expect(listTimes([renewalDay], leadDays, now)[0]).toBe(`${date}T09:00:00Z`);
});

test('returns to day 31 after a short month', () => {
  expect(listTimes([31], 0, '2027-02-01T00:00').slice(0, 3)).toEqual([
    '2027-02-28T09:00:00Z',
    '2027-03-31T09:00:00Z',
    '2027-04-30T09:00:00Z',
  ]);
});

test.each([
  ['America/New_York', 15, 3, '2027-03-01T00:00', '2027-03-12T09:00:00-05:00'],
  ['America/New_York', 14, 0, '2027-03-01T00:00', '2027-03-14T09:00:00-04:00'],
  ['America/Santiago', 5, 0, '2027-09-01T00:00', '2027-09-05T09:00:00-03:00'],
])(
  'stays at 09:00 around daylight saving in %s, day %i',
  (timeZone, renewalDay, leadDays, now, expectedTime) => {
    global.setTimeZone(timeZone);
    expect(listTimes([renewalDay], leadDays, now)[0]).toBe(expectedTime);
  },
);

test('keeps the nearest 64 of all cards, soonest first', () => {
  const renewalDays = Array.from({ length: 31 }, (_, index) => 31 - index);
  const times = listTimes(renewalDays, 0, '2027-07-10T12:00');

  expect(times).toHaveLength(64);
  expect(times[0]).toBe('2027-07-11T09:00:00Z');
  expect(times[63]).toBe('2027-09-12T09:00:00Z');
});

test('gives every reminder its own id', () => {
  const reminders = listRemindersForDays([5, 5], 1, '2027-01-10T08:00');
  expect(new Set(reminders.map(({ id }) => id)).size).toBe(64);
});

test('returns nothing without a plan', () => {
  expect(listRemindersForDays([], 1, '2027-01-10T08:00')).toEqual([]);
});
