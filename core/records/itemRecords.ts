// Gathers everything that is recorded about one item, in display order.

import { compareOrdinally } from '../../utils/text';
import { getDueDate } from '../reminders/dueDates';
import type { Records } from '../storage/records';
import { getLinkedValue } from './events';
import { getEventDocuments, getItemPhotos } from './photos';
import type { Item, Photo, ProvenanceEvent, Reminder, ValueEntry } from './types';
import { compareChronologically, getCurrentValue } from './values';

export interface TimelineEntry {
  event: ProvenanceEvent;
  documents: Photo[];
  linkedValue: ValueEntry | undefined;
}

export interface ItemRecords {
  item: Item;
  /** The cover first, then the user's order. */
  photos: Photo[];
  conditionPhotos: Photo[];
  receipts: Photo[];
  /** Newest first. */
  timeline: TimelineEntry[];
  /** Newest first. */
  values: ValueEntry[];
  currentValue: ValueEntry | undefined;
  /** The reminders that are not done, earliest first. */
  reminders: Reminder[];
}

/** Reads only through indexes, so the cost does not depend on the number of items. */
export function getItemRecords(records: Records, itemId: string): ItemRecords | undefined {
  const item = records.items.getById(itemId);
  if (!item) return undefined;
  const values = records.values.getByParent(itemId);
  const events = records.events.getByParent(itemId);

  return {
    item,
    photos: getItemPhotos(records, itemId, 'item').sort(
      (a, b) => Number(b.isCover) - Number(a.isCover),
    ),
    conditionPhotos: getItemPhotos(records, itemId, 'condition'),
    receipts: getItemPhotos(records, itemId, 'receipt'),
    timeline: [...events]
      .sort(compareChronologically)
      .reverse()
      .map((event) => ({
        event,
        documents: getEventDocuments(records, event),
        linkedValue: getLinkedValue(records, event),
      })),
    values: [...values].sort(compareChronologically).reverse(),
    currentValue: getCurrentValue(values),
    reminders: records.reminders
      .getByParent(itemId)
      .filter(({ status }) => status !== 'done')
      .sort((a, b) => compareOrdinally(getDueDate(a), getDueDate(b))),
  };
}
