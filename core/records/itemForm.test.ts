import { buildItem, DEFAULT_COLLECTION_ID, DEFAULT_ITEM_ID } from '../../dev/data/builders';
import { createTestCore } from '../../dev/testing/createTestCore';
import { buildItemDataset } from '../../dev/testing/editorFixtures';
import type { Dataset } from '../storage/records';
import { createCustomField } from './customFields';
import { createItemFormSchema, getInitialItemValues, type ItemEditorParams } from './itemForm';

async function openForm(dataset: Partial<Dataset>, params: Partial<ItemEditorParams> = {}) {
  const { core, getRecords } = await createTestCore({ dataset });
  const records = getRecords();
  return {
    values: getInitialItemValues(records, core.formatter, {
      collectionId: DEFAULT_COLLECTION_ID,
      ...params,
    }),
    schema: createItemFormSchema(
      core.formatter,
      '2027-01-11',
      records.items.getById(params.itemId),
    ),
  };
}

test.each([
  { acquiredOn: '1890', acquisitionPriceCents: 0, acquisitionCurrency: 'CHF' },
  { acquiredOn: '2020-02', acquisitionPriceCents: 26_550, acquisitionCurrency: 'EUR' },
  { acquisitionPriceCents: null, acquisitionCurrency: 'GBP' },
  { acquisitionPriceCents: null, acquisitionCurrency: null },
])('an unchanged form gives back %j', async (fields) => {
  const { values, schema } = await openForm(buildItemDataset(fields), { itemId: DEFAULT_ITEM_ID });

  expect(schema.parse(values).fields).toMatchObject(fields);
});

test('takes the currency from the latest item that has one', async () => {
  const items = [
    buildItem({ createdAt: '2026-02-01T00:00:00.000Z', acquisitionCurrency: 'CHF' }),
    buildItem({ createdAt: '2026-03-01T00:00:00.000Z' }),
    buildItem({ createdAt: '2026-01-01T00:00:00.000Z', acquisitionCurrency: 'EUR' }),
  ];

  const { values } = await openForm(buildItemDataset({}, { items }));

  expect(values.price.currency).toBe('CHF');
});

test('a duplicate leaves out custom fields that identify one object', async () => {
  const labels = ['Certificate number', 'Materials', 'Cert #', 'Movement serial', 'Concert'];
  const customFields = labels.map((label) => createCustomField(label, 'Text'));

  const { values } = await openForm(buildItemDataset({ customFields }), {
    duplicateOfItemId: DEFAULT_ITEM_ID,
  });

  expect(values.customFields.map(({ label }) => label)).toEqual(['Materials', 'Concert']);
});
