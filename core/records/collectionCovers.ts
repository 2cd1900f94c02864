// Selects the photos that stand for a collection.

import type { Records } from '../storage/records';
import { getCoverPhoto, getItemPhotos } from './photos';
import type { Collection, Photo } from './types';

/**
 * Returns up to `maxCount` photos of different items: the chosen cover, then the covers of the
 * collection's first items.
 */
export function getCollectionCovers(
  records: Records,
  collection: Collection,
  maxCount: number,
): Photo[] {
  const chosenPhoto = records.photos.getById(collection.coverPhotoId);
  const covers = chosenPhoto ? [chosenPhoto] : [];
  for (const item of records.items.getByParent(collection.id)) {
    if (covers.length >= maxCount) break;
    const cover = getCoverPhoto(records, item.id);
    if (cover && item.id !== chosenPhoto?.itemId) covers.push(cover);
  }
  return covers;
}

/** Returns the item photos of the collection. Receipts and documents are never offered. */
export function getCoverCandidates(records: Records, collectionId: string): Photo[] {
  return records.items
    .getByParent(collectionId)
    .flatMap((item) => getItemPhotos(records, item.id, 'item'));
}
