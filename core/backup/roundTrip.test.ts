import fc from 'fast-check';

import { CATEGORIES, EVENT_TYPES } from '../../constants/enums';
import {
  MAX_AMOUNT_CENTS,
  MAX_CUSTOM_FIELD_COUNT,
  MAX_LINE_LENGTH,
  MAX_NOTES_LENGTH,
} from '../../constants/limits';
import { buildLinkedDataset } from '../../dev/data/buildLinkedDataset';
import {
  buildCollection,
  buildEvent,
  buildItem,
  buildPhoto,
  buildReminder,
  buildValueEntry,
} from '../../dev/data/builders';
import { exportDataset, exportFiles, importFiles, readFiles } from '../../dev/testing/backupFiles';
import { createTestCore, createTestServices } from '../../dev/testing/createTestCore';
import { readStoredState } from '../../dev/testing/storageState';
import { deriveStatus } from '../records/status';
import type { Item } from '../records/types';
import { MAX_RECORD_COUNT } from '../storage/recordLimit';
import { createDataset } from '../storage/records';
import {
  MAX_PART_BYTE_COUNT,
  MAX_PART_COUNT,
  MAX_PHOTO_BYTE_COUNT,
  MAX_RECORD_BYTE_COUNT,
} from './limits';

const text = fc
  .string({ unit: 'binary', maxLength: 30 })
  .map((value) => value.trim())
  .filter((value) => value !== '');
const amountCents = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });
const date = fc.constantFrom('1000', '1962-07', '2024-02-29');

const itemArbitrary = fc.record({
  fields: fc.record({
    title: text,
    category: fc.constantFrom(...CATEGORIES),
    description: fc.option(text),
    acquisitionPriceCents: fc.option(amountCents),
    customFields: fc.array(fc.record({ label: text, value: text, showInReports: fc.boolean() })),
  }),
  events: fc.array(fc.record({ type: fc.constantFrom(...EVENT_TYPES), date, notes: text })),
  values: fc.array(fc.record({ amountCents, date })),
  reminders: fc.array(fc.record({ title: text }), { maxLength: 2 }),
  photoContents: fc.array(fc.uint8Array({ minLength: 1, maxLength: 900, size: 'max' }), {
    maxLength: 3,
  }),
});

type ItemSample = typeof itemArbitrary extends fc.Arbitrary<infer Sample> ? Sample : never;

function createSourceServices(samples: ItemSample[]) {
  const dataset = { ...createDataset(() => []), collections: [buildCollection()] };
  for (const sample of samples) {
    const item = buildItem(sample.fields);
    const itemId = item.id;
    const events = sample.events.map((fields) => buildEvent({ ...fields, itemId }));
    dataset.items.push({ ...item, status: deriveStatus(events) });
    dataset.events.push(...events);
    dataset.values.push(...sample.values.map((fields) => buildValueEntry({ ...fields, itemId })));
    dataset.reminders.push(
      ...sample.reminders.map((fields) => buildReminder({ ...fields, itemId })),
    );
    dataset.photos.push(
      ...sample.photoContents.map((_, order) =>
        buildPhoto({ itemId, order, isCover: order === 0 }),
      ),
    );
  }
  const services = createTestServices({ dataset });
  samples
    .flatMap(({ photoContents }) => photoContents)
    .forEach((bytes, index) => services.files.writeBytes(dataset.photos[index].filePath, bytes));
  return services;
}

test('round-trips every stored field', async () => {
  const source = createTestServices({ dataset: buildLinkedDataset() });
  const target = await createTestCore();

  await importFiles(target, await exportFiles(source), 'replace');

  expect(readStoredState(target.services)).toEqual(readStoredState(source));
});

async function roundTripItem(item: Item) {
  const files = await exportDataset({ collections: [buildCollection()], items: [item] });
  const { dataset } = await readFiles(createTestServices(), files);
  return dataset.items[0];
}

test.each([
  ['control characters', 'a\u0000\u001f\r\nb'],
  ['an unpaired surrogate', 'a\ud83db'],
  ['a zero-width no-break space', 'a\ufeffb'],
])('round-trips text with %s', async (_, description) => {
  const item = buildItem({ description });

  expect(await roundTripItem(item)).toEqual(item);
});

test('round-trips an item with the most and the longest custom fields', async () => {
  const customField = {
    label: '💎'.repeat(MAX_LINE_LENGTH),
    value: '💎'.repeat(MAX_NOTES_LENGTH),
    showInReports: true,
  };
  const item = buildItem({ customFields: Array(MAX_CUSTOM_FIELD_COUNT).fill(customField) });

  expect(await roundTripItem(item)).toEqual(item);
});

test('round-trips a photo of the largest size', async () => {
  const photo = buildPhoto();
  const item = buildItem({ id: photo.itemId });
  const source = createTestServices({
    dataset: { collections: [buildCollection()], items: [item], photos: [photo] },
  });
  source.files.writeBytes(photo.filePath, new Uint8Array(MAX_PHOTO_BYTE_COUNT));

  const { dataset } = await readFiles(createTestServices(), await exportFiles(source));

  expect(dataset.photos).toHaveLength(1);
});

test('accepts as many parts as the largest possible export has', () => {
  const photosPerPart = Math.floor(MAX_PART_BYTE_COUNT / MAX_RECORD_BYTE_COUNT);

  expect(MAX_RECORD_COUNT / photosPerPart).toBeLessThan(MAX_PART_COUNT);
});

test('round-trips random data sets at any part size, with the parts in reverse order', async () => {
  const partSizeArbitrary = fc.integer({ min: 1000, max: 30_000 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(itemArbitrary, { maxLength: 4 }),
      partSizeArbitrary,
      async (samples, maxPartByteCount) => {
        const source = createSourceServices(samples);
        const target = await createTestCore();
        const files = await exportFiles(source, { maxPartByteCount });

        await importFiles(target, files.reverse(), 'replace');

        expect(readStoredState(target.services)).toEqual(readStoredState(source));
      },
    ),
    { numRuns: 50 },
  );
});
