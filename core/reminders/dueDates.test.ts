import fc from 'fast-check';

import { buildReminder } from '../../dev/data/builders';
import { setTimeZone } from '../../dev/testing/timeZone';
import { addDays, countDaysUntil, createDueAt, getNextOccurrenceDate } from './dueDates';

function buildRecurrence(recurrenceStartDate, occurrenceDate = recurrenceStartDate) {
  return buildReminder({ recurrenceStartDate, dueAt: createDueAt(occurrenceDate) });
}

test.each([
  ['the last day of a shorter month', '2027-01-31', '2027-01-31', 1, '2027-02-28'],
  ['the 31st again after a shorter month', '2027-01-31', '2027-02-28', 1, '2027-03-31'],
  ['28 February in a common year', '2028-02-29', '2028-02-29', 12, '2029-02-28'],
  ['29 February again in a leap year', '2028-02-29', '2031-02-28', 12, '2032-02-29'],
  ['the first date that is not past', '2020-03-04', '2020-03-04', 12, '2027-03-04'],
  ['today if today is an occurrence', '2026-01-11', '2026-01-11', 12, '2027-01-11'],
])('the next occurrence is %s', (_title, startDate, occurrenceDate, interval, expectedDate) => {
  const reminder = buildRecurrence(startDate, occurrenceDate);

  expect(getNextOccurrenceDate(reminder, interval, '2027-01-11')).toBe(expectedDate);
});

test.each([
  ['America/Los_Angeles', '2027-03-10', '2027-03-17'],
  ['Europe/Berlin', '2027-10-28', '2027-11-04'],
  ['Pacific/Auckland', '2027-04-01', '2027-04-08'],
])('adds 7 days across the daylight saving change in %s', (timeZone, date, expectedDate) => {
  setTimeZone(timeZone);

  expect(addDays(date, 7)).toBe(expectedDate);
});

test('counting days inverts adding them', () => {
  setTimeZone('America/Los_Angeles');

  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
      expect(countDaysUntil(addDays('2027-01-11', dayCount), '2027-01-11')).toBe(dayCount);
    }),
  );
});
