// Parses the common spellings of a date into a calendar date.

import { MIN_YEAR } from '../constants/limits';
import {
  type CalendarDate,
  type DayMonthOrder,
  isCalendarDate,
  MONTH_NAMES,
} from './calendarDates';
import { normalizeDigits } from './text';

export type DateErrorCode = 'malformed' | 'nonexistent' | 'shortYear' | 'ambiguous';

export type ParsedDate =
  { isValid: true; date: CalendarDate } | { isValid: false; errorCode: DateErrorCode };

export const DATE_ERROR_MESSAGES: Record<DateErrorCode, string> = {
  malformed: 'Enter a date such as 2019-03-04, Mar 2019 or 2019',
  nonexistent: 'That date isn’t on the calendar',
  shortYear: `Enter the year in four digits, from ${MIN_YEAR}`,
  ambiguous: 'The day and the month could be either way round',
};

const TIME_SUFFIX = /[t\s,]+\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;

/**
 * Parses `text` such as "2019", "March 2019", "4 Mar 2019", "2019-03-04" or "3/4/2019". A time of
 * day is ignored.
 *
 * `order` decides only the one ambiguous form, two different numbers up to 12 before the year. If it
 * is null, that form gives the error code `ambiguous`.
 */
export function parseDate(text: string, order: DayMonthOrder | null): ParsedDate {
  if (isCalendarDate(text)) return { isValid: true, date: text };
  const tokens = splitIntoTokens(text);
  const monthToken = tokens.find((token) => getMonthNumber(token) > 0);
  const numberTokens = tokens.filter((token) => token !== monthToken);
  const hasOnlyNumbers = numberTokens.every((token) => /^\d{1,4}$/.test(token));
  if (numberTokens.length === 0 || tokens.length > 3 || !hasOnlyNumbers) {
    return { isValid: false, errorCode: 'malformed' };
  }

  const yearIndex = numberTokens.findIndex((token) => Number(token) >= MIN_YEAR);
  if (yearIndex === -1) return { isValid: false, errorCode: 'shortYear' };
  const year = Number(numberTokens[yearIndex]);
  const otherNumbers = numberTokens.filter((_, index) => index !== yearIndex).map(Number);

  if (monthToken) return buildDate([year, getMonthNumber(monthToken), ...otherNumbers]);
  const [first, second] = otherNumbers;
  if (yearIndex === 1 && second !== undefined) return { isValid: false, errorCode: 'malformed' };
  if (yearIndex === 0 || first === undefined || second === undefined) {
    return buildDate([year, ...otherNumbers]);
  }

  const isAmbiguous = first <= 12 && second <= 12 && first !== second;
  if (isAmbiguous && order === null) return { isValid: false, errorCode: 'ambiguous' };
  const isDayFirst = isAmbiguous ? order === 'dayFirst' : first > 12;
  return buildDate(isDayFirst ? [year, second, first] : [year, first, second]);
}

function splitIntoTokens(text: string): string[] {
  return normalizeDigits(text)
    .trim()
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .split(/[\s,./\-–年月日]+/)
    .filter((token) => token !== '');
}

/** Returns 1 to 12 for an English month name or its abbreviation, otherwise 0. */
function getMonthNumber(token: string): number {
  if (!/^[a-z]{3}/.test(token)) return 0;
  return MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(token)) + 1;
}

function buildDate(parts: number[]): ParsedDate {
  const date = parts.map((part) => String(part).padStart(2, '0')).join('-');
  return isCalendarDate(date)
    ? { isValid: true, date }
    : { isValid: false, errorCode: 'nonexistent' };
}
