import * as fc from 'fast-check';

import type { EventType, ValueSource } from '../../constants/enums';
import { MAX_AMOUNT_CENTS } from '../../constants/limits';
import { buildCollection } from '../../dev/data/builders';
import { createTestCore } from '../../dev/testing/createTestCore';
import { getModelStatus, getModelTotals, type ModelItem } from '../../dev/testing/recordModel';
import type { Money } from '../../utils/formatter';
import { type AppCore, createAppCore } from '../appCore';
import { getUserMessage } from '../errors';
import { deleteEvent, getLinkedValue, SaleBeforeAcquisitionError, saveEvent } from './events';
import { deleteItems, saveItem } from './items';
import { getTotals } from './totals';
import { deleteValue, saveValue } from './values';

// Small pools make edits of existing records and equal dates frequent.
const COLLECTION_IDS = ['watches', 'coins'];
const ITEM_IDS = ['first', 'second', 'third'];
const DATES = ['2020-01-01', '2022-06-15', '2022-06-16', '2026-12-31'];

/** Holds the parameters of every kind of edit. Each kind reads the ones that it needs. */
interface Edit {
  kind: keyof typeof EDIT_HANDLERS;
  itemId: string;
  collectionId: string;
  /** Selects one of the item's values or events. An index past the last one creates a record. */
  recordIndex: number;
  date: string;
  valueDate: string;
  money: Money;
  source: ValueSource;
  eventType: EventType;
  /** The choice of each kind: an acquisition date, an appraised value, keeping it, a checkpoint. */
  hasOption: boolean;
}

interface TestState {
  core: AppCore;
  model: Map<string, ModelItem>;
}

const EDIT_HANDLERS = {
  saveItem: applyItemSave,
  deleteItem: applyItemDeletion,
  saveValue: applyValueSave,
  deleteValue: applyValueDeletion,
  saveEvent: applyEventSave,
  deleteEvent: applyEventDeletion,
  relaunch: applyRelaunch,
};

const editArbitrary = fc.record<Edit>({
  kind: fc.oneof(
    fc.constantFrom('saveItem', 'saveValue', 'saveEvent'),
    fc.constantFrom('saveValue', 'saveEvent', 'deleteEvent'),
    fc.constantFrom('saveEvent', 'deleteItem', 'deleteValue', 'relaunch'),
  ),
  itemId: fc.constantFrom(...ITEM_IDS),
  collectionId: fc.constantFrom(...COLLECTION_IDS),
  recordIndex: fc.nat(3),
  date: fc.constantFrom(...DATES),
  valueDate: fc.constantFrom(...DATES, '2022', '2022-06'),
  money: fc.record({
    amountCents: fc.nat(MAX_AMOUNT_CENTS),
    currency: fc.constantFrom('USD', 'EUR'),
  }),
  source: fc.constantFrom('appraisal', 'owner_estimate'),
  eventType: fc.constantFrom('sold', 'lost', 'recovered', 'appraised', 'serviced'),
  hasOption: fc.boolean(),
});

test('totals and status agree with a simple model after any sequence of edits', async () => {
  const editsArbitrary = fc.array(editArbitrary, { maxLength: 120, size: 'max' });
  await fc.assert(
    fc.asyncProperty(editsArbitrary, async (edits) => {
      const collections = COLLECTION_IDS.map((id) => buildCollection({ id }));
      const { core } = await createTestCore({ dataset: { collections } });
      const state: TestState = { core, model: new Map() };

      for (const edit of edits) {
        // An edit of an item that does not exist creates the item.
        const item = state.model.get(edit.itemId);
        await (item ? EDIT_HANDLERS[edit.kind](state, edit, item) : applyItemCreation(state, edit));
        expectAgreement(state);
      }
    }),
  );
});

function expectAgreement({ core, model }: TestState) {
  const records = core.repository.records.getValue();
  expect(new Map(records.items.getAll().map(({ id, status }) => [id, status]))).toEqual(
    new Map([...model].map(([id, item]) => [id, getModelStatus(item)])),
  );
  for (const collectionId of COLLECTION_IDS) {
    const { amounts, ...counts } = getTotals(records, records.items.getByParent(collectionId));
    const centsByCurrency = Object.fromEntries(
      amounts.map(({ currency, amountCents }) => [currency, amountCents]),
    );
    const modelItems = [...model.values()].filter((item) => item.collectionId === collectionId);
    expect({ centsByCurrency, ...counts }).toEqual(getModelTotals(modelItems));
  }
}

