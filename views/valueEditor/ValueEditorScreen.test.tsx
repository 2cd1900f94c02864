import { screen } from '@testing-library/react-native';

import { buildEvent, buildValueEntry } from '../../dev/data/builders';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { GERMAN_LOCALE, US_LOCALE } from '../../dev/fakes/fakeSystem';
import { openItem, type OpenItemOptions } from '../../dev/testing/openItem';
import {
  chooseOption,
  pressControl,
  readStoredRecords,
  typeText,
} from '../../dev/testing/renderApp';

async function openNewValue(options: OpenItemOptions = {}) {
  const services = await openItem({ ...options, tab: 'Values' });
  await pressControl('Add value');
  return services;
}

async function openStoredValue(records: OpenItemOptions['records']) {
  const services = await openItem({ records, tab: 'Values' });
  await pressControl(/1,000 USD/);
  return services;
}

async function saveAmount(amountText: string) {
  await typeText('Amount', amountText);
  await pressControl('Save');
}

function readValues(services: FakeServices) {
  return readStoredRecords(services).values.getAll();
}

test('saves the amount with its date, source and note', async () => {
  const services = await openNewValue();

  await typeText('Date', 'March 2021');
  await chooseOption('Source', 'Insurance schedule');
  await typeText('Note', 'Policy renewal');
  await saveAmount('1400');

  expect(readValues(services)).toMatchObject([
    { amountCents: 140_000, date: '2021-03', source: 'insurance_schedule', note: 'Policy renewal' },
  ]);
});

test.each([
  ['a decimal comma', GERMAN_LOCALE, '1250,75', { amountCents: 125_075, currency: 'EUR' }],
  ['a grouping dot', GERMAN_LOCALE, '25.000', { amountCents: 2_500_000, currency: 'EUR' }],
  ['a pasted amount', US_LOCALE, '$12,480.50', { amountCents: 1_248_050, currency: 'USD' }],
  ['zero', US_LOCALE, '0', { amountCents: 0, currency: 'USD' }],
  ['the maximum', US_LOCALE, '999,999,999.99', { amountCents: 99_999_999_999, currency: 'USD' }],
])('reads %s', async (_, locale, amountText, expectedMoney) => {
  const services = await openNewValue({ locale });

  await saveAmount(amountText);

  expect(readValues(services)).toMatchObject([expectedMoney]);
});

test.each([
  ['12,5,0', 'Enter an amount such as 1400'],
  ['', 'Enter an amount'],
  ['-5', 'The amount can’t be negative'],
  ['1000000000', 'The amount can’t be more than 999,999,999.99'],
])('refuses the amount "%s" with a field error', async (amountText, expectedMessage) => {
  const services = await openNewValue({ locale: GERMAN_LOCALE });

  await saveAmount(amountText);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(readValues(services)).toEqual([]);
});

test('refuses a future date', async () => {
  await openNewValue();

  await typeText('Date', '2027-01-12');
  await saveAmount('1400');

  expect(screen.getByText('The date can’t be in the future')).toBeOnTheScreen();
});

test('starts with the currency of the current value', async () => {
  await openNewValue({ records: { values: [buildValueEntry({ currency: 'CHF' })] } });

  expect(screen.getByRole('button', { name: 'Currency, CHF' })).toBeOnTheScreen();
});

test('keeps the form when the disk is full', async () => {
  const services = await openNewValue();
  services.disk.availableByteCount = 0;

  await saveAmount('1400');

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1400');
});

test('asks before discarding a typed amount', async () => {
  await openNewValue();
  await typeText('Amount', '1400');

  await pressControl('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('edits an entry without adding another or changing its year-only date', async () => {
  const services = await openStoredValue({ values: [buildValueEntry({ date: '1998' })] });

  await saveAmount('1100');

  expect(readValues(services)).toMatchObject([{ amountCents: 110_000, date: '1998' }]);
});

test('deletes an entry after confirmation', async () => {
  await openStoredValue({ values: [buildValueEntry()] });

  await pressControl('Delete value');
  await pressControl('Delete');

  expect(screen.getByText('No values yet')).toBeOnTheScreen();
});

test('explains the link to an appraisal event', async () => {
  const appraisal = buildEvent({ type: 'appraised' });
  const values = [buildValueEntry({ source: 'appraisal', eventId: appraisal.id })];

  await openStoredValue({ events: [appraisal], values });

  expect(screen.getByText('Linked to an appraisal')).toBeOnTheScreen();
});
