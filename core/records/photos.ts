// The rules for photo records: order, the item's cover and deletion.

import type { PhotoKind } from '../../constants/enums';
import { MAX_ITEM_PHOTO_COUNT } from '../../constants/limits';
import { type ChangeSet, mergeChangeSets } from '../storage/changeSet';
import type { Records } from '../storage/records';
import { getTimestamps, type OperationContext, updateRecord } from './operation';
import type { Photo } from './types';
import { ValidationError } from './validation';

/** A stored photo, or a new one whose file waits in the staging directory. */
export type PhotoInput = Pick<
  Photo,
  'id' | 'filePath' | 'width' | 'height' | 'isCover' | 'takenAt'
>;

/** Identifies one ordered list of photos. */
export type PhotoOwner = Pick<Photo, 'itemId' | 'eventId' | 'kind'>;

/** Returns the item's photos of `kind` that belong to no event, in order. */
export function getItemPhotos(records: Records, itemId: string, kind: PhotoKind): Photo[] {
  return getOwnedPhotos(records, { itemId, eventId: null, kind });
}

/** Returns the photos attached to an event, in order. */
export function getEventDocuments(
  records: Records,
  event: { id: string; itemId: string },
): Photo[] {
  return getOwnedPhotos(records, { itemId: event.itemId, eventId: event.id, kind: 'document' });
}

export function getCoverPhoto(records: Records, itemId: string): Photo | undefined {
  return records.photos.getByParent(itemId).find((photo) => photo.isCover);
}

/** Returns the first photo marked as the cover, else the first photo. */
export function selectCover(photos: readonly PhotoInput[]): PhotoInput | undefined {
  return photos.find(({ isCover }) => isCover) ?? photos[0];
}

/** Makes `inputs` the owner's complete list. Item photos end with exactly one cover. */
export function replacePhotos(
  context: OperationContext,
  owner: PhotoOwner,
  inputs: readonly PhotoInput[],
): ChangeSet {
  const { records, now } = context;
  const storedPhotos = getOwnedPhotos(records, owner);
  // A merged import can exceed the limit, and that item must stay editable.
  if (
    owner.kind === 'item' &&
    inputs.length > Math.max(MAX_ITEM_PHOTO_COUNT, storedPhotos.length)
  ) {
    throw new ValidationError('photos', `An item holds at most ${MAX_ITEM_PHOTO_COUNT} photos`);
  }
  const cover = owner.kind === 'item' ? selectCover(inputs) : null;

  const changedPhotos = inputs.flatMap((input, order): Photo[] => {
    const isCover = input === cover;
    const storedPhoto = records.photos.getById(input.id);
    if (storedPhoto) {
      const isUnchanged = storedPhoto.order === order && storedPhoto.isCover === isCover;
      return isUnchanged ? [] : [updateRecord(storedPhoto, { order, isCover }, now)];
    }
    const { id, filePath, width, height, takenAt } = input;
    return [
      { id, ...owner, filePath, width, height, order, isCover, takenAt, ...getTimestamps(now) },
    ];
  });
  const removedPhotos = storedPhotos.filter((photo) => !inputs.some(({ id }) => id === photo.id));
  return mergeChangeSets([
    { upserts: { photos: changedPhotos } },
    deletePhotos(context, removedPhotos),
  ]);
}

/** Deletes the records and files of `photos`, and clears collection covers that refer to them. */
export function deletePhotos(
  { records, now }: OperationContext,
  photos: readonly Photo[],
): ChangeSet {
  if (photos.length === 0) return {};
  const photoIds = new Set(photos.map(({ id }) => id));
  const collections = records.collections
    .getAll()
    .filter(({ coverPhotoId }) => coverPhotoId !== null && photoIds.has(coverPhotoId))
    .map((collection) => updateRecord(collection, { coverPhotoId: null }, now));
  return {
    upserts: { collections },
    deletes: { photos: [...photoIds] },
    deletedFilePaths: photos.map(({ filePath }) => filePath),
  };
}

function getOwnedPhotos(records: Records, { itemId, eventId, kind }: PhotoOwner): Photo[] {
  // An imported photo of any kind can belong to an event.
  return records.photos
    .getByParent(itemId)
    .filter((photo) => photo.eventId === eventId && (eventId !== null || photo.kind === kind))
    .sort((a, b) => a.order - b.order);
}
