import fc from 'fast-check';

import { buildItem, buildValueEntry } from '../../dev/data/builders';
import { buildRecords } from '../../dev/data/buildRecords';
import * as text from '../../utils/text';
import { type ItemSort, sortItems } from './itemOrder';
import type { Item, ValueEntry } from './types';

function getSortedTitles(sort: ItemSort, items: Item[], values: ValueEntry[] = []) {
  return sortItems(buildRecords({ items, values }), items, sort).map(({ title }) => title);
}

test('sorts titles naturally, ignoring case and accents', () => {
  const items = ['Lot 10', 'fob', 'Lot 2', 'Émail'].map((title) => buildItem({ title }));

  expect(getSortedTitles('title', items)).toEqual(['Émail', 'fob', 'Lot 2', 'Lot 10']);
});

test('sorts values by currency, default first, then highest first, with no value last', () => {
  const items = ['None', 'Euro', 'Zero', 'Dollar'].map((title) => buildItem({ title }));
  const values = [
    buildValueEntry({ itemId: items[1].id, amountCents: 900_000, currency: 'EUR' }),
    buildValueEntry({ itemId: items[2].id, amountCents: 0, currency: 'USD' }),
    buildValueEntry({ itemId: items[3].id, amountCents: 100, currency: 'USD' }),
  ];

  expect(getSortedTitles('value', items, values)).toEqual(['Dollar', 'Zero', 'Euro', 'None']);
});

test('sorts acquisition dates newest first, with no date last', () => {
  const items = [null, '2019', '2021-03-04', '2019-05'].map((acquiredOn) =>
    buildItem({ title: acquiredOn ?? 'None', acquiredOn }),
  );

  expect(getSortedTitles('acquisitionDate', items)).toEqual([
    '2021-03-04',
    '2019-05',
    '2019',
    'None',
  ]);
});

test.each(['value', 'acquisitionDate'] as const)('the title breaks a tie in %s', (sort) => {
  const items = [buildItem({ title: 'B' }), buildItem({ title: 'A' })];

  expect(getSortedTitles(sort, items)).toEqual(['A', 'B']);
});

test('the title order does not depend on earlier sorts', () => {
  const titlesArbitrary = fc.array(fc.stringMatching(/^[aAbé12 ]{1,3}$/));
  const buildItems = (titles: string[]) => titles.map((title) => buildItem({ title }));

  fc.assert(
    fc.property(titlesArbitrary, titlesArbitrary, (earlierTitles, titles) => {
      const records = buildRecords({});
      sortItems(records, buildItems(earlierTitles), 'title');

      const sortedItems = sortItems(records, buildItems(titles), 'title');

      expect(sortedItems.map(({ title }) => title)).toEqual(
        [...titles].sort().sort(text.compareNaturally),
      );
    }),
  );
});

test('collates one new title against at most 10 of 1,000 sorted ones', () => {
  const items = Array.from({ length: 1000 }, (_, index) => buildItem({ title: `Lot ${index}` }));
  const records = buildRecords({ items });
  sortItems(records, items, 'title');
  const compareSpy = jest.spyOn(text, 'compareNaturally');

  sortItems(records, [...items, buildItem({ title: 'Lot 500a' })], 'title');

  expect(compareSpy.mock.calls.length).toBeGreaterThan(0);
  expect(compareSpy.mock.calls.length).toBeLessThanOrEqual(10);
  compareSpy.mockRestore();
});
