import { GERMAN_LOCALE, US_LOCALE } from '../dev/fakes/fakeSystem';
import { createFormatter } from './formatter';

const usFormatter = createFormatter(US_LOCALE);
const germanFormatter = createFormatter(GERMAN_LOCALE);

test.each([
  [0, '0 USD'],
  [140_000, '1,400 USD'],
  [26_550, '265.50 USD'],
  [99_999_999_999, '999,999,999.99 USD'],
])('formats %d cents as %s', (amountCents, expectedText) => {
  expect(usFormatter.formatMoney({ amountCents, currency: 'USD' })).toBe(expectedText);
});

test('formats an exact amount with two decimals in the device format', () => {
  expect(germanFormatter.formatExactAmount(140_000)).toBe('1.400,00');
});

test.each([
  ['2021-03-04', 'Mar 4, 2021'],
  ['2021-03', 'Mar 2021'],
  ['2021', '2021'],
])('formats the date %s at its own precision', (date, expectedText) => {
  expect(usFormatter.formatDate(date)).toBe(expectedText);
});

test('puts the day first outside the month-first regions', () => {
  expect(germanFormatter.formatDate('2021-03-04')).toBe('4 Mar 2021');
});
