// Operations on provenance events.

import type { ItemStatus } from '../../constants/enums';
import { EVENT_LABELS } from '../../constants/labels';
import { isWhollyBefore } from '../../utils/calendarDates';
import type { Money } from '../../utils/formatter';
import { type ChangeSet, mergeChangeSets } from '../storage/changeSet';
import type { Records } from '../storage/records';
import { getTimestamps, type OperationContext, updateRecord } from './operation';
import { getEventDocuments, type PhotoInput, replacePhotos } from './photos';
import { type EventFields, eventFieldsSchema } from './schemas';
import { deriveStatus, getOpenLossEvent } from './status';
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

/** What deleting an event changes besides the timeline. */
export interface DeletionEffects {
  /** Null if the item's status stays the same. */
  newStatus: ItemStatus | null;
  clearsAcquisitionDate: boolean;
  documentCount: number;
  linkedValue: ValueEntry | undefined;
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
  return getLinkedValues(records, event)[0];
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
  if (event.date !== storedEvent?.date || event.type !== storedEvent.type) {
    assertRecoveryOrder(event, storedEvent, getOtherEvents(records, item.id, event.id));
  }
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
  options: { keepsValue: boolean },
): ChangeSet {
  const event = getRequiredRecord(context.records.events, eventId);
  const item = getRequiredRecord(context.records.items, event.itemId);
  return mergeChangeSets([
    deleteEventRecords(context, event, options),
    synchronizeItem(context, item, eventId, undefined),
  ]);
}

/** Like `deleteEvent`, for a caller that updates the item itself. */
export function deleteEventRecords(
  context: OperationContext,
  event: ProvenanceEvent,
  { keepsValue }: { keepsValue: boolean },
): ChangeSet {
  const valueChanges = getLinkedValues(context.records, event).map((entry) =>
    keepsValue ? unlinkValue(entry, context.now) : deleteValue(entry.id),
  );
  return mergeChangeSets([
    { deletes: { events: [event.id] } },
    replacePhotos(context, { itemId: event.itemId, eventId: event.id, kind: 'document' }, []),
    ...valueChanges,
  ]);
}

export function getDeletionEffects(records: Records, event: ProvenanceEvent): DeletionEffects {
  const item = getRequiredRecord(records.items, event.itemId);
  const status = deriveStatus(getOtherEvents(records, item.id, event.id));
  return {
    newStatus: status === item.status ? null : status,
    clearsAcquisitionDate: item.acquiredEventId === event.id,
    documentCount: getEventDocuments(records, event).length,
    linkedValue: getLinkedValue(records, event),
  };
}

/** An import can link several values to one event. */
function getLinkedValues(records: Records, event: ProvenanceEvent): ValueEntry[] {
  return records.values.getByParent(event.itemId).filter((entry) => entry.eventId === event.id);
}

function getOtherEvents(records: Records, itemId: string, eventId: string): ProvenanceEvent[] {
  return records.events.getByParent(itemId).filter(({ id }) => id !== eventId);
}

/** Refuses a recovery dated before its loss, whichever of the two `event` is. */
function assertRecoveryOrder(
  event: ProvenanceEvent,
  storedEvent: ProvenanceEvent | undefined,
  otherEvents: readonly ProvenanceEvent[],
): void {
  const recoveries = otherEvents.filter(({ type }) => type === 'recovered');
  const isOpenLoss = (loss: ProvenanceEvent): boolean =>
    getOpenLossEvent([loss, ...recoveries]) !== undefined;

  if (event.type === 'recovered') {
    const losses = otherEvents.filter(({ type }) => type === 'lost');
    const candidates = losses.some(isOpenLoss) ? losses.filter(isOpenLoss) : losses;
    if (candidates.length > 0 && candidates.every(({ date }) => isWhollyBefore(event.date, date))) {
      throw new ValidationError('date', 'This recovery is dated before the loss');
    }
  }
  if (storedEvent?.type === 'lost' && !isOpenLoss(storedEvent) && isOpenLoss(event)) {
    throw new ValidationError('date', 'This loss is dated after its recovery');
  }
}

/** Updates the item's status and acquisition after `eventId` became `event`, or was deleted. */
function synchronizeItem(
  { records, now }: OperationContext,
  item: Item,
  eventId: string,
  event: ProvenanceEvent | undefined,
): ChangeSet {
  const otherEvents = getOtherEvents(records, item.id, eventId);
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
  if (event.type !== 'appraised') {
    const wasAppraised = context.records.events.getById(event.id)?.type === 'appraised';
    return linkedValue && wasAppraised ? unlinkValue(linkedValue, context.now) : {};
  }

  const money = appraisedValue === undefined ? linkedValue : appraisedValue;
  if (!money) return linkedValue ? deleteValue(linkedValue.id) : {};

  const entry = createValueEntry(context, {
    id: linkedValue?.id ?? context.createId(),
    itemId: event.itemId,
    fields: {
      amountCents: money.amountCents,
      currency: money.currency,
      date: event.date,
      source: linkedValue?.source ?? 'appraisal',
      note: linkedValue?.note,
    },
  });
  return { upserts: { values: [{ ...entry, eventId: event.id }] } };
}

function unlinkValue(entry: ValueEntry, now: Date): ChangeSet {
  return { upserts: { values: [updateRecord(entry, { eventId: null }, now)] } };
}
