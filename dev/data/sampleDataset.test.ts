import { deleteItems } from '../../core/records/items';
import { valueFieldsSchema } from '../../core/records/schemas';
import { createTestCore } from '../testing/createTestCore';
import { createSampleDataset } from './sampleDataset';

const NOW = new Date(2027, 0, 11, 12);
const { dataset, pictureByPath } = createSampleDataset(NOW);

test('mirrors each acquisition in the event that acquiredEventId names', () => {
  const acquiredItems = dataset.items.filter((item) => item.acquiredOn !== null);

  expect(dataset.events.filter((event) => event.type === 'acquired')).toMatchObject(
    acquiredItems.map((item) => ({
      id: item.acquiredEventId,
      itemId: item.id,
      date: item.acquiredOn,
      counterparty: item.acquiredFrom,
    })),
  );
});

test('marks only the item with a sold event as sold', () => {
  const soldEvents = dataset.events.filter((event) => event.type === 'sold');

  expect(dataset.items.filter((item) => item.status !== 'owned')).toMatchObject([
    { id: soldEvents[0]?.itemId, status: 'sold' },
  ]);
});

test('gives each item with photos exactly one cover', () => {
  const itemPhotos = dataset.photos.filter((photo) => photo.kind === 'item');
  const covers = dataset.photos.filter((photo) => photo.isCover);

  expect(covers.map((photo) => photo.itemId)).toEqual([
    ...new Set(itemPhotos.map((photo) => photo.itemId)),
  ]);
});

test('links each appraised event to a value of the same date', () => {
  const appraisals = dataset.events.filter((event) => event.type === 'appraised');

  expect(dataset.values.filter((entry) => entry.eventId !== null)).toMatchObject(
    appraisals.map(({ id, itemId, date }) => ({ eventId: id, itemId, date, source: 'appraisal' })),
  );
});

test('holds only values that pass validation', () => {
  expect(dataset.values.filter((entry) => !valueFieldsSchema.safeParse(entry).success)).toEqual([]);
});

test('schedules reminders relative to now', () => {
  expect(dataset.reminders.map((reminder) => reminder.dueAt)).toEqual([
    '2027-01-05T09:00:00',
    '2027-01-23T09:00:00',
    '2027-03-27T09:00:00',
    '2027-07-20T09:00:00',
  ]);
});

test('has a picture for every photo file', () => {
  expect([...pictureByPath.keys()]).toEqual(dataset.photos.map((photo) => photo.filePath));
});

test('keeps the other photo files when an item is deleted', async () => {
  const { core, services, getRecords } = await createTestCore({ dataset });
  const itemIds = dataset.items.slice(0, 1).map((item) => item.id);

  await core.commitOperation((context) => deleteItems(context, itemIds));

  const photos = getRecords().photos.getAll();
  expect(photos.filter((photo) => services.files.hasFile(photo.filePath))).toHaveLength(14);
});
