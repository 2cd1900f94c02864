// A tinted notice or error within a screen.

import type { ReactElement, ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { type Tint, TINTS } from '../constants/colors';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** `red` marks an error, which screen readers announce. */
  tint?: Tint;
  /** Makes the whole banner a button. */
  onPress?: () => void;
  /** A control at the end of a banner without `onPress`. */
  trailing?: ReactNode;
}

export function Banner({
  title,
  message,
  tint = 'blue',
  icon = tint === 'red' ? 'alert-circle-outline' : 'information-circle-outline',
  onPress,
  trailing,
}: BannerProps): ReactElement {
  const { foreground, background } = TINTS[tint];
  const isError = tint === 'red';
  useAnnouncement(isError ? title : undefined);

  const content = (
    <XStack
      minHeight={48}
      paddingHorizontal={16}
      gap={12}
      alignItems="center"
      borderRadius="$card"
      backgroundColor={`$${background}`}
    >
      <Icon name={icon} size={20} color={foreground} />
      <View flex={1} paddingVertical={12} gap={2}>
        <Text
          role={isError ? 'alert' : undefined}
          weight="semibold"
          fontSize={14}
          color={`$${foreground}`}
        >
          {title}
        </Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
      </View>
      {onPress ? <Icon name="chevron-forward" size={18} color={foreground} /> : trailing}
    </XStack>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
