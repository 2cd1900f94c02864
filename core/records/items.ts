// Operations on items.

import type { PhotoKind } from '../../constants/enums';
import { type ChangeSet, mergeChangeSets } from '../storage/changeSet';
import type { Records } from '../storage/records';
import { assertAllowedByPlan } from '../subscription/limits';
import { deleteEventRecords } from './events';
import { getTimestamps, type OperationContext, updateRecord } from './operation';
import { deletePhotos, getEventDocuments, type PhotoInput, replacePhotos } from './photos';
import { eventFieldsSchema, type ItemFields, itemFieldsSchema } from './schemas';
import type { Item, ProvenanceEvent } from './types';
import { assertNotFuture, getRequiredRecord, parseFields } from './validation';
import { createValueEntry } from './values';

export type ItemPhotoKind = Exclude<PhotoKind, 'document'>;

export interface ItemInput {
  /** The id of the stored item to edit, or a fresh id. */
  id: string;
  collectionId: string;
  fields: ItemFields;
  /** The complete, ordered photos of each kind. A kind that is absent stays unchanged. */
  photos?: Partial<Record<ItemPhotoKind, readonly PhotoInput[]>>;
  /** On a new item with a price and an acquisition date, also declares the price as a value. */
  declaresPriceAsValue?: boolean;
}

const ITEM_PHOTO_KINDS: readonly ItemPhotoKind[] = ['item', 'receipt', 'condition'];

export function saveItem(context: OperationContext, input: ItemInput): ChangeSet {
  const { records, now, createId } = context;
  const storedItem = records.items.getById(input.id);
  if (!storedItem) assertAllowedByPlan(context, 'itemLimit');
  getRequiredRecord(records.collections, input.collectionId);
  const fields = parseFields(itemFieldsSchema, input.fields);
  assertNotFuture('acquiredOn', fields.acquiredOn, storedItem?.acquiredOn, now);

  const item: Item = {
    id: input.id,
    collectionId: input.collectionId,
    ...fields,
    status: storedItem?.status ?? 'owned',
    acquiredEventId: fields.acquiredOn ? (storedItem?.acquiredEventId ?? createId()) : null,
    ...getTimestamps(now, storedItem),
  };

  const photoChanges = ITEM_PHOTO_KINDS.map((kind) => {
    const photos = input.photos?.[kind];
    return photos ? replacePhotos(context, { itemId: item.id, eventId: null, kind }, photos) : {};
  });
  return mergeChangeSets([
    { upserts: { items: [item] } },
    synchronizeAcquiredEvent(context, item, storedItem),
    !storedItem && input.declaresPriceAsValue ? declarePurchasePrice(context, item) : {},
    ...photoChanges,
  ]);
}

/** Deletes the items with their photos, events, values and reminders. */
export function deleteItems(context: OperationContext, itemIds: readonly string[]): ChangeSet {
  const { photos, events, values, reminders } = context.records;
  const deletes = {
    items: [...itemIds],
    events: itemIds.flatMap((itemId) => events.getByParent(itemId).map(({ id }) => id)),
    values: itemIds.flatMap((itemId) => values.getByParent(itemId).map(({ id }) => id)),
    reminders: itemIds.flatMap((itemId) => reminders.getByParent(itemId).map(({ id }) => id)),
  };
  const itemPhotos = itemIds.flatMap((itemId) => photos.getByParent(itemId));
  return mergeChangeSets([{ deletes }, deletePhotos(context, itemPhotos)]);
}

/** True if clearing the item's acquisition date would delete more than its date and source. */
export function hasAcquiredEventDetails(records: Records, itemId: string): boolean {
  const event = records.events.getById(records.items.getById(itemId)?.acquiredEventId);
  if (!event) return false;
  return Boolean(event.notes || event.location) || getEventDocuments(records, event).length > 0;
}

/** Creates, updates or deletes the event that mirrors the item's acquisition date and source. */
function synchronizeAcquiredEvent(
  context: OperationContext,
  item: Item,
  storedItem: Item | undefined,
): ChangeSet {
  const { records, now } = context;
  const storedEvent = records.events.getById(storedItem?.acquiredEventId ?? null);

  if (item.acquiredOn === null || item.acquiredEventId === null) {
    return storedEvent ? deleteEventRecords(context, storedEvent, { keepsValue: true }) : {};
  }

  const acquisitionFields = { date: item.acquiredOn, counterparty: item.acquiredFrom };
  if (!storedEvent) {
    const event: ProvenanceEvent = {
      id: item.acquiredEventId,
      itemId: item.id,
      ...parseFields(eventFieldsSchema, { type: 'acquired', ...acquisitionFields }),
      ...getTimestamps(now),
    };
    return { upserts: { events: [event] } };
  }
  const isUnchanged =
    storedEvent.date === item.acquiredOn && storedEvent.counterparty === item.acquiredFrom;
  return isUnchanged
    ? {}
    : { upserts: { events: [updateRecord(storedEvent, acquisitionFields, now)] } };
}

function declarePurchasePrice(context: OperationContext, item: Item): ChangeSet {
  const { acquisitionPriceCents: amountCents, acquisitionCurrency: currency, acquiredOn } = item;
  if (amountCents === null || currency === null || acquiredOn === null) return {};
  const entry = createValueEntry(context, {
    id: context.createId(),
    itemId: item.id,
    fields: { amountCents, currency, date: acquiredOn, source: 'purchase_price' },
  });
  return { upserts: { values: [entry] } };
}
