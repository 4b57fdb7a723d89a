/** @jest-environment ./test/support/timeZoneEnvironment.js */
import fc from 'fast-check';
import {
  getDaysUntilRenewal,
  getNextRenewalDate,
  isRenewalDay,
} from '../../src/Utils/renewal';

const DAY_MS = 86400000;
// 2027 and the leap year 2028, as UTC midnights that stand for calendar dates.
const CALENDAR_DAYS = Array.from(
  { length: 365 + 366 },
  (_, index) => new Date(Date.UTC(2027, 0, 1 + index)),
);

/** Reference implementation: steps through the UTC calendar day by day. */
function findExpectedRenewal(renewalDay, calendarDay) {
  for (let days = 1; ; days += 1) {
    const date = new Date(calendarDay.getTime() + days * DAY_MS);
    const isMonthEnd = new Date(date.getTime() + DAY_MS).getUTCDate() === 1;
    const day = date.getUTCDate();
    if (day === renewalDay || (isMonthEnd && day < renewalDay)) {
      return { days, date };
    }
  }
}

function createLocalDate(calendarDay, hour) {
  return new Date(
    calendarDay.getUTCFullYear(),
    calendarDay.getUTCMonth(),
    calendarDay.getUTCDate(),
    hour,
  );
}

test('day 31 falls on February 28 in a non-leap year', () => {
  expect(getNextRenewalDate(31, new Date(2027, 1, 10))).toEqual(
    new Date(2027, 1, 28),
  );
});

test('on the renewal day, the next renewal is next month', () => {
  expect(getDaysUntilRenewal(10, new Date(2027, 0, 10).getTime())).toBe(31);
});

test.each([
  [10, 10, true],
  [11, 10, false],
  [31, 28, true],
  [31, 27, false],
])('isRenewalDay(%d) on February %d is %s', (renewalDay, day, expected) => {
  expect(isRenewalDay(renewalDay, new Date(2027, 1, day))).toBe(expected);
});

// Santiago skips midnight itself, and Lord Howe shifts by 30 minutes.
describe.each([
  ['America/New_York', 300, 240],
  ['Europe/Berlin', -60, -120],
  ['America/Santiago', 180, 240],
  ['Australia/Lord_Howe', -660, -630],
])('in %s', (timeZone, januaryOffset, julyOffset) => {
  beforeAll(() => global.setTimeZone(timeZone));

  test('the process uses the daylight saving offsets of the zone', () => {
    expect(new Date(2027, 0, 15).getTimezoneOffset()).toBe(januaryOffset);
    expect(new Date(2027, 6, 15).getTimezoneOffset()).toBe(julyOffset);
  });

  test('every day of a leap and a non-leap year matches the calendar', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 31 }),
        fc.integer({ min: 0, max: 23 }),
        (renewalDay, hour) => {
          const mismatches = CALENDAR_DAYS.filter(calendarDay => {
            const today = createLocalDate(calendarDay, hour);
            const expected = findExpectedRenewal(renewalDay, calendarDay);
            return (
              getDaysUntilRenewal(renewalDay, today) !== expected.days ||
              getNextRenewalDate(renewalDay, today).getTime() !==
                createLocalDate(expected.date, 0).getTime()
            );
          });
          expect(mismatches).toEqual([]);
        },
      ),
      {
        seed: 1,
        numRuns: 15,
        examples: [
          [1, 23],
          [5, 0],
          [29, 0],
          [30, 2],
          [31, 23],
        ],
      },
    );
  });
});
