import {
  buildCollection,
  buildItem,
  buildPhoto,
  buildValueEntry,
  DEFAULT_ITEM_ID,
} from '../../dev/data/builders';
import { createReportCore, INVENTORY_REQUEST } from '../../dev/testing/generateTestReport';
import type { Dataset } from '../storage/records';
import { EmptyInventoryError } from './inventoryReport';
import type { ReportOptions } from './reportOptions';

async function printInventory(dataset: Partial<Dataset>, options?: Partial<ReportOptions>) {
  const { printReport } = await createReportCore({
    collections: [buildCollection()],
    items: [buildItem({ id: DEFAULT_ITEM_ID })],
    ...dataset,
  });
  return printReport(INVENTORY_REQUEST, options);
}

test('numbers the items in natural title order', async () => {
  const items = [buildItem({ title: 'Lot 10' }), buildItem({ title: 'Lot 2' })];

  const { text } = await printInventory({ items });

  expect(text).toMatch(/1\nNo photo\nLot 2\n[^]*2\nNo photo\nLot 10\n/);
});

test.each(['sold', 'lost'] as const)('leaves out a %s item and its value', async (status) => {
  const items = [buildItem(), buildItem({ id: DEFAULT_ITEM_ID, title: 'Former', status })];

  const { text } = await printInventory({ items, values: [buildValueEntry()] });

  expect(text).not.toMatch(/Former|1,000/);
});

test('refuses a collection without owned items', async () => {
  const items = [buildItem({ status: 'sold' })];

  await expect(printInventory({ items })).rejects.toThrow(EmptyInventoryError);
});

test('totals each currency and counts the items with no value', async () => {
  const items = ['a', 'b', 'c'].map((id) => buildItem({ id }));
  const values = [
    buildValueEntry({ itemId: 'a', amountCents: 50_000, currency: 'EUR' }),
    buildValueEntry({ itemId: 'b', amountCents: 0 }),
  ];

  const { text } = await printInventory({ items, values });

  expect(text).toContain(
    'Declared total, USD\n0.00\nDeclared total, EUR\n500.00\nWith no value\n1',
  );
});

test('prints the acquisition details', async () => {
  const item = buildItem({
    acquiredOn: '2021-03-04',
    acquiredFrom: 'Dealer, Chicago',
    acquisitionPriceCents: 26_550,
    acquisitionCurrency: 'USD',
  });

  const { text } = await printInventory({ items: [item] });

  expect(text).toContain('Acquired\nMar 4, 2021 · Dealer, Chicago\nPurchase price\n265.50 USD');
});

test('prints only the custom fields that are shown in reports', async () => {
  const customFields = [
    { label: 'Materials', value: 'Steel', showInReports: true },
    { label: 'Storage location', value: 'Home safe', showInReports: false },
  ];

  const { text } = await printInventory({ items: [buildItem({ customFields })] });

  expect(text).toContain('Materials\nSteel');
  expect(text).not.toMatch(/Storage location|Home safe/);
});

test('Report photos: prints the only photo when no cover was chosen', async () => {
  const { html } = await printInventory({ photos: [buildPhoto({ isCover: false })] });

  expect(html.match(/<img/g)).toHaveLength(1);
});

test.each([true, false])('follows includesReceipts %s', async (includesReceipts) => {
  const photos = [buildPhoto({ kind: 'receipt' })];

  const { html } = await printInventory({ photos }, { includesReceipts });

  expect(html.includes('<img')).toBe(includesReceipts);
});
