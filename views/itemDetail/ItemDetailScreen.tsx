// One item's Overview, Timeline and Values.

import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'tamagui';

import { IconButton } from '../../components/IconButton';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ItemDetailTab } from '../../constants/routes';
import { getItemRecords, type ItemRecords } from '../../core/records/itemRecords';
import { deleteItems } from '../../core/records/items';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useCommitWithToast, useRecords } from '../../hooks/useRecords';
import { CompactHeader } from './CompactHeader';
import { ItemMenu } from './ItemMenu';
import { OverviewTab } from './overview/OverviewTab';
import { TimelineTab } from './timeline/TimelineTab';
import { ValuesTab } from './values/ValuesTab';

const TABS: readonly { value: ItemDetailTab; label: string }[] = [
  { value: 'overview', label: 'Overview' },
  { value: 'timeline', label: 'Timeline' },
  { value: 'values', label: 'Values' },
];

export function ItemDetailScreen({ route, navigation }: ScreenProps<'ItemDetail'>): ReactElement {
  const { itemId, tab = 'overview' } = route.params;
  const records = useRecords();
  const commitWithToast = useCommitWithToast();
  const requestConfirmation = useConfirmation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // Keeps a deleted item on the screen during the closing transition.
  const [deletedRecords, setDeletedRecords] = useState<ItemRecords>();
  const storedRecords = useMemo(() => getItemRecords(records, itemId), [records, itemId]);

  const itemRecords = storedRecords ?? deletedRecords;
  if (!itemRecords) return <MissingRecordScreen noun="item" />;
  const { item } = itemRecords;

  function openEditor(): void {
    navigation.navigate('ItemEditor', { collectionId: item.collectionId, itemId });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${item.title}”?`,
      message: 'Its photos, timeline, values and reminders are deleted too. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setDeletedRecords(itemRecords);
    if (await commitWithToast((context) => deleteItems(context, [itemId]))) navigation.goBack();
    else setDeletedRecords(undefined);
  }

  const menuButton = (
    <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setIsMenuOpen(true)} />
  );
  const tabBar = (
    <SegmentedControl
      role="tab"
      segments={TABS}
      selectedValue={tab}
      onSelect={(selectedTab) => navigation.setParams({ tab: selectedTab })}
    />
  );

  return (
    <>
      {tab === 'overview' ? (
        <OverviewTab
          itemRecords={itemRecords}
          menuButton={menuButton}
          tabBar={tabBar}
          onEdit={openEditor}
        />
      ) : (
        <Screen>
          <CompactHeader itemRecords={itemRecords} trailing={menuButton} />
          <View paddingHorizontal="$screen" paddingBottom={12}>
            {tabBar}
          </View>
          {tab === 'timeline' && <TimelineTab itemRecords={itemRecords} />}
          {tab === 'values' && <ValuesTab itemRecords={itemRecords} />}
        </Screen>
      )}
      <ItemMenu
        item={item}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onEdit={openEditor}
        onDelete={confirmDeletion}
      />
    </>
  );
}
