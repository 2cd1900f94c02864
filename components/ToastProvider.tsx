// Displays the messages of `useToast` above its children.

import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack } from 'tamagui';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { type Toast, ToastContext } from '../hooks/useToast';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;
/** Clears the tab bar and a floating button. */
const BOTTOM_OFFSET = 84;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast>();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.isError ? ERROR_DURATION_MS : DURATION_MS;
    const timerId = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timerId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          position="absolute"
          left={20}
          right={20}
          bottom={insets.bottom + BOTTOM_OFFSET}
          alignItems="center"
          pointerEvents="none"
        >
          <XStack
            paddingHorizontal={16}
            paddingVertical={12}
            gap={8}
            alignItems="center"
            borderRadius="$card"
            backgroundColor={toast.isError ? '$red' : '$text'}
            style={{ maxWidth: '100%' }}
          >
            <Icon
              name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
              size={20}
              color="textInverse"
            />
            <Text role="alert" weight="medium" color="$textInverse" flexShrink={1}>
              {toast.message}
            </Text>
          </XStack>
        </View>
      )}
    </ToastContext>
  );
}
