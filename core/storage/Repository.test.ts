import fc from 'fast-check';

import { buildCollection, buildItem } from '../../dev/data/builders';
import { generateDataset } from '../../dev/data/generateDataset';
import { createTestCore, createTestServices } from '../../dev/testing/createTestCore';
import { createAppCore } from '../appCore';
import type { Item } from '../records/types';
import { startCheckpointScheduler } from './checkpointScheduler';
import { listSnapshots } from './snapshots';
import { listSequenceNumbers } from './storeLayout';

const HOUR_MS = 60 * 60 * 1000;

const stepArbitrary = fc.oneof(
  fc.record({
    kind: fc.constant('upsert' as const),
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    collectionId: fc.constantFrom('x', 'y'),
    title: fc.string({ unit: 'grapheme' }),
  }),
  fc.record({ kind: fc.constant('delete' as const), id: fc.constantFrom('a', 'b', 'c', 'd') }),
  fc.record({ kind: fc.constantFrom('checkpoint' as const, 'relaunch' as const, 'read' as const) }),
);

test('matches a map after any sequence of commits, reads, checkpoints and relaunches', () => {
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), (steps) => {
      const services = createTestServices({ dataset: {} });
      const expectedItems = new Map<string, Item>();
      let { repository } = createAppCore(services);

      for (const { kind, ...fields } of steps) {
        const item = buildItem(fields);
        if (kind === 'upsert') {
          repository.commitChangeSet({ upserts: { items: [item] } });
          expectedItems.set(item.id, item);
        } else if (kind === 'delete') {
          repository.commitChangeSet({ deletes: { items: [item.id] } });
          expectedItems.delete(item.id);
        } else if (kind === 'checkpoint') {
          repository.writeCheckpoint();
        } else if (kind === 'read') {
          repository.records.getValue().items.getByParent('x');
        } else {
          ({ repository } = createAppCore(services));
        }
      }

      const { items } = repository.records.getValue();
      const itemsByParent = [...items.getByParent('x'), ...items.getByParent('y')];
      expect(new Set(items.getAll())).toEqual(new Set(expectedItems.values()));
      expect(new Set(itemsByParent)).toEqual(new Set(expectedItems.values()));
    }),
  );
});

test('replays log entry 10 after log entry 9', async () => {
  const { core, services } = await createTestCore();
  for (let index = 1; index <= 12; index += 1) {
    const collection = buildCollection({ name: `Name ${index}` });
    core.repository.commitChangeSet({ upserts: { collections: [collection] } });
  }

  const { collections } = createAppCore(services).repository.records.getValue();

  expect(collections.getAll()).toMatchObject([{ name: 'Name 12' }]);
});

test('leaves memory unchanged when the log write fails', async () => {
  const { core, services, getRecords } = await createTestCore({ dataset: {} });
  services.disk.availableByteCount = 0;

  const commit = core.commitOperation(() => ({ upserts: { collections: [buildCollection()] } }));

  await expect(commit).rejects.toMatchObject({ userMessage: 'Not enough storage' });
  expect(getRecords().collections.rowCount).toBe(0);
});

test('replaces the log and the old snapshot at a checkpoint', async () => {
  const { core, services } = await createTestCore({ dataset: {} });
  core.repository.commitChangeSet({ upserts: { collections: [buildCollection()] } });

  core.repository.writeCheckpoint();

  expect(listSequenceNumbers(services.keyValueStores.main)).toEqual([]);
  expect(listSnapshots(services.files)).toMatchObject([{ sequenceNumber: 2 }]);
});

test('writes the first snapshot when a new user first leaves the app', async () => {
  const { core, services } = await createTestCore();
  const stopScheduler = startCheckpointScheduler(core.repository, services.system);
  core.repository.commitChangeSet({ upserts: { collections: [buildCollection()] } });

  services.system.setLifecycleState('background');
  stopScheduler();

  expect(listSnapshots(services.files)).toHaveLength(1);
});

test.each([
  { itemCount: 10, elapsedMs: 0, isDue: true },
  { itemCount: 400, elapsedMs: 0, isDue: false },
  { itemCount: 400, elapsedMs: HOUR_MS + 1, isDue: true },
])(
  'background checkpoint of $itemCount items after $elapsedMs ms: isDue is $isDue',
  async ({ itemCount, elapsedMs, isDue }) => {
    const { core, services } = await createTestCore({ dataset: generateDataset(itemCount) });
    core.repository.commitChangeSet({ settings: { defaultCurrency: 'EUR' } });

    services.clock.advanceBy(elapsedMs);

    expect(core.repository.isBackgroundCheckpointDue()).toBe(isDue);
  },
);

test('runs a checkpoint shortly after the log passes its size limit', async () => {
  const { core, services } = await createTestCore({ dataset: {} });
  jest.useFakeTimers();
  const stopScheduler = startCheckpointScheduler(core.repository, services.system);

  core.repository.commitChangeSet({ upserts: generateDataset(400) });
  jest.runAllTimers();
  stopScheduler();
  jest.useRealTimers();

  expect(listSequenceNumbers(services.keyValueStores.main)).toEqual([]);
});
