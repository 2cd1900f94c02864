import { fireEvent, screen } from '@testing-library/react-native';

import { FullSizePhoto } from '../../../components/FullSizePhoto';
import {
  buildPhoto,
  buildReminder,
  buildValueEntry,
  DEFAULT_ITEM_ID,
} from '../../../dev/data/builders';
import { openItem } from '../../../dev/testing/openItem';
import { pressControl } from '../../../dev/testing/renderApp';

test('shows the source and date of the current value', async () => {
  const values = [buildValueEntry({ source: 'appraisal', date: '2026-09-12' })];

  await openItem({ records: { values } });

  expect(screen.getByText('Declared by you · Appraisal · Sep 12, 2026')).toBeOnTheScreen();
});

test('shows zero as a value', async () => {
  await openItem({ records: { values: [buildValueEntry({ amountCents: 0 })] } });

  expect(screen.getByText('0 USD')).toBeOnTheScreen();
});

test('does not treat the purchase price as a declared value', async () => {
  await openItem({ itemFields: { acquisitionPriceCents: 385_000, acquisitionCurrency: 'USD' } });

  expect(screen.getByText('3,850 USD')).toBeOnTheScreen();
  expect(screen.getByText('No declared value')).toBeOnTheScreen();
});

test('omits empty fields', async () => {
  const customFields = [{ label: 'Materials', value: '', showInReports: true }];

  await openItem({ itemFields: { model: 'Type 38', customFields } });

  expect(screen.getByText('Model')).toBeOnTheScreen();
  expect(screen.queryByText(/Serial number|Description|Receipts|Materials/)).toBeNull();
});

test('shows a custom field that reports leave out', async () => {
  const customFields = [{ label: 'Storage location', value: 'Home safe', showInReports: false }];

  await openItem({ itemFields: { customFields } });

  expect(screen.getByText('Home safe')).toBeOnTheScreen();
});

test('lets the user select the serial number', async () => {
  await openItem({ itemFields: { serialNumber: '0084-12907' } });

  expect(screen.getByText('0084-12907')).toHaveStyle({ userSelect: 'text' });
});

test.each([
  ['sold', 'Sold'],
  ['lost', 'Lost or stolen'],
] as const)('shows a badge for status %s', async (status, expectedLabel) => {
  await openItem({ itemFields: { status } });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('offers to add photos to an item without any', async () => {
  await openItem();

  await pressControl('Add photos');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Field chronograph');
});

test('updates the page counter after a swipe', async () => {
  const photos = [buildPhoto({ isCover: true }), buildPhoto({ order: 1 })];
  await openItem({ records: { photos } });

  const page = screen.getByRole('button', { name: 'Photo 1 of 2' });
  const size = { width: 750, height: 400 };
  fireEvent.scroll(page, {
    nativeEvent: { contentOffset: { x: 750, y: 0 }, contentSize: size, layoutMeasurement: size },
  });

  expect(screen.getByText('2 / 2', { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
  ['fills the page with a 4:3 photo', { width: 4000, height: 3000 }, 750 / 640],
  ['shows a panorama whole', { width: 3000, height: 1000 }, 3],
])('the gallery %s', async (_behavior, size, expectedAspectRatio) => {
  await openItem({ records: { photos: [buildPhoto({ isCover: true, ...size })] } });

  const { width, height } = screen.UNSAFE_getByType(FullSizePhoto).props;

  expect(width / height).toBeCloseTo(expectedAspectRatio);
});

test('shows a placeholder for a missing photo file', async () => {
  const cover = buildPhoto({ isCover: true });
  const services = await openItem({ records: { photos: [cover] }, tab: 'Timeline' });
  services.files.deleteFile(cover.filePath);

  await pressControl('Overview', 'tab');

  expect(screen.getByText('This photo’s file is missing')).toBeOnTheScreen();
});

test.each([
  ['2027-01-11', 'Due Jan 11, 2027'],
  ['2027-01-10', 'Overdue since Jan 10, 2027'],
])('lists a reminder due on %s', async (dueDate, expectedText) => {
  const reminders = [buildReminder({ itemId: DEFAULT_ITEM_ID, dueAt: `${dueDate}T09:00:00` })];

  await openItem({ records: { reminders } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
