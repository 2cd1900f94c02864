// Reconciles the notifications at launch, on foreground, and after each change that affects them.

import { useCallback, useEffect, useState } from 'react';

import { reconcileNotifications } from '../core/reminders/reconcileNotifications';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { useLockState } from '../hooks/useLock';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useRecords } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';
import { createSerialQueue } from '../utils/async';

/** A component of its own, so that a commit re-renders nothing else through it. */
export function NotificationScheduler(): null {
  const { notifications, clock } = useServices();
  const records = useRecords();
  const { isEnabled: isLockEnabled } = useLockState();
  const { permission } = useNotificationPermission();
  const [enqueueTask] = useState(createSerialQueue);

  const requestReconciliation = useCallback(() => {
    // After a failure, the next change or return to the foreground tries again.
    enqueueTask(() =>
      reconcileNotifications(notifications, { records, now: clock.getNow(), isLockEnabled }),
    ).catch(() => undefined);
  }, [enqueueTask, notifications, clock, records, isLockEnabled]);

  useEffect(requestReconciliation, [requestReconciliation, permission]);
  useForegroundEffect(requestReconciliation);

  // A delivered notification may name a record that is now locked away or deleted.
  const mustHideDelivered = isLockEnabled || records.reminders.rowCount === 0;
  useEffect(() => {
    if (mustHideDelivered) notifications.dismissDelivered().catch(() => undefined);
  }, [mustHideDelivered, notifications]);

  return null;
}
