import { screen } from '@testing-library/react-native';

import { PHOTO_DIRECTORY } from '../../core/photos/photoPaths';
import { buildEvent, buildPhoto, buildValueEntry, DEFAULT_ITEM_ID } from '../../dev/data/builders';
import { createFakeJpeg } from '../../dev/fakes/fakeImages';
import { openEventEditor, pickFromLibrary } from '../../dev/testing/editors';
import { openItem, type OpenItemOptions } from '../../dev/testing/openItem';
import {
  chooseOption,
  pressControl,
  readStoredRecords,
  typeText,
} from '../../dev/testing/renderApp';

const LOST_ITEM: OpenItemOptions = {
  itemFields: { status: 'lost' },
  records: { events: [buildEvent({ type: 'lost', date: '2026-05-04' })] },
};

async function openFromMenu(
  actionName: string,
  options: OpenItemOptions = { itemFields: { acquiredOn: '2020' } },
) {
  const services = await openItem(options);
  await pressControl('More');
  await pressControl(actionName);
  return services;
}

describe('a new event', () => {
  test('stores every field', async () => {
    const services = await openEventEditor();
    await chooseOption('Type', 'Exhibited');
    await typeText('Date', 'March 2019');
    await typeText('Counterparty', 'Collectors’ club');
    await typeText('Location', 'Providence');
    await typeText('Notes', 'Case 4');

    await pressControl('Save');

    expect(readStoredRecords(services).events.getAll()).toMatchObject([
      {
        type: 'exhibited',
        date: '2019-03',
        counterparty: 'Collectors’ club',
        location: 'Providence',
        notes: 'Case 4',
      },
    ]);
  });

  test('offers the six types and "Earlier owner"', async () => {
    await openEventEditor();

    await pressControl(/^Type, /);

    expect(screen.getAllByRole('radio')).toHaveLength(7);
    expect(screen.getByRole('radio', { name: 'Earlier owner' })).toBeOnTheScreen();
  });

  test('declares the value of an appraisal', async () => {
    const services = await openEventEditor();
    await chooseOption('Type', 'Appraised');
    await typeText('Date', '2024');
    await typeText('Appraised value', '5400');

    await pressControl('Save');

    expect(readStoredRecords(services).values.getAll()).toMatchObject([
      { amountCents: 540_000, date: '2024', source: 'appraisal' },
    ]);
  });

  test('ignores an invalid amount that the chosen type hides', async () => {
    const services = await openEventEditor();
    await chooseOption('Type', 'Appraised');
    await typeText('Appraised value', 'a lot');
    await chooseOption('Type', 'Serviced');

    await pressControl('Save');

    expect(readStoredRecords(services).events.getAll()).toMatchObject([{ type: 'serviced' }]);
  });

  test('keeps two documents that have the same file name', async () => {
    const services = await openEventEditor();
    const images = ['front', 'back'].map(createFakeJpeg);
    services.photoLibrary.nextSelection = images.map((bytes) => ({ name: 'scan.jpg', bytes }));
    await pickFromLibrary('Add documents');

    await pressControl('Save');

    const documents = readStoredRecords(services).photos.getAll();
    expect(documents.map(({ filePath }) => services.files.getBytes(filePath))).toEqual(images);
  });
});

