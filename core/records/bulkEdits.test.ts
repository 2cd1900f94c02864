import { buildCollection, buildItem, buildPhoto, buildReminder } from '../../dev/data/builders';
import { createTestCore } from '../../dev/testing/createTestCore';
import { moveItems, revalueItems } from './bulkEdits';
import { deleteCollection } from './collections';

const coverItem = buildItem();
const otherItem = buildItem();
const cover = buildPhoto({ itemId: coverItem.id, isCover: true });
const source = buildCollection({ coverPhotoId: cover.id });
const destination = buildCollection({ id: 'destination', name: 'Coins' });
const itemReminder = buildReminder({ itemId: coverItem.id, collectionId: source.id });
const collectionReminder = buildReminder({ collectionId: source.id });
const dataset = {
  collections: [source, destination],
  items: [coverItem, otherItem],
  photos: [cover],
  reminders: [itemReminder, collectionReminder],
};

test('a move clears the cover that belongs to a moved item', async () => {
  const { core, getRecords } = await createTestCore({ dataset });

  await core.commitOperation((context) => moveItems(context, [coverItem.id], destination.id));

  expect(getRecords().collections.getById(source.id)?.coverPhotoId).toBeNull();
});

test('a move keeps the cover that belongs to a remaining item', async () => {
  const { core, getRecords } = await createTestCore({ dataset });

  await core.commitOperation((context) => moveItems(context, [otherItem.id], destination.id));

  expect(getRecords().collections.getById(source.id)?.coverPhotoId).toBe(cover.id);
});

test('only the reminder of a moved item survives the deletion of its former collection', async () => {
  const { core, getRecords } = await createTestCore({ dataset });
  await core.commitOperation((context) => moveItems(context, [coverItem.id], destination.id));

  await core.commitOperation((context) => deleteCollection(context, source.id));

  expect(getRecords().reminders.getAll()).toMatchObject([
    { id: itemReminder.id, collectionId: destination.id },
  ]);
});

test('refuses a move to a collection that does not exist', async () => {
  const { core } = await createTestCore({ dataset });

  const commit = core.commitOperation((context) => moveItems(context, [otherItem.id], 'deleted'));

  await expect(commit).rejects.toThrow('No record has id deleted');
});

test('a revaluation with one invalid amount stores no value', async () => {
  const { core, getRecords } = await createTestCore({ dataset });
  const amountByItemId = {
    [coverItem.id]: { amountCents: 100, currency: 'USD' },
    [otherItem.id]: { amountCents: -1, currency: 'USD' },
  };

  const commit = core.commitOperation((context) =>
    revalueItems(context, { date: '2026', source: 'appraisal', amountByItemId }),
  );

  await expect(commit).rejects.toThrow('amountCents');
  expect(getRecords().values.rowCount).toBe(0);
});
