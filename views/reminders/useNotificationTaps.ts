// Opens the reminder of a tapped notification, once the app is unlocked.

import { useEffect } from 'react';

import { isContentCovered } from '../../core/lock/Lock';
import { useAppCore } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLock } from '../../hooks/useLock';

export function useNotificationTaps(): void {
  const { services, repository } = useAppCore();
  const navigation = useAppNavigation();
  const lock = useLock();

  useEffect(() => {
    let tappedId: string | undefined;

    function openTappedReminder(): void {
      if (tappedId === undefined || isContentCovered(lock.state.getValue())) return;
      const reminder = repository.records.getValue().reminders.getById(tappedId);
      tappedId = undefined;
      if (reminder) navigation.push('ReminderEditor', { reminderId: reminder.id });
    }

    const unsubscribeFromLock = lock.state.subscribe(openTappedReminder);
    const unsubscribeFromTaps = services.notifications.subscribeToTaps((id) => {
      tappedId = id;
      openTappedReminder();
    });
    return () => {
      unsubscribeFromLock();
      unsubscribeFromTaps();
    };
  }, [services, repository, navigation, lock]);
}
