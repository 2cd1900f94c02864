// A sheet that chooses the destination of a move: another collection, or a new one.

import { type ReactElement, useState } from 'react';

import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { Sheet, type SheetVisibility } from '../../components/Sheet';
import { Thumbnail } from '../../components/Thumbnail';
import { getCollectionCovers } from '../../core/records/collectionCovers';
import { getSortedCollections } from '../../core/records/collections';
import type { Collection } from '../../core/records/types';
import { useFormatter } from '../../hooks/useAppCore';
import { usePlanGuard } from '../../hooks/usePlus';
import { useRecords } from '../../hooks/useRecords';
import { NewCollectionSheet } from '../collections/NewCollectionSheet';

interface MoveSheetProps extends SheetVisibility {
  sourceCollectionId: string;
  onSelect: (collection: Pick<Collection, 'id' | 'name'>) => void;
}

export function MoveSheet({
  isOpen,
  onClose,
  sourceCollectionId,
  onSelect,
}: MoveSheetProps): ReactElement {
  const guardByPlan = usePlanGuard();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const destinations = getSortedCollections(useRecords()).filter(
    ({ id }) => id !== sourceCollectionId,
  );

  function selectDestination(collection: Collection): void {
    onClose();
    onSelect(collection);
  }

  function openNameSheet(): void {
    onClose();
    guardByPlan('collectionLimit', () => setIsNameSheetOpen(true));
  }

  return (
    <>
      <Sheet title="Move to" isOpen={isOpen} onClose={onClose}>
        <Group>
          {destinations.map((collection) => (
            <DestinationRow
              key={collection.id}
              collection={collection}
              onPress={() => selectDestination(collection)}
            />
          ))}
          <Row
            title="New collection"
            icon="add"
            tint="accent"
            trailing={null}
            onPress={openNameSheet}
          />
        </Group>
      </Sheet>
      <NewCollectionSheet
        isOpen={isNameSheetOpen}
        onClose={() => setIsNameSheetOpen(false)}
        onCreated={onSelect}
      />
    </>
  );
}

function DestinationRow({
  collection,
  onPress,
}: {
  collection: Collection;
  onPress: () => void;
}): ReactElement {
  const records = useRecords();
  const { formatCount } = useFormatter();
  const [cover] = getCollectionCovers(records, collection, 1);

  return (
    <Row
      title={collection.name}
      subtitle={formatCount(records.items.getByParent(collection.id).length, 'item')}
      leading={
        <Thumbnail
          photoPath={cover?.filePath}
          placeholder={{ icon: 'albums-outline', tint: 'gray' }}
          iconSize={20}
          style={{ width: 36, height: 36, borderRadius: 11 }}
        />
      }
      trailing={null}
      onPress={onPress}
    />
  );
}
