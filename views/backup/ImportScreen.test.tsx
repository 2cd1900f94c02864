import { fireEvent, screen } from '@testing-library/react-native';

import { listSequenceNumbers } from '../../core/storage/storeLayout';
import { buildLinkedDataset } from '../../dev/data/buildLinkedDataset';
import { generateDataset } from '../../dev/data/generateDataset';
import type { FakeFile } from '../../dev/fakes/fakePickers';
import { createTextFile, exportDataset, ONE_PHOTO_PER_PART } from '../../dev/testing/backupFiles';
import { chooseBackupFiles, openSettingsRow } from '../../dev/testing/backupScreens';
import type { TestOptions } from '../../dev/testing/createTestCore';
import {
  advanceTime,
  pressControl,
  readStoredRecords,
  renderApp,
} from '../../dev/testing/renderApp';
import { listFilePaths } from '../../dev/testing/storageState';

const dataset = buildLinkedDataset();

async function renderReview(files: FakeFile[], options: TestOptions = { dataset: {} }) {
  const services = await renderApp(options);
  await openSettingsRow('Import from JSON');
  await chooseBackupFiles(services, files);
  return services;
}

test('shows the counts before it changes anything', async () => {
  const services = await renderReview(await exportDataset(dataset));

  expect(screen.getByLabelText('2 items')).toBeOnTheScreen();
  expect(readStoredRecords(services).items.rowCount).toBe(0);
});

test('says how many newer records Merge would replace', async () => {
  const items = dataset.items.map((item) => ({ ...item, updatedAt: '2027-01-10T00:00:00.000Z' }));

  await renderReview(await exportDataset(dataset), { dataset: { ...dataset, items } });

  expect(screen.getByText('2 records are newer on this phone')).toBeOnTheScreen();
});

test('shows "File not recognised" with the cause', async () => {
  await renderReview([createTextFile('{"schemaVersion":2}')]);

  expect(screen.getByText('File not recognised')).toBeOnTheScreen();
  expect(screen.getByText(/newer version of Vitrine/)).toBeOnTheScreen();
});

test('stays on the first step when the picker is cancelled', async () => {
  await renderReview([]);

  expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
});

test('names the missing parts', async () => {
  const [firstPart, , thirdPart] = await exportDataset(dataset, ONE_PHOTO_PER_PART);

  await renderReview([thirdPart, firstPart]);

  expect(screen.getByText('Parts 2 and 4 of 4 are missing')).toBeOnTheScreen();
});

test('counts the missing parts if they are too many to name', async () => {
  const [firstPart] = await exportDataset(generateDataset(3), ONE_PHOTO_PER_PART);

  await renderReview([firstPart]);

  expect(screen.getByText('12 of 13 parts are missing, starting with part 2')).toBeOnTheScreen();
});

test('imports without the photos of the missing parts', async () => {
  const [firstPart, , thirdPart] = await exportDataset(dataset, ONE_PHOTO_PER_PART);
  const services = await renderReview([thirdPart, firstPart]);

  await pressControl('Import without 2 photos');

  expect(readStoredRecords(services).photos.rowCount).toBe(1);
});

test('changes nothing when the user cancels Replace all', async () => {
  const services = await renderReview(await exportDataset({}), { dataset });

  await pressControl('Replace all', 'radio');
  await pressControl('Import');
  await pressControl('Cancel');

  expect(readStoredRecords(services).items.rowCount).toBe(2);
});

test('deletes the staged photos when the user leaves the review', async () => {
  const services = await renderReview(await exportDataset(dataset));

  await pressControl('Back');

  expect(listFilePaths(services, 'documents/staging')).toEqual([]);
});

test('imports on a second try after a full disk', async () => {
  const services = await renderReview(await exportDataset(dataset));
  services.disk.availableByteCount = 0;
  await pressControl('Import');
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();

  services.disk.availableByteCount = 1e9;
  await pressControl('Import');

  expect(listFilePaths(services, 'documents/photos')).toHaveLength(3);
});

test('Partial import: a double tap imports 150 items once', async () => {
  const files = await exportDataset(generateDataset(150));
  const services = await renderReview(files, { dataset: generateDataset(3, 2) });
  await pressControl('Replace all', 'radio');

  const importButton = screen.getByRole('button', { name: 'Import' });
  fireEvent.press(importButton);
  fireEvent.press(importButton);
  await advanceTime();
  await pressControl('Replace all');

  expect(readStoredRecords(services).items.rowCount).toBe(150);
  expect(listSequenceNumbers(services.keyValueStores.main)).toHaveLength(1);
});

test('returns to Settings after an import from there', async () => {
  await renderReview(await exportDataset(dataset));
  await pressControl('Import');

  await pressControl('Done');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('opens the restore checklist after an import from Onboarding', async () => {
  const files = await exportDataset(dataset);
  const services = await renderApp();
  await pressControl('Restore from an export');
  await chooseBackupFiles(services, files);
  await pressControl('Import');

  await pressControl('Done');

  expect(screen.getByText('Set up this phone')).toBeVisible();
  expect(readStoredRecords(services).settings.onboarded).toBe(true);
});
