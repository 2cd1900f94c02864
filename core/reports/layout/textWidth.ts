// Estimates the width of text without a font. The estimates are upper bounds for the report's
// system fonts (Helvetica Neue, Roboto and Arial), so a wrapped line stays inside its column.

import type { TextStyle } from './textStyles';

const BOLD_FACTOR = 1.08;

/** The first matching pattern gives a character's width in em. */
const WIDTH_CLASSES: readonly (readonly [RegExp, number])[] = [
  [/[\p{Mn}\p{Me}\p{Cf}]/u, 0],
  [/[ .,:;'!|iIjl·‘’\u00A0\u202F]/, 0.29],
  [/[frt()[\]{}]/, 0.36],
  [/[-/\\"*]/, 0.44],
  [/[cksvxyz]/, 0.53],
  [/[mM%]/, 0.89],
  [/[W@]/, 1.02],
  [/[wCDGHNOQRU]/, 0.78],
  [/[a-z0-9]/, 0.58],
  [/[\x21-\x7E]/, 0.68],
  // The widest lowercase letters of Latin, Greek and Cyrillic.
  [/[æœφψωжмфшщыюљњ]/, 0.92],
  [/(?=\p{Ll})[\u00C0-\u052F\u1E00-\u1FFF]/u, 0.65],
  // Hebrew, then Arabic.
  [/[\u0590-\u05FF]/, 0.72],
  [/[\u0600-\u06FF]/, 0.85],
  // Capitals and punctuation, then CJK, kana, Hangul and full-width forms.
  [/[\u00A1-\u052F\u1E00-\u206F\u2E80-\uD7AF\uFF00-\uFFEF]/u, 1.05],
  // Ligatures of whole phrases, multiple-em dashes and cuneiform.
  [/[\uFDFA-\uFDFD\u2E3A\u2E3B\u{12000}-\u{1254F}]/u, 12],
];

/** Covers emoji and every other script. */
const FALLBACK_WIDTH_EM = 1.4;

const widthByCharacter = new Map<string, number>();

/** `character` is one code point. */
export function getCharacterWidthEm(character: string): number {
  let widthEm = widthByCharacter.get(character);
  if (widthEm === undefined) {
    widthEm = WIDTH_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_WIDTH_EM;
    widthByCharacter.set(character, widthEm);
  }
  return widthEm;
}

export function getPointsPerEm({ sizePt, isBold }: TextStyle): number {
  return isBold ? sizePt * BOLD_FACTOR : sizePt;
}

export function estimateWidthPt(text: string, style: TextStyle): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm * getPointsPerEm(style);
}
