// The Item Editor's state, and its save.

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import type { PhotoAttachments } from '../../core/photos/PhotoAttachments';
import { createItemDraft, findItemDraft, getAttachedPhotos } from '../../core/records/itemDraft';
import {
  createItemFormSchema,
  type ItemEditorParams,
  type ItemFormOutput,
  type ItemFormValues,
} from '../../core/records/itemForm';
import { hasAcquiredEventDetails, saveItem } from '../../core/records/items';
import { useAppCore } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type ConfirmationRequest, useConfirmation } from '../../hooks/useConfirmation';
import { type Editor, useEditor } from '../../hooks/useEditor';
import { usePhotoAttachments } from '../../hooks/usePhotoAttachments';
import { useToday } from '../../hooks/useToday';
import { useDraftPersistence } from './useDraftPersistence';

export type ItemFormControl = Control<ItemFormValues, unknown, ItemFormOutput>;

interface ItemEditorState {
  editor: Editor<ItemFormValues, ItemFormOutput>;
  attachments: PhotoAttachments;
  /** True if the editor opened with a stored draft. */
  isRestored: boolean;
}

const DATE_REMOVAL_REQUEST: ConfirmationRequest = {
  title: 'Remove the acquisition date?',
  message: 'This also deletes the “Acquired” event with its location, notes and documents.',
  confirmLabel: 'Remove',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function useItemEditor(params: ItemEditorParams): ItemEditorState {
  const core = useAppCore();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const today = useToday();
  const getRecords = core.repository.records.getValue;
  const [storedItem] = useState(() => getRecords().items.getById(params.itemId));
  const [restoredDraft] = useState(() => findItemDraft(core, params));
  const [initialDraft] = useState(() => restoredDraft ?? createItemDraft(core, params));
  const { itemId, collectionId } = initialDraft;
  const isRestored = restoredDraft !== null;

  const attachments = usePhotoAttachments(() => initialDraft.photos);
  const form = useForm({
    resolver: zodResolver(createItemFormSchema(core.formatter, today, storedItem)),
    defaultValues: initialDraft.values,
  });
  const closeDraft = useDraftPersistence({ form, attachments, initialDraft, isRestored });

  const editor = useEditor(form, async (output) => {
    const deletesEventDetails =
      !output.fields.acquiredOn && hasAcquiredEventDetails(getRecords(), itemId);
    if (deletesEventDetails && !(await requestConfirmation(DATE_REMOVAL_REQUEST))) return;

    const photos = getAttachedPhotos(attachments);
    await core.commitOperation((context) =>
      saveItem(context, { ...output, id: itemId, collectionId, photos }),
    );
    closeDraft();
    if (storedItem) navigation.goBack();
    else navigation.replace('ItemDetail', { itemId });
  });

  return { editor, attachments, isRestored };
}
