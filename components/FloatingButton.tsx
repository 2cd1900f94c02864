// A screen's main action, floating above its bottom right corner.

import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';

import { SCREEN_MARGIN } from '../constants/layout';
import { Button, type ButtonProps } from './Button';

export function FloatingButton({
  label,
  onPress,
  icon = 'add',
}: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      position="absolute"
      right={SCREEN_MARGIN}
      bottom={Math.max(insets.bottom, SCREEN_MARGIN)}
      borderRadius="$full"
      style={{ boxShadow: '0 6px 18px rgba(0, 0, 0, 0.22)' }}
    >
      <View borderRadius="$full" overflow="hidden">
        <Button label={label} icon={icon} onPress={onPress} />
      </View>
    </View>
  );
}
