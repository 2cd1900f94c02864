// Formats amounts, dates, counts and sizes for one device locale.

import { convertToMajorUnits, type DecimalSeparator } from './amounts';
import { type CalendarDate, type DayMonthOrder, formatCalendarDate } from './calendarDates';

export interface Locale {
  /** BCP 47 tag, such as "de-DE". */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: DecimalSeparator;
}

export interface Money {
  amountCents: number;
  currency: string;
}

export interface Formatter {
  decimalSeparator: DecimalSeparator;
  dayMonthOrder: DayMonthOrder;
  /** "1,400" or "265.50". */
  formatAmount(amountCents: number): string;
  /** "1,400.00". */
  formatExactAmount(amountCents: number): string;
  /** "1,400 USD" or "265.50 USD". */
  formatMoney(money: Money): string;
  /** "1,400.00 USD". */
  formatExactMoney(money: Money): string;
  formatDate(date: CalendarDate): string;
  formatInteger(value: number): string;
  /** "1 item" or "1,200 items". `pluralNoun` defaults to `noun` with an "s". */
  formatCount(count: number, noun: string, pluralNoun?: string): string;
  /** "640 KB" or "1.2 MB". */
  formatByteCount(byteCount: number): string;
}

const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR', 'GU', 'VI', 'AS', 'MP', 'FM', 'MH'];

export function createFormatter(locale: Locale): Formatter {
  const numberFormat = new Intl.NumberFormat(locale.languageTag, { maximumFractionDigits: 1 });
  const exactFormat = new Intl.NumberFormat(locale.languageTag, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const dayMonthOrder = MONTH_FIRST_REGIONS.includes(locale.regionCode ?? '')
    ? 'monthFirst'
    : 'dayFirst';

  function formatExactAmount(amountCents: number): string {
    return exactFormat.format(convertToMajorUnits(amountCents));
  }

  function formatAmount(amountCents: number): string {
    if (amountCents % 100 !== 0) return formatExactAmount(amountCents);
    return numberFormat.format(convertToMajorUnits(amountCents));
  }

  function formatByteCount(byteCount: number): string {
    if (byteCount >= 1e9) return `${numberFormat.format(byteCount / 1e9)} GB`;
    if (byteCount >= 1e6) return `${numberFormat.format(byteCount / 1e6)} MB`;
    return `${numberFormat.format(Math.ceil(byteCount / 1e3))} KB`;
  }

  return {
    decimalSeparator: locale.decimalSeparator,
    dayMonthOrder,
    formatAmount,
    formatExactAmount,
    formatMoney: ({ amountCents, currency }) => `${formatAmount(amountCents)} ${currency}`,
    formatExactMoney: ({ amountCents, currency }) =>
      `${formatExactAmount(amountCents)} ${currency}`,
    formatDate: (date) => formatCalendarDate(date, dayMonthOrder),
    formatInteger: (value) => numberFormat.format(value),
    formatCount: (count, noun, pluralNoun = `${noun}s`) =>
      `${numberFormat.format(count)} ${count === 1 ? noun : pluralNoun}`,
    formatByteCount,
  };
}
