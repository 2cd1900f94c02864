// The virtualized grid or list of a collection's items.

import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';

import { ListCell } from '../../components/ListCell';
import { FLOATING_BUTTON_CLEARANCE, SCREEN_MARGIN } from '../../constants/layout';
import type { Item } from '../../core/records/types';
import { ItemCell } from './ItemCell';
import type { ItemSelection } from './useItemSelection';
import type { ItemLayout } from './viewPreferences';

const TILE_GAP = 14;
const MIN_TILE_WIDTH = 190;
const MIN_COLUMN_COUNT = 2;

interface ItemListProps {
  items: readonly Item[];
  layout: ItemLayout;
  selection: ItemSelection;
  header: ReactElement;
  emptyState: ReactElement;
}

export function ItemList({
  items,
  layout,
  selection: { selectedIds, toggleItem },
  header,
  emptyState,
}: ItemListProps): ReactElement {
  const windowWidth = useWindowDimensions().width;
  const bottomInset = useSafeAreaInsets().bottom;
  const columnCount =
    layout === 'grid' ? Math.max(MIN_COLUMN_COUNT, Math.floor(windowWidth / MIN_TILE_WIDTH)) : 1;

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const cell = (
      <ItemCell
        item={item}
        layout={layout}
        isSelected={selectedIds?.has(item.id)}
        onToggle={toggleItem}
      />
    );
    if (layout === 'list') {
      return (
        <View paddingHorizontal="$screen">
          <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
            {cell}
          </ListCell>
        </View>
      );
    }
    return (
      <View {...getTilePadding(index % columnCount, columnCount)} paddingBottom={16}>
        {cell}
      </View>
    );
  }

  return (
    <FlashList
      // Tiles and rows share no measurements.
      key={columnCount}
      data={items}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      // By default the list would scroll to follow its first item after a sort or a search.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: bottomInset + FLOATING_BUTTON_CLEARANCE }}
    />
  );
}

/** Divides the screen margins and the gaps among equally wide columns, so that tiles are equal. */
function getTilePadding(
  columnIndex: number,
  columnCount: number,
): { paddingLeft: number; paddingRight: number } {
  const step = (2 * SCREEN_MARGIN - TILE_GAP) / columnCount;
  return {
    paddingLeft: SCREEN_MARGIN - columnIndex * step,
    paddingRight: SCREEN_MARGIN - (columnCount - 1 - columnIndex) * step,
  };
}
