// Orders reminders and groups them by when they are due.

import type { CalendarDate } from '../../utils/calendarDates';
import { compareOrdinally } from '../../utils/text';
import type { Reminder } from '../records/types';
import { addDays, getDueDate } from './dueDates';

const UPCOMING_DAY_COUNT = 30;

export interface ReminderSection {
  title: string;
  reminders: Reminder[];
}

/** Returns the reminders that are not completed, the earliest due first. */
export function getOpenReminders(reminders: readonly Reminder[]): Reminder[] {
  return reminders
    .filter((reminder) => reminder.status !== 'done')
    .map((reminder) => ({ reminder, sortKey: getDueDate(reminder) + reminder.id }))
    .sort((a, b) => compareOrdinally(a.sortKey, b.sortKey))
    .map(({ reminder }) => reminder);
}

/** Omits empty sections. The most recently completed reminder comes first in its section. */
export function groupReminders(
  reminders: readonly Reminder[],
  today: CalendarDate,
): ReminderSection[] {
  const lastUpcomingDate = addDays(today, UPCOMING_DAY_COUNT);
  const overdue: Reminder[] = [];
  const upcoming: Reminder[] = [];
  const later: Reminder[] = [];
  for (const reminder of getOpenReminders(reminders)) {
    const dueDate = getDueDate(reminder);
    if (dueDate < today) overdue.push(reminder);
    else if (dueDate <= lastUpcomingDate) upcoming.push(reminder);
    else later.push(reminder);
  }
  const completed = reminders
    .filter((reminder) => reminder.status === 'done')
    .sort((a, b) => compareOrdinally(b.updatedAt, a.updatedAt));

  return [
    { title: 'Overdue', reminders: overdue },
    { title: `Next ${UPCOMING_DAY_COUNT} days`, reminders: upcoming },
    { title: 'Later', reminders: later },
    { title: 'Completed', reminders: completed },
  ].filter((section) => section.reminders.length > 0);
}
