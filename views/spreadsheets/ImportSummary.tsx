// The counts and the declared totals of an import.

import type { ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { Card, Separator } from '../../components/Group';
import { LargeAmount } from '../../components/LargeAmount';
import { Text } from '../../components/Text';
import type { ImportPreview } from '../../core/spreadsheet/previewImport';
import { useFormatter } from '../../hooks/useAppCore';
import { joinDetails } from '../../utils/text';

export function ImportSummary({ preview }: { preview: ImportPreview }): ReactElement {
  const { formatInteger, formatCount } = useFormatter();
  const { totals, collections } = preview;
  const destinationName =
    collections.length === 1 ? collections[0]?.name : formatCount(collections.length, 'collection');
  const counts = [
    { label: 'Owned', count: totals.ownedCount },
    { label: 'Sold', count: totals.soldCount },
    ...(totals.lostCount > 0 ? [{ label: 'Lost', count: totals.lostCount }] : []),
    { label: 'No value', count: totals.noValueCount },
  ];

  return (
    <Card>
      <View padding={16} gap={4}>
        <Text variant="caption" isSecondary>
          {joinDetails(['Declared total', destinationName])}
        </Text>
        <XStack flexWrap="wrap" columnGap={16}>
          {totals.amounts.map((money) => (
            <LargeAmount key={money.currency} money={money} fontSize={24} />
          ))}
          {totals.amounts.length === 0 && <Text variant="heading">No declared values</Text>}
        </XStack>
      </View>
      <Separator />
      <XStack paddingHorizontal={16} paddingVertical={12} gap={8} flexWrap="wrap">
        {counts.map(({ label, count }) => (
          <View key={label} flexGrow={1} accessible>
            <Text variant="heading" isTabular>
              {formatInteger(count)}
            </Text>
            <Text variant="caption" isSecondary>
              {label}
            </Text>
          </View>
        ))}
      </XStack>
    </Card>
  );
}
