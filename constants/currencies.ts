// The ISO 4217 currency table. Hermes has no `Intl.DisplayNames` to supply the names.

import { data } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
}

export const FALLBACK_CURRENCY = 'USD';

// Accounting units, and the codes reserved for testing and for "no currency".
const NON_CURRENCY_CODE = /^(XB[A-D]|XDR|XSU|XTS|XUA|XXX|BOV|CHE|CHW|COU|MXV|USN|UYI|UYW)$/;

export const CURRENCIES: readonly Currency[] = data
  .filter(({ code }) => !NON_CURRENCY_CODE.test(code))
  .map(({ code, currency }) => ({ code, name: currency }));

export const CURRENCY_CODES: ReadonlySet<string> = new Set(CURRENCIES.map(({ code }) => code));

/** Symbols that denote exactly one currency. `$`, `¥` and `kr` denote several. */
export const CURRENCY_BY_SYMBOL: ReadonlyMap<string, string> = new Map([
  ['€', 'EUR'],
  ['£', 'GBP'],
  ['₹', 'INR'],
  ['₩', 'KRW'],
  ['₪', 'ILS'],
  ['₺', 'TRY'],
  ['₽', 'RUB'],
  ['ZŁ', 'PLN'],
  ['KČ', 'CZK'],
  ['US$', 'USD'],
  ['CA$', 'CAD'],
  ['C$', 'CAD'],
  ['AU$', 'AUD'],
  ['A$', 'AUD'],
  ['NZ$', 'NZD'],
  ['HK$', 'HKD'],
  ['S$', 'SGD'],
  ['R$', 'BRL'],
]);
