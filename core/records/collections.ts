// Operations on collections.

import { type ChangeSet, mergeChangeSets } from '../storage/changeSet';
import type { Records } from '../storage/records';
import { assertAllowedByPlan } from '../subscription/limits';
import { deleteItems } from './items';
import { getTimestamps, type OperationContext, updateRecord } from './operation';
import { collectionFieldsSchema } from './schemas';
import type { Collection } from './types';
import { getRequiredRecord, parseFields } from './validation';

type CollectionChanges = Partial<Pick<Collection, 'name' | 'policyNumber' | 'coverPhotoId'>>;

export function getSortedCollections(records: Records): Collection[] {
  return [...records.collections.getAll()].sort((a, b) => a.sortOrder - b.sortOrder);
}

export function createCollection(
  context: OperationContext,
  input: { id: string; name: string },
): ChangeSet {
  assertAllowedByPlan(context, 'collectionLimit');
  const lastSortOrder = getSortedCollections(context.records).at(-1)?.sortOrder ?? -1;
  const collection: Collection = {
    id: input.id,
    ...parseFields(collectionFieldsSchema, input),
    coverPhotoId: null,
    sortOrder: lastSortOrder + 1,
    ...getTimestamps(context.now),
  };
  return { upserts: { collections: [collection] } };
}

export function updateCollection(
  { records, now }: OperationContext,
  collectionId: string,
  changes: CollectionChanges,
): ChangeSet {
  const collection = updateRecord<Collection>(
    getRequiredRecord(records.collections, collectionId),
    changes,
    now,
  );
  const fields = parseFields(collectionFieldsSchema, collection);
  return { upserts: { collections: [{ ...collection, ...fields }] } };
}

/** Deletes the collection with its items and its reminders. */
export function deleteCollection(context: OperationContext, collectionId: string): ChangeSet {
  const { records } = context;
  const itemIds = records.items.getByParent(collectionId).map((item) => item.id);
  const reminderIds = records.reminders
    .getAll()
    .filter((reminder) => reminder.collectionId === collectionId)
    .map((reminder) => reminder.id);
  return mergeChangeSets([
    deleteItems(context, itemIds),
    { deletes: { collections: [collectionId], reminders: reminderIds } },
  ]);
}
