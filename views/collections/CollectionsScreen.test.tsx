import { fireEvent, screen } from '@testing-library/react-native';

import { buildCollection, buildItem } from '../../dev/data/builders';
import {
  advanceTime,
  pressControl,
  readStoredRecords,
  renderApp,
  typeText,
} from '../../dev/testing/renderApp';

async function openNameSheet(name: string) {
  const services = await renderApp({ dataset: {} });
  await pressControl('New collection');
  await typeText('Collection name', name);
  return services;
}

test('says so when there are no collections', async () => {
  await renderApp({ dataset: {} });

  expect(screen.getByText('No collections yet')).toBeOnTheScreen();
});

test('a card counts the sold, lost and unvalued items', async () => {
  const items = [buildItem(), buildItem({ status: 'sold' }), buildItem({ status: 'lost' })];

  await renderApp({ dataset: { collections: [buildCollection()], items } });

  expect(screen.getByRole('button', { name: /^Watches/ })).toHaveTextContent(
    /3 items · 1 sold · 1 lost · 1 with no value/,
  );
});

test('opens a new collection after creating it', async () => {
  await openNameSheet(' Coins ');

  await pressControl('Create collection');

  expect(screen.getByRole('heading', { name: 'Coins' })).toBeOnTheScreen();
});

test('a double tap creates one collection', async () => {
  const services = await renderApp({ dataset: {}, billing: 'plus' });
  await pressControl('New collection');
  await typeText('Collection name', 'Coins');
  const createButton = screen.getByRole('button', { name: 'Create collection' });

  fireEvent.press(createButton);
  fireEvent.press(createButton);
  await advanceTime();

  expect(readStoredRecords(services).collections.rowCount).toBe(1);
});

test.each([
  ['blank', '  ', 'Enter a name'],
  ['61-character', 'é'.repeat(61), 'Use at most 60 characters'],
])('refuses a %s name', async (_, name, expectedMessage) => {
  await openNameSheet(name);

  await pressControl('Create collection');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps the typed name when the disk is full', async () => {
  const services = await openNameSheet('Coins');
  services.disk.availableByteCount = 0;

  await pressControl('Create collection');

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.getByLabelText('Collection name')).toHaveDisplayValue('Coins');
});
