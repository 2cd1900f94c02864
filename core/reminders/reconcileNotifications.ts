// Makes the scheduled notifications match the reminders.

import type { NotificationRequest, Notifications } from '../../services/notifications';
import { getLocalDate, getLocalNoon } from '../../utils/calendarDates';
import type { Reminder } from '../records/types';
import type { Records } from '../storage/records';
import { describeSubject } from './descriptions';
import { addDays, getDueDate, NOTIFICATION_HOUR } from './dueDates';
import { getOpenReminders } from './sections';

/** iOS keeps only 64 pending notifications. Later ones are scheduled as earlier ones pass. */
export const MAX_SCHEDULED_COUNT = 60;

const PRIVATE_CONTENT = { title: 'A reminder is due', body: 'Open Vitrine to see it.' };

export interface NotificationContext {
  records: Records;
  now: Date;
  /** With the lock on, a notification names nothing from the records. */
  isLockEnabled: boolean;
}

/** Calls must not overlap. A notification has the id of its reminder. */
export async function reconcileNotifications(
  notifications: Notifications,
  context: NotificationContext,
): Promise<void> {
  const isPermitted = (await notifications.getPermission()) === 'granted';
  const requests = isPermitted ? createRequests(context) : [];
  const scheduled = await notifications.getScheduled();
  const fingerprintsById = new Map(scheduled.map(({ id, fingerprint }) => [id, fingerprint]));
  const requestedIds = new Set(requests.map(({ id }) => id));

  for (const { id } of scheduled) {
    if (!requestedIds.has(id)) await notifications.cancelNotification(id);
  }
  for (const request of requests) {
    if (fingerprintsById.get(request.id) === request.fingerprint) continue;
    await notifications.scheduleNotification(request);
  }
}

function createRequests(context: NotificationContext): NotificationRequest[] {
  const { records, now } = context;
  const today = getLocalDate(now);
  // iOS rejects a trigger in the past, and Android drops it.
  const firstDate = now.getHours() < NOTIFICATION_HOUR ? today : addDays(today, 1);
  return getOpenReminders(records.reminders.getAll())
    .filter((reminder) => getDueDate(reminder) >= firstDate)
    .slice(0, MAX_SCHEDULED_COUNT)
    .map((reminder) => createRequest(context, reminder));
}

function createRequest(
  { records, isLockEnabled }: NotificationContext,
  reminder: Reminder,
): NotificationRequest {
  const date = getDueDate(reminder);
  const { title, body } = isLockEnabled
    ? PRIVATE_CONTENT
    : { title: reminder.title, body: describeSubject(records, reminder) };
  // Android schedules an instant. The UTC offset makes a change of time zone reschedule it.
  const utcOffset = getLocalNoon(date).getTimezoneOffset();
  const fingerprint = JSON.stringify([date, utcOffset, title, body]);
  return { id: reminder.id, title, body, date, hour: NOTIFICATION_HOUR, fingerprint };
}
