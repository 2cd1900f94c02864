// The screen that stands in front of the app while it is locked or out of the foreground.

import type { ReactElement } from 'react';
import { BackHandler, StyleSheet, View as NativeView } from 'react-native';
import { View } from 'tamagui';

import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { BottomBar, Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { LockState } from '../../core/lock/Lock';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLock, useLockState } from '../../hooks/useLock';

const TEXT_BY_STATUS: Record<LockState['status'], { title: string; message?: string }> = {
  unlocked: { title: 'Vitrine' },
  authenticating: { title: 'Vitrine' },
  failed: { title: 'Locked', message: 'Unlock with your face, fingerprint or passcode.' },
  passcodeRemoved: {
    title: 'App lock is off',
    message:
      'This phone no longer has a passcode, so Vitrine can’t check that it’s you. Set a passcode, then turn the lock on again in Settings.',
  },
};

export function LockGate(): ReactElement {
  const lock = useLock();
  const { status } = useLockState();
  const { title, message } = TEXT_BY_STATUS[status];
  useAnnouncement(message && title);
  // Without this, the back button would navigate the covered screens.
  useHardwareBack(true, () => BackHandler.exitApp());

  return (
    <NativeView style={StyleSheet.absoluteFill} accessibilityViewIsModal>
      <Screen>
        <ScreenScrollView>
          <View flexGrow={1} alignItems="center" justifyContent="center" gap={8}>
            <BrandMark size={88} />
            <Text role="heading" variant="largeTitle" textAlign="center" marginTop={12}>
              {title}
            </Text>
            <Text isSecondary textAlign="center" maxWidth={340} minHeight={21}>
              {message}
            </Text>
          </View>
        </ScreenScrollView>
        <BottomBar>
          <View minHeight={52}>
            {status === 'failed' && (
              <Button label="Retry" icon="scan-outline" onPress={() => void lock.requestUnlock()} />
            )}
            {status === 'passcodeRemoved' && (
              <Button label="Continue" onPress={() => void lock.acceptPasscodeRemoval()} />
            )}
          </View>
        </BottomBar>
      </Screen>
    </NativeView>
  );
}
