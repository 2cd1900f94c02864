// Normalizes, measures and compares text.

const NON_ASCII_CHARACTER = /[^\x20-\x7E]/;

// Letters and punctuation that Unicode decomposition leaves unchanged.
const FOLDED_CHARACTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const FOLDED_CHARACTER = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');

const naturalCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Folds case, accents and runs of white space, in every script. */
export function normalizeForSearch(text: string): string {
  const foldedText = NON_ASCII_CHARACTER.test(text)
    ? text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/\p{M}/gu, '')
        .replace(FOLDED_CHARACTER, (character) => FOLDED_CHARACTERS[character] ?? character)
    : text.toLowerCase();
  return foldedText.replace(/\s+/g, ' ').trim();
}

/** Converts full-width and Arabic-Indic digits and separators, as phone keypads type them. */
export function normalizeDigits(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, '.')
    .replace(/\u066C/g, ' ')
    .replace(/\p{Cf}/gu, '');
}

/** Counts code points after composition, so "é" is one character however it was typed. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || countCharacters(text) <= maxLength;
}

/** Orders text for people: ignoring case and accents, with "Lot 2" before "Lot 10". */
export function compareNaturally(text: string, otherText: string): number {
  return naturalCollator.compare(text, otherText);
}

/** Orders text by code unit, which is chronological for calendar dates and ISO timestamps. */
export function compareOrdinally(text: string, otherText: string): number {
  if (text === otherText) return 0;
  return text < otherText ? -1 : 1;
}

/** Joins the non-empty `parts` into one line of metadata: "Rolex · 16013". */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
