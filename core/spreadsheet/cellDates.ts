// Parses the date forms that spreadsheets hold in addition to those that a form accepts.

import type { CalendarDate, DayMonthOrder } from '../../utils/calendarDates';
import { type ParsedDate, parseDate } from '../../utils/dateParsing';

// What databases and spreadsheet programs write for "no date".
const PLACEHOLDER_DATE =
  /^(0|000[01]-0[01]-0[01]|0?[01][/.]0?[01][/.]000[01]|1899-12-30|1900-01-00|0?[01][/.]0?0[/.]1900|00[/.]01[/.]1900)([T ].*)?$/;
const PERIOD = /\d0['’]?s\b|century|^\D*\d{4} ?[-–/] ?\d{4}$|^(before|after)\b/i;
const APPROXIMATION_MARK = /^(circa|ca?\.?|about|around|approx\.?|~) ?(?=\d)|\?$/i;
const EXCEL_SERIAL = /^(\d{5})([.,]\d+)?$/;
const SHORT_YEAR =
  /^((?:\d{1,2}|[a-z]+)[-/. ]+(?:\d{1,2}|[a-z]+)[-/., ]+|[a-z]+[-/])'?(\d\d)(?= |$)/i;
const NUMERIC_DAY_AND_MONTH = /(?:^|[a-z,] )(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+\d{2}/i;

const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

/** False for text such as "unknown", "1960s" or "0000-00-00", which names no single date. */
export function isDateLike(text: string): boolean {
  return /\p{Nd}/u.test(text) && !PLACEHOLDER_DATE.test(text) && !PERIOD.test(text);
}

export function isApproximateDate(text: string): boolean {
  return APPROXIMATION_MARK.test(text);
}

export function hasShortYear(text: string): boolean {
  return SHORT_YEAR.test(text);
}

/** Also reads "c. 1966", Excel's day numbers, and a two-digit year as the latest up to `today`. */
export function parseDateCell(
  text: string,
  order: DayMonthOrder | null,
  today: CalendarDate,
): ParsedDate {
  const dayNumber = EXCEL_SERIAL.exec(text)?.[1];
  if (dayNumber !== undefined) {
    const instant = new Date(EXCEL_EPOCH_MS + Number(dayNumber) * DAY_MS);
    return { isValid: true, date: instant.toISOString().slice(0, 10) };
  }

  const currentYear = Number(today.slice(0, 4));
  const expandedText = text
    .replace(APPROXIMATION_MARK, '')
    .replace(SHORT_YEAR, (_, dayAndMonth: string, shortYear: string) => {
      return dayAndMonth + String(currentYear - ((currentYear - Number(shortYear)) % 100));
    });
  return parseDate(expandedText, order);
}

/** Returns the order that `text` proves, as "25/03/2019" does, or null. */
export function detectDayMonthOrder(text: string): DayMonthOrder | null {
  const [, first, second] = NUMERIC_DAY_AND_MONTH.exec(text) ?? [];
  if (Number(first) > 12 && Number(second) <= 12) return 'dayFirst';
  return Number(second) > 12 && Number(first) <= 12 ? 'monthFirst' : null;
}
