import { buildLinkedDataset } from '../../dev/data/buildLinkedDataset';
import { buildEvent, buildItem, buildValueEntry } from '../../dev/data/builders';
import { generateDataset } from '../../dev/data/generateDataset';
import {
  exportDataset,
  exportFiles,
  ONE_PHOTO_PER_PART,
  parseJsonFile,
  readFiles,
} from '../../dev/testing/backupFiles';
import { createTestServices } from '../../dev/testing/createTestCore';
import { listFilePaths, runWithFault } from '../../dev/testing/storageState';
import { AbortError } from '../../utils/async';
import { exportBackup } from './exportBackup';

const FORMAT_KEYS = 'schemaVersion exportedAt collections items events values reminders photos';

test('writes one dated file with the format’s keys in order', async () => {
  const files = await exportDataset(buildLinkedDataset());

  expect(files.map(({ name }) => name)).toEqual(['vitrine-backup-2027-01-11.json']);
  expect(Object.keys(parseJsonFile(files[0])).join(' ')).toBe(FORMAT_KEYS);
});

test('writes amounts in major units', async () => {
  const [file] = await exportDataset({ values: [buildValueEntry({ amountCents: 26_550 })] });

  expect(parseJsonFile(file).values[0].amount).toBe(265.5);
});

test('writes the status of a lost item as owned', async () => {
  const item = buildItem({ status: 'lost' });
  const [file] = await exportDataset({ items: [item], events: [buildEvent({ type: 'lost' })] });

  expect(parseJsonFile(file).items[0].status).toBe('owned');
});

test('writes no file path', async () => {
  const [file] = await exportDataset(buildLinkedDataset());

  expect(parseJsonFile(file).photos[0]).not.toHaveProperty('filePath');
});

test('keeps every part within the size limit', async () => {
  const dataset = generateDataset(3);
  const services = createTestServices({ dataset });
  for (const { filePath } of dataset.photos) {
    services.files.writeBytes(filePath, new Uint8Array(10_000));
  }

  const files = await exportFiles(services, { maxPartByteCount: 50_000 });

  expect(files.length).toBeGreaterThan(3);
  expect(files.filter(({ bytes }) => bytes.length > 50_000)).toEqual([]);
});

test('numbers the file name of each part', async () => {
  const files = await exportDataset(buildLinkedDataset(), ONE_PHOTO_PER_PART);

  expect(files[1].name).toBe('vitrine-backup-2027-01-11-part-2-of-4.json');
});

test('lists every photo in part 1', async () => {
  const [firstFile] = await exportDataset(buildLinkedDataset(), ONE_PHOTO_PER_PART);

  expect(parseJsonFile(firstFile).photos).toHaveLength(3);
});

test('puts only photos in later parts', async () => {
  const files = await exportDataset(buildLinkedDataset(), ONE_PHOTO_PER_PART);

  const [firstPart, secondPart] = files.map(parseJsonFile);
  expect(secondPart).toMatchObject({
    exportId: firstPart.exportId,
    partNumber: 2,
    partCount: 4,
    items: [],
    photos: [{ base64: expect.any(String) }],
  });
});

describe('with a missing photo file', () => {
  const dataset = buildLinkedDataset();

  function createServicesWithoutFile() {
    const services = createTestServices({ dataset });
    services.files.deleteFile(dataset.photos[0].filePath);
    return services;
  }

  test('counts the photo as missing', async () => {
    const { missingPhotoCount } = await exportBackup(createServicesWithoutFile(), dataset);

    expect(missingPhotoCount).toBe(1);
  });

  test('writes a file that imports', async () => {
    const services = createServicesWithoutFile();

    const backup = await readFiles(services, await exportFiles(services));

    expect(backup.photosWithoutFile).toMatchObject([{ id: dataset.photos[0].id }]);
  });
});

test('leaves no file after a cancellation', async () => {
  const dataset = buildLinkedDataset();
  const services = createTestServices({ dataset });
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(exportBackup(services, dataset, options)).rejects.toBeInstanceOf(AbortError);
  expect(listFilePaths(services, 'cache/')).toEqual([]);
});

test.each([0, 1, 3, 6])('leaves no file when write %i fails', async (writeIndex) => {
  const dataset = buildLinkedDataset();
  const services = createTestServices({ dataset });

  await runWithFault(services, 'fail', writeIndex, () => exportBackup(services, dataset));

  expect(listFilePaths(services, 'cache/')).toEqual([]);
});

test('refuses to start without enough free space', async () => {
  const dataset = buildLinkedDataset();
  const services = createTestServices({ dataset });
  services.disk.availableByteCount = 1000;

  await expect(exportBackup(services, dataset)).rejects.toMatchObject({
    userMessage: 'Not enough storage',
  });
});
