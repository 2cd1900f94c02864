// The name, counts and totals at the top of Collection Detail.

import type { ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { Text } from '../../components/Text';
import { getCollectionTotals } from '../../core/records/collectionTotals';
import type { Collection } from '../../core/records/types';
import { useFormatter } from '../../hooks/useAppCore';
import { useRecords } from '../../hooks/useRecords';
import { formatItemCounts } from '../collections/formatItemCounts';

const MAX_LARGE_TITLE_LENGTH = 30;

export function CollectionSummary({ collection }: { collection: Collection }): ReactElement {
  const formatter = useFormatter();
  const records = useRecords();
  const totals = getCollectionTotals(records, collection.id);
  const hasItems = records.items.getByParent(collection.id).length > 0;

  return (
    <View gap={2}>
      <Text
        role="heading"
        variant={collection.name.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
        maxFontSizeMultiplier={1.4}
      >
        {collection.name}
      </Text>
      <XStack flexWrap="wrap" columnGap={14} marginTop={2}>
        {totals.amounts.map((money) => (
          <Text key={money.currency} weight="semibold" isTabular>
            {formatter.formatMoney(money)}
          </Text>
        ))}
      </XStack>
      {hasItems && (
        <Text variant="caption" isSecondary>
          {formatItemCounts(formatter, totals)}
        </Text>
      )}
    </View>
  );
}
