// A loss is the set of `lost` events that share a date, an account and a police reference.

import { z } from 'zod';

import { type CalendarDate, isWhollyBefore } from '../../utils/calendarDates';
import { type ChangeSet, mergeChangeSets } from '../storage/changeSet';
import type { Records } from '../storage/records';
import { saveEvent } from './events';
import type { OperationContext } from './operation';
import { calendarDateSchema, eventFieldsSchema } from './schemas';
import { sumByCurrency, type Totals } from './totals';
import type { Item, ProvenanceEvent, ValueEntry } from './types';
import { getRequiredRecord, parseFields, ValidationError } from './validation';
import { getCurrentValue } from './values';

export const lossSchema = z.object({
  itemIds: z.array(z.string()).min(1, 'Choose at least one item'),
  date: calendarDateSchema,
  /** What happened. It is stored in each event's `notes`. */
  account: eventFieldsSchema.shape.notes,
  reference: eventFieldsSchema.shape.reference,
});

export type Loss = z.output<typeof lossSchema>;

/** Rebuilds the loss that the event `lossEventId` belongs to, with all of its items. */
export function getStoredLoss(records: Records, lossEventId: string | undefined): Loss | undefined {
  const lossEvent = records.events.getById(lossEventId);
  if (lossEvent?.type !== 'lost') return undefined;
  const itemIds = new Set(getLossEvents(records, lossEventId).map(({ itemId }) => itemId));
  const { date, notes, reference } = lossEvent;
  return { itemIds: [...itemIds], date, account: notes, reference };
}

/**
 * Adds a `lost` event to each owned item of `input`. With `lossEventId`, the stored events of that
 * loss take the changed details, and their items get no second event. It is free on every plan.
 */
export function saveLoss(context: OperationContext, input: Loss, lossEventId?: string): ChangeSet {
  const { records } = context;
  const { itemIds, date, account, reference } = parseFields(lossSchema, input);
  const fields = { type: 'lost', date, notes: account, reference } as const;
  const storedEvents = getLossEvents(records, lossEventId);
  const addedItems = getItemsToMark(records, itemIds, lossEventId);
  const conflictMessage = getLossDateConflict(records, { itemIds, date }, lossEventId);
  if (conflictMessage) throw new ValidationError('date', conflictMessage);
  if (storedEvents.length + addedItems.length === 0) {
    throw new ValidationError('itemIds', 'These items are already marked lost, stolen or sold');
  }

  return mergeChangeSets([
    ...storedEvents.map(({ id, itemId, ...storedFields }) =>
      saveEvent(context, { id, itemId, fields: { ...storedFields, ...fields } }),
    ),
    ...addedItems.map((item) =>
      saveEvent(context, { id: context.createId(), itemId: item.id, fields }),
    ),
  ]);
}

/** Returns the items whose status `saveLoss` changes to lost. */
export function getItemsToMark(
  records: Records,
  itemIds: readonly string[],
  lossEventId?: string,
): Item[] {
  const recordedItemIds = new Set(getLossEvents(records, lossEventId).map(({ itemId }) => itemId));
  return [...new Set(itemIds)]
    .map((itemId) => getRequiredRecord(records.items, itemId))
    .filter((item) => item.status === 'owned' && !recordedItemIds.has(item.id));
}

/** Returns the message for the user if the history of one of the items contradicts `date`. */
export function getLossDateConflict(
  records: Records,
  { itemIds, date }: Pick<Loss, 'itemIds' | 'date'>,
  lossEventId?: string,
): string | undefined {
  const hasEvent = (item: Item, isMatch: (event: ProvenanceEvent) => boolean): boolean =>
    records.events.getByParent(item.id).some(isMatch);

  for (const itemId of itemIds) {
    const item = getRequiredRecord(records.items, itemId);
    if (item.acquiredOn && isWhollyBefore(date, item.acquiredOn)) {
      return `This date is before you acquired “${item.title}”`;
    }
    if (hasEvent(item, (event) => event.type === 'sold' && isWhollyBefore(event.date, date))) {
      return `This date is after you sold “${item.title}”`;
    }
  }
  // A new loss dated before a recovery would count as recovered, and the item would stay owned.
  const recoveredItem = getItemsToMark(records, itemIds, lossEventId).find((item) =>
    hasEvent(item, (event) => event.type === 'recovered' && isWhollyBefore(date, event.date)),
  );
  return recoveredItem && `This date is before “${recoveredItem.title}” was recovered`;
}

/** Returns the declared value that was current on `date`. */
export function getValueOnDate(
  records: Records,
  itemId: string,
  date: CalendarDate,
): ValueEntry | undefined {
  const entries = records.values.getByParent(itemId);
  return getCurrentValue(entries.filter((entry) => !isWhollyBefore(date, entry.date)));
}

/** Totals the items' declared values as of `date`. */
export function getLossTotals(
  records: Records,
  { itemIds, date }: Pick<Loss, 'itemIds' | 'date'>,
): Pick<Totals, 'amounts' | 'noValueCount'> {
  const values = itemIds.flatMap((itemId) => getValueOnDate(records, itemId, date) ?? []);
  return {
    amounts: sumByCurrency(values, records.settings.defaultCurrency),
    noValueCount: itemIds.length - values.length,
  };
}

function getLossEvents(records: Records, lossEventId: string | undefined): ProvenanceEvent[] {
  const lossEvent = records.events.getById(lossEventId);
  if (lossEvent?.type !== 'lost') return [];
  return records.events.getAll().filter((event) => isSameLoss(event, lossEvent));
}

function isSameLoss(event: ProvenanceEvent, lossEvent: ProvenanceEvent): boolean {
  return (
    event.type === 'lost' &&
    event.date === lossEvent.date &&
    event.notes === lossEvent.notes &&
    event.reference === lossEvent.reference
  );
}
