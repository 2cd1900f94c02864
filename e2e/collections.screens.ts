import { MAX_AMOUNT_CENTS } from '../constants/limits';
import { buildCollection, buildItem, buildValueEntry } from '../dev/data/builders';
import type { AppPage } from './support/AppPage';
import { openDataset } from './support/openDataset';
import { defineTour } from './support/screens';

async function chooseMenuAction(app: AppPage, name: string) {
  await app.pressControl('More');
  await app.pressControl(name);
}

async function openSampleCollection(app: AppPage, name: RegExp) {
  await app.openPreview({ dataset: 'sample', billing: 'plus' });
  await app.pressControl(name);
}

defineTour('Collections and Search', async (app, captureScreen) => {
  await app.openPreview({ dataset: 'sample', billing: 'plus' });
  await captureScreen('collections');

  await app.pressControl('Search');
  await captureScreen('search');
  await app.typeText('Search all collections', 'gold');
  await captureScreen('search-results');
  await app.typeText('Search all collections', 'no such item');
  await captureScreen('search-no-match');
  await app.pressControl('Back');

  await app.pressControl('New collection');
  await app.pressControl('Create collection');
  await captureScreen('collections-new-error');
  await app.typeText('Collection name', 'Stamps');
  await app.pressControl('Create collection');
  await captureScreen('collection-empty');
});

defineTour('Collection Detail', async (app, captureScreen) => {
  await openSampleCollection(app, /^Watches/);
  await captureScreen('collection-grid');
  await app.pressControl('Show as list');
  await captureScreen('collection-list');
  await app.pressControl('Sort');
  await captureScreen('collection-sort');
  await app.pressControl(/^Value/, 'radio');
  await app.typeText('Search title or serial', 'no such item');
  await captureScreen('collection-no-match');
  await app.pressControl('Show all items');

  await app.pressControl('More');
  await captureScreen('collection-menu');
  await app.pressControl('Choose cover');
  await captureScreen('collection-cover');
  await app.pressControl(/^Blue diver, photo 1/, 'radio');
  await chooseMenuAction(app, 'Delete collection');
  await captureScreen('collection-delete');
});

defineTour('Selection', async (app, captureScreen) => {
  await openSampleCollection(app, /^Watches/);
  await chooseMenuAction(app, 'Select items');
  await captureScreen('collection-selection-empty');
  await app.pressControl(/^Blue diver/, 'checkbox');
  await app.pressControl(/^Gold dress watch/, 'checkbox');
  await captureScreen('collection-selection');
  await app.pressControl('Move');
  await captureScreen('collection-move');
  await app.pressControl('Close');
  await app.pressControl('Category');
  await captureScreen('collection-category');
});

defineTour('Missing records and Update values', async (app, captureScreen) => {
  await openSampleCollection(app, /^Coins and cards/);
  await chooseMenuAction(app, 'Missing records');
  await captureScreen('missing-records');
  await app.pressControl('Back');

  await chooseMenuAction(app, 'Update values');
  await captureScreen('update-values');
  await app.typeText('Gold ducat, 1908, new value', '1250');
  await app.typeText('Harbor League card, new value', '12,5,0');
  await app.pressControl('Save');
  await captureScreen('update-values-error');
});

defineTour('No collections', async (app, captureScreen) => {
  await openDataset(app, {});
  await captureScreen('collections-empty');
});

defineTour('Only sold items', async (app, captureScreen) => {
  await openDataset(app, {
    collections: [buildCollection()],
    items: [buildItem({ status: 'sold' })],
  });
  await app.pressControl(/^Watches/);
  await chooseMenuAction(app, 'Missing records');
  await captureScreen('missing-records-empty');
  await app.pressControl('Back');
  await chooseMenuAction(app, 'Update values');
  await captureScreen('update-values-empty');
});

function buildExtremeDataset() {
  const currencies = ['USD', 'EUR', 'GBP', 'CHF', 'JPY', 'CAD', 'AUD', 'SEK', 'PLN'];
  const longTitle =
    'Astronomical pocket watch with perpetual calendar, minute repeater and Émail dial';
  const valuedItems = currencies.map((currency) =>
    buildItem({ title: `${longTitle} (${currency})` }),
  );
  return {
    collections: [
      buildCollection({ name: 'Pocket watches and marine chronometers from the family house' }),
      buildCollection({ id: 'stamps', name: 'Stamps', sortOrder: 1 }),
    ],
    items: [
      buildItem({ title: 'Amber brooch', category: 'jewelry', status: 'lost' }),
      buildItem({ title: 'Z'.repeat(120), category: 'memorabilia', status: 'sold' }),
      ...valuedItems,
    ],
    values: valuedItems.map(({ id }, index) =>
      buildValueEntry({
        itemId: id,
        currency: currencies[index],
        amountCents: index < 2 ? MAX_AMOUNT_CENTS : 125_000 * index,
      }),
    ),
  };
}

defineTour('Long text and many currencies', async (app, captureScreen) => {
  await openDataset(app, buildExtremeDataset());
  await captureScreen('collections-extreme');
  await app.pressControl(/^Pocket watches/);
  await captureScreen('collection-extreme-grid');
  await app.pressControl('Show as list');
  await captureScreen('collection-extreme-list');
  await chooseMenuAction(app, 'Update values');
  await captureScreen('update-values-extreme');
  await app.pressControl('Cancel');
  await chooseMenuAction(app, 'Choose cover');
  await captureScreen('collection-cover-empty');
});
