// Builds a small data set that uses every table, every reference and every optional field.

import type { Dataset } from '../../core/storage/records';
import {
  buildCollection,
  buildEvent,
  buildItem,
  buildPhoto,
  buildReminder,
  buildValueEntry,
  DEFAULT_COLLECTION_ID,
  DEFAULT_ITEM_ID,
} from './builders';

/** Returns an owned watch with two photos and a sold brooch with one. */
export function buildLinkedDataset(): Dataset {
  const acquisition = buildEvent({ type: 'acquired', date: '2019-03', counterparty: 'Dealer' });
  const appraisal = buildEvent({
    type: 'appraised',
    location: 'Genève',
    notes: 'Line 1\n"Line 2"',
  });
  const watchCover = buildPhoto({ isCover: true, takenAt: '2026-01-02T03:04:05.000Z' });
  const watch = buildItem({
    id: DEFAULT_ITEM_ID,
    maker: 'Atelier Nord',
    model: 'Type 20',
    serialNumber: '0084-12',
    description: 'Steel case, 懐中時計 ⌚',
    conditionGrade: 'very_good',
    conditionNotes: 'Light wear',
    acquiredOn: acquisition.date,
    acquiredFrom: acquisition.counterparty,
    acquiredEventId: acquisition.id,
    acquisitionPriceCents: 26_550,
    acquisitionCurrency: 'EUR',
    customFields: [{ label: 'Storage location', value: 'Safe', showInReports: false }],
  });
  const brooch = buildItem({ title: 'Émail brooch', category: 'jewelry', status: 'sold' });

  return {
    collections: [buildCollection({ policyNumber: 'P-4471', coverPhotoId: watchCover.id })],
    items: [watch, brooch],
    events: [
      acquisition,
      appraisal,
      buildEvent({ type: 'other', date: '1962', title: 'Earlier owner' }),
      buildEvent({ type: 'lost', date: '2025-01-05', reference: 'CR-118' }),
      buildEvent({ type: 'recovered', date: '2025-02-01' }),
      buildEvent({ itemId: brooch.id, type: 'sold', amountCents: 90_001, currency: 'GBP' }),
    ],
    values: [buildValueEntry({ source: 'appraisal', eventId: appraisal.id, note: 'Written' })],
    reminders: [
      buildReminder({
        collectionId: DEFAULT_COLLECTION_ID,
        repeat: 'every_n_months',
        repeatMonths: 6,
        status: 'snoozed',
        snoozedUntil: '2027-02-08',
        recurrenceStartDate: '2026-08-01',
      }),
      buildReminder({ type: 'custom', title: 'Service', itemId: watch.id }),
    ],
    photos: [
      watchCover,
      buildPhoto({ kind: 'document', eventId: appraisal.id }),
      buildPhoto({ itemId: brooch.id, isCover: true }),
    ],
  };
}
