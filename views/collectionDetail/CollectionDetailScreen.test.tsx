import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import * as itemOrder from '../../core/records/itemOrder';
import { buildCollection, buildItem, buildValueEntry } from '../../dev/data/builders';
import { launchApp, pressControl, renderApp, typeText } from '../../dev/testing/renderApp';

const pocketWatch = buildItem({ title: 'Émail pocket watch', serialNumber: 'AB-12 345' });
const brooch = buildItem({ title: 'Brooch', category: 'jewelry', acquiredOn: '2019' });
const soldWatch = buildItem({ title: 'Diver', status: 'sold', acquiredOn: '2021-03-04' });
const lostCoin = buildItem({ title: 'Sovereign', category: 'coin', status: 'lost' });

async function openCollection(items = [pocketWatch, brooch, soldWatch, lostCoin]) {
  const values = [buildValueEntry({ itemId: pocketWatch.id, amountCents: 140_000 })];
  const services = await renderApp({
    dataset: { collections: [buildCollection()], items, values },
  });
  await pressControl(/^Watches/);
  return services;
}

/** FlashList positions its recycled cells by `index`, whatever their order in the tree. */
function getCellIndex(element: ReactTestInstance | null): number {
  return element ? (element.props.index ?? getCellIndex(element.parent)) : -1;
}

function getListedTitles() {
  const itemButtons = screen.queryAllByRole('button', { name: /, (Watch|Jewelry|Coin), / });
  return itemButtons
    .sort((a, b) => getCellIndex(a) - getCellIndex(b))
    .map((button) => button.props.accessibilityLabel.split(',')[0]);
}

test('invites the first item in an empty collection', async () => {
  await openCollection([]);

  expect(screen.getByText('Add your first item')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import a spreadsheet' })).toBeOnTheScreen();
});

test('lists the items in title order', async () => {
  await openCollection();

  expect(getListedTitles()).toEqual(['Brooch', 'Diver', 'Émail pocket watch', 'Sovereign']);
});

test('shows the category and the current value of an item', async () => {
  await openCollection();

  expect(screen.getByRole('button', { name: /^Émail/ })).toHaveTextContent(/Watch1,400 USD/);
});

test.each(['Émail', 'émail', 'email', 'ab12345'])(
  'finds the item by searching %s',
  async (text) => {
    await openCollection();

    await typeText('Search title or serial', text);

    expect(getListedTitles()).toEqual(['Émail pocket watch']);
  },
);

test('offers to show all items when nothing matches', async () => {
  await openCollection();
  await typeText('Search title or serial', 'violin');

  await pressControl('Show all items');

  expect(getListedTitles()).toHaveLength(4);
});

test.each([
  ['Jewelry', 'Brooch'],
  ['Sold', 'Diver'],
  ['Lost', 'Sovereign'],
])('the filter %s lists only %s', async (filterName, expectedTitle) => {
  await openCollection();

  await pressControl(filterName, 'radio');

  expect(getListedTitles()).toEqual([expectedTitle]);
});

test.each([
  [/^Diver/, /Sold/],
  [/^Sovereign/, /Lost or stolen/],
])('the item %s carries the badge %s', async (name, expectedBadge) => {
  await openCollection();

  expect(screen.getByRole('button', { name })).toHaveTextContent(expectedBadge);
});

test('sorts by acquisition date', async () => {
  await openCollection();
  await pressControl('Sort');

  await pressControl(/^Acquisition date/, 'radio');

  expect(getListedTitles()).toEqual(['Diver', 'Brooch', 'Émail pocket watch', 'Sovereign']);
});

test('remembers the list layout after a relaunch', async () => {
  const services = await openCollection();
  await pressControl('Show as list');

  screen.unmount();
  await launchApp(services);
  await pressControl(/^Watches/);

  expect(screen.getByRole('button', { name: 'Show as grid' })).toBeOnTheScreen();
});

async function saveValueFromItemDetail() {
  await pressControl('Values', 'tab');
  await pressControl('Add value');
  await typeText('Amount', '75');
  await pressControl('Save');
}

test('does not sort again while another screen covers it', async () => {
  await openCollection();
  await pressControl(/^Brooch/);
  const sortSpy = jest.spyOn(itemOrder, 'sortItems');

  await saveValueFromItemDetail();

  expect(sortSpy).not.toHaveBeenCalled();
  sortSpy.mockRestore();
});

test('shows the new order after returning from a save', async () => {
  await openCollection();
  await pressControl('Sort');
  await pressControl(/^Value/, 'radio');
  await pressControl(/^Sovereign/);
  await saveValueFromItemDetail();

  await pressControl('Back');

  expect(getListedTitles()).toEqual(['Émail pocket watch', 'Sovereign', 'Brooch', 'Diver']);
});
