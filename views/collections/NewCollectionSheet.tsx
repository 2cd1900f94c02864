// A sheet that creates a collection.

import type { ReactElement } from 'react';

import type { SheetVisibility } from '../../components/Sheet';
import { createCollection } from '../../core/records/collections';
import { useCommit } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { CollectionNameSheet } from './CollectionNameSheet';

interface NewCollectionSheetProps extends SheetVisibility {
  onCreated: (collection: { id: string; name: string }) => void;
}

export function NewCollectionSheet({
  onCreated,
  ...visibility
}: NewCollectionSheetProps): ReactElement {
  const { system } = useServices();
  const commitOperation = useCommit();

  async function saveCollection(name: string): Promise<void> {
    const input = { id: system.createId(), name };
    await commitOperation((context) => createCollection(context, input));
    visibility.onClose();
    onCreated(input);
  }

  return (
    <CollectionNameSheet
      {...visibility}
      title="New collection"
      submitLabel="Create collection"
      onSubmit={saveCollection}
    />
  );
}
