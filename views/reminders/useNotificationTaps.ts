// Opens the reminder of a tapped notification, once the app is unlocked.

import { useEffect } from 'react';

import { useAppCore } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLock } from '../../hooks/useLock';

export function useNotificationTaps(): void {
  const { services, repository } = useAppCore();
  const navigation = useAppNavigation();
  const lock = useLock();

  useEffect(
    () =>
      services.notifications.subscribeToTaps(async (reminderId) => {
        await lock.waitUntilUncovered();
        const reminder = repository.records.getValue().reminders.getById(reminderId);
        if (reminder) navigation.push('ReminderEditor', { reminderId });
      }),
    [services, repository, navigation, lock],
  );
}
