import { screen } from '@testing-library/react-native';

import { createCustomField } from '../../core/records/customFields';
import { DEFAULT_ITEM_ID } from '../../dev/data/builders';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { openItemEditor } from '../../dev/testing/editors';
import {
  chooseOption,
  pressControl,
  readStoredRecords,
  toggleSwitch,
  typeText,
} from '../../dev/testing/renderApp';

const MATERIALS_FIELD = createCustomField('Materials', 'Steel');
const LOCATION_FIELD = createCustomField('Storage location', 'Safe');

async function saveCustomFields(services: FakeServices) {
  await pressControl('Save');
  return readStoredRecords(services).items.getById(DEFAULT_ITEM_ID)?.customFields;
}

test.each([
  ['Materials', true],
  ['Storage location', false],
])('adds the suggested field %s with showInReports %s', async (label, showInReports) => {
  const services = await openItemEditor();

  await pressControl(`Add ${label}`);
  await typeText('Value of field 1', 'Text');

  expect(await saveCustomFields(services)).toEqual([{ label, value: 'Text', showInReports }]);
});

test('suggests the labels of the chosen category', async () => {
  await openItemEditor();

  await chooseOption('Category', 'Card');

  expect(screen.getByRole('button', { name: 'Add Subject' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add Materials' })).toBeNull();
});

test('stops suggesting a label once it is added', async () => {
  await openItemEditor();

  await pressControl('Add Materials');

  expect(screen.queryByRole('button', { name: 'Add Materials' })).toBeNull();
});

test('stores the "Show in reports" switch', async () => {
  const services = await openItemEditor({ itemFields: { customFields: [MATERIALS_FIELD] } });

  await toggleSwitch('Show in reports');

  expect(await saveCustomFields(services)).toMatchObject([{ showInReports: false }]);
});

test.each([
  ['Move up', [LOCATION_FIELD, MATERIALS_FIELD]],
  ['Remove field', [MATERIALS_FIELD]],
])('applies "%s" to the second field', async (action, expectedFields) => {
  const customFields = [MATERIALS_FIELD, LOCATION_FIELD];
  const services = await openItemEditor({ itemFields: { customFields } });

  await pressControl('Options for field 2');
  await pressControl(action);

  expect(await saveCustomFields(services)).toEqual(expectedFields);
});

test('drops a field that was left blank', async () => {
  const services = await openItemEditor({ itemFields: { customFields: [MATERIALS_FIELD] } });

  await pressControl('Add your own');

  expect(await saveCustomFields(services)).toEqual([MATERIALS_FIELD]);
  expect(screen.queryByText('Edit item')).toBeNull();
});

test('requires a label for a value', async () => {
  await openItemEditor();
  await pressControl('Add your own');
  await typeText('Value of field 1', 'Steel');

  await pressControl('Save');

  expect(screen.getByText('Enter a label')).toBeOnTheScreen();
});
