import { compareNaturally, countCharacters, normalizeDigits, normalizeForSearch } from './text';

test.each([
  ['Émail', 'email'],
  ['Straße', 'STRASSE'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['Ἑλλάς', 'ΕΛΛΑΣ'],
  ['Ёлка', 'елка'],
  ['Ｒｉｎｇ', 'ring'],
  ['Collectors’  club', "collectors' club"],
])('search treats "%s" as "%s"', (text, otherText) => {
  expect(normalizeForSearch(text)).toBe(normalizeForSearch(otherText));
});

test.each([
  ['١٢٣٫٥', '123.5'],
  ['۴۵۶', '456'],
  ['１２，０００', '12,000'],
])('converts the digits of "%s"', (text, expectedText) => {
  expect(normalizeDigits(text)).toBe(expectedText);
});

test.each(['é', 'e\u0301', '💎'])('counts "%s" as one character', (text) => {
  expect(countCharacters(text)).toBe(1);
});

test('sorts numbers in titles by size', () => {
  expect(['Lot 10', 'lot 2', 'Émail'].sort(compareNaturally)).toEqual(['Émail', 'lot 2', 'Lot 10']);
});
