// Parses typed or pasted amounts into integer cents, and converts cents to and from major units.

import { CURRENCY_BY_SYMBOL, CURRENCY_CODES } from '../constants/currencies';
import { MAX_AMOUNT_CENTS } from '../constants/limits';
import { normalizeDigits } from './text';

export type DecimalSeparator = '.' | ',';

export type AmountErrorCode = 'malformed' | 'negative' | 'tooPrecise' | 'tooLarge' | 'ambiguous';

export type ParsedAmount =
  | {
      isValid: true;
      amountCents: number;
      /** The currency that the text names, or null if it names none or an ambiguous one. */
      currency: string | null;
    }
  | { isValid: false; errorCode: AmountErrorCode };

export const AMOUNT_ERROR_MESSAGES: Record<AmountErrorCode, string> = {
  malformed: 'Enter an amount such as 1400',
  negative: 'The amount can’t be negative',
  tooPrecise: 'Use at most two decimals',
  tooLarge: 'The amount can’t be more than 999,999,999.99',
  ambiguous: 'The separator could mark thousands or decimals',
};

const MAX_TEXT_LENGTH = 100;
// Nine digits cannot exceed `MAX_AMOUNT_CENTS`.
const PLAIN_AMOUNT = /^\d{1,9}(\.\d\d?)?$/;
const AMOUNT_PARTS = /^((?:FR\.|KR\.|RS\.)?[^\d.,]*)([\d.,' ]*\d[.,]?)([^\d]*)$/;
const AMBIGUOUS_CURRENCY_MARK = /^(\p{Sc}|(KR|FR|RS)\.?)?$/u;
// Groups of three digits, or the Indian grouping of two digits before the last three.
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:([.,' ])(?:\d{3}\1|\d{2}\1)*\d{3})$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Parses `text` such as "1400", "$12,480.50" or "1.250,75 €".
 *
 * `decimalSeparator` decides only the one ambiguous form, a single separator before three digits
 * ("25.000"). If it is null, that form gives the error code `ambiguous`.
 */
export function parseAmount(text: string, decimalSeparator: DecimalSeparator | null): ParsedAmount {
  // Most spreadsheet cells have this form, which needs none of the checks below.
  if (PLAIN_AMOUNT.test(text)) {
    return { isValid: true, amountCents: Math.round(Number(text) * 100), currency: null };
  }
  // `AMOUNT_PARTS` backtracks, so a long text would be slow to refuse.
  if (text.length > MAX_TEXT_LENGTH) return { isValid: false, errorCode: 'malformed' };
  const normalizedText = normalizeAmountText(text);
  const [, prefix = '', digits, suffix = ''] = AMOUNT_PARTS.exec(normalizedText) ?? [];
  if (digits === undefined) return { isValid: false, errorCode: 'malformed' };
  if (/[-−(]/.test(prefix)) return { isValid: false, errorCode: 'negative' };

  const marks = [prefix.trim(), suffix.trim()];
  const currencies = marks.map(getMarkedCurrency).filter((code) => code !== null);
  const currency = currencies[0] ?? null;
  if (!marks.every(isCurrencyMark) || currencies.some((code) => code !== currency)) {
    return { isValid: false, errorCode: 'malformed' };
  }
  if (decimalSeparator === null && AMBIGUOUS_NUMBER.test(digits)) {
    return { isValid: false, errorCode: 'ambiguous' };
  }

  const [integerPart, fractionPart] = splitAtDecimalSeparator(digits, decimalSeparator);
  const isWellFormed = /^\d*$/.test(integerPart) || GROUPED_INTEGER.test(integerPart);
  if (!isWellFormed || !/^\d*$/.test(fractionPart)) {
    return { isValid: false, errorCode: 'malformed' };
  }
  // "25.000" is refused rather than read as 25, since its author may have meant 25,000.
  if (fractionPart.length === 3 || /[1-9]/.test(fractionPart.slice(2))) {
    return { isValid: false, errorCode: 'tooPrecise' };
  }

  const amountCents = Number(
    integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0').slice(0, 2),
  );
  if (amountCents > MAX_AMOUNT_CENTS) return { isValid: false, errorCode: 'tooLarge' };
  return { isValid: true, amountCents, currency };
}

/** Formats `amountCents` as editable text that `parseAmount` reads back to the same amount. */
export function formatAmountInput(amountCents: number, decimalSeparator: DecimalSeparator): string {
  const groupingSeparator = decimalSeparator === '.' ? ',' : '.';
  const integerPart = String(Math.floor(amountCents / 100)).replace(
    /\B(?=(\d{3})+$)/g,
    groupingSeparator,
  );
  const fractionCents = amountCents % 100;
  if (fractionCents === 0) return integerPart;
  return `${integerPart}${decimalSeparator}${String(fractionCents).padStart(2, '0')}`;
}

export function convertToMajorUnits(amountCents: number): number {
  return amountCents / 100;
}

function normalizeAmountText(text: string): string {
  return normalizeDigits(text)
    .toUpperCase()
    .replace(/[’‘`´]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/([.,])[-–]/, '$1') // "1.200,-" is a whole amount in much of Europe.
    .trim();
}

function getMarkedCurrency(mark: string): string | null {
  const code = mark.replace(/[\p{Sc} ]/gu, '');
  return CURRENCY_BY_SYMBOL.get(mark) ?? (CURRENCY_CODES.has(code) ? code : null);
}

function isCurrencyMark(mark: string): boolean {
  return AMBIGUOUS_CURRENCY_MARK.test(mark) || getMarkedCurrency(mark) !== null;
}

function splitAtDecimalSeparator(
  digits: string,
  decimalSeparator: DecimalSeparator | null,
): [integerPart: string, fractionPart: string] {
  const separatorIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const separator = digits[separatorIndex];
  const isGroupingSeparator =
    separator === undefined ||
    digits.indexOf(separator) !== separatorIndex ||
    (AMBIGUOUS_NUMBER.test(digits) && separator !== decimalSeparator);
  if (isGroupingSeparator) return [digits, ''];
  return [digits.slice(0, separatorIndex), digits.slice(separatorIndex + 1)];
}
