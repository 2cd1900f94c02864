import { buildCollection, buildEvent, buildItem } from '../../dev/data/builders';
import { createTestCore } from '../../dev/testing/createTestCore';
import { AbortError } from '../../utils/async';
import { getReadySearchKeys, loadSearchKeys, type SearchSource } from './searchKeys';

async function createSource(itemCount: number) {
  const items = Array.from({ length: itemCount }, () => buildItem());
  const { core, getRecords } = await createTestCore({
    dataset: { collections: [buildCollection()], items },
  });
  const getSource = (): SearchSource => ({
    records: getRecords(),
    items: getRecords().items.getAll(),
    scope: 'allFields',
  });
  return { core, items, getSource };
}

test('does not create the keys of a large source synchronously', async () => {
  const { getSource } = await createSource(500);

  expect(getReadySearchKeys(getSource())).toBeUndefined();
});

test('has the keys of a large source ready once they are loaded', async () => {
  const { getSource } = await createSource(500);

  await loadSearchKeys(getSource());

  expect(getReadySearchKeys(getSource())).toHaveLength(500);
});

test('stops loading when the signal is aborted', async () => {
  const { getSource } = await createSource(500);
  const controller = new AbortController();

  const loading = loadSearchKeys(getSource(), controller.signal);
  controller.abort();

  await expect(loading).rejects.toBeInstanceOf(AbortError);
});

test('a commit replaces only the key of the item whose records changed', async () => {
  const { core, items, getSource } = await createSource(2);
  const previousKeys = await loadSearchKeys(getSource());
  const event = buildEvent({ itemId: items[0].id, notes: 'New crystal' });

  await core.commitOperation(() => ({ upserts: { events: [event] } }));

  const keys = await loadSearchKeys(getSource());
  expect(keys[0].allFields).toContain('new crystal');
  expect(keys[1]).toBe(previousKeys[1]);
});
