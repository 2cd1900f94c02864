import { screen } from '@testing-library/react-native';

import { buildCollection, buildEvent, buildItem } from '../../dev/data/builders';
import { pressControl, renderApp, typeText } from '../../dev/testing/renderApp';

const diver = buildItem({ title: 'Diver' });
const ducat = buildItem({ title: 'Ducat', collectionId: 'coins', acquiredFrom: 'Dealer, Genève' });

async function searchFor(query: string, items = [diver, ducat]) {
  const collections = [buildCollection(), buildCollection({ id: 'coins', name: 'Coins' })];
  const events = [buildEvent({ itemId: diver.id, type: 'serviced', location: 'Geneve' })];
  await renderApp({ dataset: { collections, items, events } });
  await pressControl('Search');
  await typeText('Search all collections', query);
}

test('shows the collection and the matching field of each result', async () => {
  await searchFor('geneve');

  expect(screen.getByRole('button', { name: /^Diver/ })).toHaveTextContent(
    /WatchesServiced: Geneve/,
  );
  expect(screen.getByRole('button', { name: /^Ducat/ })).toHaveTextContent(
    /CoinsAcquired from: Dealer, Genève/,
  );
});

test('says so when nothing matches', async () => {
  await searchFor('violin');

  expect(screen.getByText('No items match')).toBeOnTheScreen();
});

test('opens the item of a result', async () => {
  await searchFor('ducat');

  await pressControl(/^Ducat/);

  expect(screen.getByRole('tab', { name: 'Overview' })).toBeOnTheScreen();
});

test('finds an item among more than one batch of search keys', async () => {
  const otherItems = Array.from({ length: 500 }, () => buildItem({ title: 'Brooch' }));

  await searchFor('ducat', [...otherItems, diver, ducat]);

  expect(await screen.findByRole('button', { name: /^Ducat/ })).toBeOnTheScreen();
});
