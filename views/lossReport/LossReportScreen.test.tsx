import { screen } from '@testing-library/react-native';

import { buildCollection, buildEvent, buildItem } from '../../dev/data/builders';
import type { BillingMode } from '../../dev/fakeBilling';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import {
  openTab,
  pressControl,
  readStoredRecords,
  renderApp,
  typeText,
} from '../../dev/testing/renderApp';

const COLLECTIONS = [buildCollection(), buildCollection({ id: 'jewelry', name: 'Jewelry' })];
const DIVER = buildItem({ title: 'Diver', serialNumber: 'HW-9034' });
const RING = buildItem({ title: 'Ring', collectionId: 'jewelry', acquiredOn: '2020' });

async function openLossReport(billing: BillingMode = 'free') {
  const items = [DIVER, RING, buildItem({ title: 'Pilot', status: 'sold' })];
  const services = await renderApp({ dataset: { collections: COLLECTIONS, items }, billing });
  await openTab('Settings');
  await pressControl(/^Report a loss/);
  return services;
}

async function chooseAllItems() {
  await pressControl(/^Choose items/);
  await pressControl('Select all');
  await pressControl('Done');
}

async function saveLossForm() {
  await pressControl('Save');
  await pressControl('Mark lost or stolen');
}

function getStatuses(services: FakeServices) {
  return Array.from(readStoredRecords(services).items.getAll(), ({ status }) => status);
}

test('marks the owned items of several collections on the free plan', async () => {
  const services = await openLossReport();
  await chooseAllItems();

  await saveLossForm();

  expect(screen.getByText('2 items marked lost or stolen')).toBeOnTheScreen();
  expect(getStatuses(services)).toEqual(['lost', 'lost', 'sold']);
});

test('finds an item by its serial number', async () => {
  await openLossReport();
  await pressControl(/^Choose items/);

  await typeText('Search title or serial', 'hw9034');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Diver/);
});

test('filters the choices by collection', async () => {
  await openLossReport();
  await pressControl(/^Choose items/);

  await pressControl('Jewelry', 'radio');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Ring/);
});

test('asks for at least one item', async () => {
  await openLossReport();

  await pressControl('Save');

  expect(screen.getByText('Choose at least one item')).toBeOnTheScreen();
});

test('names the item that was acquired after the date', async () => {
  await openLossReport();
  await chooseAllItems();
  await typeText('Date', '2019');

  await pressControl('Save');

  expect(screen.getByText('This date is before you acquired “Ring”')).toBeOnTheScreen();
});

test('keeps the form when the disk is full', async () => {
  const services = await openLossReport();
  await chooseAllItems();
  await typeText('What happened', 'Break-in');
  services.disk.availableByteCount = 0;

  await saveLossForm();

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Break-in')).toBeOnTheScreen();
});

test('opens the Paywall for the PDF on the free plan', async () => {
  await openLossReport();
  await chooseAllItems();

  await pressControl('Create loss PDF');

  expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});

test('creates the PDF without marking the items', async () => {
  const services = await openLossReport('plus');
  await chooseAllItems();
  await typeText('Police reference', 'CR-418');

  await pressControl('Create loss PDF');

  expect(services.printer.lastRequest?.html).toMatch(/CR-418.*Diver.*Ring/);
  expect(getStatuses(services)).toEqual(['owned', 'owned', 'sold']);
});

test('creates the PDF again from the timeline of one of its items', async () => {
  const items = [DIVER, RING].map((item) => ({ ...item, status: 'lost' as const }));
  const events = items.map(({ id }) =>
    buildEvent({ itemId: id, type: 'lost', notes: 'Break-in', reference: 'CR-418' }),
  );
  const dataset = { collections: COLLECTIONS, items, events };
  const { printer } = await renderApp({ dataset, billing: 'plus' });
  await pressControl(/^Watches/);
  await pressControl(/^Diver/);
  await pressControl('Timeline', 'tab');
  await pressControl('Loss report');

  await pressControl('Create loss PDF');

  expect(printer.lastRequest?.html).toMatch(/May 18, 2024.*CR-418.*Break-in.*Diver.*Ring/);
});
