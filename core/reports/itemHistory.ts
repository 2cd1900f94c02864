// Collects what the provenance PDF prints about an item, and removes what a buyer must not see.

import { EARLIER_OWNER_TITLE } from '../../constants/labels';
import { isShownInReportsByDefault } from '../records/customFields';
import { getEventDocuments, getItemPhotos } from '../records/photos';
import type { Item, Photo, ProvenanceEvent, ValueEntry } from '../records/types';
import { getRequiredRecord } from '../records/validation';
import { compareChronologically } from '../records/values';
import type { Records } from '../storage/records';
import { getPhotosFromCover } from './itemFacts';

export interface DocumentedEvent {
  event: ProvenanceEvent;
  documents: Photo[];
}

export interface ItemHistory {
  item: Item;
  /** Oldest first. */
  timeline: DocumentedEvent[];
  /** Oldest first. */
  values: ValueEntry[];
  /** The cover first. */
  photos: Photo[];
  conditionPhotos: Photo[];
  receipts: Photo[];
  /** Documents that belong to no event, which only an import creates. */
  otherDocuments: Photo[];
}

export function getItemHistory(records: Records, itemId: string): ItemHistory {
  const events = [...records.events.getByParent(itemId)].sort(compareChronologically);
  return {
    item: getRequiredRecord(records.items, itemId),
    timeline: events.map((event) => ({ event, documents: getEventDocuments(records, event) })),
    values: [...records.values.getByParent(itemId)].sort(compareChronologically),
    photos: getPhotosFromCover(records, itemId),
    conditionPhotos: getItemPhotos(records, itemId, 'condition'),
    receipts: getItemPhotos(records, itemId, 'receipt'),
    otherDocuments: getItemPhotos(records, itemId, 'document'),
  };
}

/**
 * Removes prices, values, names, notes and documents, and free text that could contain them. No
 * record is spread, so a new field does not compile until it is classified here.
 */
export function redactForBuyer(history: ItemHistory): ItemHistory {
  return {
    item: redactItem(history.item),
    timeline: history.timeline.map(({ event }) => ({ event: redactEvent(event), documents: [] })),
    values: [],
    photos: history.photos,
    conditionPhotos: history.conditionPhotos,
    receipts: [],
    otherDocuments: [],
  };
}

function redactItem(item: Item): Item {
  return {
    id: item.id,
    createdAt: item.createdAt,
    updatedAt: item.updatedAt,
    collectionId: item.collectionId,
    acquiredEventId: item.acquiredEventId,
    status: item.status,
    title: item.title,
    category: item.category,
    maker: item.maker,
    model: item.model,
    serialNumber: item.serialNumber,
    conditionGrade: item.conditionGrade,
    acquiredOn: item.acquiredOn,
    // A field that the owner shows to an insurer may be a storage location or an insured sum.
    customFields: item.customFields.filter(({ label }) => isShownInReportsByDefault(label)),
    description: null,
    conditionNotes: null,
    acquiredFrom: null,
    acquisitionPriceCents: null,
    acquisitionCurrency: null,
  };
}

function redactEvent(event: ProvenanceEvent): ProvenanceEvent {
  return {
    id: event.id,
    createdAt: event.createdAt,
    updatedAt: event.updatedAt,
    itemId: event.itemId,
    type: event.type,
    date: event.date,
    title: event.title === EARLIER_OWNER_TITLE ? event.title : null,
    // An exhibition is public. Any other location may be a home address or a dealer's name.
    location: event.type === 'exhibited' ? event.location : null,
    counterparty: null,
    notes: null,
    amountCents: null,
    currency: null,
    reference: null,
  };
}
