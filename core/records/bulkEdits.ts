// Operations on several items at once. Each returns one change set.

import type { Category, ValueSource } from '../../constants/enums';
import type { CalendarDate } from '../../utils/calendarDates';
import type { Money } from '../../utils/formatter';
import type { ChangeSet } from '../storage/changeSet';
import { type OperationContext, updateRecord } from './operation';
import type { Item } from './types';
import { getRequiredRecord, ValidationError } from './validation';
import { createValueEntry } from './values';

export interface Revaluation {
  date: CalendarDate;
  source: ValueSource;
  /** An item whose amount is null is skipped. */
  amountByItemId: Record<string, Money | null>;
}

/** Moves the items with their reminders, and clears the covers that they leave behind. */
export function moveItems(
  context: OperationContext,
  itemIds: readonly string[],
  collectionId: string,
): ChangeSet {
  const { records, now } = context;
  getRequiredRecord(records.collections, collectionId);
  const movedIds = new Set(itemIds);

  const collections = records.collections
    .getAll()
    .filter(({ id, coverPhotoId }) => {
      const cover = records.photos.getById(coverPhotoId);
      return id !== collectionId && cover !== undefined && movedIds.has(cover.itemId);
    })
    .map((collection) => updateRecord(collection, { coverPhotoId: null }, now));
  // A reminder that still named the old collection would be deleted with that collection.
  const reminders = itemIds
    .flatMap((itemId) => records.reminders.getByParent(itemId))
    .filter((reminder) => reminder.collectionId !== null)
    .map((reminder) => updateRecord(reminder, { collectionId }, now));

  const items = updateItems(context, itemIds, { collectionId });
  return { upserts: { items, collections, reminders } };
}

export function changeCategory(
  context: OperationContext,
  itemIds: readonly string[],
  category: Category,
): ChangeSet {
  return { upserts: { items: updateItems(context, itemIds, { category }) } };
}

/** Adds one value entry per amount. Earlier entries stay in each item's history. */
export function revalueItems(
  context: OperationContext,
  { date, source, amountByItemId }: Revaluation,
): ChangeSet {
  const values = Object.entries(amountByItemId).flatMap(([itemId, money]) => {
    if (money === null) return [];
    getRequiredRecord(context.records.items, itemId);
    const fields = { ...money, date, source };
    return [createValueEntry(context, { id: context.createId(), itemId, fields })];
  });
  if (values.length === 0) {
    throw new ValidationError('amountByItemId', 'Enter a new value for at least one item');
  }
  return { upserts: { values } };
}

function updateItems(
  { records, now }: OperationContext,
  itemIds: readonly string[],
  changes: Partial<Item>,
): Item[] {
  return itemIds.map((id) => updateRecord(getRequiredRecord(records.items, id), changes, now));
}
