import { screen } from '@testing-library/react-native';

import { FREE_ITEM_LIMIT } from '../../constants/limits';
import {
  buildEvent,
  buildItem,
  buildPhoto,
  buildValueEntry,
  DEFAULT_ITEM_ID,
} from '../../dev/data/builders';
import { openItem } from '../../dev/testing/openItem';
import { pressControl, readStoredRecords, typeText } from '../../dev/testing/renderApp';

async function chooseMenuAction(title: string) {
  await pressControl('More');
  await pressControl(title);
}

test.each([
  ['Edit item', 'Edit item'],
  ['Provenance PDF', 'Provenance PDF'],
  ['Mark sold', 'Mark sold'],
  ['Duplicate', 'New item'],
  ['Add reminder', 'New reminder'],
  ['Mark lost or stolen', 'Loss report'],
])('opens the screen of "%s" with Plus', async (actionTitle, expectedHeading) => {
  await openItem({ billing: 'plus' });

  await chooseMenuAction(actionTitle);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('opens the Paywall for the provenance PDF on the free tier', async () => {
  await openItem();

  await chooseMenuAction('Provenance PDF');

  expect(screen.getByText('The Provenance PDF is part of Plus.')).toBeOnTheScreen();
});

test('opens the Paywall for a duplicate at the free item limit', async () => {
  const items = Array.from({ length: FREE_ITEM_LIMIT - 1 }, () => buildItem({ title: 'Medal' }));
  await openItem({ records: { items } });

  await chooseMenuAction('Duplicate');

  expect(screen.getByText('The free plan holds 10 items.')).toBeOnTheScreen();
});

test('shows the duplicate after it is saved', async () => {
  await openItem();
  await chooseMenuAction('Duplicate');

  await typeText('Title', 'Second chronograph');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Second chronograph' })).toBeOnTheScreen();
});

test('offers no status change for a sold item', async () => {
  await openItem({ itemFields: { status: 'sold' } });

  await pressControl('More');

  expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Mark / })).toBeNull();
});

test('marks a lost item recovered', async () => {
  const events = [buildEvent({ type: 'lost' })];
  const services = await openItem({ itemFields: { status: 'lost' }, records: { events } });

  await chooseMenuAction('Mark recovered');
  await pressControl('Save');

  expect(readStoredRecords(services).items.getById(DEFAULT_ITEM_ID)?.status).toBe('owned');
});

test('removes a sold item from the totals until its sold event is deleted', async () => {
  const otherItem = buildItem({ title: 'Medal' });
  const values = [
    buildValueEntry({ itemId: otherItem.id, amountCents: 80_000, currency: 'EUR' }),
    buildValueEntry({ amountCents: 20_000, currency: 'EUR' }),
  ];
  await openItem({ records: { items: [otherItem], values } });
  await pressControl('Back');
  expect(screen.getByText(/1,000 EUR/)).toBeOnTheScreen();

  await pressControl(/^Field chronograph/);
  await chooseMenuAction('Mark sold');
  await pressControl('Save');
  await pressControl('Back');
  // The total, and the value of the remaining item.
  expect(screen.getAllByText(/800 EUR/)).toHaveLength(2);

  await pressControl(/^Field chronograph/);
  await pressControl('Timeline', 'tab');
  await pressControl(/^Sold/);
  await pressControl('Delete event');
  await pressControl('Delete');
  await pressControl('Back');
  expect(screen.getByText(/1,000 EUR/)).toBeOnTheScreen();
});

describe('Delete item', () => {
  test('returns to the collection and deletes the photo file', async () => {
    const cover = buildPhoto({ isCover: true });
    const services = await openItem({ records: { photos: [cover] } });

    await chooseMenuAction('Delete item');
    await pressControl('Delete');

    expect(screen.getByText('Add your first item')).toBeOnTheScreen();
    expect(services.files.hasFile(cover.filePath)).toBe(false);
  });

  test('keeps the item if the user cancels', async () => {
    const services = await openItem();

    await chooseMenuAction('Delete item');
    await pressControl('Cancel');

    expect(readStoredRecords(services).items.rowCount).toBe(1);
  });

  test('stays on the item if the write fails', async () => {
    const services = await openItem();
    await chooseMenuAction('Delete item');
    services.disk.availableByteCount = 0;

    await pressControl('Delete');

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Overview' })).toBeOnTheScreen();
  });
});
