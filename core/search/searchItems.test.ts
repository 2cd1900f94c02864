import fc from 'fast-check';

import { buildEvent, buildItem, buildValueEntry, DEFAULT_ITEM_ID } from '../../dev/data/builders';
import { buildRecords } from '../../dev/data/buildRecords';
import type { Item } from '../records/types';
import type { Dataset } from '../storage/records';
import { searchItems } from './searchItems';
import { getReadySearchKeys, type SearchScope } from './searchKeys';

function findTitles(dataset: Partial<Dataset>, query: string, scope: SearchScope = 'allFields') {
  const records = buildRecords(dataset);
  const keys = getReadySearchKeys({ records, items: records.items.getAll(), scope }) ?? [];
  return searchItems(keys, query).map(({ title }) => title);
}

function isFound(fields: Partial<Item>, query: string, scope?: SearchScope) {
  return findTitles({ items: [buildItem(fields)] }, query, scope).length === 1;
}

test.each([
  ['Émail pocket watch', 'email'],
  ['Email pocket watch', 'ÉMAIL'],
  ['E\u0301mail pocket watch', 'émail'],
  ['Straße', 'strasse'],
  ['Ωμέγα', 'ωμεγα'],
  ['Ёлка', 'елка'],
  ['神奈川沖浪裏', '浪裏'],
  ["Pilot's watch", 'pilot’s'],
  ['Gold pocket watch', ' watch  gold '],
])('finds the title %s with the query "%s"', (title, query) => {
  expect(isFound({ title }, query, 'titleAndSerial')).toBe(true);
});

test('requires every word of the query', () => {
  expect(isFound({ title: 'Gold pocket watch' }, 'gold ring')).toBe(false);
});

test('a query of dashes does not match every serial number', () => {
  expect(isFound({ serialNumber: '8412907' }, '--')).toBe(false);
});

test('the titleAndSerial scope ignores other fields', () => {
  expect(isFound({ maker: 'Nordwerk' }, 'nordwerk', 'titleAndSerial')).toBe(false);
});

test.each(['maker', 'model', 'description', 'conditionNotes', 'acquiredFrom'])(
  'searches the item field %s',
  (fieldName) => {
    expect(isFound({ [fieldName]: 'Genève' }, 'geneve')).toBe(true);
  },
);

test.each(['storage', 'safe'])('finds a custom field by "%s"', (query) => {
  const customFields = [{ label: 'Storage location', value: 'Safe 2', showInReports: false }];

  expect(isFound({ customFields }, query)).toBe(true);
});

test.each(['title', 'counterparty', 'location', 'notes', 'reference'])(
  'searches the event field %s',
  (fieldName) => {
    const items = [buildItem({ id: DEFAULT_ITEM_ID })];
    const events = [buildEvent({ [fieldName]: 'Genève' })];

    expect(findTitles({ items, events }, 'geneve')).toHaveLength(1);
  },
);

test('searches value notes', () => {
  const items = [buildItem({ id: DEFAULT_ITEM_ID })];
  const values = [buildValueEntry({ note: 'Policy schedule' })];

  expect(findTitles({ items, values }, 'schedule')).toHaveLength(1);
});

test('lists title matches before matches in other fields', () => {
  const items = [
    buildItem({ title: 'Brooch', description: 'Gold' }),
    buildItem({ title: 'Gold ring' }),
  ];

  expect(findTitles({ items }, 'gold')).toEqual(['Gold ring', 'Brooch']);
});

test('finds an item by any part of its title', () => {
  const textArbitrary = fc.string({ unit: 'grapheme' });

  fc.assert(
    fc.property(textArbitrary, textArbitrary, textArbitrary, (prefix, query, suffix) =>
      isFound({ title: prefix + query + suffix }, query, 'titleAndSerial'),
    ),
  );
});

test('finds a serial number whatever its spaces and dashes', () => {
  const separatorArbitrary = fc.constantFrom('', ' ', '-', '–', '\u2011', ' - ');
  const groupsArbitrary = fc.array(fc.stringMatching(/^[A-Z0-9]{1,4}$/), { minLength: 1 });

  fc.assert(
    fc.property(groupsArbitrary, separatorArbitrary, separatorArbitrary, (groups, stored, typed) =>
      isFound({ serialNumber: groups.join(stored) }, groups.join(typed).toLowerCase()),
    ),
  );
});
