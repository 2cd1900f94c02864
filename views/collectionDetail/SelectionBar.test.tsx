import { fireEvent, screen } from '@testing-library/react-native';

import { buildCollection, buildItem } from '../../dev/data/builders';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import {
  advanceTime,
  pressControl,
  readStoredRecords,
  renderApp,
  typeText,
} from '../../dev/testing/renderApp';

const diver = buildItem({ title: 'Diver' });
const brooch = buildItem({ title: 'Brooch', category: 'jewelry' });
const soldWatch = buildItem({ title: 'Pilot', status: 'sold' });
const coins = buildCollection({ id: 'coins', name: 'Coins', sortOrder: 1 });

async function selectByLongPress(name: RegExp) {
  const dataset = { collections: [buildCollection(), coins], items: [diver, brooch, soldWatch] };
  const services = await renderApp({ dataset, billing: 'plus' });
  await pressControl(/^Watches/);
  fireEvent(screen.getByRole('button', { name }), 'longPress');
  await advanceTime();
  return services;
}

function readItems(services: FakeServices) {
  return readStoredRecords(services).items.getAll();
}

test('a long press selects the item', async () => {
  await selectByLongPress(/^Diver/);

  expect(screen.getByRole('checkbox', { name: /^Diver/ })).toBeChecked();
});

test('Select all selects only the items that match the filter', async () => {
  await selectByLongPress(/^Diver/);
  await pressControl('Watch', 'radio');

  await pressControl('Select all');

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('moves the selected items to another collection', async () => {
  const services = await selectByLongPress(/^Diver/);
  await pressControl(/^Brooch/, 'checkbox');
  await pressControl('Move');

  await pressControl(/^Coins/);

  const movedItems = readStoredRecords(services).items.getByParent(coins.id);
  expect(movedItems.map(({ title }) => title).sort()).toEqual(['Brooch', 'Diver']);
});

test('moves the selected item to a new collection', async () => {
  await selectByLongPress(/^Brooch/);
  await pressControl('Move');
  await pressControl('New collection');
  await typeText('Collection name', 'Jewels');

  await pressControl('Create collection');

  await pressControl('Back');
  expect(screen.getByRole('button', { name: /^Jewels, 1 item/ })).toBeOnTheScreen();
});

test('changes the category of the selected item only', async () => {
  const services = await selectByLongPress(/^Diver/);
  await pressControl('Category');

  await pressControl('Memorabilia', 'radio');

  expect(readItems(services).map(({ category }) => category)).toEqual([
    'memorabilia',
    'jewelry',
    'watch',
  ]);
});

test('deletes the selected item after confirmation', async () => {
  const services = await selectByLongPress(/^Diver/);
  await pressControl('Delete');

  await pressControl('Delete');

  expect(readItems(services).map(({ title }) => title)).toEqual(['Brooch', 'Pilot']);
});

test('deletes nothing when the confirmation is cancelled', async () => {
  const services = await selectByLongPress(/^Diver/);
  await pressControl('Delete');

  await pressControl('Cancel');

  expect(readItems(services)).toHaveLength(3);
});

test('keeps the selection when the disk is full', async () => {
  const services = await selectByLongPress(/^Diver/);
  await pressControl('Move');
  services.disk.availableByteCount = 0;

  await pressControl(/^Coins/);

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('offers no loss report for a sold item', async () => {
  await selectByLongPress(/^Pilot/);

  expect(screen.getByRole('button', { name: 'Report loss' })).toBeDisabled();
});

test('opens the loss report with the selected items that are not sold', async () => {
  await selectByLongPress(/^Diver/);
  await pressControl(/^Pilot/, 'checkbox');

  await pressControl('Report loss');

  expect(screen.getByRole('button', { name: /^Remove / })).toHaveAccessibleName('Remove Diver');
});
