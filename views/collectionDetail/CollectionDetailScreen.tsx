// One collection: its totals, and its items with search, filters and selection.

import { type ReactElement, useMemo } from 'react';
import { View } from 'tamagui';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen, ScreenScrollView } from '../../components/Screen';
import type { Collection } from '../../core/records/types';
import { type ScreenProps, useAppNavigation } from '../../hooks/useAppNavigation';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { usePlanGuard } from '../../hooks/usePlus';
import { usePreference } from '../../hooks/usePreference';
import { useRecordsWhileFocused } from '../../hooks/useRecordsWhileFocused';
import { SearchProgress } from '../search/SearchProgress';
import { CollectionMenu } from './CollectionMenu';
import { CollectionSummary } from './CollectionSummary';
import { ItemList } from './ItemList';
import { QueryControls } from './QueryControls';
import { SelectionBar } from './SelectionBar';
import { SelectionHeader } from './SelectionHeader';
import { type ItemQuery, useItemQuery } from './useItemQuery';
import { useItemSelection } from './useItemSelection';
import { LAYOUT_PREFERENCE } from './viewPreferences';

export function CollectionDetailScreen({
  route,
  navigation,
}: ScreenProps<'CollectionDetail'>): ReactElement {
  const { collectionId } = route.params;
  const records = useRecordsWhileFocused();
  const collection = useMemo(
    () => records.collections.getById(collectionId),
    [records, collectionId],
  );
  const guardByPlan = usePlanGuard();
  const [layout] = usePreference(LAYOUT_PREFERENCE);
  const query = useItemQuery(records, collectionId);
  const { allItems, matchingItems = [] } = query;
  const selection = useItemSelection();
  const { selectedIds, endSelection } = selection;
  const selectedItems = useMemo(
    () => selectedIds && allItems.filter(({ id }) => selectedIds.has(id)),
    [allItems, selectedIds],
  );
  useHardwareBack(selectedIds !== undefined && navigation.isFocused(), endSelection);

  if (!collection) return <MissingRecordScreen noun="collection" />;

  function addItem(): void {
    guardByPlan('itemLimit', () => navigation.navigate('ItemEditor', { collectionId }));
  }

  const hasItems = allItems.length > 0;
  const headerButtons = (
    <>
      {hasItems && <LayoutButton />}
      <CollectionMenu
        collection={collection}
        itemCount={allItems.length}
        onSelectItems={() => selection.selectItems([])}
      />
    </>
  );

  return (
    <Screen>
      {selectedItems ? (
        <SelectionHeader
          selection={selection}
          selectedCount={selectedItems.length}
          matchingItems={matchingItems}
        />
      ) : (
        <Header trailing={headerButtons} />
      )}
      {hasItems ? (
        <ItemList
          items={matchingItems}
          layout={layout}
          selection={selection}
          header={<ListHeader collection={collection} query={query} />}
          emptyState={query.matchingItems ? <NoMatchState query={query} /> : <SearchProgress />}
        />
      ) : (
        <EmptyCollection collection={collection} onAddItem={addItem} />
      )}
      {selectedItems && (
        <SelectionBar
          collectionId={collectionId}
          selectedItems={selectedItems}
          onDone={endSelection}
        />
      )}
      {matchingItems.length > 0 && !selectedItems && (
        <FloatingButton label="Add item" onPress={addItem} />
      )}
    </Screen>
  );
}

function LayoutButton(): ReactElement {
  const [layout, setLayout] = usePreference(LAYOUT_PREFERENCE);
  return layout === 'grid' ? (
    <IconButton icon="list" label="Show as list" onPress={() => setLayout('list')} />
  ) : (
    <IconButton icon="grid-outline" label="Show as grid" onPress={() => setLayout('grid')} />
  );
}

function ListHeader({
  collection,
  query,
}: {
  collection: Collection;
  query: ItemQuery;
}): ReactElement {
  return (
    <>
      <View paddingHorizontal="$screen" paddingTop={4} paddingBottom={14}>
        <CollectionSummary collection={collection} />
      </View>
      <QueryControls query={query} />
    </>
  );
}

function NoMatchState({ query }: { query: ItemQuery }): ReactElement {
  function clearQuery(): void {
    query.setSearchText('');
    query.setFilter('all');
  }

  return (
    <View paddingHorizontal="$screen">
      <EmptyState
        icon="search"
        tint="gray"
        title="No items match"
        message="Try another title or serial number."
      >
        <Button label="Show all items" variant="secondary" onPress={clearQuery} />
      </EmptyState>
    </View>
  );
}

function EmptyCollection({
  collection,
  onAddItem,
}: {
  collection: Collection;
  onAddItem: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenScrollView>
      <CollectionSummary collection={collection} />
      <EmptyState
        title="Add your first item"
        message="A photo and a title are enough to start. Add the rest whenever you like."
      >
        <Button label="Add item" icon="add" onPress={onAddItem} />
        <Button
          label="Import a spreadsheet"
          variant="link"
          onPress={() => navigation.navigate('SpreadsheetImport', { collectionId: collection.id })}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
