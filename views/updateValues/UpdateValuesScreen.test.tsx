import { fireEvent, screen } from '@testing-library/react-native';

import * as totals from '../../core/records/totals';
import { buildCollection, buildItem, buildValueEntry } from '../../dev/data/builders';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { GERMAN_LOCALE, US_LOCALE } from '../../dev/fakes/fakeSystem';
import {
  advanceTime,
  chooseOption,
  pressControl,
  readStoredRecords,
  renderApp,
  typeText,
} from '../../dev/testing/renderApp';

const brooch = buildItem({ title: 'Brooch' });
const diver = buildItem({ title: 'Diver' });
const soldWatch = buildItem({ title: 'Pilot', status: 'sold' });
const storedValue = buildValueEntry({ itemId: diver.id, currency: 'CHF', date: '2020' });

async function openUpdateValues({ items = [brooch, diver, soldWatch], locale = US_LOCALE } = {}) {
  const values = items.includes(diver) ? [storedValue] : [];
  const services = await renderApp({
    dataset: { collections: [buildCollection()], items, values },
    locale,
  });
  await pressControl(/^Watches/);
  await pressControl('More');
  await pressControl('Update values');
  return services;
}

function readNewValues(services: FakeServices) {
  return readStoredRecords(services)
    .values.getAll()
    .filter(({ id }) => id !== storedValue.id);
}

test('saves each amount with the shared date and source, in the currency of its item', async () => {
  const services = await openUpdateValues();
  await typeText('Date', '2026-05');
  await chooseOption('Source', 'Appraisal');
  await typeText('Brooch, new value', '0');
  await typeText('Diver, new value', '1,400');

  await pressControl('Save');

  const sharedFields = { date: '2026-05', source: 'appraisal' };
  expect(readNewValues(services)).toMatchObject([
    { ...sharedFields, itemId: brooch.id, amountCents: 0, currency: 'USD' },
    { ...sharedFields, itemId: diver.id, amountCents: 140_000, currency: 'CHF' },
  ]);
});

test('skips a row that was cleared again', async () => {
  const services = await openUpdateValues();
  await typeText('Brooch, new value', '50');
  await typeText('Diver, new value', '70');
  await typeText('Brooch, new value', ' ');

  await pressControl('Save');

  expect(readNewValues(services)).toMatchObject([{ itemId: diver.id }]);
});

test('shows the new total in the collection after saving', async () => {
  await openUpdateValues();
  await typeText('Brooch, new value', '250');

  await pressControl('Save');

  expect(screen.getAllByText('250 USD')).toHaveLength(2);
});

test('reads a decimal comma in a German locale', async () => {
  const services = await openUpdateValues({ locale: GERMAN_LOCALE });
  await typeText('Brooch, new value', '1250,75');

  await pressControl('Save');

  expect(readNewValues(services)).toMatchObject([{ amountCents: 125_075, currency: 'EUR' }]);
});

test('saves a row in its chosen currency', async () => {
  const services = await openUpdateValues();
  await typeText('Brooch, new value', '80');
  await pressControl('Brooch, currency, USD');
  await pressControl(/^GBP/, 'radio');

  await pressControl('Save');

  expect(readNewValues(services)).toMatchObject([{ amountCents: 8000, currency: 'GBP' }]);
});

test('adopts the currency that a pasted amount names', async () => {
  await openUpdateValues();
  await typeText('Brooch, new value', '€80');

  fireEvent(screen.getByLabelText('Brooch, new value'), 'blur');
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Brooch, currency, EUR' })).toBeOnTheScreen();
});

test('an invalid amount shows its error and prevents every save', async () => {
  const services = await openUpdateValues();
  await typeText('Brooch, new value', '50');
  await typeText('Diver, new value', '-5');

  await pressControl('Save');

  expect(screen.getByText('The amount can’t be negative')).toBeOnTheScreen();
  expect(readNewValues(services)).toEqual([]);
});

test('saves after an invalid amount is corrected', async () => {
  const services = await openUpdateValues();
  await typeText('Diver, new value', '-5');
  await pressControl('Save');
  await typeText('Diver, new value', '5');

  await pressControl('Save');

  expect(readNewValues(services)).toMatchObject([{ amountCents: 500 }]);
});

test('a keystroke re-renders only its own row', async () => {
  await openUpdateValues();
  // Every render of a row reads its item's value.
  const valueSpy = jest.spyOn(totals, 'getItemValue');

  await typeText('Brooch, new value', '5');

  expect(new Set(valueSpy.mock.calls.map(([, itemId]) => itemId))).toEqual(new Set([brooch.id]));
  valueSpy.mockRestore();
});

test('asks for an amount when every row is blank', async () => {
  await openUpdateValues();

  await pressControl('Save');

  expect(screen.getByText('Enter a new value for at least one item')).toBeOnTheScreen();
});

test('keeps the amounts when the disk is full', async () => {
  const services = await openUpdateValues();
  await typeText('Brooch, new value', '50');
  services.disk.availableByteCount = 0;

  await pressControl('Save');

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.getByLabelText('Brooch, new value')).toHaveDisplayValue('50');
});

test('asks before discarding typed amounts', async () => {
  await openUpdateValues();
  await typeText('Brooch, new value', '50');

  await pressControl('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('has nothing to update when every item is sold', async () => {
  await openUpdateValues({ items: [soldWatch] });

  expect(screen.getByText('Nothing to update')).toBeOnTheScreen();
});
