import { buildLinkedDataset } from '../../dev/data/buildLinkedDataset';
import {
  buildCollection,
  buildEvent,
  buildItem,
  buildPhoto,
  DEFAULT_ITEM_ID,
} from '../../dev/data/builders';
import { generateDataset } from '../../dev/data/generateDataset';
import {
  exportDataset,
  exportFiles,
  importFiles,
  ONE_PHOTO_PER_PART,
  readFiles,
} from '../../dev/testing/backupFiles';
import { createTestCore } from '../../dev/testing/createTestCore';
import { listFilePaths, readStoredState, runWithFault } from '../../dev/testing/storageState';
import { PHOTO_DIRECTORY } from '../photos/photoPaths';
import type { Dataset } from '../storage/records';
import { importBackup, type ImportMode, previewImport } from './importBackup';
import { discardBackup } from './readBackup';

const oneItem = { collections: [buildCollection()], items: [buildItem({ id: DEFAULT_ITEM_ID })] };

async function importOnto(stored: Partial<Dataset>, exported: Partial<Dataset>, mode: ImportMode) {
  const testCore = await createTestCore({ dataset: stored });
  await importFiles(testCore, await exportDataset(exported), mode);
  return readStoredState(testCore.services);
}

test('Merge replaces matching ids and keeps other records', async () => {
  const stored = { ...oneItem, items: [...oneItem.items, buildItem({ title: 'Local' })] };
  const exported = { ...oneItem, items: [buildItem({ id: DEFAULT_ITEM_ID, title: 'Exported' })] };

  const { items } = await importOnto(stored, exported, 'merge');

  expect(items.map(({ title }) => title).sort()).toEqual(['Exported', 'Local']);
});

test('merging twice duplicates no record and no file', async () => {
  const testCore = await createTestCore();
  const files = await exportDataset(buildLinkedDataset());
  await importFiles(testCore, files, 'merge');
  const expectedState = readStoredState(testCore.services);

  await importFiles(testCore, files, 'merge');

  expect(readStoredState(testCore.services)).toEqual(expectedState);
  expect(listFilePaths(testCore.services, PHOTO_DIRECTORY)).toHaveLength(3);
});

test('Replace all deletes the other records and their files', async () => {
  const testCore = await createTestCore({ dataset: buildLinkedDataset() });

  await importFiles(testCore, await exportDataset(oneItem), 'replace');

  expect(readStoredState(testCore.services)).toMatchObject({ ...oneItem, events: [], photos: [] });
  expect(listFilePaths(testCore.services, PHOTO_DIRECTORY)).toEqual([]);
});

test('imports past the free limit', async () => {
  const { items } = await importOnto({}, generateDataset(11), 'replace');

  expect(items).toHaveLength(11);
});

test('derives the status from the merged events', async () => {
  const stored = { ...oneItem, events: [buildEvent({ type: 'lost' })] };

  const { items } = await importOnto(stored, oneItem, 'merge');

  expect(items).toMatchObject([{ status: 'lost' }]);
});

test('leaves one cover when both sides have one', async () => {
  const stored = { ...oneItem, photos: [buildPhoto({ isCover: true, order: 1 })] };
  const exported = { ...oneItem, photos: [buildPhoto({ isCover: true })] };

  const { photos } = await importOnto(stored, exported, 'merge');

  expect(photos.filter(({ isCover }) => isCover)).toMatchObject([{ id: exported.photos[0].id }]);
});

test('links the acquired event that has the item’s acquisition date', async () => {
  const events = ['2001', '2019'].map((date) => buildEvent({ type: 'acquired', date }));
  const items = [buildItem({ id: DEFAULT_ITEM_ID, acquiredOn: '2019' })];

  const state = await importOnto({}, { ...oneItem, items, events }, 'replace');

  expect(state.items).toMatchObject([{ acquiredEventId: events[1].id }]);
});

test('clears a collection cover that names no photo', async () => {
  const exported = { collections: [buildCollection({ coverPhotoId: 'deleted' })] };

  const { collections } = await importOnto({}, exported, 'replace');

  expect(collections).toMatchObject([{ coverPhotoId: null }]);
});

test('counts the stored records that are newer than the backup’s', async () => {
  const items = [buildItem({ id: DEFAULT_ITEM_ID, updatedAt: '2027-01-10T00:00:00.000Z' })];
  const { services, getRecords } = await createTestCore({ dataset: { ...oneItem, items } });
  const backup = await readFiles(services, await exportDataset(oneItem));

  expect(previewImport(getRecords(), services.files, backup).newerRecordCount).toBe(1);
});

test.each(['merge', 'replace'] as const)(
  '%s keeps the photos of a missing part that the phone still has',
  async (mode) => {
    const testCore = await createTestCore({ dataset: buildLinkedDataset() });
    const expectedState = readStoredState(testCore.services);
    const [firstPart, secondPart] = await exportFiles(testCore.services, ONE_PHOTO_PER_PART);

    await importFiles(testCore, [firstPart, secondPart], mode);

    expect(readStoredState(testCore.services)).toEqual(expectedState);
  },
);

test('omits the photos of a missing part that the phone does not have', async () => {
  const testCore = await createTestCore();
  const [firstPart, secondPart] = await exportDataset(buildLinkedDataset(), ONE_PHOTO_PER_PART);

  await importFiles(testCore, [secondPart, firstPart], 'replace');

  expect(readStoredState(testCore.services).photos).toMatchObject([{ bytes: expect.any(Array) }]);
});

test('keeps the photo files when one backup is committed twice', async () => {
  const { core, services } = await createTestCore();
  const backup = await readFiles(services, await exportDataset(buildLinkedDataset()));

  await Promise.all([importBackup(core, backup, 'replace'), importBackup(core, backup, 'replace')]);

  expect(listFilePaths(services, PHOTO_DIRECTORY)).toHaveLength(3);
});

test('refuses a backup whose staged photos are gone', async () => {
  const { core, services } = await createTestCore();
  const backup = await readFiles(services, await exportDataset(buildLinkedDataset()));
  discardBackup(services.files, backup);

  await expect(importBackup(core, backup, 'replace')).rejects.toThrow(/No staged file/);
});

test('Partial import: a write failure at item 80 of 150 leaves the original three', async () => {
  const { core, services } = await createTestCore({ dataset: generateDataset(3, 2) });
  const expectedState = readStoredState(services);
  const backup = await readFiles(services, await exportDataset(generateDataset(150)));
  const writeIndex = backup.dataset.photos.findIndex(
    ({ itemId }) => itemId === backup.dataset.items[79].id,
  );

  await runWithFault(services, 'fail', writeIndex, () => importBackup(core, backup, 'replace'));

  expect(readStoredState(services)).toEqual(expectedState);
});
