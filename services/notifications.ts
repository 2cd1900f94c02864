// Local notifications.

import type { CalendarDate } from '../utils/calendarDates';
import type { Unsubscribe } from '../utils/observable';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationRequest {
  /** Scheduling again with the same `id` replaces the notification. */
  id: string;
  title: string;
  body: string;
  date: CalendarDate;
  /** The hour of delivery in local time. */
  hour: number;
  /** An opaque value that `getScheduled` returns unchanged. */
  fingerprint: string;
}

export type ScheduledNotification = Pick<NotificationRequest, 'id' | 'fingerprint'>;

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getScheduled(): Promise<ScheduledNotification[]>;
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Removes the delivered notifications from the notification center. */
  dismissDelivered(): Promise<void>;
  /** Reports the id of each tapped notification once, including one that launched the app. */
  subscribeToTaps(listener: (id: string) => void): Unsubscribe;
}
