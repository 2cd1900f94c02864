// Synchronizes the stored draft with the open Item Editor.

import { useCallback, useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { PhotoAttachments } from '../../core/photos/PhotoAttachments';
import {
  clearItemDraft,
  getAttachedPhotos,
  ITEM_DRAFT_PREFERENCE,
  type ItemDraft,
} from '../../core/records/itemDraft';
import type { ItemFormOutput, ItemFormValues } from '../../core/records/itemForm';
import { useAppCore } from '../../hooks/useAppCore';
import { useRouteRemoval } from '../../hooks/useRouteRemoval';

const DEBOUNCE_MS = 500;

interface DraftSources {
  form: UseFormReturn<ItemFormValues, unknown, ItemFormOutput>;
  attachments: PhotoAttachments;
  initialDraft: ItemDraft;
  isRestored: boolean;
}

/** Returns the function that deletes the draft and stops further writes. Leaving the screen also calls it. */
export function useDraftPersistence({
  form: { getValues, subscribe },
  attachments,
  initialDraft,
  isRestored,
}: DraftSources): () => void {
  const core = useAppCore();
  const isClosedRef = useRef(false);

  useEffect(() => {
    let timerId: ReturnType<typeof setTimeout> | undefined;
    let isFormDirty = false;

    function writeDraft(): void {
      clearTimeout(timerId);
      if (isClosedRef.current) return;
      const pickerKind = attachments.pickerKind.getValue();
      const hasChanges = isRestored || isFormDirty || attachments.hasChanges.getValue();
      // An unchanged editor also needs a draft to receive the result of an interrupted pick.
      if (!hasChanges && pickerKind === null) return clearItemDraft(core, initialDraft.itemId);
      core.preferences.setValue(ITEM_DRAFT_PREFERENCE, {
        ...initialDraft,
        values: getValues(),
        photos: getAttachedPhotos(attachments),
        pickerKind,
      });
    }

    const unsubscribers = [
      subscribe({
        formState: { values: true, isDirty: true },
        callback({ isDirty }) {
          isFormDirty = isDirty ?? isFormDirty;
          clearTimeout(timerId);
          timerId = setTimeout(writeDraft, DEBOUNCE_MS);
        },
      }),
      // Files change at once, so their references are not debounced.
      ...Object.values(attachments.lists).map((list) => list.subscribe(writeDraft)),
      attachments.pickerKind.subscribe(writeDraft),
      core.services.system.subscribeToLifecycle((state) => state !== 'active' && writeDraft()),
    ];
    if (initialDraft.pickerKind) void attachments.addPendingPhotos(initialDraft.pickerKind);

    return () => {
      clearTimeout(timerId);
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }, [core, getValues, subscribe, attachments, initialDraft, isRestored]);

  const closeDraft = useCallback(() => {
    isClosedRef.current = true;
    clearItemDraft(core, initialDraft.itemId);
  }, [core, initialDraft]);
  useRouteRemoval(closeDraft);
  return closeDraft;
}
