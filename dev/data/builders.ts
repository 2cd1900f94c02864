// Builds valid records from a few fields, for tests, sample data and benchmarks.

import { createPhotoPath } from '../../core/photos/photoPaths';
import type {
  BaseRecord,
  Collection,
  Item,
  Photo,
  ProvenanceEvent,
  Reminder,
  ValueEntry,
} from '../../core/records/types';
import { createSequentialId } from '../fakes/fakeSystem';

/** The default parents, so that records built without ids refer to each other. */
export const DEFAULT_COLLECTION_ID = '00000000-0000-4000-9000-000000000001';
export const DEFAULT_ITEM_ID = '00000000-0000-4000-9000-000000000002';

const TIMESTAMP = '2026-12-20T12:00:00.000Z';

function buildBaseRecord(): BaseRecord {
  return { id: createSequentialId(), createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
}

/** Without an `id`, it is the parent of items built without a `collectionId`. */
export function buildCollection(fields: Partial<Collection> = {}): Collection {
  return {
    ...buildBaseRecord(),
    id: DEFAULT_COLLECTION_ID,
    name: 'Watches',
    coverPhotoId: null,
    sortOrder: 0,
    policyNumber: null,
    ...fields,
  };
}

export function buildItem(fields: Partial<Item> = {}): Item {
  return {
    ...buildBaseRecord(),
    collectionId: DEFAULT_COLLECTION_ID,
    title: 'Field chronograph',
    category: 'watch',
    maker: null,
    model: null,
    serialNumber: null,
    description: null,
    conditionGrade: null,
    conditionNotes: null,
    acquiredOn: null,
    acquiredFrom: null,
    acquisitionPriceCents: null,
    acquisitionCurrency: null,
    customFields: [],
    status: 'owned',
    acquiredEventId: null,
    ...fields,
  };
}

export function buildPhoto(fields: Partial<Photo> = {}): Photo {
  return {
    ...buildBaseRecord(),
    itemId: DEFAULT_ITEM_ID,
    eventId: null,
    kind: 'item',
    filePath: createPhotoPath(createSequentialId()),
    width: 1200,
    height: 900,
    order: 0,
    isCover: false,
    takenAt: null,
    ...fields,
  };
}

export function buildEvent(fields: Partial<ProvenanceEvent> = {}): ProvenanceEvent {
  return {
    ...buildBaseRecord(),
    itemId: DEFAULT_ITEM_ID,
    type: 'serviced',
    date: '2024-05-18',
    title: null,
    counterparty: null,
    location: null,
    notes: null,
    amountCents: null,
    currency: null,
    reference: null,
    ...fields,
  };
}

export function buildValueEntry(fields: Partial<ValueEntry> = {}): ValueEntry {
  return {
    ...buildBaseRecord(),
    itemId: DEFAULT_ITEM_ID,
    amountCents: 100_000,
    currency: 'USD',
    date: '2026-06-01',
    source: 'owner_estimate',
    note: null,
    eventId: null,
    ...fields,
  };
}

export function buildReminder(fields: Partial<Reminder> = {}): Reminder {
  const dueAt = fields.dueAt ?? '2027-02-01T09:00:00';
  return {
    ...buildBaseRecord(),
    type: 'insurance_renewal',
    title: 'Renew valuables policy',
    dueAt,
    repeat: 'none',
    repeatMonths: null,
    collectionId: null,
    itemId: null,
    status: 'pending',
    recurrenceStartDate: dueAt.slice(0, 10),
    snoozedUntil: null,
    ...fields,
  };
}
