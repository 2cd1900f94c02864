// Generates a seeded data set of any size, for benchmarks and the `large` preview.

import { CATEGORIES, CONDITION_GRADES, VALUE_SOURCES } from '../../constants/enums';
import { createPhotoPath } from '../../core/photos/photoPaths';
import type { Dataset } from '../../core/storage/records';
import { buildCollection, buildEvent, buildItem, buildPhoto, buildValueEntry } from './builders';

const ADJECTIVES = ['Gold', 'Silver', 'Émail', 'Art Déco', 'Antique', 'Signed', 'Early', 'Zürich'];
const NOUNS = ['chronograph', 'brooch', 'etching', 'sovereign', 'rookie card', 'violin', 'medal'];
const MAKERS = ['Atelier Nord', 'Northern Mint', 'Müller & Söhne', 'Studio Kyōto', 'Harbor Works'];
const SOURCES = ['Estate auction, Boston', 'Dealer, Genève', 'Coin fair, München', 'Inherited'];
const CURRENCIES = ['USD', 'USD', 'USD', 'EUR', 'GBP', 'CHF'];
const LATER_EVENT_TYPES = ['serviced', 'exhibited', 'appraised'] as const;
const PHOTOS_PER_ITEM = 4;

export type Random = () => number;

/** Returns a Park–Miller generator of numbers from 0 to 1. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Returns one collection of `itemCount` items, each with 4 photos, 4 events and 3 values. */
export function generateDataset(itemCount: number, seed = 1): Dataset {
  const random = createRandom(seed);
  const pickInteger = (limit: number): number => Math.floor(random() * limit);
  const pickEntry = <Entry>(entries: readonly Entry[]): Entry =>
    entries[pickInteger(entries.length)] as Entry;
  const createHex = (): string => pickInteger(0x10000).toString(16).padStart(4, '0');
  const createId = (): string => 'xx-x-x-x-xxx'.replace(/x/g, createHex);
  const createDate = (year: number): string =>
    `${year}-0${1 + pickInteger(9)}-${10 + pickInteger(19)}`;

  const collection = buildCollection({ id: createId(), name: 'Estate' });
  const dataset: Dataset = {
    collections: [collection],
    items: [],
    events: [],
    values: [],
    reminders: [],
    photos: [],
  };

  for (let index = 0; index < itemCount; index += 1) {
    const itemId = createId();
    const year = 1990 + pickInteger(30);
    const currency = pickEntry(CURRENCIES);
    const acquiredEvent = buildEvent({
      id: createId(),
      itemId,
      type: 'acquired',
      date: createDate(year),
      counterparty: pickEntry(SOURCES),
    });
    dataset.events.push(acquiredEvent);
    dataset.items.push(
      buildItem({
        id: itemId,
        collectionId: collection.id,
        title: `${pickEntry(ADJECTIVES)} ${pickEntry(NOUNS)} ${1 + pickInteger(9999)}`,
        category: pickEntry(CATEGORIES),
        maker: pickEntry(MAKERS),
        model: `Type ${1 + pickInteger(40)}`,
        serialNumber: `${createHex()}-${pickInteger(1_000_000)}`.toUpperCase(),
        description: `${pickEntry(ADJECTIVES)} example with its original case and papers.`,
        conditionGrade: pickEntry(CONDITION_GRADES),
        acquiredOn: acquiredEvent.date,
        acquiredFrom: acquiredEvent.counterparty,
        acquiredEventId: acquiredEvent.id,
        acquisitionPriceCents: pickInteger(9000) * 100,
        acquisitionCurrency: currency,
      }),
    );
    LATER_EVENT_TYPES.forEach((type, offset) => {
      const date = createDate(year + 1 + offset);
      const amountCents = pickInteger(12_000) * 100;
      const source = pickEntry(VALUE_SOURCES);
      dataset.events.push(
        buildEvent({ id: createId(), itemId, type, date, counterparty: pickEntry(MAKERS) }),
      );
      dataset.values.push(
        buildValueEntry({ id: createId(), itemId, amountCents, currency, date, source }),
      );
    });
    for (let order = 0; order < PHOTOS_PER_ITEM; order += 1) {
      const filePath = createPhotoPath(createId());
      dataset.photos.push(
        buildPhoto({ id: createId(), itemId, filePath, order, isCover: order === 0 }),
      );
    }
  }
  return dataset;
}
