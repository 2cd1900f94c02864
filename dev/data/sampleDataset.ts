// Expands the sample collections into records.

import dayjs from 'dayjs';

import type { PhotoKind } from '../../constants/enums';
import type { PhotoOwner } from '../../core/records/photos';
import { eventFieldsSchema, itemFieldsSchema } from '../../core/records/schemas';
import { deriveStatus } from '../../core/records/status';
import type { Item, Reminder } from '../../core/records/types';
import type { Dataset } from '../../core/storage/records';
import type { FilePath } from '../../services/files';
import { createSequentialId } from '../fakes/fakeSystem';
import {
  buildCollection,
  buildEvent,
  buildItem,
  buildPhoto,
  buildReminder,
  buildValueEntry,
} from './builders';
import { SAMPLE_COLLECTIONS } from './sampleCollections';
import type { Picture } from './samplePictures';
import type { SampleEvent, SampleItem } from './sampleTypes';

export interface IllustratedDataset {
  dataset: Dataset;
  /** The content to write at each `filePath` of `dataset.photos`. */
  pictureByPath: Map<FilePath, Picture>;
}

/** Reminders are due relative to `now`. Every photo has its own file. */
export function createSampleDataset(now: Date): IllustratedDataset {
  const dataset: Dataset = {
    collections: [],
    items: [],
    events: [],
    values: [],
    reminders: [],
    photos: [],
  };
  const sample: IllustratedDataset = { dataset, pictureByPath: new Map() };

  SAMPLE_COLLECTIONS.forEach(({ items, ...fields }, sortOrder) => {
    const collection = buildCollection({ id: createSequentialId(), sortOrder, ...fields });
    dataset.collections.push(collection);
    for (const sampleItem of items) addItem(sample, collection.id, sampleItem);
  });
  dataset.reminders = createReminders(dataset, now);
  return sample;
}

function addItem(sample: IllustratedDataset, collectionId: string, sampleItem: SampleItem): void {
  const { currency, pictures = {}, events = [], values = [] } = sampleItem;
  const item = buildItem({ collectionId, ...itemFieldsSchema.parse(sampleItem) });
  const itemId = item.id;
  sample.dataset.items.push(item);

  addAcquisition(sample.dataset, item, currency);
  for (const event of events) addEvent(sample, itemId, currency, event);
  for (const value of values)
    sample.dataset.values.push(buildValueEntry({ itemId, currency, ...value }));
  for (const [kind, kindPictures] of Object.entries(pictures)) {
    addPhotos(sample, { itemId, eventId: null, kind: kind as PhotoKind }, kindPictures);
  }
  item.status = deriveStatus(sample.dataset.events.filter((event) => event.itemId === itemId));
}

function addAcquisition(dataset: Dataset, item: Item, currency: string): void {
  const { id: itemId, acquiredOn: date, acquiredFrom, acquisitionPriceCents: amountCents } = item;
  if (date === null) return;
  const event = buildEvent({ itemId, type: 'acquired', date, counterparty: acquiredFrom });
  item.acquiredEventId = event.id;
  dataset.events.push(event);

  if (amountCents === null) return;
  item.acquisitionCurrency = currency;
  dataset.values.push(
    buildValueEntry({ itemId, amountCents, currency, date, source: 'purchase_price' }),
  );
}

function addEvent(
  sample: IllustratedDataset,
  itemId: string,
  currency: string,
  sampleEvent: SampleEvent,
): void {
  const { documents = [], appraisedCents: amountCents, date } = sampleEvent;
  const event = buildEvent({ itemId, ...eventFieldsSchema.parse(sampleEvent) });
  const eventId = event.id;
  sample.dataset.events.push(event);
  addPhotos(sample, { itemId, eventId, kind: 'document' }, documents);

  if (amountCents === undefined) return;
  sample.dataset.values.push(
    buildValueEntry({ itemId, eventId, amountCents, currency, date, source: 'appraisal' }),
  );
}

function addPhotos(sample: IllustratedDataset, owner: PhotoOwner, pictures: Picture[]): void {
  pictures.forEach((picture, order) => {
    const { width, height } = picture;
    const isCover = owner.kind === 'item' && order === 0;
    const photo = buildPhoto({ ...owner, width, height, order, isCover });
    sample.dataset.photos.push(photo);
    sample.pictureByPath.set(photo.filePath, picture);
  });
}

function createReminders({ collections, items }: Dataset, now: Date): Reminder[] {
  const getDueAt = (dayCount: number): string =>
    dayjs(now).add(dayCount, 'day').format('YYYY-MM-DD[T09:00:00]');
  const getItemId = (title: string): string | undefined =>
    items.find((item) => item.title === title)?.id;

  return [
    buildReminder({
      type: 'appraisal_refresh',
      title: 'Have the ring appraised again',
      dueAt: getDueAt(-6),
      repeat: 'every_n_months',
      repeatMonths: 36,
      itemId: getItemId('Sapphire halo ring'),
    }),
    buildReminder({
      type: 'insurance_renewal',
      title: 'Renew valuables policy',
      dueAt: getDueAt(12),
      repeat: 'yearly',
      collectionId: collections[0]?.id,
    }),
    buildReminder({
      type: 'custom',
      title: 'Service the chronograph',
      dueAt: getDueAt(75),
      itemId: getItemId('Field chronograph'),
    }),
    buildReminder({
      type: 'custom',
      title: 'Restring the pearls',
      dueAt: getDueAt(190),
      itemId: getItemId('Pearl necklace'),
    }),
  ];
}
