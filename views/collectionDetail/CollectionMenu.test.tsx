import { screen } from '@testing-library/react-native';

import { buildCollection, buildItem, buildPhoto } from '../../dev/data/builders';
import { pressControl, readStoredRecords, renderApp, typeText } from '../../dev/testing/renderApp';

const item = buildItem({ title: 'Diver' });
const photos = [
  buildPhoto({ itemId: item.id, isCover: true }),
  buildPhoto({ itemId: item.id, order: 1 }),
];

async function chooseMenuAction(actionName: string, collection = buildCollection()) {
  const services = await renderApp({
    dataset: { collections: [collection], items: [item], photos },
  });
  await pressControl(/^Watches/);
  await pressControl('More');
  await pressControl(actionName);
  return services;
}

test('renames the collection', async () => {
  await chooseMenuAction('Rename');
  await typeText('Collection name', 'Dive watches');

  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Dive watches' })).toBeOnTheScreen();
});

test('stores the chosen cover', async () => {
  const services = await chooseMenuAction('Choose cover');

  await pressControl('Diver, photo 2', 'radio');

  expect(readStoredRecords(services).collections.getAll()[0].coverPhotoId).toBe(photos[1].id);
});

test('restores the automatic cover', async () => {
  const services = await chooseMenuAction(
    'Choose cover',
    buildCollection({ coverPhotoId: photos[1].id }),
  );

  await pressControl(/^Automatic/, 'radio');

  expect(readStoredRecords(services).collections.getAll()[0].coverPhotoId).toBeNull();
});

test('disables deletion until the whole name is typed', async () => {
  await chooseMenuAction('Delete collection');

  await typeText('Collection name', 'Watch');

  expect(screen.getByRole('button', { name: 'Delete permanently' })).toBeDisabled();
});

test('deletes the collection with its items once its name is typed', async () => {
  const services = await chooseMenuAction('Delete collection');
  await typeText('Collection name', 'watches ');

  await pressControl('Delete permanently');

  expect(screen.getByText('No collections yet')).toBeOnTheScreen();
  expect(readStoredRecords(services).items.rowCount).toBe(0);
});
