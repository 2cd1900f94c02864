// The card at the top of an export or import, with a title and a row of counts.

import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { View, XStack } from 'tamagui';

import { Text } from '../../components/Text';
import type { RowCounts, TableName } from '../../core/storage/records';
import { useFormatter } from '../../hooks/useAppCore';

const COUNT_LABELS: readonly [tableName: TableName, singular: string][] = [
  ['collections', 'Collection'],
  ['items', 'Item'],
  ['photos', 'Photo'],
  ['events', 'Event'],
  ['values', 'Value'],
  ['reminders', 'Reminder'],
];

const MAX_THREE_COLUMN_FONT_SCALE = 1.15;

interface SummaryCardProps {
  title: string;
  subtitle: string;
  counts: RowCounts;
}

export function SummaryCard({ title, subtitle, counts }: SummaryCardProps): ReactElement {
  const { formatCount, formatInteger } = useFormatter();
  const columnWidth = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '50%' : '33%';
  return (
    <View padding={16} gap={14} borderRadius="$card" backgroundColor="$accentSubtle">
      <View gap={2}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text isSecondary>{subtitle}</Text>
      </View>
      <XStack flexWrap="wrap" rowGap={12}>
        {COUNT_LABELS.map(([tableName, label]) => (
          <View
            key={tableName}
            accessible
            role="group"
            aria-label={formatCount(counts[tableName], label.toLowerCase())}
            paddingRight={4}
            style={{ minWidth: columnWidth }}
          >
            <Text variant="heading" fontSize={20} lineHeight={26} isTabular>
              {formatInteger(counts[tableName])}
            </Text>
            <Text variant="caption" isSecondary>
              {counts[tableName] === 1 ? label : `${label}s`}
            </Text>
          </View>
        ))}
      </XStack>
    </View>
  );
}
