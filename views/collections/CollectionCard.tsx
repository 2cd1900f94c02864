// One collection in the list: its cover, name, counts and totals.

import type { ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { Card } from '../../components/Group';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getCollectionTotals } from '../../core/records/collectionTotals';
import type { Collection } from '../../core/records/types';
import { useFormatter } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';
import { CoverMosaic } from './CoverMosaic';
import { formatItemCounts } from './formatItemCounts';

/** More totals than this wrap below the name instead of stacking beside it. */
const MAX_STACKED_AMOUNT_COUNT = 2;

export function CollectionCard({ collection }: { collection: Collection }): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const totals = getCollectionTotals(useRecords(), collection.id);
  const countsText = formatItemCounts(formatter, totals);
  const amountTexts = totals.amounts.map(formatter.formatMoney);
  const isStacked = amountTexts.length <= MAX_STACKED_AMOUNT_COUNT;
  const amounts = amountTexts.map((text) => (
    <Text key={text} weight="semibold" isTabular>
      {text}
    </Text>
  ));

  return (
    <Touchable
      aria-label={[collection.name, countsText, ...amountTexts].join(', ')}
      onPress={() => navigation.navigate('CollectionDetail', { collectionId: collection.id })}
    >
      <Card>
        <CoverMosaic collection={collection} />
        <View paddingHorizontal={16} paddingVertical={12} gap={6}>
          <XStack flexWrap="wrap" alignItems="center" columnGap={12} rowGap={6}>
            <View flexGrow={1} flexShrink={1} flexBasis={130} gap={1}>
              <Text variant="heading">{collection.name}</Text>
              <Text variant="caption" isSecondary>
                {countsText}
              </Text>
            </View>
            {isStacked && <View alignItems="flex-end">{amounts}</View>}
          </XStack>
          {!isStacked && (
            <XStack flexWrap="wrap" columnGap={16} rowGap={2}>
              {amounts}
            </XStack>
          )}
        </View>
      </Card>
    </Touchable>
  );
}
