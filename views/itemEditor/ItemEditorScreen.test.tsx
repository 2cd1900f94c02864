import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildEvent, buildPhoto, buildValueEntry } from '../../dev/data/builders';
import { buildItemDataset } from '../../dev/testing/editorFixtures';
import { openItemEditor, openNewItemEditor } from '../../dev/testing/editors';
import { openItem } from '../../dev/testing/openItem';
import {
  advanceTime,
  chooseOption,
  pressControl,
  readStoredRecords,
  toggleSwitch,
  typeText,
} from '../../dev/testing/renderApp';

function buildAcquiredItemOptions(notes: string | null = null) {
  const event = buildEvent({ type: 'acquired', date: '2020-01-01', notes });
  return {
    itemFields: { acquiredOn: event.date, acquiredEventId: event.id },
    records: { events: [event] },
  };
}

async function typePurchase() {
  await typeText('Title', 'Diver');
  await typeText('Acquisition date', '2021-03-04');
  await typeText('Price', '1400');
}

describe('a new item', () => {
  test('stores every field', async () => {
    const services = await openNewItemEditor();
    await typePurchase();
    await chooseOption('Category', 'Watch');
    await typeText('Maker', 'Harbor');
    await typeText('Model', 'Type 2');
    await typeText('Serial number', '007-A');
    await typeText('Acquired from', 'Estate auction');
    await pressControl('Very good', 'radio');
    await typeText('Condition notes', 'Scratched clasp');
    await typeText('Description', 'Steel case');

    await pressControl('Save');

    expect(readStoredRecords(services).items.getAll()).toMatchObject([
      {
        title: 'Diver',
        category: 'watch',
        maker: 'Harbor',
        model: 'Type 2',
        serialNumber: '007-A',
        acquiredOn: '2021-03-04',
        acquisitionPriceCents: 140_000,
        acquisitionCurrency: 'USD',
        acquiredFrom: 'Estate auction',
        conditionGrade: 'very_good',
        conditionNotes: 'Scratched clasp',
        description: 'Steel case',
      },
    ]);
  });

  test('starts with the last category and currency of the collection', async () => {
    await openNewItemEditor(buildItemDataset({ category: 'coin', acquisitionCurrency: 'CHF' }));

    expect(screen.getByRole('button', { name: 'Category, Coin' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Currency, CHF' })).toBeOnTheScreen();
  });

  test('is saved once by a double tap', async () => {
    const services = await openNewItemEditor();
    await typePurchase();
    const onBeforeWrite = jest.spyOn(services.disk, 'onBeforeWrite');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(onBeforeWrite.mock.calls.filter(([write]) => write.startsWith('set log'))).toHaveLength(
      1,
    );
  });

  test('declares its price as a value by default', async () => {
    const services = await openNewItemEditor();
    await typePurchase();

    await pressControl('Save');

    expect(readStoredRecords(services).values.getAll()).toMatchObject([
      { amountCents: 140_000, date: '2021-03-04', source: 'purchase_price' },
    ]);
  });

  test('has no value when "Use as declared value" is off', async () => {
    const services = await openNewItemEditor();
    await typePurchase();

    await toggleSwitch('Use as declared value');
    await pressControl('Save');

    expect(readStoredRecords(services).values.getAll()).toEqual([]);
  });

  test('hides "Use as declared value" for a price without a date', async () => {
    await openNewItemEditor();

    await typeText('Price', '1400');

    expect(screen.queryByText('Use as declared value')).toBeNull();
  });

  test('gets no date or event from a cancelled picker that opened on today', async () => {
    const services = await openNewItemEditor();
    await typeText('Title', 'Diver');
    await pressControl('Open calendar');

    act(() => services.datePicker.props?.onDismiss());
    await pressControl('Save');

    const records = readStoredRecords(services);
    expect(services.datePicker.props?.initialDate).toBe('2027-01-11');
    expect(records.items.getAll()).toMatchObject([{ acquiredOn: null }]);
    expect(records.events.getAll()).toEqual([]);
  });
});

describe('validation', () => {
  test.each([
    ['Title', ' ', 'Enter a title'],
    ['Title', 'é'.repeat(121), 'Use at most 120 characters'],
    ['Serial number', '1'.repeat(81), 'Use at most 80 characters'],
    ['Acquisition date', '2031-03-04', 'The date can’t be in the future'],
  ])('keeps an invalid %s and shows its error (%#)', async (label, text, expectedMessage) => {
    await openNewItemEditor();
    await typeText('Title', 'Diver');
    await typeText(label, text);

    await pressControl('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text.trim());
  });

  test('accepts a title of 120 accented characters', async () => {
    const services = await openNewItemEditor();
    await typeText('Title', 'é'.repeat(120));

    await pressControl('Save');

    expect(readStoredRecords(services).items.getAll()).toMatchObject([{ title: 'é'.repeat(120) }]);
  });

  test('keeps the form when the disk is full', async () => {
    const services = await openNewItemEditor();
    await typeText('Title', 'Diver');
    services.disk.availableByteCount = 0;

    await pressControl('Save');

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Diver');
  });
});

describe('a stored item', () => {
  test('keeps its date and its one acquired event through three saves', async () => {
    const services = await openItem(buildAcquiredItemOptions());

    for (const title of ['First', 'Second', 'Third']) {
      await pressControl('Edit');
      await typeText('Title', title);
      await pressControl('Save');
    }

    const records = readStoredRecords(services);
    expect(records.items.getAll()).toMatchObject([{ title: 'Third', acquiredOn: '2020-01-01' }]);
    expect(records.events.getAll()).toMatchObject([{ type: 'acquired', date: '2020-01-01' }]);
  });

  test('loses a bare acquired event with its date, without a question', async () => {
    const services = await openItemEditor(buildAcquiredItemOptions());
    await typeText('Acquisition date', '');

    await pressControl('Save');

    expect(readStoredRecords(services).events.getAll()).toEqual([]);
  });

  test.each([
    ['Keep editing', 1],
    ['Remove', 0],
  ])('asks before clearing a date whose event has notes: %s', async (answer, expectedCount) => {
    const services = await openItemEditor(buildAcquiredItemOptions('Lot 12'));
    await typeText('Acquisition date', '');
    await pressControl('Save');

    await pressControl(answer);

    expect(readStoredRecords(services).events.getAll()).toHaveLength(expectedCount);
  });

  test('is duplicated without its serial, history or photos', async () => {
    const options = {
      itemFields: {
        maker: 'Harbor',
        serialNumber: '007',
        acquiredOn: '2020',
        acquisitionPriceCents: 500,
      },
      records: { photos: [buildPhoto({ isCover: true })], values: [buildValueEntry()] },
    };
    const services = await openItem(options);
    await pressControl('More');
    await pressControl('Duplicate');

    await pressControl('Save');

    const { items, photos, events, values } = readStoredRecords(services);
    expect(items.getAll()[1]).toMatchObject({ maker: 'Harbor', serialNumber: null });
    expect([photos.rowCount, events.rowCount, values.rowCount]).toEqual([1, 0, 1]);
  });
});

test.each(['Title', 'Price', 'Acquisition date', 'Value of field 1'])(
  'typing in %s re-renders no other input',
  async (label) => {
    const customFields = [{ label: 'Materials', value: 'Steel', showInReports: true }];
    await openItemEditor({ itemFields: { customFields } });
    const getInputProps = () => screen.getAllByDisplayValue(/.*/).map(({ props }) => props);
    const initialProps = getInputProps();

    await typeText(label, '2');
    await advanceTime();

    const renderedProps = getInputProps().filter((props) => !initialProps.includes(props));
    expect(renderedProps.map((props) => props['aria-label'])).toEqual([label]);
  },
);
