// One declared value with its source, date and note. A tap edits it.

import type { ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { VALUE_SOURCE_LABELS } from '../../../constants/labels';
import type { ValueEntry } from '../../../core/records/types';
import { useFormatter } from '../../../hooks/useAppCore';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function ValueRow({ entry }: { entry: ValueEntry }): ReactElement {
  const { formatDate, formatMoney } = useFormatter();
  const navigation = useAppNavigation();

  return (
    <Touchable
      accessibilityHint="Edits this value"
      onPress={() =>
        navigation.navigate('ValueEditor', { itemId: entry.itemId, valueId: entry.id })
      }
    >
      <View paddingHorizontal={16} paddingVertical={10} gap={4}>
        <XStack columnGap={12} flexWrap="wrap" alignItems="center" justifyContent="space-between">
          <View>
            <Text weight="medium">{VALUE_SOURCE_LABELS[entry.source]}</Text>
            <Text variant="caption" isSecondary>
              {formatDate(entry.date)}
            </Text>
          </View>
          <Text weight="semibold" isTabular>
            {formatMoney(entry)}
          </Text>
        </XStack>
        {entry.note !== null && (
          <Text variant="caption" numberOfLines={3}>
            {entry.note}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
