import { buildEvent, buildValueEntry, DEFAULT_ITEM_ID } from '../../dev/data/builders';
import { createTestCore } from '../../dev/testing/createTestCore';
import { buildItemDataset } from '../../dev/testing/editorFixtures';
import type { AppCore } from '../appCore';
import { deleteEvent, type EventInput, SaleBeforeAcquisitionError, saveEvent } from './events';
import type { Item, ProvenanceEvent, ValueEntry } from './types';

async function createCore(
  itemFields: Partial<Item>,
  events: ProvenanceEvent[] = [],
  values: ValueEntry[] = [],
) {
  const testCore = await createTestCore({
    dataset: buildItemDataset(itemFields, { events, values }),
  });
  return { ...testCore, getItem: () => testCore.getRecords().items.getById(DEFAULT_ITEM_ID) };
}

function commitEvent(
  core: AppCore,
  event: ProvenanceEvent,
  appraisedValue?: EventInput['appraisedValue'],
) {
  const { id, itemId } = event;
  return core.commitOperation((context) =>
    saveEvent(context, { id, itemId, fields: event, appraisedValue }),
  );
}

function commitDeletion(core: AppCore, event: ProvenanceEvent, keepsValue = false) {
  return core.commitOperation((context) => deleteEvent(context, event.id, { keepsValue }));
}

describe('a sale', () => {
  test('is refused wholly before the acquisition', async () => {
    const { core } = await createCore({ acquiredOn: '2020-05' });
    const sale = buildEvent({ type: 'sold', date: '2020-04-30' });

    await expect(commitEvent(core, sale)).rejects.toBeInstanceOf(SaleBeforeAcquisitionError);
  });

  test('is accepted in the year of the acquisition', async () => {
    const { core, getItem } = await createCore({ acquiredOn: '2020-05' });

    await commitEvent(core, buildEvent({ type: 'sold', date: '2020' }));

    expect(getItem()?.status).toBe('sold');
  });

  test('restores ownership when it is deleted', async () => {
    const sale = buildEvent({ type: 'sold' });
    const { core, getItem } = await createCore({ status: 'sold' }, [sale]);

    await commitDeletion(core, sale);

    expect(getItem()?.status).toBe('owned');
  });

  test('restores ownership when its type changes', async () => {
    const sale = buildEvent({ type: 'sold' });
    const { core, getItem } = await createCore({ status: 'sold' }, [sale]);

    await commitEvent(core, { ...sale, type: 'other' });

    expect(getItem()?.status).toBe('owned');
  });
});

describe('an acquired event', () => {
  const event = buildEvent({ type: 'acquired', date: '2020', counterparty: 'Auction' });
  const acquisition = { acquiredOn: '2020', acquiredFrom: 'Auction', acquiredEventId: event.id };

  test('sets the acquisition of an item that has none', async () => {
    const { core, getItem } = await createCore({});

    await commitEvent(core, event);

    expect(getItem()).toMatchObject(acquisition);
  });

  test('passes an edit on to the item', async () => {
    const { core, getItem } = await createCore(acquisition, [event]);

    await commitEvent(core, { ...event, date: '2019-03', counterparty: 'Dealer' });

    expect(getItem()).toMatchObject({ acquiredOn: '2019-03', acquiredFrom: 'Dealer' });
  });

  test('leaves the acquisition alone if it is the second one', async () => {
    const { core, getItem } = await createCore(acquisition, [event]);

    await commitEvent(core, buildEvent({ type: 'acquired', date: '1990' }));

    expect(getItem()).toMatchObject(acquisition);
  });

  test('clears the acquisition date when it is deleted', async () => {
    const { core, getItem } = await createCore(acquisition, [event]);

    await commitDeletion(core, event);

    expect(getItem()).toMatchObject({ acquiredOn: null, acquiredEventId: null });
  });
});

describe('a linked value', () => {
  const event = buildEvent({ type: 'appraised' });
  const entry = buildValueEntry({ eventId: event.id, source: 'appraisal', note: 'Report 7' });

  test('follows the amount and the date, and keeps its note', async () => {
    const { core, getRecords } = await createCore({}, [event], [entry]);

    await commitEvent(core, { ...event, date: '2023' }, { amountCents: 700, currency: 'EUR' });

    expect(getRecords().values.getAll()).toMatchObject([
      { id: entry.id, amountCents: 700, currency: 'EUR', date: '2023', note: 'Report 7' },
    ]);
  });

  test('is deleted by a blank amount', async () => {
    const { core, getRecords } = await createCore({}, [event], [entry]);

    await commitEvent(core, event, null);

    expect(getRecords().values.getAll()).toEqual([]);
  });

  test('stays, unlinked, when the event changes its type', async () => {
    const { core, getRecords } = await createCore({}, [event], [entry]);

    await commitEvent(core, { ...event, type: 'serviced' }, null);

    expect(getRecords().values.getAll()).toMatchObject([{ eventId: null }]);
  });

  test('stays linked to an imported event of another type', async () => {
    const importedEvent: ProvenanceEvent = { ...event, type: 'other' };
    const { core, getRecords } = await createCore({}, [importedEvent], [entry]);

    await commitEvent(core, { ...importedEvent, notes: 'Edited' }, null);

    expect(getRecords().values.getAll()).toEqual([entry]);
  });

  test('never refers to a deleted event, even if there are several', async () => {
    const values = [entry, buildValueEntry({ eventId: event.id })];
    const { core, getRecords } = await createCore({}, [event], values);

    await commitDeletion(core, event, true);

    expect(getRecords().values.getAll()).toMatchObject([{ eventId: null }, { eventId: null }]);
  });
});

describe('a loss and its recovery', () => {
  const firstLoss = buildEvent({ type: 'lost', date: '2020' });
  const firstRecovery = buildEvent({ type: 'recovered', date: '2021' });
  const secondLoss = buildEvent({ type: 'lost', date: '2023' });
  const events = [firstLoss, firstRecovery, secondLoss];

  test.each([
    ['a new recovery before the open loss', buildEvent({ type: 'recovered', date: '2022' })],
    ['a recovery moved before its loss', { ...firstRecovery, date: '2019' }],
    ['a loss moved after its recovery', { ...firstLoss, date: '2022' }],
  ])('refuses %s', async (_description, event) => {
    const { core } = await createCore({ status: 'lost' }, events);

    await expect(commitEvent(core, event)).rejects.toMatchObject({ fieldName: 'date' });
  });

  test('accepts a new date for an earlier recovery while a later loss is open', async () => {
    const { core, getRecords } = await createCore({ status: 'lost' }, events);

    await commitEvent(core, { ...firstRecovery, date: '2022' });

    expect(getRecords().events.getById(firstRecovery.id)?.date).toBe('2022');
  });

  test('accepts a recovered loss becoming another type', async () => {
    const { core, getRecords } = await createCore({}, [firstLoss, firstRecovery]);

    await commitEvent(core, { ...firstLoss, type: 'other' });

    expect(getRecords().events.getById(firstLoss.id)?.type).toBe('other');
  });
});
