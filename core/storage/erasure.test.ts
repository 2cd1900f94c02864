import { buildLinkedDataset } from '../../dev/data/buildLinkedDataset';
import { buildCollection } from '../../dev/data/builders';
import { createTestCore } from '../../dev/testing/createTestCore';
import { readStoredState, relaunchCore } from '../../dev/testing/storageState';
import { EXPORT_HISTORY } from '../backup/exportHistory';

test('leaves no record text in the tables or the log', async () => {
  const { core, services } = await createTestCore({ dataset: buildLinkedDataset() });
  core.repository.commitChangeSet({ upserts: { collections: [buildCollection()] } });

  await core.deleteAllData();

  expect([...services.storeEntries.values()].join()).not.toMatch(/Watches|chronograph|00000000-/);
});

test('deletes the snapshot, photos, staged photos, thumbnails and temporary files', async () => {
  const { core, services } = await createTestCore({ dataset: buildLinkedDataset() });
  for (const directory of ['thumbnails', 'reports', 'exports', 'ImagePicker']) {
    services.files.writeText(`cache/${directory}/file`, 'content');
  }
  services.files.writeText('documents/staging/draft.jpg', 'content');
  services.files.writeText('documents/damaged/copy.json', 'content');

  await core.deleteAllData();

  expect([...services.files.contents.keys()]).toEqual([]);
});

test('resets the preferences', async () => {
  const { core, services } = await createTestCore({ dataset: {} });
  core.preferences.setValue(EXPORT_HISTORY, { exportedAt: '2027-01-01T00:00:00.000Z' });

  await core.deleteAllData();

  expect(relaunchCore(services).preferences.getValue(EXPORT_HISTORY)).toEqual({});
});

test('resets the settings', async () => {
  const { core, services } = await createTestCore({ dataset: {} });

  await core.deleteAllData();

  expect(relaunchCore(services).repository.records.getValue().settings.onboarded).toBe(false);
});

test('leaves the secure store, the entitlement cache and the lock’s files alone', async () => {
  const { core, services } = await createTestCore({ dataset: {}, billing: 'plus' });
  await services.secureStore.setString('flag', 'true');
  services.files.writeText('documents/lock/marker', 'content');
  const getOtherEntries = () => [...services.storeEntries].filter(([key]) => !/^main\//.test(key));
  const expectedEntries = getOtherEntries();

  await core.deleteAllData();

  expect(getOtherEntries()).toEqual(expectedEntries);
  expect(services.files.hasFile('documents/lock/marker')).toBe(true);
});

test('keeps the records that are created afterwards', async () => {
  const { core, services } = await createTestCore({ dataset: buildLinkedDataset() });
  await core.deleteAllData();

  await core.commitOperation(() => ({ upserts: { collections: [buildCollection()] } }));

  expect(readStoredState(services).collections).toHaveLength(1);
});
