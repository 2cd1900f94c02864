// Reattaches the records whose parent was created in a log entry that is lost.

import { getTimestamps } from '../records/operation';
import { itemFieldsSchema } from '../records/schemas';
import type { Collection, Item } from '../records/types';
import type { Dataset } from './records';

/** Creates a placeholder for each missing parent, and clears optional references that dangle. */
export function repairReferences(dataset: Dataset, now: Date, createId: () => string): Dataset {
  const childRows = [...dataset.events, ...dataset.values, ...dataset.photos];
  const missingItemIds = findMissingIds(dataset.items, childRows, (row) => row.itemId);
  const placeholderCollectionId = createId();
  const items = dataset.items.concat(
    missingItemIds.map((id) => createPlaceholderItem(id, placeholderCollectionId, now)),
  );
  const collections = dataset.collections.concat(
    findMissingIds(dataset.collections, items, (item) => item.collectionId).map((id, index) =>
      createPlaceholderCollection(id, dataset.collections.length + index, now),
    ),
  );

  const resolveCollectionId = createIdResolver(collections);
  const resolveItemId = createIdResolver(items);
  const resolveEventId = createIdResolver(dataset.events);
  return {
    collections,
    items,
    events: dataset.events,
    values: dataset.values.map((entry) => ({ ...entry, eventId: resolveEventId(entry.eventId) })),
    photos: dataset.photos.map((photo) =>
      resolveEventId(photo.eventId) === photo.eventId
        ? photo
        : // Only an event shows a document, so the photo becomes one of the item's receipts.
          { ...photo, eventId: null, kind: 'receipt' },
    ),
    reminders: dataset.reminders.map((reminder) => ({
      ...reminder,
      collectionId: resolveCollectionId(reminder.collectionId),
      itemId: resolveItemId(reminder.itemId),
    })),
  };
}

function findMissingIds<Child>(
  parents: readonly { id: string }[],
  children: readonly Child[],
  getParentId: (child: Child) => string,
): string[] {
  const missingIds = new Set(children.map(getParentId));
  for (const { id } of parents) missingIds.delete(id);
  return [...missingIds];
}

/** Returns a function that maps an id to itself if `rows` contains it, and otherwise to null. */
function createIdResolver(rows: readonly { id: string }[]): (id: string | null) => string | null {
  const ids = new Set<string | null>(rows.map(({ id }) => id));
  return (id) => (ids.has(id) ? id : null);
}

function createPlaceholderItem(id: string, collectionId: string, now: Date): Item {
  return {
    id,
    collectionId,
    ...itemFieldsSchema.parse({ title: 'Recovered item', category: 'other' }),
    status: 'owned',
    acquiredEventId: null,
    ...getTimestamps(now),
  };
}

function createPlaceholderCollection(id: string, sortOrder: number, now: Date): Collection {
  const name = 'Recovered items';
  return { id, name, coverPhotoId: null, sortOrder, policyNumber: null, ...getTimestamps(now) };
}
