import fc from 'fast-check';

import { buildCollection, buildPhoto, DEFAULT_ITEM_ID } from '../../dev/data/builders';
import { createTestCore } from '../../dev/testing/createTestCore';
import { buildItemDataset } from '../../dev/testing/editorFixtures';
import type { AppCore } from '../appCore';
import { getEventDocuments, getItemPhotos, type PhotoInput, replacePhotos } from './photos';

const PHOTO_A = buildPhoto({ order: 0, isCover: true });
const PHOTO_B = buildPhoto({ order: 1 });

function commitPhotos(core: AppCore, photos: PhotoInput[], kind: 'item' | 'receipt' = 'item') {
  return core.commitOperation((context) =>
    replacePhotos(context, { itemId: DEFAULT_ITEM_ID, eventId: null, kind }, photos),
  );
}

test('stores any list in order, with exactly one cover unless it is empty', async () => {
  const { core, getRecords } = await createTestCore({ dataset: buildItemDataset() });
  const candidates = Array.from({ length: 6 }, () => buildPhoto());

  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(candidates),
      fc.subarray(candidates),
      async (photos, covers) => {
        await commitPhotos(
          core,
          photos.map((photo) => ({ ...photo, isCover: covers.includes(photo) })),
        );

        const storedPhotos = getItemPhotos(getRecords(), DEFAULT_ITEM_ID, 'item');
        expect(storedPhotos.map(({ id }) => id)).toEqual(photos.map(({ id }) => id));
        expect(storedPhotos.filter(({ isCover }) => isCover)).toHaveLength(
          Math.min(photos.length, 1),
        );
      },
    ),
  );
});

test('deletes the file of a photo that left the list', async () => {
  const dataset = buildItemDataset({}, { photos: [PHOTO_A, PHOTO_B] });
  const { core, services } = await createTestCore({ dataset });

  await commitPhotos(core, [PHOTO_A]);

  expect([PHOTO_A, PHOTO_B].map(({ filePath }) => services.files.hasFile(filePath))).toEqual([
    true,
    false,
  ]);
});

test('clears the collection cover that referred to a removed photo', async () => {
  const collections = [buildCollection({ coverPhotoId: PHOTO_A.id })];
  const { core, getRecords } = await createTestCore({
    dataset: buildItemDataset({}, { collections, photos: [PHOTO_A] }),
  });

  await commitPhotos(core, []);

  expect(getRecords().collections.getAll()).toMatchObject([{ coverPhotoId: null }]);
});

test('refuses 21 item photos', async () => {
  const { core } = await createTestCore({ dataset: buildItemDataset() });
  const photos = Array.from({ length: 21 }, () => buildPhoto());

  await expect(commitPhotos(core, photos)).rejects.toMatchObject({ fieldName: 'photos' });
});

describe('an item that a merged import left with 23 photos', () => {
  const photos = Array.from({ length: 23 }, (_, order) => buildPhoto({ order }));
  const dataset = buildItemDataset({}, { photos });

  test.each([23, 22])('is saved with %i of them', async (photoCount) => {
    const { core, getRecords } = await createTestCore({ dataset });

    await commitPhotos(core, photos.slice(0, photoCount));

    expect(getItemPhotos(getRecords(), DEFAULT_ITEM_ID, 'item')).toHaveLength(photoCount);
  });

  test('refuses a 24th', async () => {
    const { core } = await createTestCore({ dataset });

    await expect(commitPhotos(core, [...photos, buildPhoto()])).rejects.toMatchObject({
      fieldName: 'photos',
    });
  });
});

test('accepts 21 receipts', async () => {
  const { core, getRecords } = await createTestCore({ dataset: buildItemDataset() });

  await commitPhotos(
    core,
    Array.from({ length: 21 }, () => buildPhoto()),
    'receipt',
  );

  expect(getItemPhotos(getRecords(), DEFAULT_ITEM_ID, 'receipt')).toHaveLength(21);
});

test('counts an imported receipt of an event among its documents', async () => {
  const receipt = buildPhoto({ kind: 'receipt', eventId: 'event' });
  const { getRecords } = await createTestCore({
    dataset: buildItemDataset({}, { photos: [receipt] }),
  });

  expect(getEventDocuments(getRecords(), { id: 'event', itemId: DEFAULT_ITEM_ID })).toEqual([
    receipt,
  ]);
});
