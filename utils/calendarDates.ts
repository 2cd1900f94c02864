// Calendar dates are text, never instants, so no time zone can shift them.

import { MIN_YEAR } from '../constants/limits';

/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. Chronological order is text order. */
export type CalendarDate = string;

export type DayMonthOrder = 'dayFirst' | 'monthFirst';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

const MIN_DAYS_PER_MONTH = 28;
const CALENDAR_DATE = /^\d{4}(-\d{2}){0,2}$/;

export function isCalendarDate(text: string): boolean {
  if (!CALENDAR_DATE.test(text)) return false;
  const year = Number(text.slice(0, 4));
  const month = Number(text.slice(5, 7) || 1);
  const day = Number(text.slice(8) || 1);
  if (year < MIN_YEAR || month < 1 || month > 12 || day < 1) return false;
  return day <= MIN_DAYS_PER_MONTH || day <= new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function hasDayPrecision(date: CalendarDate): boolean {
  return date.length === 'YYYY-MM-DD'.length;
}

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): CalendarDate {
  const month = String(instant.getMonth() + 1).padStart(2, '0');
  const day = String(instant.getDate()).padStart(2, '0');
  return `${instant.getFullYear()}-${month}-${day}`;
}

/** Returns local noon on the first day of `date`. No daylight saving change moves noon's date. */
export function getLocalNoon(date: CalendarDate): Date {
  const [year = MIN_YEAR, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** True if every day of `date` precedes every day of `otherDate`. "2020" overlaps "2020-05". */
export function isWhollyBefore(date: CalendarDate, otherDate: CalendarDate): boolean {
  const sharedLength = Math.min(date.length, otherDate.length);
  return date.slice(0, sharedLength) < otherDate.slice(0, sharedLength);
}

/** Formats `date` at its own precision: "2019", "Mar 2019", "Mar 4, 2019" or "4 Mar 2019". */
export function formatCalendarDate(date: CalendarDate, order: DayMonthOrder): string {
  const [year, month, day] = date.split('-').map(Number);
  if (month === undefined) return String(year);
  const monthName = MONTH_NAMES[month - 1]?.slice(0, 3);
  if (day === undefined) return `${monthName} ${year}`;
  return order === 'monthFirst' ? `${monthName} ${day}, ${year}` : `${day} ${monthName} ${year}`;
}