async function applyItemCreation(state: TestState, edit: Edit) {
  const { itemId, collectionId, money, date } = edit;
  const item: ModelItem = { collectionId, acquiredOn: null, events: new Map(), values: new Map() };
  state.model.set(itemId, item);
  await applyItemSave(state, edit, item);
  if (!item.acquiredOn) return;

  const [priceEntry] = state.core.repository.records.getValue().values.getByParent(itemId);
  item.values.set(priceEntry?.id ?? '', {
    ...money,
    date,
    source: 'purchase_price',
    eventId: null,
  });
}

async function applyItemSave({ core }: TestState, edit: Edit, item: ModelItem) {
  const { itemId: id, collectionId, money } = edit;
  const acquiredOn = edit.hasOption ? edit.date : null;
  const price = { acquisitionPriceCents: money.amountCents, acquisitionCurrency: money.currency };
  const fields = { title: id, category: 'watch', acquiredOn, ...price } as const;
  await core.commitOperation((context) =>
    saveItem(context, { id, collectionId, fields, declaresPriceAsValue: true }),
  );
  Object.assign(item, { collectionId, acquiredOn });
}

async function applyItemDeletion({ core, model }: TestState, { itemId }: Edit) {
  await core.commitOperation((context) => deleteItems(context, [itemId]));
  model.delete(itemId);
}

async function applyValueSave({ core }: TestState, edit: Edit, item: ModelItem) {
  const id = [...item.values.keys()][edit.recordIndex] ?? core.services.system.createId();
  const fields = { ...edit.money, date: edit.valueDate, source: edit.source };
  await core.commitOperation((context) => saveValue(context, { id, itemId: edit.itemId, fields }));

  const eventId = edit.source === 'appraisal' ? (item.values.get(id)?.eventId ?? null) : null;
  item.values.set(id, { ...fields, eventId });
}

async function applyValueDeletion({ core }: TestState, edit: Edit, item: ModelItem) {
  const id = [...item.values.keys()][edit.recordIndex];
  if (!id) return;
  await core.commitOperation(() => deleteValue(id));
  item.values.delete(id);
}

async function applyEventSave({ core }: TestState, edit: Edit, item: ModelItem) {
  const { itemId, eventType: type, date, money } = edit;
  const id = [...item.events.keys()][edit.recordIndex] ?? core.services.system.createId();
  const appraisedValue = edit.hasOption ? money : null;
  const fields = type === 'sold' ? { type, date, ...money } : { type, date };
  const commit = core.commitOperation((context) =>
    saveEvent(context, { id, itemId, fields, appraisedValue }),
  );
  if (type === 'sold' && item.acquiredOn && date < item.acquiredOn) {
    await expect(commit).rejects.toThrow(SaleBeforeAcquisitionError);
    return;
  }
  if (await isRefusedForRecoveryOrder(commit)) return;

  item.events.set(id, { type, date });
  if (type !== 'appraised' || !appraisedValue) {
    detachModelValue(item, id, { keepsValue: type !== 'appraised' });
    return;
  }
  const records = core.repository.records.getValue();
  const event = records.events.getById(id);
  const valueId = (event && getLinkedValue(records, event)?.id) ?? '';
  item.values.set(valueId, { ...money, date, source: 'appraisal', eventId: id });
}

async function applyEventDeletion({ core }: TestState, edit: Edit, item: ModelItem) {
  const id = [...item.events.keys()][edit.recordIndex];
  if (!id) return;
  const options = { keepsValue: edit.hasOption };
  await core.commitOperation((context) => deleteEvent(context, id, options));
  item.events.delete(id);
  detachModelValue(item, id, options);
}

async function applyRelaunch(state: TestState, edit: Edit) {
  if (edit.hasOption) await state.core.repository.writeCheckpoint();
  state.core = createAppCore(state.core.services);
}

/** The model leaves this rule to the operation, and checks that a refusal changes nothing. */
async function isRefusedForRecoveryOrder(commit: Promise<void>) {
  try {
    await commit;
    return false;
  } catch (error) {
    expect(getUserMessage(error)).toMatch(/dated (before the loss|after its recovery)/);
    return true;
  }
}

function detachModelValue(item: ModelItem, eventId: string, options: { keepsValue: boolean }) {
  for (const [valueId, value] of item.values) {
    if (value.eventId !== eventId) continue;
    if (options.keepsValue) value.eventId = null;
    else item.values.delete(valueId);
  }
}
