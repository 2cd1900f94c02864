// Says that reminders will not notify, and leads to the way to allow it.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { Banner } from '../../components/Banner';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';

export function PermissionBanner({ hasReminders }: { hasReminders: boolean }): ReactElement | null {
  const { system } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const isDenied = permission === 'denied';
  // Imported reminders exist without the prompt that saving the first one shows.
  const isUnasked = permission === 'undetermined' && hasReminders;
  if (!isDenied && !isUnasked) return null;

  return (
    <View paddingHorizontal="$screen" paddingBottom={12}>
      <Banner
        icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
        title={isDenied ? 'Notifications off – open Settings' : 'Turn on notifications'}
        onPress={isDenied ? system.openSettings : requestPermission}
      />
    </View>
  );
}
