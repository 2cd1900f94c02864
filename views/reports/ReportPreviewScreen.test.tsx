import { act, fireEvent, screen } from '@testing-library/react-native';

import { PRINT_TIMEOUT_MS } from '../../core/reports/printQueue';
import { REPORT_DIRECTORY } from '../../core/storage/temporaryFiles';
import { buildItem } from '../../dev/data/builders';
import { createLotDataset } from '../../dev/data/reportDatasets';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeJpeg } from '../../dev/fakes/fakeImages';
import { createTestServices } from '../../dev/testing/createTestCore';
import {
  advanceTime,
  launchApp,
  pressControl,
  readStoredRecords,
  toggleSwitch,
  typeText,
} from '../../dev/testing/renderApp';

const FAILURE_TITLE = "Couldn't create the report";

function createPlusServices(dataset = createLotDataset(3)) {
  return createTestServices({ dataset, billing: 'plus' });
}

async function openInventory(services: FakeServices) {
  await launchApp(services);
  await pressControl(/^Watches/);
  await pressControl('More');
  await pressControl(/^Inventory PDF/);
  return services;
}

function openWithPrinter(behavior: FakeServices['printer']['behavior']) {
  const services = createPlusServices();
  services.printer.behavior = behavior;
  return openInventory(services);
}

test('shows the subject, the page count and the size', async () => {
  await openInventory(createPlusServices());

  expect(screen.getByText(/^Watches · 1 page · \d+ KB$/)).toBeOnTheScreen();
});

test('creates the report on Retry after a failure', async () => {
  const { printer } = await openWithPrinter('fail');
  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  printer.behavior = 'succeed';

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'Share / Save' })).toBeOnTheScreen();
});

test('offers Retry when a hung printer times out', async () => {
  await openWithPrinter('hang');

  await advanceTime(PRINT_TIMEOUT_MS);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('leaves the screen on Cancel', async () => {
  await openWithPrinter('hang');
  expect(screen.getByText('Writing 1 page')).toBeOnTheScreen();

  await pressControl('Cancel');

  expect(screen.queryByText('Creating the report')).not.toBeOnTheScreen();
});

test('names a full disk as the cause of a failure', async () => {
  const services = await openWithPrinter('fail');
  services.disk.availableByteCount = 0;

  await pressControl('Retry');

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
});

test('shows the failure when the PDF cannot be displayed', async () => {
  const services = createPlusServices();
  const PdfView = jest.fn(services.PdfView as (props: { onError: () => void }) => null);
  await openInventory({ ...services, PdfView });

  act(() => PdfView.mock.lastCall?.[0].onError());

  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
});

test('explains an inventory without owned items', async () => {
  const dataset = { ...createLotDataset(0), items: [buildItem({ status: 'sold' })] };

  await openInventory(createPlusServices(dataset));

  expect(screen.getByText('No items to list')).toBeOnTheScreen();
});

describe('after Plus lapses', () => {
  async function retryAfterLapse() {
    const { billing, printer } = await openWithPrinter('fail');
    printer.behavior = 'succeed';
    billing.mode = 'lapsed';
    billing.emitUpdate();
    await advanceTime();
    await pressControl('Retry');
  }

  test('explains that a report needs Plus', async () => {
    await retryAfterLapse();

    expect(screen.getByText('PDF reports need Plus')).toBeOnTheScreen();
  });

  test('creates the report after a purchase', async () => {
    await retryAfterLapse();

    await pressControl('Get Plus');
    await pressControl('Subscribe');

    expect(screen.getByRole('button', { name: 'Share / Save' })).toBeOnTheScreen();
  });
});

test('says that a photo is missing', async () => {
  const services = createPlusServices();
  services.files.deleteFile('documents/photos/lot-2.jpg');

  await openInventory(services);

  expect(screen.getByText('1 photo is missing')).toBeOnTheScreen();
});

test('shares the selected part of a split report', async () => {
  const dataset = createLotDataset(8);
  const services = createPlusServices(dataset);
  const photoBytes = createFakeJpeg('x'.repeat(1_000_000));
  for (const { filePath } of dataset.photos) services.files.writeBytes(filePath, photoBytes);
  await openInventory(services);

  await pressControl('Part 2', 'radio');
  await pressControl('Share / Save');

  expect(services.sharing.sharedFiles.map(({ name }) => name)).toEqual([
    'vitrine-inventory-watches-2027-01-11-part-2-of-2.pdf',
  ]);
});

describe('temporary files', () => {
  /** The dismissed menu keeps its own Close button, because Jest finishes no sheet animation. */
  async function closePreview() {
    const [headerButton] = screen.getAllByRole('button', { name: 'Close' });
    if (headerButton) fireEvent.press(headerButton);
    await advanceTime();
  }

  test('are deleted on closing', async () => {
    const { files } = await openInventory(createPlusServices());

    await closePreview();

    expect(files.listDirectory(REPORT_DIRECTORY)).toEqual([]);
  });

  test('outlast the screen once shared', async () => {
    const { files } = await openInventory(createPlusServices());
    await pressControl('Share / Save');

    await closePreview();

    expect(files.listDirectory(REPORT_DIRECTORY)).toHaveLength(1);
  });
});

describe('options', () => {
  async function openOptions() {
    const services = await openInventory(createPlusServices());
    await pressControl('Report options');
    return services;
  }

  test('apply to the report when the sheet closes', async () => {
    const { printer } = await openOptions();

    await typeText('Owner name', ' The owner ');
    await typeText('Policy number', 'VP-204');
    await pressControl('Done');

    expect(printer.lastRequest?.html).toContain('>The owner · Policy VP-204 · Generated');
  });

  test('store the policy number with the collection', async () => {
    const services = await openOptions();

    await typeText('Policy number', 'VP-204');
    await pressControl('Done');

    expect(readStoredRecords(services).collections.getAll()[0]?.policyNumber).toBe('VP-204');
  });

  test('are remembered after a relaunch', async () => {
    const services = await openOptions();
    await pressControl('A4', 'radio');
    await pressControl('Done');
    screen.unmount();
    services.printer.lastRequest = undefined;

    await openInventory(services);

    expect(services.printer.lastRequest).toMatchObject({ widthPt: 595 });
  });

  test('keep the report if nothing changed', async () => {
    const { printer } = await openOptions();
    const firstRequest = printer.lastRequest;

    await pressControl('Done');

    expect(printer.lastRequest).toBe(firstRequest);
  });

  test('turn a provenance report into a buyer’s copy', async () => {
    const services = createPlusServices();
    await launchApp(services);
    await pressControl(/^Watches/);
    await pressControl(/^Lot 1/);
    await pressControl('More');
    await pressControl(/^Provenance PDF/);
    await pressControl('Report options');

    await toggleSwitch('Buyer’s copy');
    await pressControl('Done');

    expect(services.printer.lastRequest?.html).not.toContain('USD');
  });
});
