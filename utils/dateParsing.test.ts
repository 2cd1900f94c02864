import fc from 'fast-check';

import { formatCalendarDate, isCalendarDate } from './calendarDates';
import { parseDate } from './dateParsing';

const orderArbitrary = fc.constantFrom('dayFirst' as const, 'monthFirst' as const);
const dayArbitrary = fc
  .date({ min: new Date('1000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString().slice(0, 10));

test.each([
  ['2019', '2019'],
  ['March 2019', '2019-03'],
  ['3/2019', '2019-03'],
  ['2019-03-04', '2019-03-04'],
  ['20190304', '2019-03-04'],
  ['2019年3月4日', '2019-03-04'],
  ['4th of March, 2019', '2019-03-04'],
  ['Mon, Mar 4, 2019', '2019-03-04'],
  ['Sept 4 2019', '2019-09-04'],
  ['25.03.2019', '2019-03-25'],
  ['03/25/2019', '2019-03-25'],
  ['3/3/2019', '2019-03-03'],
  ['2019-03-04T23:30:00-08:00', '2019-03-04'],
  ['2020-02-29', '2020-02-29'],
])('reads %s as %s without knowing the order', (text, date) => {
  expect(parseDate(text, null)).toEqual({ isValid: true, date });
});

test.each([
  ['', 'malformed'],
  ['yesterday', 'malformed'],
  ['c. 1966', 'malformed'],
  ['43528', 'malformed'],
  ['3/2019/4', 'malformed'],
  ['3/4/19', 'shortYear'],
  ['2019-02-29', 'nonexistent'],
  ['2019-13', 'nonexistent'],
  ['3/4/2019', 'ambiguous'],
])('refuses "%s" as %s', (text, errorCode) => {
  expect(parseDate(text, null)).toEqual({ isValid: false, errorCode });
});

test('reads every numeric date in the given order', () => {
  fc.assert(
    fc.property(dayArbitrary, orderArbitrary, (date, order) => {
      const [year, month, day] = date.split('-');
      const text = order === 'dayFirst' ? `${day}/${month}/${year}` : `${month}/${day}/${year}`;

      expect(parseDate(text, order)).toEqual({ isValid: true, date });
    }),
  );
});

test('reads every displayed date back at its precision', () => {
  fc.assert(
    fc.property(dayArbitrary, fc.constantFrom(4, 7, 10), orderArbitrary, (day, length, order) => {
      const date = day.slice(0, length);

      expect(parseDate(formatCalendarDate(date, order), null)).toEqual({ isValid: true, date });
    }),
  );
});

test('returns only dates that exist', () => {
  const tokenArbitrary = fc.constantFrom('0', '2', '13', '29', '31', '999', '2019', 'feb');
  fc.assert(
    fc.property(fc.array(tokenArbitrary, { minLength: 1, maxLength: 3 }), (tokens) => {
      const parsed = parseDate(tokens.join('/'), 'dayFirst');

      expect(!parsed.isValid || isCalendarDate(parsed.date)).toBe(true);
    }),
  );
});
