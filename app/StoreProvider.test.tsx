import { screen } from '@testing-library/react-native';

import { deleteSnapshots } from '../core/storage/snapshots';
import { buildLinkedDataset } from '../dev/data/buildLinkedDataset';
import { parseJsonFile } from '../dev/testing/backupFiles';
import { createTestServices } from '../dev/testing/createTestCore';
import { relaunchApp } from '../dev/testing/lifecycle';
import { launchApp, pressControl } from '../dev/testing/renderApp';
import { listFilePaths } from '../dev/testing/storageState';

function createServices() {
  return createTestServices({ dataset: buildLinkedDataset() });
}

async function launchWithUnreadableStore() {
  const services = createServices();
  deleteSnapshots(services.files);
  services.keyValueStores.main.setString('table.items', 'damaged text');
  await launchApp(services);
  return services;
}

test('names the date of a restored snapshot until the user continues', async () => {
  const services = createServices();
  services.storeEntries.clear();
  services.clock.setNow(new Date(2027, 2, 1));
  await launchApp(services);

  await relaunchApp(services);
  expect(screen.getByText(/safety copy from Jan 11, 2027/)).toBeOnTheScreen();
  await pressControl('Continue');

  expect(screen.getByRole('button', { name: /^Watches/ })).toBeOnTheScreen();
});

test('shares the raw content of an unreadable store', async () => {
  const services = await launchWithUnreadableStore();

  await pressControl('Save the damaged data');

  const { entries } = parseJsonFile(services.sharing.sharedFiles[0]);
  expect(entries['table.items']).toBe('damaged text');
});

test('starts over from an unreadable store after a confirmation', async () => {
  await launchWithUnreadableStore();

  await pressControl('Start over');
  await pressControl('Start over');

  expect(screen.getByRole('button', { name: 'Restore from an export' })).toBeOnTheScreen();
});

test('keeps the photo files when the user starts over', async () => {
  const services = await launchWithUnreadableStore();

  await pressControl('Start over');
  await pressControl('Start over');

  expect(listFilePaths(services, 'documents/photos')).toHaveLength(3);
});

test('asks for an update, and offers no reset, when the store is newer', async () => {
  const services = createServices();
  services.keyValueStores.main.setString('manifest', '{"schemaVersion":2,"sequenceNumber":1}');

  await launchApp(services);

  expect(screen.getByText('Update Vitrine to continue')).toBeOnTheScreen();
  expect(screen.queryByText('Start over')).toBeNull();
});

test('opens on "Try again" after space was freed', async () => {
  const services = createTestServices();
  services.disk.availableByteCount = 0;
  await launchApp(services);
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();

  services.disk.availableByteCount = 1e9;
  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Restore from an export' })).toBeOnTheScreen();
});

test('still exports after a screen fails to render', async () => {
  const services = createServices();
  const { hasFile } = services.files;
  services.files.hasFile = (path) => {
    if (path.startsWith('cache/thumbnails')) throw new Error('Injected render failure');
    return hasFile(path);
  };
  // React logs each error that a boundary catches.
  const consoleError = jest.mocked(console.error).mockImplementation(() => {});
  await launchApp(services);
  consoleError.mockClear();

  await pressControl('Export all data (JSON)');
  await pressControl('Share / Save');

  expect(parseJsonFile(services.sharing.sharedFiles[0]).items).toHaveLength(2);
});

test('deletes the temporary files at launch, and keeps the thumbnails', async () => {
  const services = createTestServices();
  const ownNames = ['reports', 'exports', 'spreadsheets', 'picked', 'thumbnails'];
  const libraryNames = ['Print', 'Camera', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];
  for (const directoryName of [...ownNames, ...libraryNames]) {
    services.files.writeText(`cache/${directoryName}/file`, 'content');
  }

  await launchApp(services);

  expect(listFilePaths(services, 'cache/')).toEqual(['cache/thumbnails/file']);
});
