import {
  buildEvent,
  buildItem,
  buildPhoto,
  buildReminder,
  buildValueEntry,
  DEFAULT_ITEM_ID,
} from '../../dev/data/builders';
import { createTables, type Dataset } from '../storage/records';
import { getItemRecords } from './itemRecords';

function getDefaultItemRecords(dataset: Partial<Dataset>) {
  const tables = createTables({ items: [buildItem({ id: DEFAULT_ITEM_ID })], ...dataset });
  const settings = { defaultCurrency: 'USD', onboarded: true };
  return getItemRecords({ ...tables, settings }, DEFAULT_ITEM_ID);
}

test('returns undefined for a deleted item', () => {
  expect(getDefaultItemRecords({ items: [] })).toBeUndefined();
});

test('puts the cover before the other photos, which keep their order', () => {
  const [first, second, cover] = [0, 1, 2].map((order) =>
    buildPhoto({ order, isCover: order === 2 }),
  );

  const photos = [second, cover, first].filter((photo) => photo !== undefined);

  expect(getDefaultItemRecords({ photos })?.photos).toEqual([cover, first, second]);
});

test('gives each event its own documents and linked value', () => {
  const event = buildEvent({ type: 'appraised', date: '2026' });
  const otherEvent = buildEvent({ date: '2020' });
  const document = buildPhoto({ kind: 'document', eventId: event.id });
  const linkedValue = buildValueEntry({ eventId: event.id });

  const dataset = { events: [otherEvent, event], photos: [document], values: [linkedValue] };

  expect(getDefaultItemRecords(dataset)?.timeline).toEqual([
    { event, documents: [document], linkedValue },
    { event: otherEvent, documents: [], linkedValue: undefined },
  ]);
});

test('lists the current value first among entries with equal dates and timestamps', () => {
  const values = [buildValueEntry(), buildValueEntry()];

  const itemRecords = getDefaultItemRecords({ values });

  expect(itemRecords?.values[0]).toBe(values[1]);
  expect(itemRecords?.currentValue).toBe(values[1]);
});

test('omits completed reminders', () => {
  const reminders = [buildReminder({ itemId: DEFAULT_ITEM_ID, status: 'done' })];

  expect(getDefaultItemRecords({ reminders })?.reminders).toEqual([]);
});

test('orders a snoozed reminder by its snooze date', () => {
  const pending = buildReminder({ itemId: DEFAULT_ITEM_ID, dueAt: '2027-01-15T09:00:00' });
  const snoozed = buildReminder({
    itemId: DEFAULT_ITEM_ID,
    dueAt: '2027-01-11T09:00:00',
    status: 'snoozed',
    snoozedUntil: '2027-01-18',
  });

  expect(getDefaultItemRecords({ reminders: [snoozed, pending] })?.reminders).toEqual([
    pending,
    snoozed,
  ]);
});
