// After a restore on a new phone, offers the settings that a backup does not carry.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { BottomBar, Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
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
        <View paddingTop={24} gap={8}>
          <IconTile icon="phone-portrait-outline" tint="green" size={56} />
          <Text role="heading" variant="largeTitle" marginTop={8}>
            Set up this phone
          </Text>
          <Text isSecondary>
            Your records are back. An export doesn’t carry these three, so turn on the ones you
            want.
          </Text>
        </View>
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
