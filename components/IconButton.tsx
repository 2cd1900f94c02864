// A round button that shows only an icon.

import type { ReactElement } from 'react';

import type { ColorName } from '../constants/colors';
import { MIN_TOUCH_TARGET } from '../constants/layout';
import { useColors } from '../hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  background?: ColorName | null;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  background = 'surface',
  color = 'text',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={{
        width: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        borderRadius: MIN_TOUCH_TARGET / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: background ? colors[background] : undefined,
      }}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
