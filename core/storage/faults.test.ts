import { buildLinkedDataset } from '../../dev/data/buildLinkedDataset';
import { buildItem, buildPhoto, DEFAULT_ITEM_ID } from '../../dev/data/builders';
import { createFakeJpeg } from '../../dev/fakes/fakeImages';
import { exportDataset, importFiles } from '../../dev/testing/backupFiles';
import { createTestCore } from '../../dev/testing/createTestCore';
import {
  describeRecords,
  type FaultKind,
  listFilePaths,
  readStoredState,
  runWithFault,
} from '../../dev/testing/storageState';
import { launchCore } from '../launch';
import { getStagingPath, PHOTO_DIRECTORY } from '../photos/photoPaths';
import { deleteItems, saveItem } from '../records/items';

type TestCore = Awaited<ReturnType<typeof createTestCore>>;

const dataset = buildLinkedDataset();
const addedPhoto = buildPhoto();
const addedItem = buildItem({ title: 'Added by the import' });
const importedDataset = {
  collections: dataset.collections,
  items: [buildItem({ id: DEFAULT_ITEM_ID, title: 'Renamed by the import' }), addedItem],
  photos: [dataset.photos[0], buildPhoto({ itemId: addedItem.id, isCover: true })],
};

const ACTIONS: Record<string, (testCore: TestCore) => unknown> = {
  save: ({ core, services }) => {
    services.files.writeBytes(getStagingPath(addedPhoto.filePath), createFakeJpeg('added'));
    const [item] = dataset.items;
    const input = { ...item, fields: { ...item, title: 'Edited' }, photos: { item: [addedPhoto] } };
    return core.commitOperation((context) => saveItem({ ...context, now: new Date(0) }, input));
  },
  delete: ({ core }) =>
    core.commitOperation((context) =>
      deleteItems({ ...context, now: new Date(0) }, [DEFAULT_ITEM_ID]),
    ),
  checkpoint: ({ core }) => core.repository.writeCheckpoint(),
  Merge: async (testCore) => importFiles(testCore, await exportDataset(importedDataset), 'merge'),
  'Replace all': async (testCore) =>
    importFiles(testCore, await exportDataset(importedDataset), 'replace'),
  'Delete all data': ({ core }) => core.deleteAllData(),
};

/** The store has a snapshot and two later log entries. */
async function createStoreWithLog() {
  const { events, reminders, ...checkpointedTables } = dataset;
  const testCore = await createTestCore({ dataset: checkpointedTables });
  testCore.core.repository.commitChangeSet({ upserts: { events } });
  testCore.core.repository.commitChangeSet({ upserts: { reminders } });
  return testCore;
}

/** Runs `action` once for each of its writes, with the fault at that write. */
async function runWithEachFault(faultKind: FaultKind, action: (testCore: TestCore) => unknown) {
  const testCores: TestCore[] = [];
  for (let writeIndex = 0; ; writeIndex += 1) {
    const testCore = await createStoreWithLog();
    const { services } = testCore;
    if (!(await runWithFault(services, faultKind, writeIndex, () => action(testCore)))) break;
    testCores.push(testCore);
  }
  expect(testCores.length).toBeGreaterThan(1);
  return testCores;
}

async function getStatesBeforeAndAfter(action: (testCore: TestCore) => unknown) {
  const testCore = await createStoreWithLog();
  const oldState = readStoredState(testCore.services);
  await action(testCore);
  return [oldState, readStoredState(testCore.services)];
}

describe.each(['fail', 'stop'] as const)('with the fault "%s" at each write', (faultKind) => {
  test.each(Object.entries(ACTIONS))(
    '%s leaves wholly the old or the new records and photo bytes',
    async (_, action) => {
      const expectedStates = await getStatesBeforeAndAfter(action);

      for (const { services } of await runWithEachFault(faultKind, action)) {
        const state = readStoredState(services);
        expect(expectedStates).toContainEqual(state);
        expect(state.photos.filter(({ bytes }) => bytes === null)).toEqual([]);
      }
    },
  );

  test.each(Object.entries(ACTIONS))('%s shows the records that are stored', async (_, action) => {
    for (const { services, getRecords } of await runWithEachFault(faultKind, action)) {
      expect(describeRecords(getRecords(), services)).toEqual(readStoredState(services));
    }
  });

  test('a checkpoint leaves a snapshot and log that replace a lost table', async () => {
    const [expectedState] = await getStatesBeforeAndAfter(ACTIONS.checkpoint);

    for (const { services } of await runWithEachFault(faultKind, ACTIONS.checkpoint)) {
      services.keyValueStores.main.remove('table.items');
      expect(readStoredState(services)).toEqual(expectedState);
    }
  });

  test('an interrupted recovery completes at the next launch', async () => {
    const [expectedState] = await getStatesBeforeAndAfter(() => {});
    const recoverLostTable = ({ services }: TestCore) => {
      services.storeEntries.delete('main/table.items');
      launchCore(services);
    };

    for (const { services } of await runWithEachFault(faultKind, recoverLostTable)) {
      expect(readStoredState(services)).toEqual(expectedState);
    }
  });

  test.each(['delete', 'Merge', 'Replace all', 'Delete all data'])(
    'the launch after %s leaves no photo file without a record',
    async (actionName) => {
      for (const { services } of await runWithEachFault(faultKind, ACTIONS[actionName])) {
        const { photos } = readStoredState(services);
        expect(listFilePaths(services, PHOTO_DIRECTORY)).toHaveLength(photos.length);
      }
    },
  );
});
