// Encodes text so that a spreadsheet program neither runs nor converts it, and decodes it again.

import { isWithinLength } from '../../utils/text';

// Text that already starts with apostrophes gets one more, so that decoding is exact.
const FORMULA_START = /^'*[=+\-@＝＋－＠]/;
const TEXT_FORMULA = /^="([^"]*)"$/;
const WORDS_IN_NUMBERS = /(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|[ap]m|e/gi;

export function encodeTextCell(text: string): string {
  if (FORMULA_START.test(text)) return `'${text}`;
  // A trailing tab is invisible, and stops Excel from turning "007" into 7 or "3-4" into a date.
  return isConvertedByExcel(text) ? `${text}\t` : text;
}

/** Also unwraps `="007"`, with which other programs protect leading zeros. */
export function decodeCell(cell: string): string {
  const text = cell.trim();
  if (text.startsWith("'") && FORMULA_START.test(text)) return text.slice(1);
  return text.startsWith('=') ? text.replace(TEXT_FORMULA, '$1') : text;
}

function isConvertedByExcel(text: string): boolean {
  return /\d/.test(text) && !/\p{L}/u.test(text.replace(WORDS_IN_NUMBERS, ''));
}

export function joinLines(text: string): string {
  return text.includes('\n') ? text.replace(/\s+/g, ' ') : text;
}

/** Returns `text`, or its start and an ellipsis in at most `maxLength` characters. */
export function shortenText(text: string, maxLength: number): string {
  if (isWithinLength(text, maxLength)) return text;
  const characters = Array.from(text.normalize('NFC')).slice(0, maxLength - 1);
  return `${characters.join('').trimEnd()}…`;
}
