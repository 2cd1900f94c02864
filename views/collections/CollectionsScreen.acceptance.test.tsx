import { screen } from '@testing-library/react-native';

import { buildCollection, buildEvent, buildItem, buildValueEntry } from '../../dev/data/builders';
import { renderApp } from '../../dev/testing/renderApp';

test('acceptance 5: Totals by currency', async () => {
  const euroItem = buildItem();
  const dollarItem = buildItem();
  const soldItem = buildItem({ status: 'sold' });

  await renderApp({
    dataset: {
      collections: [buildCollection({ name: 'Watches' })],
      items: [euroItem, dollarItem, soldItem],
      events: [buildEvent({ itemId: soldItem.id, type: 'sold' })],
      values: [
        buildValueEntry({ itemId: euroItem.id, amountCents: 50_000, currency: 'EUR' }),
        buildValueEntry({ itemId: dollarItem.id, amountCents: 30_000, currency: 'USD' }),
        buildValueEntry({ itemId: soldItem.id, amountCents: 90_000, currency: 'EUR' }),
      ],
    },
  });

  // Each total appears above the list and on the collection's card.
  expect(screen.getAllByText('500 EUR')).toHaveLength(2);
  expect(screen.getAllByText('300 USD')).toHaveLength(2);
  expect(screen.queryByText(/900|1,400/)).not.toBeOnTheScreen();
});
