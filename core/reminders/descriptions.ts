// Describes reminders in the user's words.

import { REMINDER_TYPE_LABELS } from '../../constants/labels';
import type { CalendarDate } from '../../utils/calendarDates';
import { joinDetails } from '../../utils/text';
import type { Reminder } from '../records/types';
import type { Records } from '../storage/records';
import { countDaysUntil, getRepeatInterval } from './dueDates';

const DAYS_PER_MONTH = 30.44;
const MAX_COUNTED_DAYS = 60;
const MAX_COUNTED_MONTHS = 23;
const NEAR_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Insurance renewal · Watches". */
export function describeSubject(records: Records, reminder: Reminder): string {
  const linkedName =
    records.items.getById(reminder.itemId)?.title ??
    records.collections.getById(reminder.collectionId)?.name;
  return joinDetails([REMINDER_TYPE_LABELS[reminder.type], linkedName]);
}

/** "Every year" or "Every 6 months", and null if the reminder does not repeat. */
export function describeRepeat(reminder: Reminder): string | null {
  const intervalMonths = getRepeatInterval(reminder);
  if (intervalMonths === null) return null;
  if (reminder.repeat === 'yearly') return 'Every year';
  return intervalMonths === 1 ? 'Every month' : `Every ${intervalMonths} months`;
}

/** "Tomorrow", "In 21 days" or "4 months ago". */
export function describeDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysUntil(dueDate, today);
  const duration = describeDuration(Math.abs(dayCount));
  return NEAR_DAY_NAMES[dayCount] ?? (dayCount > 0 ? `In ${duration}` : `${duration} ago`);
}

function describeDuration(dayCount: number): string {
  if (dayCount <= MAX_COUNTED_DAYS) return `${dayCount} days`;
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  if (monthCount <= MAX_COUNTED_MONTHS) return `${monthCount} months`;
  return `${Math.round(monthCount / 12)} years`;
}
