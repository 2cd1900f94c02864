// Short tinted labels.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { type Tint, TINTS } from '../constants/colors';
import type { ItemStatus } from '../constants/enums';
import { STATUS_LABELS } from '../constants/labels';
import { Text } from './Text';

export function Badge({ label, tint }: { label: string; tint: Tint }): ReactElement {
  const { foreground, background } = TINTS[tint];
  return (
    <View
      alignSelf="flex-start"
      paddingHorizontal={8}
      paddingVertical={3}
      borderRadius="$small"
      backgroundColor={`$${background}`}
    >
      <Text variant="caption" weight="semibold" color={`$${foreground}`}>
        {label}
      </Text>
    </View>
  );
}

/** Marks an item that has left the totals. An owned item has no badge. */
export function StatusBadge({ status }: { status: ItemStatus }): ReactElement | null {
  if (status === 'owned') return null;
  return <Badge label={STATUS_LABELS[status]} tint={status === 'lost' ? 'red' : 'gray'} />;
}
