// Computes when reminders are due. All arithmetic is on calendar dates.

import dayjs from 'dayjs';

import { type CalendarDate, getLocalDate, getLocalNoon } from '../../utils/calendarDates';
import type { Reminder } from '../records/types';

export const NOTIFICATION_HOUR = 9;
export const SNOOZE_DAY_COUNT = 7;

const MONTHS_PER_YEAR = 12;
const MS_PER_DAY = 86_400_000;

export function createDueAt(date: CalendarDate): string {
  return `${date}T${String(NOTIFICATION_HOUR).padStart(2, '0')}:00:00`;
}

/** Returns the date of the current occurrence, ignoring any snooze. */
export function getOccurrenceDate(reminder: Reminder): CalendarDate {
  return reminder.dueAt.slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the date on which the reminder next asks for attention. */
export function getDueDate(reminder: Reminder): CalendarDate {
  return (reminder.status === 'snoozed' && reminder.snoozedUntil) || getOccurrenceDate(reminder);
}

/** Returns the months between occurrences, or null if the reminder does not repeat. */
export function getRepeatInterval({ repeat, repeatMonths }: Reminder): number | null {
  if (repeat === 'none') return null;
  return repeat === 'yearly' ? MONTHS_PER_YEAR : repeatMonths;
}

/**
 * Returns the first occurrence after the current one that is not before `today`. Counting from the
 * start date lets the 31st return after a shorter month.
 */
export function getNextOccurrenceDate(
  reminder: Reminder,
  intervalMonths: number,
  today: CalendarDate,
): CalendarDate {
  const startDate = dayjs(getLocalNoon(reminder.recurrenceStartDate));
  const occurrenceDate = getOccurrenceDate(reminder);
  for (let monthCount = intervalMonths; ; monthCount += intervalMonths) {
    const date = getLocalDate(startDate.add(monthCount, 'month').toDate());
    if (date > occurrenceDate && date >= today) return date;
  }
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getLocalDate(dayjs(getLocalNoon(date)).add(dayCount, 'day').toDate());
}

/** Is negative if `date` is before `today`. */
export function countDaysUntil(date: CalendarDate, today: CalendarDate): number {
  // A date without a time parses as UTC, in which every day has the same length.
  return (Date.parse(date) - Date.parse(today)) / MS_PER_DAY;
}
