// Recomputes the fields that follow from other records, after an import or a recovery.

import { createTables, type Dataset, type Tables } from '../storage/records';
import { deriveStatus } from './status';
import type { Collection, Item, Photo, ProvenanceEvent } from './types';

/** Rebuilds statuses, acquired event links and covers. An unchanged row keeps its identity. */
export function rebuildDerivedFields(dataset: Dataset): Dataset {
  const tables = createTables(dataset);
  const coverPhotos = new Set(
    dataset.items.map((item) => selectCoverPhoto(tables.photos.getByParent(item.id))),
  );
  return {
    ...dataset,
    collections: dataset.collections.map((collection) => rebuildCollection(collection, tables)),
    items: dataset.items.map((item) => rebuildItem(item, tables.events.getByParent(item.id))),
    photos: dataset.photos.map((photo) =>
      photo.isCover === coverPhotos.has(photo) ? photo : { ...photo, isCover: !photo.isCover },
    ),
  };
}

function selectCoverPhoto(photos: readonly Photo[]): Photo | undefined {
  const candidates = photos
    .filter(({ kind, eventId }) => kind === 'item' && eventId === null)
    .sort((a, b) => a.order - b.order);
  return candidates.find(({ isCover }) => isCover) ?? candidates[0];
}

function rebuildCollection(collection: Collection, { items, photos }: Tables): Collection {
  if (collection.coverPhotoId === null) return collection;
  const coverItem = items.getById(photos.getById(collection.coverPhotoId)?.itemId);
  if (coverItem?.collectionId === collection.id) return collection;
  return { ...collection, coverPhotoId: null };
}

function rebuildItem(item: Item, events: readonly ProvenanceEvent[]): Item {
  const status = deriveStatus(events);
  const acquiredEventId = selectAcquiredEvent(item, events)?.id ?? null;
  if (status === item.status && acquiredEventId === item.acquiredEventId) return item;
  return { ...item, status, acquiredEventId };
}

function selectAcquiredEvent(
  item: Item,
  events: readonly ProvenanceEvent[],
): ProvenanceEvent | undefined {
  if (item.acquiredOn === null) return undefined;
  const candidates = events.filter(({ type }) => type === 'acquired');
  return (
    candidates.find(({ id }) => id === item.acquiredEventId) ??
    candidates.find(({ date }) => date === item.acquiredOn) ??
    candidates[0]
  );
}
