import {
  buildCollection,
  buildEvent,
  buildItem,
  buildPhoto,
  buildValueEntry,
  DEFAULT_ITEM_ID,
} from '../../dev/data/builders';
import { createReportCore } from '../../dev/testing/generateTestReport';

const DATASET = {
  collections: [
    buildCollection({ policyNumber: 'W-1' }),
    buildCollection({ id: 'jewelry', name: 'Jewelry', policyNumber: 'J-2' }),
  ],
  items: [
    buildItem({ id: DEFAULT_ITEM_ID, title: 'Diver', serialNumber: 'AN-2648' }),
    buildItem({ id: 'ring', collectionId: 'jewelry', title: 'Ring' }),
  ],
  events: [buildEvent({ id: 'appraisal', type: 'appraised' }), buildEvent({ id: 'service' })],
  values: [
    buildValueEntry({ date: '2025-01-01', amountCents: 100_000 }),
    buildValueEntry({ date: '2026-12-01', amountCents: 999_900 }),
  ],
  photos: [
    buildPhoto({ isCover: true }),
    buildPhoto({ kind: 'condition' }),
    buildPhoto({ kind: 'receipt' }),
    buildPhoto({ kind: 'document', eventId: 'appraisal' }),
    buildPhoto({ kind: 'document', eventId: 'service' }),
  ],
};

async function printLossText() {
  const { printReport } = await createReportCore(DATASET);
  const { text } = await printReport({
    kind: 'loss',
    itemIds: ['ring', DEFAULT_ITEM_ID],
    date: '2026-06-15',
    account: 'Taken from the safe.',
    reference: 'CR-418',
  });
  return text;
}

test('prints the date, the police reference and the account', async () => {
  expect(await printLossText()).toMatch(/Jun 15, 2026\nPolice reference\nCR-418[^]*from the safe/);
});

test('totals the values as of the date of the loss', async () => {
  expect(await printLossText()).toContain('2\nDeclared total, USD\n1,000.00\nWith no value\n1');
});

test('leaves out a value declared after the loss', async () => {
  expect(await printLossText()).not.toContain('9,999');
});

test('prints each item’s policy when the items belong to several collections', async () => {
  expect(await printLossText()).toMatch(/AN-2648\nPolicy\nW-1[^]*Ring[^]*Policy\nJ-2/);
});

test('attaches photos, receipts and appraisal documents, but no service record', async () => {
  expect((await printLossText()).match(/^Item 1 · .* \d$/gm)).toEqual([
    'Item 1 · Diver · Photo 1',
    'Item 1 · Diver · Condition photo 1',
    'Item 1 · Diver · Receipt 1',
    'Item 1 · Diver · Appraised · May 18, 2024 · Document 1',
  ]);
});
