// Makes the cells of a virtualized list look like the rows of one group.

import type { ReactElement, ReactNode } from 'react';
import { View } from 'tamagui';

import { Separator } from './Group';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactElement {
  const topRadius = isFirst ? '$card' : 0;
  const bottomRadius = isLast ? '$card' : 0;
  return (
    <View
      backgroundColor="$surface"
      overflow="hidden"
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}
