import { buildCollection, DEFAULT_COLLECTION_ID } from '../../dev/data/builders';
import { createTestCore } from '../../dev/testing/createTestCore';
import { previewCsv } from '../../dev/testing/importSpreadsheet';
import { AbortError } from '../../utils/async';
import { createAppCore } from '../appCore';
import { deleteCollection } from '../records/collections';
import { commitImport } from './commitImport';

const destination = { kind: 'existing', collectionId: DEFAULT_COLLECTION_ID } as const;

async function prepareImport(rowCount: number, billing: 'free' | 'plus' = 'plus') {
  const testCore = await createTestCore({ billing, dataset: { collections: [buildCollection()] } });
  const csv = `Title,Price,Bought${'\nVase,5,2019'.repeat(rowCount)}`;
  return { ...testCore, preview: await previewCsv(testCore.core, csv, { destination }) };
}

test('stores the items, events and values across a relaunch', async () => {
  const { core, services, preview } = await prepareImport(3);

  await commitImport(core, preview);

  const { items, events, values } = createAppCore(services).repository.records.getValue();
  expect([items.rowCount, events.rowCount, values.rowCount]).toEqual([3, 3, 3]);
});

test('stores nothing if the disk fills', async () => {
  const { core, services, preview, getRecords } = await prepareImport(150);
  services.disk.availableByteCount = 20_000;

  await expect(commitImport(core, preview)).rejects.toMatchObject({
    userMessage: 'Not enough storage',
  });

  expect(getRecords().items.rowCount).toBe(0);
});

test('adds the items once if it is started twice', async () => {
  const { core, preview, getRecords } = await prepareImport(3);

  await Promise.all([commitImport(core, preview), commitImport(core, preview)]);

  expect(getRecords().items.rowCount).toBe(3);
});

test('fills the free plan exactly', async () => {
  const { core, preview, getRecords } = await prepareImport(10, 'free');

  await commitImport(core, preview);

  expect(getRecords().items.rowCount).toBe(10);
});

test('refuses more items than the free plan holds', async () => {
  const { core, preview } = await prepareImport(11, 'free');

  await expect(commitImport(core, preview)).rejects.toMatchObject({ reason: 'itemLimit' });
});

test('refuses a second collection on the free plan', async () => {
  const { core } = await prepareImport(1, 'free');
  const preview = await previewCsv(core, 'Title\nVase');

  await expect(commitImport(core, preview)).rejects.toMatchObject({ reason: 'collectionLimit' });
});

test('refuses a collection that was deleted after the preview', async () => {
  const { core, preview } = await prepareImport(1);
  await core.commitOperation((context) => deleteCollection(context, DEFAULT_COLLECTION_ID));

  await expect(commitImport(core, preview)).rejects.toThrow('No record has id');
});

test('stops when its signal is aborted', async () => {
  const { core, preview } = await prepareImport(1);
  const controller = new AbortController();
  controller.abort();

  await expect(commitImport(core, preview, controller)).rejects.toThrow(AbortError);
});
