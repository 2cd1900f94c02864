import { buildCollection, buildItem } from '../../dev/data/builders';
import type { BillingMode } from '../../dev/fakeBilling';
import { createTestCore } from '../../dev/testing/createTestCore';
import { createCollection } from '../records/collections';
import type { Item } from '../records/types';
import { isAllowedByPlan, PlusRequiredError } from './limits';

async function createContext(billing: BillingMode, itemCount: number, fields?: Partial<Item>) {
  const items = Array.from({ length: itemCount }, () => buildItem(fields));
  const dataset = { collections: [buildCollection()], items };
  return (await createTestCore({ billing, dataset })).core.getOperationContext();
}

test.each([
  { itemCount: 9, newItemCount: 1, isAllowed: true },
  { itemCount: 10, newItemCount: 1, isAllowed: false },
  { itemCount: 7, newItemCount: 3, isAllowed: true },
  { itemCount: 7, newItemCount: 4, isAllowed: false },
])(
  'adding $newItemCount to $itemCount free items has isAllowed $isAllowed',
  async ({ itemCount, newItemCount, isAllowed }) => {
    const context = await createContext('free', itemCount);

    expect(isAllowedByPlan(context, 'itemLimit', newItemCount)).toBe(isAllowed);
  },
);

test('counts sold items toward the limit', async () => {
  const context = await createContext('free', 10, { status: 'sold' });

  expect(isAllowedByPlan(context, 'itemLimit')).toBe(false);
});

test('allows a lapsed user under the limit to add an item', async () => {
  expect(isAllowedByPlan(await createContext('lapsed', 9), 'itemLimit')).toBe(true);
});

test.each(['inventoryPdf', 'provenancePdf', 'lossPdf'] as const)(
  'blocks %s after a lapse',
  async (reason) => {
    expect(isAllowedByPlan(await createContext('lapsed', 1), reason)).toBe(false);
  },
);

test('sets no item limit on Plus', async () => {
  expect(isAllowedByPlan(await createContext('plus', 10), 'itemLimit', 10_000)).toBe(true);
});

test('is enforced by the operation that creates a collection', async () => {
  const context = await createContext('free', 0);

  expect(() => createCollection(context, { id: context.createId(), name: 'Coins' })).toThrow(
    PlusRequiredError,
  );
});
