// Operations on provenance events.

import { EVENT_LABELS } from '../../constants/labels';
import { isWhollyBefore } from '../../utils/calendarDates';
import type { Money } from '../../utils/formatter';
import { type ChangeSet, mergeChangeSets } from '../storage/changeSet';
import type { Records } from '../storage/records';
import { getTimestamps, type OperationContext, updateRecord } from './operation';
import { type PhotoInput, replacePhotos } from './photos';
import { type EventFields, eventFieldsSchema } from './schemas';
import { deriveStatus } from './status';
import type { Item, ProvenanceEvent, ValueEntry } from './types';
import { assertNotFuture, getRequiredRecord, parseFields, ValidationError } from './validation';
import { createValueEntry, deleteValue } from './values';

export interface EventInput {
  /** The id of the stored event to edit, or a fresh id. */
  id: string;
  itemId: string;
  fields: EventFields;
  /** The complete, ordered documents. If absent, they stay unchanged. */
  documents?: readonly PhotoInput[];
  /** The value of an `appraised` event. Null deletes it. If absent, its amount stays unchanged. */
  appraisedValue?: Money | null;
}

/** A sale before the acquisition describes an earlier owner, not the end of this ownership. */
export class SaleBeforeAcquisitionError extends ValidationError {
  constructor() {
    super('date', 'This sale is dated before you acquired the item');
  }
}

export function getEventTitle(event: ProvenanceEvent): string {
  return event.title ?? EVENT_LABELS[event.type];
}

/** Returns the declared value that follows `event`, if it has one. */
export function getLinkedValue(records: Records, event: ProvenanceEvent): ValueEntry | undefined {
  return records.values.getByParent(event.itemId).find((entry) => entry.eventId === event.id);
}

export function saveEvent(context: OperationContext, input: EventInput): ChangeSet {
  const { records, now } = context;
  const item = getRequiredRecord(records.items, input.itemId);
  const storedEvent = records.events.getById(input.id);
  const fields = parseFields(eventFieldsSchema, input.fields);
  assertNotFuture('date', fields.date, storedEvent?.date, now);
  if (fields.type === 'sold' && item.acquiredOn && isWhollyBefore(fields.date, item.acquiredOn)) {
    throw new SaleBeforeAcquisitionError();
  }

  const event = { id: input.id, itemId: item.id, ...fields, ...getTimestamps(now, storedEvent) };
  const documentOwner = { itemId: item.id, eventId: event.id, kind: 'document' } as const;
  return mergeChangeSets([
    { upserts: { events: [event] } },
    synchronizeItem(context, item, event.id, event),
    synchronizeLinkedValue(context, event, input.appraisedValue),
    input.documents ? replacePhotos(context, documentOwner, input.documents) : {},
  ]);
}

/** Deletes the event and its documents. `keepsValue` decides about its linked declared value. */
export function deleteEvent(
  context: OperationContext,
  eventId: string,
  { keepsValue }: { keepsValue: boolean },
): ChangeSet {
  const { records, now } = context;
  const event = getRequiredRecord(records.events, eventId);
  const item = getRequiredRecord(records.items, event.itemId);
  const linkedValue = getLinkedValue(records, event);

  let valueChanges: ChangeSet = {};
  if (linkedValue) {
    valueChanges = keepsValue ? unlinkValue(linkedValue, now) : deleteValue(linkedValue.id);
  }
  return mergeChangeSets([
    { deletes: { events: [eventId] } },
    synchronizeItem(context, item, eventId, undefined),
    replacePhotos(context, { itemId: item.id, eventId, kind: 'document' }, []),
    valueChanges,
  ]);
}

/** Updates the item's status and acquisition after `eventId` became `event`, or was deleted. */
function synchronizeItem(
  { records, now }: OperationContext,
  item: Item,
  eventId: string,
  event: ProvenanceEvent | undefined,
): ChangeSet {
  const otherEvents = records.events.getByParent(item.id).filter(({ id }) => id !== eventId);
  const status = deriveStatus(event ? [...otherEvents, event] : otherEvents);
  const isMirroredEvent = item.acquiredEventId === eventId;

  let acquisition: Partial<Item> | undefined;
  if (event?.type === 'acquired' && (isMirroredEvent || item.acquiredEventId === null)) {
    // A first acquired event without a counterparty keeps the source that the item already has.
    const acquiredFrom = event.counterparty ?? (isMirroredEvent ? null : item.acquiredFrom);
    acquisition = { acquiredEventId: eventId, acquiredOn: event.date, acquiredFrom };
  } else if (isMirroredEvent) {
    acquisition = { acquiredEventId: null, acquiredOn: null };
  }

  if (!acquisition && status === item.status) return {};
  return { upserts: { items: [updateRecord(item, { ...acquisition, status }, now)] } };
}

function synchronizeLinkedValue(
  context: OperationContext,
  event: ProvenanceEvent,
  appraisedValue: Money | null | undefined,
): ChangeSet {
  const linkedValue = getLinkedValue(context.records, event);
  if (event.type !== 'appraised') return linkedValue ? unlinkValue(linkedValue, context.now) : {};

  const money = appraisedValue === undefined ? linkedValue : appraisedValue;
  if (!money) return linkedValue ? deleteValue(linkedValue.id) : {};

  const entry = createValueEntry(context, {
    id: linkedValue?.id ?? context.createId(),
    itemId: event.itemId,
    fields: {
      amountCents: money.amountCents,
      currency: money.currency,
      date: event.date,
      source: 'appraisal',
      note: linkedValue?.note,
    },
  });
  return { upserts: { values: [{ ...entry, eventId: event.id }] } };
}

function unlinkValue(entry: ValueEntry, now: Date): ChangeSet {
  return { upserts: { values: [updateRecord(entry, { eventId: null }, now)] } };
}
