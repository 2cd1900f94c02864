import { buildCollection, buildEvent, buildItem, buildValueEntry } from '../../dev/data/builders';
import { createTestCore } from '../../dev/testing/createTestCore';
import type { Dataset } from '../storage/records';
import { getStoredLoss, getValueOnDate, type Loss, saveLoss } from './loss';

const LOSS: Loss = {
  itemIds: ['watch', 'ring'],
  date: '2026-06-15',
  account: 'Taken from the safe.',
  reference: 'CR-418',
};

async function createLossCore(dataset: Partial<Dataset> = {}) {
  const { core, getRecords } = await createTestCore({
    billing: 'free',
    dataset: {
      collections: [buildCollection()],
      items: [
        buildItem({ id: 'watch' }),
        buildItem({ id: 'ring', title: 'Ring', acquiredOn: '2020-05' }),
        buildItem({ id: 'coin' }),
      ],
      ...dataset,
    },
  });
  return {
    getRecords,
    getEventId: (itemId: string) => getRecords().events.getByParent(itemId)[0]?.id,
    getStatuses: () => Array.from(getRecords().items.getAll(), ({ status }) => status),
    commitLoss: (changes: Partial<Loss> = {}, lossEventId?: string) =>
      core.commitOperation((context) => saveLoss(context, { ...LOSS, ...changes }, lossEventId)),
  };
}

test('marks the chosen items lost on the free plan', async () => {
  const { commitLoss, getStatuses } = await createLossCore();

  await commitLoss();

  expect(getStatuses()).toEqual(['lost', 'lost', 'owned']);
});

test('keeps the account and the reference in each event', async () => {
  const { commitLoss, getRecords } = await createLossCore();

  await commitLoss();

  const expectedEvent = { type: 'lost', date: LOSS.date, notes: LOSS.account, reference: 'CR-418' };
  expect(getRecords().events.getAll()).toMatchObject([expectedEvent, expectedEvent]);
});

test.each([
  ['a date before an acquisition', { date: '2020-04-30' }, 'before you acquired “Ring”'],
  ['a future date', { date: '2027-01-12' }, 'in the future'],
  ['no items', { itemIds: [] }, 'Choose at least one item'],
  ['a deleted item', { itemIds: ['watch', 'deleted'] }, 'No record has id deleted'],
])('refuses %s and marks nothing', async (_description, changes, expectedMessage) => {
  const { commitLoss, getStatuses } = await createLossCore();

  await expect(commitLoss(changes)).rejects.toThrow(expectedMessage);
  expect(getStatuses()).toEqual(['owned', 'owned', 'owned']);
});

test.each([
  ['recovered', '2026-07-01', 'before “Ring” was recovered'],
  ['sold', '2026-01-01', 'after you sold “Ring”'],
] as const)('refuses a date that a %s event contradicts', async (type, date, expectedMessage) => {
  const events = [buildEvent({ itemId: 'ring', type, date })];
  const { commitLoss } = await createLossCore({ events });

  await expect(commitLoss()).rejects.toThrow(expectedMessage);
});

test('adds no second event to an item that is already lost', async () => {
  const { commitLoss, getRecords } = await createLossCore();
  await commitLoss({ itemIds: ['watch'], reference: 'CR-1' });

  await commitLoss();

  expect(getRecords().events.getByParent('watch')).toHaveLength(1);
});

test('refuses a new loss whose items are all lost already', async () => {
  const { commitLoss } = await createLossCore();
  await commitLoss();

  await expect(commitLoss({ reference: 'CR-2' })).rejects.toThrow('already marked');
});

test('rebuilds a loss from any of its events, without the items of another loss', async () => {
  const { commitLoss, getEventId, getRecords } = await createLossCore();
  await commitLoss();
  await commitLoss({ itemIds: ['coin'], reference: 'CR-2' });

  expect(getStoredLoss(getRecords(), getEventId('ring'))).toEqual(LOSS);
});

test('updates every event of a stored loss', async () => {
  const { commitLoss, getEventId, getRecords } = await createLossCore();
  await commitLoss({ reference: null });

  await commitLoss({ itemIds: ['ring'] }, getEventId('ring'));

  expect(Array.from(getRecords().events.getAll(), ({ reference }) => reference)).toEqual([
    'CR-418',
    'CR-418',
  ]);
});

test('adds an item to a stored loss', async () => {
  const { commitLoss, getEventId, getRecords } = await createLossCore();
  await commitLoss({ itemIds: ['watch'] });

  await commitLoss({}, getEventId('watch'));

  expect(getStoredLoss(getRecords(), getEventId('watch'))).toEqual(LOSS);
});

test.each([
  ['2024-12-31', undefined],
  ['2026-06-14', 100],
  ['2026-06-15', 200],
  ['2026-06', 200],
])('the value on %s is %s cents', async (date, expectedCents) => {
  const values = [
    buildValueEntry({ itemId: 'ring', date: '2025', amountCents: 100 }),
    buildValueEntry({ itemId: 'ring', date: '2026-06-15', amountCents: 200 }),
  ];
  const { getRecords } = await createLossCore({ values });

  expect(getValueOnDate(getRecords(), 'ring', date)?.amountCents).toBe(expectedCents);
});
