// The circle that shows whether a row or tile is selected.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { Icon } from './Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View
      width={24}
      height={24}
      borderRadius="$full"
      borderWidth={1.5}
      borderColor={isSelected ? '$text' : '$textSecondary'}
      backgroundColor={isSelected ? '$text' : '$surface'}
      alignItems="center"
      justifyContent="center"
    >
      {isSelected && <Icon name="checkmark" size={16} color="textInverse" />}
    </View>
  );
}
