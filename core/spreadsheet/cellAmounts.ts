// Parses the amounts and currencies of spreadsheet cells.

import { CURRENCIES, CURRENCY_BY_SYMBOL, CURRENCY_CODES } from '../../constants/currencies';
import { type DecimalSeparator, parseAmount, type ParsedAmount } from '../../utils/amounts';

// Binary floating point writes 19.99 as 19.989999999999998.
const FLOATING_POINT_ERROR = /^\d+[.,]\d\d(0{6}|9{6})\d*$/;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E[+-]\d\d?$/i;
const CURRENCY_BY_NAME = new Map(CURRENCIES.map(({ code, name }) => [name.toUpperCase(), code]));

/** False for text such as "gift" or "n/a". */
export function isAmountLike(text: string): boolean {
  return /\p{Nd}/u.test(text);
}

export function parseAmountCell(text: string, separator: DecimalSeparator | null): ParsedAmount {
  if (!FLOATING_POINT_ERROR.test(text) && !SCIENTIFIC_NOTATION.test(text)) {
    return parseAmount(text, separator);
  }
  // Six decimals remove the error, and still reveal an amount that is finer than a cent.
  return parseAmount(Number(text.replace(',', '.')).toFixed(6), '.');
}

/** Returns the decimal separator that `text` proves, as "12,50" and "1.200.000" do, or null. */
export function detectDecimalSeparator(text: string): DecimalSeparator | null {
  if (/\d\.(\d{1,2}|\d{4,})\D*$|,\d{3}[.,]\d/.test(text)) return '.';
  return /\d,(\d{1,2}|\d{4,})\D*$|\.\d{3}[.,]\d/.test(text) ? ',' : null;
}

/** Returns the code for a currency's code, name or unambiguous symbol, or null. */
export function parseCurrency(text: string): string | null {
  // As in the records, any three capitals pass, so that a withdrawn currency imports.
  if (/^[A-Z]{3}$/.test(text)) return text;
  const name = text.toUpperCase();
  if (CURRENCY_CODES.has(name)) return name;
  return CURRENCY_BY_SYMBOL.get(name) ?? CURRENCY_BY_NAME.get(name) ?? null;
}

/** Returns the currency that a header such as "Price (EUR)" or "value_gbp" names, or null. */
export function findHeaderCurrency(header: string): string | null {
  for (const word of header.split(/[\s()[\]_,/]+/)) {
    // Only the common codes count in lower case, since "all", "try" and "top" are codes too.
    const code = /^(usd|eur|gbp|chf|jpy|cad|aud)$/i.test(word) ? word.toUpperCase() : word;
    const currency = CURRENCY_CODES.has(code) ? code : CURRENCY_BY_SYMBOL.get(word.toUpperCase());
    if (currency) return currency;
  }
  return null;
}

/** Returns what stands beside the number in `amountText`, such as "$" or "kr". */
export function getCurrencyMark(amountText: string): string {
  return amountText.replace(/[^\p{L}\p{Sc}]/gu, '');
}

/** Returns the currency to offer for an ambiguous `mark`. */
export function suggestCurrency(mark: string, defaultCurrency: string): string {
  const defaultName = CURRENCIES.find(({ code }) => code === defaultCurrency)?.name ?? '';
  if (mark === '$' && !/dollar|peso/i.test(defaultName)) return 'USD';
  return mark === '¥' && defaultCurrency !== 'CNY' ? 'JPY' : defaultCurrency;
}
