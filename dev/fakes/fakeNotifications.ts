// An in-memory notification scheduler.

import type {
  NotificationPermission,
  NotificationRequest,
  Notifications,
} from '../../services/notifications';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  promptResult: NotificationPermission;
  scheduledById: Map<string, NotificationRequest>;
  deliveredIds: string[];
  /** Counts the calls that schedule or cancel. */
  schedulingCallCount: number;
  /** Taps a notification. Without a listener, the tap is reported as the one that launched the app. */
  tapNotification(id: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  let tapListener: ((id: string) => void) | undefined;
  let launchNotificationId: string | undefined;

  const notifications: FakeNotifications = {
    permission: 'undetermined',
    promptResult: 'granted',
    scheduledById: new Map(),
    deliveredIds: [],
    schedulingCallCount: 0,
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'undetermined') {
        notifications.permission = notifications.promptResult;
      }
      return notifications.permission;
    },
    getScheduled: async () => [...notifications.scheduledById.values()],
    async scheduleNotification(request) {
      notifications.schedulingCallCount += 1;
      notifications.scheduledById.set(request.id, request);
    },
    async cancelNotification(id) {
      notifications.schedulingCallCount += 1;
      notifications.scheduledById.delete(id);
    },
    async dismissDelivered() {
      notifications.deliveredIds = [];
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchNotificationId !== undefined) listener(launchNotificationId);
      launchNotificationId = undefined;
      return () => {
        tapListener = undefined;
      };
    },
    tapNotification(id) {
      if (tapListener) tapListener(id);
      else launchNotificationId = id;
    },
  };
  return notifications;
}
