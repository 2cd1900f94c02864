// A pill that filters, selects or opens a picker.

import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import type { ColorName } from '../constants/colors';
import { MIN_TOUCH_TARGET } from '../constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** If given, the chip is a radio button in this state. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibleName?: string;
  background?: ColorName;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  accessibleName = label,
  background = 'surface',
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibleName}
      onPress={onPress}
      style={{
        minHeight: MIN_TOUCH_TARGET,
        minWidth: MIN_TOUCH_TARGET,
        maxWidth: '100%',
        justifyContent: 'center',
      }}
    >
      <XStack
        minHeight={34}
        paddingHorizontal={14}
        gap={6}
        alignItems="center"
        borderRadius="$full"
        backgroundColor={isSelected ? '$accentSoft' : `$${background}`}
      >
        {icon && <Icon name={icon} size={15} />}
        <Text
          fontSize={14}
          weight={isSelected ? 'semibold' : 'medium'}
          flexShrink={1}
          maxFontSizeMultiplier={1.5}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} />}
      </XStack>
    </Touchable>
  );
}
