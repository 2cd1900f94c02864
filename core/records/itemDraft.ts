// The stored copy of an unsaved Item Editor, which outlives the process.

import { z } from 'zod';

import { PHOTO_KINDS } from '../../constants/enums';
import type { AppCore } from '../appCore';
import type { PhotoAttachments } from '../photos/PhotoAttachments';
import { findPhotoFile, PHOTO_DIRECTORY } from '../photos/photoPaths';
import { deleteUnsavedPhotos, pruneStagingDirectory } from '../photos/staging';
import type { Preference } from '../storage/Preferences';
import type { Records } from '../storage/records';
import { getInitialItemValues, type ItemEditorParams, itemFormValuesSchema } from './itemForm';
import { getItemPhotos, type PhotoInput } from './photos';

const photoListSchema = z
  .array(
    z.object({
      id: z.string(),
      filePath: z.templateLiteral([PHOTO_DIRECTORY, '/', z.string().regex(/^[\w-]+\.\w+$/)]),
      width: z.number(),
      height: z.number(),
      isCover: z.boolean(),
      takenAt: z.string().nullable(),
    }),
  )
  .transform((photos): readonly PhotoInput[] => photos);

const itemDraftSchema = z.object({
  /** The id of the stored item, or the id that the new item gets. */
  itemId: z.string(),
  collectionId: z.string(),
  /** The stored item's `updatedAt` when editing began. Null for a new item. */
  baseUpdatedAt: z.string().nullable(),
  values: itemFormValuesSchema,
  photos: z.object({ item: photoListSchema, receipt: photoListSchema, condition: photoListSchema }),
  /** The list for which the library picker was open. */
  pickerKind: z.enum(PHOTO_KINDS).nullable(),
});

export type ItemDraft = z.infer<typeof itemDraftSchema>;

export const ITEM_DRAFT_PREFERENCE: Preference<ItemDraft | null> = {
  key: 'itemDraft',
  schema: itemDraftSchema.nullable(),
  defaultValue: null,
};

/** Returns the contents of an editor that `params` open, before any change. */
export function createItemDraft(core: AppCore, params: ItemEditorParams): ItemDraft {
  const records = core.repository.records.getValue();
  const storedItem = records.items.getById(params.itemId);
  const itemId = storedItem?.id ?? core.services.system.createId();
  return {
    itemId,
    collectionId: storedItem?.collectionId ?? params.collectionId,
    baseUpdatedAt: storedItem?.updatedAt ?? null,
    values: getInitialItemValues(records, core.formatter, params),
    photos: {
      item: getItemPhotos(records, itemId, 'item'),
      receipt: getItemPhotos(records, itemId, 'receipt'),
      condition: getItemPhotos(records, itemId, 'condition'),
    },
    pickerKind: null,
  };
}

export function getAttachedPhotos(attachments: PhotoAttachments): ItemDraft['photos'] {
  return {
    item: attachments.getPhotos('item'),
    receipt: attachments.getPhotos('receipt'),
    condition: attachments.getPhotos('condition'),
  };
}

export function getDraftRouteParams(draft: ItemDraft): ItemEditorParams {
  const { collectionId, itemId, baseUpdatedAt } = draft;
  return baseUpdatedAt === null ? { collectionId } : { collectionId, itemId };
}

/** Returns the stored draft if it belongs to the editor that `params` open. */
export function findItemDraft(core: AppCore, params: ItemEditorParams): ItemDraft | null {
  const draft = core.preferences.getValue(ITEM_DRAFT_PREFERENCE);
  if (!draft || params.duplicateOfItemId !== undefined) return null;
  const { collectionId, itemId } = getDraftRouteParams(draft);
  if (collectionId !== params.collectionId || itemId !== params.itemId) return null;
  return {
    ...draft,
    photos: {
      item: filterAvailablePhotos(core, draft.photos.item),
      receipt: filterAvailablePhotos(core, draft.photos.receipt),
      condition: filterAvailablePhotos(core, draft.photos.condition),
    },
  };
}

/** Leaves the draft of any other item in place. */
export function clearItemDraft({ preferences }: AppCore, itemId: string): void {
  if (preferences.getValue(ITEM_DRAFT_PREFERENCE)?.itemId === itemId) {
    preferences.setValue(ITEM_DRAFT_PREFERENCE, null);
  }
}

/** Runs at launch. Returns the draft to reopen, and deletes every other unsaved photo. */
export function recoverItemDraft(core: AppCore): ItemDraft | null {
  const draft = core.preferences.getValue(ITEM_DRAFT_PREFERENCE);
  const photos = draft ? Object.values(draft.photos).flat() : [];
  pruneStagingDirectory(core.services.files, photos);
  if (!draft || isDraftCurrent(core.repository.records.getValue(), draft)) return draft;
  clearItemDraft(core, draft.itemId);
  deleteUnsavedPhotos(core, photos);
  return null;
}

/** False once the draft has been saved, or its item or collection has been deleted. */
function isDraftCurrent(records: Records, draft: ItemDraft): boolean {
  const updatedAt = records.items.getById(draft.itemId)?.updatedAt ?? null;
  const hasCollection = records.collections.getById(draft.collectionId) !== undefined;
  return hasCollection && updatedAt === draft.baseUpdatedAt;
}

/** A stored photo stays even without its file, since leaving it out would delete its record. */
function filterAvailablePhotos(
  { repository, services }: AppCore,
  photos: readonly PhotoInput[],
): PhotoInput[] {
  const storedPhotos = repository.records.getValue().photos;
  return photos.filter(
    ({ id, filePath }) => storedPhotos.getById(id) ?? findPhotoFile(services.files, filePath),
  );
}
