// After a restore on a new phone, offers the settings that a backup does not carry.

import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { BottomBar, Screen, ScreenScrollView } from '../../components/Screen';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { LockRow } from '../lock/LockRow';
import { RestorePurchaseRow } from '../subscription/RestorePurchaseRow';

export function RestoreChecklistScreen({
  navigation,
}: ScreenProps<'RestoreChecklist'>): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="phone-portrait-outline"
          tint="green"
          title="Set up this phone"
          message="Your records are back. An export doesn’t carry these three, so turn on the ones you want."
        />
        <Group>
          <LockRow subtitle="Face, fingerprint or passcode" />
          <NotificationsRow />
          <RestorePurchaseRow />
        </Group>
      </ScreenScrollView>
      <BottomBar>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </BottomBar>
    </Screen>
  );
}

function NotificationsRow(): ReactElement {
  const { system } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const isGranted = permission === 'granted';
  const enableNotifications = permission === 'denied' ? system.openSettings : requestPermission;

  return (
    <Row
      title="Notifications"
      subtitle="For your reminders"
      icon="notifications-outline"
      tint="blue"
      value={isGranted ? 'On' : 'Off'}
      onPress={isGranted ? undefined : enableNotifications}
    />
  );
}
