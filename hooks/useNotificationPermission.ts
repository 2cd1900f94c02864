// Reads and requests the permission to show notifications.

import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationPermission } from '../services/notifications';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';

const QUERY_KEY = ['notificationPermission'];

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

  async function requestPermission(): Promise<void> {
    if (data === 'granted' || data === 'denied') return;
    // After a failed request the permission is unchanged, and the list still offers it.
    await notifications.requestPermission().catch(() => undefined);
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  }

  return { permission: data, requestPermission };
}
