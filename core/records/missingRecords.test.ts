import { buildItem, buildPhoto, buildValueEntry, DEFAULT_ITEM_ID } from '../../dev/data/builders';
import { buildRecords } from '../../dev/data/buildRecords';
import type { Dataset } from '../storage/records';
import { findIncompleteItems } from './missingRecords';

const COMPLETE_DATASET = {
  items: [buildItem({ id: DEFAULT_ITEM_ID, serialNumber: '8412907' })],
  photos: [buildPhoto({ kind: 'item' }), buildPhoto({ kind: 'receipt' })],
  values: [buildValueEntry({ date: '2026-06-01' })],
};

function getMissingKinds(changes: Partial<Dataset>) {
  const records = buildRecords({ ...COMPLETE_DATASET, ...changes });
  return findIncompleteItems(records, records.items.getAll(), '2027-01-11').flatMap(
    ({ missingKinds }) => missingKinds,
  );
}

test('omits a complete item', () => {
  expect(getMissingKinds({})).toEqual([]);
});

test.each([
  ['photo', { photos: [buildPhoto({ kind: 'receipt' }), buildPhoto({ kind: 'condition' })] }],
  ['receipt', { photos: [buildPhoto({ kind: 'item' })] }],
  ['serialNumber', { items: [buildItem({ id: DEFAULT_ITEM_ID })] }],
  ['value', { values: [] }],
])('reports a missing %s', (expectedKind, changes) => {
  expect(getMissingKinds(changes)).toEqual([expectedKind]);
});

test.each(['2024-01-10', '2023-12', '2023'])('a value dated %s is over three years old', (date) => {
  expect(getMissingKinds({ values: [buildValueEntry({ date })] })).toEqual(['recentValue']);
});

test.each(['2024-01-11', '2024-01', '2024'])('a value dated %s counts as recent', (date) => {
  expect(getMissingKinds({ values: [buildValueEntry({ date })] })).toEqual([]);
});

test.each(['sold', 'lost'] as const)('omits a %s item', (status) => {
  expect(getMissingKinds({ items: [buildItem({ status })] })).toEqual([]);
});