describe('Mark sold', () => {
  test('stores the price on the event and declares no value', async () => {
    const services = await openFromMenu('Mark sold');
    await typeText('Sale price', '900');

    await pressControl('Save');

    const { items, events, values } = readStoredRecords(services);
    expect(items.getById(DEFAULT_ITEM_ID)?.status).toBe('sold');
    expect(events.getAll()).toMatchObject([{ type: 'sold', amountCents: 90_000, currency: 'USD' }]);
    expect(values.getAll()).toEqual([]);
  });

  test('records a sale before the acquisition as an earlier owner', async () => {
    const services = await openFromMenu('Mark sold');
    await typeText('Date', '1998');
    await typeText('Sale price', '900');
    await pressControl('Save');

    await pressControl('Record as earlier owner');

    const { items, events } = readStoredRecords(services);
    expect(items.getById(DEFAULT_ITEM_ID)?.status).toBe('owned');
    expect(events.getAll()).toMatchObject([
      { type: 'other', title: 'Earlier owner', date: '1998', amountCents: 90_000 },
    ]);
  });

  test('shows the error at the date when the offer is declined', async () => {
    await openFromMenu('Mark sold');
    await typeText('Date', '1998');
    await pressControl('Save');

    await pressControl('Change date');

    expect(screen.getByText('This sale is dated before you acquired the item')).toBeOnTheScreen();
  });
});

describe('a loss', () => {
  test('stores its police reference', async () => {
    const services = await openEventEditor(LOST_ITEM, /^Lost or stolen/);
    await typeText('Police reference', '26-0417');

    await pressControl('Save');

    expect(readStoredRecords(services).events.getAll()).toMatchObject([{ reference: '26-0417' }]);
  });

  test('ends with a recovery', async () => {
    const services = await openFromMenu('Mark recovered', LOST_ITEM);

    await pressControl('Save');

    expect(readStoredRecords(services).items.getById(DEFAULT_ITEM_ID)?.status).toBe('owned');
  });

  test('refuses an earlier recovery', async () => {
    await openFromMenu('Mark recovered', LOST_ITEM);
    await typeText('Date', '2025');

    await pressControl('Save');

    expect(screen.getByText('This recovery is dated before the loss')).toBeOnTheScreen();
  });
});

test('an edit keeps the imported fields that the form hides', async () => {
  const hiddenFields = { title: 'Overhaul', amountCents: 45_000, currency: 'EUR', reference: 'R7' };
  const options = { records: { events: [buildEvent(hiddenFields)] } };
  const services = await openEventEditor(options, /^Overhaul/);
  await typeText('Notes', 'New seals');

  await pressControl('Save');

  expect(readStoredRecords(services).events.getAll()).toMatchObject([
    { ...hiddenFields, notes: 'New seals' },
  ]);
});

describe('deleting', () => {
  test.each([
    ['Delete, keep value', 1],
    ['Delete both', 0],
  ])('an appraisal asks about its value: %s', async (answer, expectedValueCount) => {
    const event = buildEvent({ type: 'appraised' });
    const values = [buildValueEntry({ eventId: event.id, source: 'appraisal' })];
    const services = await openEventEditor({ records: { events: [event], values } }, /^Appraised/);
    await pressControl('Delete event');

    await pressControl(answer);

    const records = readStoredRecords(services);
    expect([records.events.rowCount, records.values.rowCount]).toEqual([0, expectedValueCount]);
  });

  test('a sale says that ownership returns', async () => {
    const events = [buildEvent({ type: 'sold' })];
    await openEventEditor({ itemFields: { status: 'sold' }, records: { events } }, /^Sold/);

    await pressControl('Delete event');

    expect(screen.getByText(/marked as owned again/)).toBeOnTheScreen();
  });

  test('the acquisition says that its date is cleared', async () => {
    const event = buildEvent({ type: 'acquired' });
    const itemFields = { acquiredOn: event.date, acquiredEventId: event.id };
    await openEventEditor({ itemFields, records: { events: [event] } }, /^Acquired/);

    await pressControl('Delete event');

    expect(screen.getByText(/clears the item’s acquisition date/)).toBeOnTheScreen();
  });

  test('an event deletes the files of its documents', async () => {
    const event = buildEvent();
    const photos = [buildPhoto({ eventId: event.id, kind: 'document' })];
    const services = await openEventEditor({ records: { events: [event], photos } }, /^Serviced/);
    await pressControl('Delete event');

    await pressControl('Delete');

    expect(services.files.listDirectory(PHOTO_DIRECTORY)).toEqual([]);
  });
});
