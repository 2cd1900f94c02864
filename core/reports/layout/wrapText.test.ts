import fc from 'fast-check';

import { TEXT_STYLES } from './textStyles';
import { estimateWidthPt } from './textWidth';
import { wrapText } from './wrapText';

const STYLE = TEXT_STYLES.body;
const WIDTH_PT = 120;
const textArbitrary = fc.string({ unit: 'grapheme', size: 'large', maxLength: 300 });

function getLineTexts(text: string, widthPt = WIDTH_PT) {
  return wrapText(text, STYLE, widthPt).map((line) => line.text);
}

test('breaks at the last space that fits', () => {
  expect(getLineTexts('Estate auction, Boston', 70)).toEqual(['Estate auction,', 'Boston']);
});

test('breaks a word that is wider than the column', () => {
  expect(getLineTexts('0123456789', 30)).toEqual(['01234', '56789']);
});

test('treats each kind of line ending as one break', () => {
  expect(getLineTexts('a\r\nb\rc\nd\u2028e')).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('reduces consecutive blank lines to one', () => {
  expect(getLineTexts('a\n\n \n\nb')).toEqual(['a', '', 'b']);
});

test('never splits a surrogate pair', () => {
  expect(getLineTexts('💎💎💎', 20)).toEqual(['💎', '💎', '💎']);
});

test('gives every line the direction of its paragraph', () => {
  const lines = wrapText('1890 שעון Omega Seamaster\nOmega שעון', STYLE, 90);

  expect(lines.map(({ isRightToLeft }) => isRightToLeft)).toEqual([true, true, false]);
});

test('keeps every visible character in order', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(getLineTexts(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
  );
});

test('keeps every line within the column', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const widths = getLineTexts(text).map((line) => estimateWidthPt(line, STYLE));
      expect(widths.filter((widthPt) => widthPt > WIDTH_PT + 0.001)).toEqual([]);
    }),
  );
});
