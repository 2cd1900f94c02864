import { buildLinkedDataset } from '../../dev/data/buildLinkedDataset';
import { buildCollection, buildItem, buildValueEntry } from '../../dev/data/builders';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { exportFiles, readFiles } from '../../dev/testing/backupFiles';
import { createTestCore } from '../../dev/testing/createTestCore';
import { listFilePaths, readStoredState, relaunchCore } from '../../dev/testing/storageState';
import { launchCore } from '../launch';
import { DAMAGED_STORE_DIRECTORY } from './damagedStore';
import { RECOVERY_REPORT } from './recovery';
import { listSnapshots, SNAPSHOT_DIRECTORY } from './snapshots';

/** The snapshot has sequence number 1. The entries log.2 to log.4 add one item each. */
async function createStoreWithLog() {
  const testCore = await createTestCore({ dataset: { collections: [buildCollection()] } });
  for (const title of ['Second', 'Third', 'Fourth']) {
    testCore.core.repository.commitChangeSet({ upserts: { items: [buildItem({ title })] } });
  }
  return { ...testCore, store: testCore.services.keyValueStores.main };
}

function readTitles(services: FakeServices) {
  return readStoredState(services).items.map(({ title }) => title);
}

function readReport(services: FakeServices) {
  return relaunchCore(services).preferences.getValue(RECOVERY_REPORT);
}

function copyDisk({ storeEntries, files }: FakeServices) {
  return [new Map(storeEntries), new Map(files.contents)];
}

test('reports nothing for a healthy store', async () => {
  const { services } = await createStoreWithLog();

  expect(readReport(services)).toBeNull();
});

test('restores the snapshot after MMKV has emptied itself', async () => {
  const { services } = await createTestCore({ dataset: buildLinkedDataset() });
  const expectedState = readStoredState(services);

  services.storeEntries.clear();

  expect(readStoredState(services)).toEqual(expectedState);
});

test.each([
  ['table.collections', '[{"id":'],
  ['table.items', '{}'],
  ['settings', 'null'],
  ['manifest', ''],
  ['manifest', '{"schemaVersion":1,"sequenceNumber":0}'],
])('keeps the later log entries when %s is "%s"', async (key, value) => {
  const { services, store } = await createStoreWithLog();

  store.setString(key, value);

  expect(readTitles(services)).toEqual(['Second', 'Third', 'Fourth']);
  expect(readReport(services)).toMatchObject({ replayedEntryCount: 3, lostEntryCount: 0 });
});

test.each([
  ['a gap', undefined],
  ['an unreadable entry', '{"upserts":'],
])('keeps the entries around %s in the log and counts the loss', async (_, value) => {
  const { services, store } = await createStoreWithLog();

  if (value) store.setString('log.3', value);
  else store.remove('log.3');

  expect(readTitles(services)).toEqual(['Second', 'Fourth']);
  expect(readReport(services)).toMatchObject({ lostEntryCount: 1 });
});

test('gives placeholders to records whose parent was lost, so that their export imports', async () => {
  const { core, services } = await createTestCore({ dataset: {} });
  const item = buildItem();
  core.repository.commitChangeSet({ upserts: { collections: [buildCollection()], items: [item] } });
  core.repository.commitChangeSet({ upserts: { values: [buildValueEntry({ itemId: item.id })] } });
  services.keyValueStores.main.remove('log.2');

  const { dataset } = await readFiles(services, await exportFiles(services));

  expect(dataset).toMatchObject({
    collections: [{ name: 'Recovered items' }],
    items: [{ id: item.id, title: 'Recovered item' }],
    values: [{ itemId: item.id }],
  });
});

test('uses the older snapshot when the newer one is incomplete', async () => {
  const { services, store } = await createStoreWithLog();
  services.files.writeText(`${SNAPSHOT_DIRECTORY}/4-1.json`, '{"manifest":{"schemaVer');

  store.remove('table.items');

  expect(readTitles(services)).toEqual(['Second', 'Third', 'Fourth']);
});

test('rebuilds the store of a new user from the log alone', async () => {
  const { core, services } = await createTestCore();
  core.repository.commitChangeSet({ upserts: { collections: [buildCollection()] } });

  services.keyValueStores.main.remove('manifest');

  expect(readStoredState(services).collections).toMatchObject([{ name: 'Watches' }]);
});

test('keeps a copy of the damaged store', async () => {
  const { services, store } = await createStoreWithLog();
  store.setString('table.items', 'damaged text');

  relaunchCore(services);

  const [copyPath] = listFilePaths(services, DAMAGED_STORE_DIRECTORY);
  expect(services.files.readTextSync(copyPath)).toContain('damaged text');
});

test('writes nothing when no snapshot is usable', async () => {
  const { services, store } = await createStoreWithLog();
  store.setString('table.items', 'damaged text');
  services.files.writeText(listSnapshots(services.files)[0].path, 'damaged text');
  const expectedDisk = copyDisk(services);

  expect(launchCore(services)).toEqual({ failure: 'unreadableStore' });
  expect(copyDisk(services)).toEqual(expectedDisk);
});

test('writes nothing when the store has a newer schemaVersion', async () => {
  const { services, store } = await createStoreWithLog();
  store.setString('manifest', '{"schemaVersion":2,"sequenceNumber":1}');
  const expectedDisk = copyDisk(services);

  expect(launchCore(services)).toEqual({ failure: 'newerSchema' });
  expect(copyDisk(services)).toEqual(expectedDisk);
});

test('refuses a snapshot with a newer schemaVersion', async () => {
  const { services } = await createStoreWithLog();
  services.storeEntries.clear();
  const snapshotText = '{"manifest":{"schemaVersion":2,"sequenceNumber":9}}';
  services.files.writeText(`${SNAPSHOT_DIRECTORY}/9-1.json`, snapshotText);

  expect(launchCore(services)).toEqual({ failure: 'newerSchema' });
});

test('reports a full disk that prevents a recovery', async () => {
  const { services, store } = await createStoreWithLog();
  store.remove('table.items');
  services.disk.availableByteCount = 0;

  expect(launchCore(services)).toEqual({ failure: 'storageFull' });
});
