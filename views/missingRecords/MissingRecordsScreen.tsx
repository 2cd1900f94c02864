// Lists the owned items of a collection that lack a photo, serial, receipt or recent value.

import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'tamagui';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListCell } from '../../components/ListCell';
import { Screen, ScreenScrollView, useContentStyle } from '../../components/Screen';
import { Text } from '../../components/Text';
import { getCollectionTotals } from '../../core/records/collectionTotals';
import { sortItems } from '../../core/records/itemOrder';
import {
  findIncompleteItems,
  type IncompleteItem,
  MAX_VALUE_AGE_YEARS,
  MISSING_RECORD_KINDS,
  type MissingRecordKind,
} from '../../core/records/missingRecords';
import { useFormatter } from '../../hooks/useAppCore';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useRecordsWhileFocused } from '../../hooks/useRecordsWhileFocused';
import { useToday } from '../../hooks/useToday';
import { IncompleteItemRow } from './IncompleteItemRow';
import { MISSING_RECORD_LABELS } from './missingRecordLabels';

export function MissingRecordsScreen({ route }: ScreenProps<'MissingRecords'>): ReactElement {
  const { collectionId } = route.params;
  const records = useRecordsWhileFocused();
  const today = useToday();
  const incompleteItems = useMemo(() => {
    const items = sortItems(records, records.items.getByParent(collectionId), 'title');
    return findIncompleteItems(records, items, today);
  }, [records, collectionId, today]);
  const { ownedCount } = getCollectionTotals(records, collectionId);

  return (
    <Screen>
      <Header title="Missing records" subtitle={records.collections.getById(collectionId)?.name} />
      {incompleteItems.length > 0 ? (
        <IncompleteItemList incompleteItems={incompleteItems} ownedCount={ownedCount} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="checkmark-done"
            tint="green"
            title="Nothing is missing"
            message={
              ownedCount > 0
                ? `Every item you own here has a photo, a serial number, a receipt and a value from the last ${MAX_VALUE_AGE_YEARS} years.`
                : 'Only the items you own are checked, and this collection has none.'
            }
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

interface IncompleteItemListProps {
  incompleteItems: readonly IncompleteItem[];
  ownedCount: number;
}

function IncompleteItemList({
  incompleteItems,
  ownedCount,
}: IncompleteItemListProps): ReactElement {
  const { formatInteger, formatCount } = useFormatter();
  const { paddingBottom } = useContentStyle();
  const [chosenKind, setChosenKind] = useState<MissingRecordKind>();
  const groups = useMemo(() => groupByKind(incompleteItems), [incompleteItems]);
  // A group disappears when its last item is completed, which shows all items again.
  const chosenGroup = groups.find(({ kind }) => kind === chosenKind);
  const rows = chosenGroup?.rows ?? incompleteItems;

  const header = (
    <View paddingTop={4} paddingBottom={4} gap={6}>
      <View paddingHorizontal="$screen" gap={2}>
        <Text variant="title">
          {formatInteger(incompleteItems.length)} of {formatCount(ownedCount, 'item')} incomplete
        </Text>
        <Text isSecondary>Tap a missing record to add it. Sold and lost items are left out.</Text>
      </View>
      <ChipRow>
        <Chip label="All" isSelected={!chosenGroup} onPress={() => setChosenKind(undefined)} />
        {groups.map((group) => (
          <Chip
            key={group.kind}
            label={`${MISSING_RECORD_LABELS[group.kind].filter} · ${formatInteger(group.rows.length)}`}
            isSelected={group === chosenGroup}
            onPress={() => setChosenKind(group.kind)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: row, index }) => (
        <View paddingHorizontal="$screen">
          <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
            <IncompleteItemRow {...row} />
          </ListCell>
        </View>
      )}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

function groupByKind(
  incompleteItems: readonly IncompleteItem[],
): { kind: MissingRecordKind; rows: IncompleteItem[] }[] {
  return MISSING_RECORD_KINDS.map((kind) => ({
    kind,
    rows: incompleteItems.filter(({ missingKinds }) => missingKinds.includes(kind)),
  })).filter(({ rows }) => rows.length > 0);
}
