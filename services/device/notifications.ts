// Adapts the local notifications of expo-notifications.

import dayjs from 'dayjs';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationRequest, Notifications } from '../notifications';

const CHANNEL_ID = 'reminders';

export function createDeviceNotifications(): Notifications {
  // Without a handler, a notification that is due while the app is open is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows the prompt only after a channel exists.
      await createChannel();
      return convertPermission(await ExpoNotifications.requestPermissionsAsync());
    },

    async getScheduled() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        fingerprint: String(content.data?.fingerprint),
      }));
    },

    async scheduleNotification(request) {
      const { id, title, body, fingerprint } = request;
      await createChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { fingerprint } },
        trigger: createTrigger(request),
      });
    },

    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    dismissDelivered: ExpoNotifications.dismissAllNotificationsAsync,

    subscribeToTaps(listener) {
      function reportTap(response: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

function convertPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  // Android can report the status `denied` before any prompt, so the status is not used.
  return canAskAgain ? 'undetermined' : 'denied';
}

function createTrigger({
  date,
  hour,
}: NotificationRequest): ExpoNotifications.SchedulableNotificationTriggerInput {
  const { CALENDAR, DATE } = ExpoNotifications.SchedulableTriggerInputTypes;
  const deliveryTime = dayjs(date).hour(hour);
  // Android rejects calendar triggers. Its fixed instant is rescheduled after a time zone change.
  if (Platform.OS === 'android') {
    return { type: DATE, date: deliveryTime.toDate(), channelId: CHANNEL_ID };
  }
  // A calendar trigger without a time zone follows the device's current one.
  return {
    type: CALENDAR,
    year: deliveryTime.year(),
    month: deliveryTime.month() + 1,
    day: deliveryTime.date(),
    hour,
    minute: 0,
  };
}
