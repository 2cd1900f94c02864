import fc from 'fast-check';

import { buildItem, buildValueEntry } from '../../dev/data/builders';
import { applyChangeSet, type ChangeSet } from '../storage/changeSet';
import { createTables, type Records } from '../storage/records';
import { getCollectionTotals, getOverallTotals } from './collectionTotals';
import { getTotals } from './totals';

const COLLECTION_IDS = ['watches', 'coins'];
const itemIdArbitrary = fc.constantFrom('item1', 'item2', 'item3', 'item4', 'item5');
const valueIdArbitrary = fc.integer({ min: 1, max: 8 }).map((number) => `value${number}`);

const itemArbitrary = fc.record({
  id: itemIdArbitrary,
  collectionId: fc.constantFrom(...COLLECTION_IDS),
  status: fc.constantFrom('owned', 'owned', 'sold', 'lost'),
});

const valueArbitrary = fc.record({
  id: valueIdArbitrary,
  itemId: itemIdArbitrary,
  amountCents: fc.oneof(fc.constant(0), fc.nat(99_999_999_999)),
  currency: fc.constantFrom('USD', 'EUR', 'CHF'),
  date: fc.constantFrom('2020', '2020-05', '2024-01-01'),
});

const changeSetArbitrary: fc.Arbitrary<ChangeSet> = fc.record({
  upserts: fc.record({
    items: fc.array(itemArbitrary.map(buildItem), { maxLength: 3 }),
    values: fc.array(valueArbitrary.map(buildValueEntry), { maxLength: 3 }),
  }),
  deletes: fc.record({
    items: fc.array(itemIdArbitrary, { maxLength: 1 }),
    values: fc.array(valueIdArbitrary, { maxLength: 1 }),
  }),
});

/** Applies `batches` in order, and calls `assertTotals` after each batch of change sets. */
function replayBatches(batches: ChangeSet[][], assertTotals: (records: Records) => void) {
  const tables = createTables({});
  for (const changeSets of batches) {
    for (const changeSet of changeSets) applyChangeSet(tables, changeSet);
    assertTotals({ ...tables, settings: { defaultCurrency: 'USD', onboarded: true } });
  }
}

const batchesArbitrary = fc.array(fc.array(changeSetArbitrary, { maxLength: 2 }), { minLength: 5 });

test('collection totals equal a full recount after any sequence of commits', () => {
  fc.assert(
    fc.property(batchesArbitrary, (batches) =>
      replayBatches(batches, (records) => {
        for (const id of COLLECTION_IDS) {
          const expectedTotals = getTotals(records, records.items.getByParent(id));
          expect(getCollectionTotals(records, id)).toEqual(expectedTotals);
        }
      }),
    ),
  );
});

test('overall totals equal a full recount after any sequence of commits', () => {
  fc.assert(
    fc.property(batchesArbitrary, (batches) =>
      replayBatches(batches, (records) => {
        expect(getOverallTotals(records)).toEqual(getTotals(records, records.items.getAll()));
      }),
    ),
  );
});
