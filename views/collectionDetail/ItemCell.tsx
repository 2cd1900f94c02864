// One item of Collection Detail, as a grid tile or a list row.

import { memo, type ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { StatusBadge } from '../../components/Badge';
import { ItemRow } from '../../components/ItemRow';
import { SelectionMark } from '../../components/SelectionMark';
import { Text } from '../../components/Text';
import { ItemThumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { CATEGORY_LABELS, STATUS_LABELS } from '../../constants/labels';
import { getItemValue } from '../../core/records/totals';
import type { Item } from '../../core/records/types';
import { useFormatter } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';
import type { ItemLayout } from './viewPreferences';

interface ItemCellProps {
  item: Item;
  layout: ItemLayout;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (itemId: string) => void;
}

interface ContentProps extends Pick<ItemCellProps, 'item' | 'isSelected'> {
  valueText: string | undefined;
}

const NO_VALUE_LABEL = 'No value';

export const ItemCell = memo(function ItemCell({
  item,
  layout,
  isSelected,
  onToggle,
}: ItemCellProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatter();
  const value = getItemValue(useRecords(), item.id);
  const valueText = value && formatMoney(value);
  const isSelecting = isSelected !== undefined;
  const Content = layout === 'grid' ? TileContent : RowContent;
  const nameParts = [item.title, CATEGORY_LABELS[item.category], valueText ?? NO_VALUE_LABEL];
  if (item.status !== 'owned') nameParts.push(STATUS_LABELS[item.status]);

  function handlePress(): void {
    if (isSelecting) onToggle(item.id);
    else navigation.navigate('ItemDetail', { itemId: item.id });
  }

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={nameParts.join(', ')}
      onPress={handlePress}
      onLongPress={() => onToggle(item.id)}
    >
      <Content item={item} isSelected={isSelected} valueText={valueText} />
    </Touchable>
  );
});

function TileContent({ item, isSelected, valueText }: ContentProps): ReactElement {
  return (
    <>
      <View marginBottom={8}>
        <ItemThumbnail item={item} iconSize={44} style={{ aspectRatio: 1, borderRadius: 16 }} />
        {isSelected && (
          <View
            position="absolute"
            inset={0}
            borderRadius="$card"
            borderWidth={3}
            borderColor="$text"
          />
        )}
        <View position="absolute" left={8} right={8} bottom={8}>
          <StatusBadge status={item.status} />
        </View>
        {isSelected !== undefined && (
          <View position="absolute" top={10} right={10}>
            <SelectionMark isSelected={isSelected} />
          </View>
        )}
      </View>
      <Text weight="semibold" numberOfLines={2}>
        {item.title}
      </Text>
      <ItemDetails item={item} valueText={valueText} />
    </>
  );
}

function RowContent({ item, isSelected, valueText }: ContentProps): ReactElement {
  return (
    <ItemRow
      item={item}
      trailing={isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
    >
      <ItemDetails item={item} valueText={valueText} />
      <StatusBadge status={item.status} />
    </ItemRow>
  );
}

function ItemDetails({ item, valueText }: Omit<ContentProps, 'isSelected'>): ReactElement {
  const isInTotals = valueText !== undefined && item.status === 'owned';
  return (
    <XStack flexWrap="wrap" justifyContent="space-between" columnGap={8}>
      <Text variant="caption" isSecondary>
        {CATEGORY_LABELS[item.category]}
      </Text>
      <Text
        variant="caption"
        weight={isInTotals ? 'medium' : 'regular'}
        isSecondary={!isInTotals}
        isTabular
      >
        {valueText ?? NO_VALUE_LABEL}
      </Text>
    </XStack>
  );
}
