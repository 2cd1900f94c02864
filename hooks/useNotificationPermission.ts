// Reads and requests the permission to show notifications.

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { Preference } from '../core/storage/Preferences';
import type { NotificationPermission } from '../services/notifications';
import { useForegroundEffect } from './useForegroundEffect';
import { usePreference } from './usePreference';
import { useServices } from './useServices';

const QUERY_KEY = ['notificationPermission'];

/** After a first refusal, Android reports the same state as before any prompt. */
const HAS_PROMPTED_PREFERENCE: Preference<boolean> = {
  key: 'hasPromptedForNotifications',
  schema: z.boolean(),
  defaultValue: false,
};

export interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** Prompts if the user has not decided yet. */
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data, refetch } = useQuery({ queryKey: QUERY_KEY, queryFn: notifications.getPermission });
  // The user changes the permission in the system settings, outside the app.
  useForegroundEffect(() => void refetch({ cancelRefetch: false }));

  const [hasPrompted, setHasPrompted] = usePreference(HAS_PROMPTED_PREFERENCE);
  const permission = data === 'undetermined' && hasPrompted ? 'denied' : data;

  async function requestPermission(): Promise<void> {
    if (permission === 'granted' || permission === 'denied') return;
    try {
      queryClient.setQueryData(QUERY_KEY, await notifications.requestPermission());
      setHasPrompted(true);
    } catch {
      // The permission is unchanged, and the list of reminders still offers it.
    }
  }

  return { permission, requestPermission };
}
