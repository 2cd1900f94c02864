// The More button of Collection Detail, its menu and the sheets that the menu opens.

import { type ReactElement, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { type MenuAction, MenuSheet } from '../../components/MenuSheet';
import { PlusBadge } from '../../components/PlusBadge';
import type { SheetVisibility } from '../../components/Sheet';
import { deleteCollection, updateCollection } from '../../core/records/collections';
import type { Collection } from '../../core/records/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsPlusActive, usePlanGuard } from '../../hooks/usePlus';
import { useCommit, useCommitWithToast } from '../../hooks/useRecords';
import { useToast } from '../../hooks/useToast';
import { CollectionNameSheet } from '../collections/CollectionNameSheet';
import { CoverSheet } from './CoverSheet';
import { DeleteCollectionSheet } from './DeleteCollectionSheet';

type SheetName = 'menu' | 'cover' | 'rename' | 'delete';

interface CollectionMenuProps {
  collection: Collection;
  itemCount: number;
  onSelectItems: () => void;
}

export function CollectionMenu(props: CollectionMenuProps): ReactElement {
  const { collection, itemCount } = props;
  const navigation = useAppNavigation();
  const commitOperation = useCommit();
  const commitWithToast = useCommitWithToast();
  const showToast = useToast();
  const [openSheetName, setOpenSheetName] = useState<SheetName>();
  const actions = useMenuActions(props, setOpenSheetName);
  const closeSheet = (): void => setOpenSheetName(undefined);

  function getVisibility(sheetName: SheetName): SheetVisibility {
    return { isOpen: openSheetName === sheetName, onClose: closeSheet };
  }

  async function saveName(name: string): Promise<void> {
    await commitOperation((context) => updateCollection(context, collection.id, { name }));
    closeSheet();
  }

  async function saveCover(coverPhotoId: string | null): Promise<void> {
    closeSheet();
    const isSaved = await commitWithToast((context) =>
      updateCollection(context, collection.id, { coverPhotoId }),
    );
    if (isSaved) showToast({ message: 'Cover changed' });
  }

  async function commitDeletion(): Promise<void> {
    if (!navigation.isFocused()) return;
    closeSheet();
    // Leaving first keeps the closing screen from showing that its collection is missing.
    navigation.goBack();
    const isDeleted = await commitWithToast((context) => deleteCollection(context, collection.id));
    if (isDeleted) showToast({ message: 'Collection deleted' });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More"
        onPress={() => setOpenSheetName('menu')}
      />
      <MenuSheet {...getVisibility('menu')} title={collection.name} actions={actions} />
      <CoverSheet {...getVisibility('cover')} collection={collection} onSelect={saveCover} />
      <CollectionNameSheet
        {...getVisibility('rename')}
        title="Rename collection"
        initialName={collection.name}
        submitLabel="Save"
        onSubmit={saveName}
      />
      <DeleteCollectionSheet
        {...getVisibility('delete')}
        collection={collection}
        itemCount={itemCount}
        onConfirm={commitDeletion}
      />
    </>
  );
}

function useMenuActions(
  { collection: { id: collectionId }, itemCount, onSelectItems }: CollectionMenuProps,
  openSheet: (sheetName: SheetName) => void,
): (MenuAction | false)[] {
  const navigation = useAppNavigation();
  const guardByPlan = usePlanGuard();
  const isPlusActive = useIsPlusActive();
  const hasItems = itemCount > 0;
  const openInventory = (): void =>
    navigation.navigate('ReportPreview', { kind: 'inventory', collectionId });

  return [
    {
      title: 'Inventory PDF',
      icon: 'document-text-outline',
      tint: 'accent',
      trailing: isPlusActive ? null : <PlusBadge />,
      onPress: () => guardByPlan('inventoryPdf', openInventory),
    },
    hasItems && {
      title: 'Select items',
      icon: 'checkmark-circle-outline',
      tint: 'blue',
      onPress: onSelectItems,
    },
    hasItems && {
      title: 'Update values',
      icon: 'cash-outline',
      tint: 'green',
      onPress: () => navigation.navigate('UpdateValues', { collectionId }),
    },
    hasItems && {
      title: 'Missing records',
      icon: 'clipboard-outline',
      tint: 'violet',
      onPress: () => navigation.navigate('MissingRecords', { collectionId }),
    },
    {
      title: 'Add reminder',
      icon: 'notifications-outline',
      onPress: () => navigation.navigate('ReminderEditor', { collectionId }),
    },
    {
      title: 'Spreadsheets',
      icon: 'grid-outline',
      onPress: () => navigation.navigate('Spreadsheets'),
    },
    hasItems && { title: 'Choose cover', icon: 'image-outline', onPress: () => openSheet('cover') },
    { title: 'Rename', icon: 'pencil-outline', onPress: () => openSheet('rename') },
    {
      title: 'Delete collection',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => openSheet('delete'),
    },
  ];
}
