// An icon on a tinted rounded square.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { TINTS } from '../constants/colors';
import type { Appearance } from './appearance';
import { Icon } from './Icon';

export function IconTile({ icon, tint, size = 36 }: Appearance & { size?: number }): ReactElement {
  const { foreground, background } = TINTS[tint];
  return (
    <View
      width={size}
      height={size}
      borderRadius={size * 0.3}
      backgroundColor={`$${background}`}
      alignItems="center"
      justifyContent="center"
    >
      <Icon name={icon} size={size * 0.55} color={foreground} />
    </View>
  );
}
