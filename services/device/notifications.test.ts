import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { setTimeZone } from '../../dev/testing/timeZone';
import { createDeviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

async function getTrigger(platform, date) {
  const platformProperty = jest.replaceProperty(Platform, 'OS', platform);
  const request = { id: 'id', title: 'title', body: 'body', date, hour: 9, fingerprint: '' };
  await createDeviceNotifications().scheduleNotification(request);
  platformProperty.restore();
  return jest.mocked(ExpoNotifications.scheduleNotificationAsync).mock.lastCall[0].trigger;
}

test('gives iOS a calendar trigger without a time zone', async () => {
  expect(await getTrigger('ios', '2027-03-14')).toEqual({
    type: 'calendar',
    year: 2027,
    month: 3,
    day: 14,
    hour: 9,
    minute: 0,
  });
});

test.each([
  ['America/Los_Angeles', '2027-03-14', '2027-03-14T16:00:00Z'],
  ['Europe/Berlin', '2027-10-31', '2027-10-31T08:00:00Z'],
  ['Pacific/Auckland', '2027-04-04', '2027-04-03T21:00:00Z'],
])(
  'gives Android 9:00 in %s on the day the clocks change',
  async (timeZone, date, expectedInstant) => {
    setTimeZone(timeZone);

    expect((await getTrigger('android', date)).date).toEqual(new Date(expectedInstant));
  },
);
