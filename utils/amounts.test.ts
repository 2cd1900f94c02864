import fc from 'fast-check';

import { MAX_AMOUNT_CENTS } from '../constants/limits';
import { formatAmountInput, parseAmount } from './amounts';

const amountCentsArbitrary = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });
const separatorArbitrary = fc.constantFrom('.' as const, ',' as const);

test.each([
  ['1400', 140_000],
  ['0', 0],
  ['.5', 50],
  ['1250,75', 125_075],
  ['$12,480.50', 1_248_050],
  ['1.250,75 €', 125_075],
  ['1 250,75', 125_075],
  ['CHF 1’250.75', 125_075],
  ['1,23,456', 12_345_600],
  ['1200,-', 120_000],
  ['１４００', 140_000],
  ['999,999,999.99', MAX_AMOUNT_CENTS],
])('reads %s without knowing the decimal separator', (text, amountCents) => {
  expect(parseAmount(text, null)).toMatchObject({ isValid: true, amountCents });
});

test.each([
  ['', 'malformed'],
  ['12,5,0', 'malformed'],
  ['5k', 'malformed'],
  ['100-200', 'malformed'],
  ['100 EUR USD', 'malformed'],
  ['€100 USD', 'malformed'],
  ['-5', 'negative'],
  ['($5.00)', 'negative'],
  ['0.125', 'tooPrecise'],
  ['1000000000', 'tooLarge'],
  ['25.000', 'ambiguous'],
])('refuses "%s" as %s', (text, errorCode) => {
  expect(parseAmount(text, null)).toEqual({ isValid: false, errorCode });
});

test('reads a grouping point as thousands where the comma marks decimals', () => {
  expect(parseAmount('25.000', ',')).toMatchObject({ amountCents: 2_500_000 });
});

test('refuses three decimals instead of dropping their zeros', () => {
  expect(parseAmount('25.000', '.')).toEqual({ isValid: false, errorCode: 'tooPrecise' });
});

test.each([
  ['€5', 'EUR'],
  ['5 chf', 'CHF'],
  ['CA$5', 'CAD'],
  ['$5 USD', 'USD'],
  ['$5', null],
  ['5 kr', null],
])('reads the currency of %s as %s', (text, currency) => {
  expect(parseAmount(text, '.')).toEqual({ isValid: true, amountCents: 500, currency });
});

test('reads every formatted amount back', () => {
  fc.assert(
    fc.property(amountCentsArbitrary, separatorArbitrary, (amountCents, separator) => {
      const text = formatAmountInput(amountCents, separator);

      expect(parseAmount(text, separator)).toMatchObject({ amountCents });
    }),
  );
});

test('uses the decimal separator only for ambiguous text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789., '), maxLength: 12 });
  fc.assert(
    fc.property(textArbitrary, separatorArbitrary, (text, separator) => {
      const parsed = parseAmount(text, null);
      fc.pre(parsed.isValid);

      expect(parseAmount(text, separator)).toEqual(parsed);
    }),
  );
});
