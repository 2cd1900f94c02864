// The item's category, title, status and current declared value.

import type { ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { StatusBadge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { LargeAmount } from '../../../components/LargeAmount';
import { Text } from '../../../components/Text';
import { CATEGORY_LABELS } from '../../../constants/labels';
import type { ItemRecords } from '../../../core/records/itemRecords';
import { useFormatter } from '../../../hooks/useAppCore';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { joinDetails } from '../../../utils/text';
import { formatValueOrigin } from '../valueOrigin';

export function ItemSummary({ itemRecords }: { itemRecords: ItemRecords }): ReactElement {
  const { item, currentValue } = itemRecords;
  const formatter = useFormatter();
  const navigation = useAppNavigation();

  return (
    <View gap={8}>
      <View>
        <Text variant="caption" weight="semibold" color="$accent">
          {joinDetails([CATEGORY_LABELS[item.category], item.maker])}
        </Text>
        <Text role="heading" variant="title">
          {item.title}
        </Text>
      </View>
      {item.status !== 'owned' && (
        <XStack gap={8} alignItems="center" flexWrap="wrap">
          <StatusBadge status={item.status} />
          <Text variant="caption" isSecondary>
            Not counted in totals
          </Text>
        </XStack>
      )}
      {currentValue ? (
        <View gap={2}>
          <LargeAmount money={currentValue} />
          <Text variant="caption" isSecondary>
            {joinDetails(['Declared by you', formatValueOrigin(currentValue, formatter)])}
          </Text>
        </View>
      ) : (
        <XStack columnGap={12} alignItems="center" justifyContent="space-between" flexWrap="wrap">
          <Text isSecondary>No declared value</Text>
          <Button
            label="Add value"
            icon="add"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('ValueEditor', { itemId: item.id })}
          />
        </XStack>
      )}
    </View>
  );
}
