// A labelled button.

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { XStack } from 'tamagui';

import type { ColorName } from '../constants/colors';
import { MIN_TOUCH_TARGET } from '../constants/layout';
import { useColors } from '../hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'textInverse', background: 'text' },
  secondary: { foreground: 'text', background: 'fill' },
  destructive: { foreground: 'red', background: 'redSoft' },
  link: { foreground: 'accent', background: null },
  plain: { foreground: 'text', background: null },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Draws a pill for headers and rows in place of the full-height button. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  const filledPadding = isCompact ? 16 : 20;

  return (
    <Touchable
      onPress={isBusy ? undefined : onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      aria-label={label}
      style={{ minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, justifyContent: 'center' }}
    >
      <XStack
        minHeight={isCompact ? 36 : 52}
        paddingHorizontal={background ? filledPadding : 0}
        paddingVertical={6}
        gap={isCompact ? 6 : 8}
        alignItems="center"
        justifyContent="center"
        borderRadius={isCompact ? '$full' : '$card'}
        backgroundColor={background ? `$${background}` : undefined}
      >
        {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
        {!isBusy && icon && <Icon name={icon} size={isCompact ? 17 : 20} color={foreground} />}
        <Text
          weight={variant === 'plain' ? 'medium' : 'semibold'}
          fontSize={isCompact && background ? 15 : 16}
          color={`$${foreground}`}
          textAlign="center"
          flexShrink={1}
          // A compact button shares its row, often with a title.
          maxFontSizeMultiplier={isCompact ? 1.3 : undefined}
        >
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}
