// Selects several items from any collection.

import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useMemo, useState } from 'react';
import { View, XStack } from 'tamagui';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ListCell } from '../../components/ListCell';
import { BottomBar } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SelectionMark } from '../../components/SelectionMark';
import { Sheet, type SheetVisibility } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SCREEN_MARGIN } from '../../constants/layout';
import { getSortedCollections } from '../../core/records/collections';
import { sortItems } from '../../core/records/itemOrder';
import type { Item } from '../../core/records/types';
import { useFormatter } from '../../hooks/useAppCore';
import { useItemSearch } from '../../hooks/useItemSearch';
import { useRecords } from '../../hooks/useRecords';
import { LossItemRow } from './LossItemRow';

interface Selection {
  itemIds: string[];
  onChange: (itemIds: string[]) => void;
}

export function ItemPickerSheet({
  isOpen,
  onClose,
  ...selection
}: SheetVisibility & Selection): ReactElement {
  return (
    <Sheet title="Choose items" isOpen={isOpen} onClose={onClose} isFullHeight>
      <ItemPicker {...selection} />
      <BottomBar>
        <Button label="Done" onPress={onClose} />
      </BottomBar>
    </Sheet>
  );
}

function ItemPicker({ itemIds, onChange }: Selection): ReactElement {
  const records = useRecords();
  const { formatInteger } = useFormatter();
  const [query, setQuery] = useState('');
  const [collectionId, setCollectionId] = useState<string>();
  const [initialIds] = useState(() => new Set(itemIds));
  const items = useMemo(() => {
    const scopeItems = collectionId
      ? records.items.getByParent(collectionId)
      : records.items.getAll();
    // A sold item that is already chosen stays listed, so that it can be deselected.
    const choices = scopeItems.filter((item) => item.status !== 'sold' || initialIds.has(item.id));
    return sortItems(records, choices, 'title');
  }, [records, collectionId, initialIds]);
  const matchingItems = useItemSearch({ records, items, scope: 'titleAndSerial' }, query);

  const listedItems = matchingItems ?? [];
  const selectedIds = new Set(itemIds);
  const areAllSelected =
    listedItems.length > 0 && listedItems.every(({ id }) => selectedIds.has(id));

  function setSelected(changedItems: readonly Item[], isSelected: boolean): void {
    const nextIds = new Set(itemIds);
    for (const { id } of changedItems) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    onChange([...nextIds]);
  }

  return (
    <>
      <View paddingHorizontal="$screen">
        <SearchField label="Search title or serial" query={query} onQueryChange={setQuery} />
      </View>
      <View>
        <CollectionFilter collectionId={collectionId} onSelect={setCollectionId} />
        <XStack
          paddingHorizontal={SCREEN_MARGIN + 4}
          alignItems="center"
          justifyContent="space-between"
        >
          <Text variant="caption" weight="semibold" isSecondary flexShrink={1}>
            {`${formatInteger(itemIds.length)} selected`}
          </Text>
          <Button
            label={areAllSelected ? 'Deselect all' : 'Select all'}
            variant="link"
            isCompact
            isDisabled={listedItems.length === 0}
            onPress={() => setSelected(listedItems, !areAllSelected)}
          />
        </XStack>
      </View>
      <BottomSheetFlatList<Item>
        data={listedItems}
        keyExtractor={(item) => item.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
        renderItem={({ item, index }) => {
          const isSelected = selectedIds.has(item.id);
          return (
            <ListCell isFirst={index === 0} isLast={index === listedItems.length - 1}>
              <Touchable
                role="checkbox"
                aria-checked={isSelected}
                onPress={() => setSelected([item], !isSelected)}
              >
                <LossItemRow item={item} trailing={<SelectionMark isSelected={isSelected} />} />
              </Touchable>
            </ListCell>
          );
        }}
        ListEmptyComponent={
          <Text isSecondary textAlign="center" paddingVertical={32}>
            {matchingItems ? getEmptyMessage(query) : 'Searching…'}
          </Text>
        }
      />
    </>
  );
}

function getEmptyMessage(query: string): string {
  if (query.trim() === '') return 'No items to choose. Add an item to a collection first.';
  return `Nothing matches “${query}”`;
}

interface CollectionFilterProps {
  /** Undefined selects all collections. */
  collectionId: string | undefined;
  onSelect: (collectionId: string | undefined) => void;
}

function CollectionFilter({ collectionId, onSelect }: CollectionFilterProps): ReactElement | null {
  const collections = getSortedCollections(useRecords());
  if (collections.length < 2) return null;
  return (
    <ChipRow>
      {[{ id: undefined, name: 'All' }, ...collections].map(({ id, name }) => (
        <Chip
          key={id ?? 'all'}
          label={name}
          isSelected={id === collectionId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}
