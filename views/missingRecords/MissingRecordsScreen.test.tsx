import { screen } from '@testing-library/react-native';

import { buildCollection, buildItem, buildPhoto } from '../../dev/data/builders';
import { pressControl, renderApp, typeText } from '../../dev/testing/renderApp';

const unvaluedItem = buildItem({ title: 'Diver', serialNumber: '8412907' });
const bareItem = buildItem({ title: 'Brooch' });

async function openMissingRecords(items = [unvaluedItem, bareItem]) {
  const photos = [
    buildPhoto({ itemId: unvaluedItem.id, isCover: true }),
    buildPhoto({ itemId: unvaluedItem.id, kind: 'receipt' }),
  ];
  await renderApp({ dataset: { collections: [buildCollection()], items, photos } });
  await pressControl(/^Watches/);
  await pressControl('More');
  await pressControl('Missing records');
}

test('offers one button per missing record', async () => {
  await openMissingRecords();

  expect(screen.getAllByRole('button', { name: /^Brooch, add/ })).toHaveLength(4);
  expect(screen.getAllByRole('button', { name: /^Diver, add/ })).toHaveLength(1);
});

test('filters by the kind of missing record', async () => {
  await openMissingRecords();

  await pressControl('No photo · 1', 'radio');

  expect(screen.queryByText('Diver')).not.toBeOnTheScreen();
});

test('adding the last missing value completes the collection', async () => {
  await openMissingRecords([unvaluedItem]);
  await pressControl('Diver, add value');
  await typeText('Amount', '1400');

  await pressControl('Save');

  expect(screen.getByText('Nothing is missing')).toBeOnTheScreen();
});

test('a missing serial number opens its item with that field focused', async () => {
  await openMissingRecords();

  await pressControl('Brooch, add serial');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Brooch');
  expect(screen.getByLabelText('Serial number')).toHaveProp('autoFocus', true);
});
