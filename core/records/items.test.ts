import {
  buildCollection,
  buildEvent,
  buildItem,
  buildPhoto,
  buildReminder,
  buildValueEntry,
  DEFAULT_COLLECTION_ID,
  DEFAULT_ITEM_ID,
} from '../../dev/data/builders';
import { createTestCore } from '../../dev/testing/createTestCore';
import { buildItemDataset } from '../../dev/testing/editorFixtures';
import type { AppCore } from '../appCore';
import { PlusRequiredError } from '../subscription/limits';
import { deleteItems, hasAcquiredEventDetails, saveItem } from './items';
import type { ItemFields } from './schemas';

const ACQUIRED_EVENT = buildEvent({ type: 'acquired', date: '2020-01-01' });
const ACQUISITION = { acquiredOn: ACQUIRED_EVENT.date, acquiredEventId: ACQUIRED_EVENT.id };

function commitItem(core: AppCore, fields: Partial<ItemFields>) {
  return core.commitOperation((context) =>
    saveItem(context, {
      id: DEFAULT_ITEM_ID,
      collectionId: DEFAULT_COLLECTION_ID,
      fields: { title: 'Diver', category: 'watch', ...fields },
      declaresPriceAsValue: true,
    }),
  );
}

describe('saveItem', () => {
  test('mirrors a changed date and source to the acquired event, and keeps its notes', async () => {
    const events = [{ ...ACQUIRED_EVENT, notes: 'Lot 12' }];
    const { core, getRecords } = await createTestCore({
      dataset: buildItemDataset(ACQUISITION, { events }),
    });

    await commitItem(core, { acquiredOn: '2019', acquiredFrom: 'Auction' });

    expect(getRecords().events.getAll()).toMatchObject([
      { id: ACQUIRED_EVENT.id, date: '2019', counterparty: 'Auction', notes: 'Lot 12' },
    ]);
  });

  test('deletes the documents of the acquired event with the date', async () => {
    const document = buildPhoto({ kind: 'document', eventId: ACQUIRED_EVENT.id });
    const dataset = buildItemDataset(ACQUISITION, { events: [ACQUIRED_EVENT], photos: [document] });
    const { core, services } = await createTestCore({ dataset });

    await commitItem(core, { acquiredOn: null });

    expect(services.files.hasFile(document.filePath)).toBe(false);
  });

  test('unlinks a value from the acquired event that it deletes', async () => {
    const values = [buildValueEntry({ eventId: ACQUIRED_EVENT.id })];
    const dataset = buildItemDataset(ACQUISITION, { events: [ACQUIRED_EVENT], values });
    const { core, getRecords } = await createTestCore({ dataset });

    await commitItem(core, { acquiredOn: null });

    expect(getRecords().values.getAll()).toMatchObject([{ eventId: null }]);
  });

  test('declares no price of a stored item', async () => {
    const { core, getRecords } = await createTestCore({ dataset: buildItemDataset() });

    await commitItem(core, {
      acquiredOn: '2020',
      acquisitionPriceCents: 500,
      acquisitionCurrency: 'USD',
    });

    expect(getRecords().values.getAll()).toEqual([]);
  });

  test('declares a price of zero on a new item', async () => {
    const { core, getRecords } = await createTestCore({
      dataset: { collections: [buildCollection()] },
    });

    await commitItem(core, {
      acquiredOn: '2020',
      acquisitionPriceCents: 0,
      acquisitionCurrency: 'USD',
    });

    expect(getRecords().values.getAll()).toMatchObject([{ amountCents: 0 }]);
  });

  test('keeps the status of a sold item', async () => {
    const { core, getRecords } = await createTestCore({
      dataset: buildItemDataset({ status: 'sold' }),
    });

    await commitItem(core, {});

    expect(getRecords().items.getAll()).toMatchObject([{ title: 'Diver', status: 'sold' }]);
  });

  test('refuses a future date', async () => {
    const { core } = await createTestCore({ dataset: buildItemDataset() });

    await expect(commitItem(core, { acquiredOn: '2027-01-12' })).rejects.toMatchObject({
      fieldName: 'acquiredOn',
    });
  });

  test('accepts an unchanged date that travel has put in the future', async () => {
    const dataset = buildItemDataset({ acquiredOn: '2027-01-12' });
    const { core, getRecords } = await createTestCore({ dataset });

    await commitItem(core, { acquiredOn: '2027-01-12' });

    expect(getRecords().items.getAll()).toMatchObject([{ title: 'Diver' }]);
  });

  test('refuses an eleventh item on the free tier', async () => {
    const items = Array.from({ length: 10 }, () => buildItem());
    const { core } = await createTestCore({ dataset: { collections: [buildCollection()], items } });

    await expect(commitItem(core, {})).rejects.toBeInstanceOf(PlusRequiredError);
  });
});

test.each([
  [false, {}, []],
  [true, { notes: 'Lot 12' }, []],
  [true, { location: 'Boston' }, []],
  [true, {}, [buildPhoto({ kind: 'document', eventId: ACQUIRED_EVENT.id })]],
])(
  'hasAcquiredEventDetails is %s for the event fields %j (%#)',
  async (expected, fields, photos) => {
    const events = [{ ...ACQUIRED_EVENT, ...fields }];
    const { getRecords } = await createTestCore({
      dataset: buildItemDataset(ACQUISITION, { events, photos }),
    });

    expect(hasAcquiredEventDetails(getRecords(), DEFAULT_ITEM_ID)).toBe(expected);
  },
);

describe('deleteItems', () => {
  test('deletes the files of the item, and no other', async () => {
    const otherPhoto = buildPhoto({ itemId: buildItem().id });
    const photos = [
      buildPhoto(),
      buildPhoto(),
      buildPhoto({ kind: 'receipt' }),
      buildPhoto({ kind: 'document', eventId: ACQUIRED_EVENT.id }),
      otherPhoto,
    ];
    const dataset = buildItemDataset({}, { events: [ACQUIRED_EVENT], photos });
    const { core, services } = await createTestCore({ dataset });

    await core.commitOperation((context) => deleteItems(context, [DEFAULT_ITEM_ID]));

    const remainingPhotos = photos.filter(({ filePath }) => services.files.hasFile(filePath));
    expect(remainingPhotos).toEqual([otherPhoto]);
  });

  test('deletes the events, values and reminders of the item', async () => {
    const reminders = [buildReminder({ itemId: DEFAULT_ITEM_ID })];
    const dataset = buildItemDataset(
      {},
      { events: [buildEvent()], values: [buildValueEntry()], reminders },
    );
    const { core, getRecords } = await createTestCore({ dataset });

    await core.commitOperation((context) => deleteItems(context, [DEFAULT_ITEM_ID]));

    const records = getRecords();
    expect(
      [records.events, records.values, records.reminders].map(({ rowCount }) => rowCount),
    ).toEqual([0, 0, 0]);
  });
});
