import { screen } from '@testing-library/react-native';

import { buildCollection, buildItem, DEFAULT_COLLECTION_ID } from '../../dev/data/builders';
import type { TestOptions } from '../../dev/testing/createTestCore';
import {
  chooseOption,
  openTab,
  pressControl,
  readStoredRecords,
  renderApp,
  toggleSwitch,
  typeText,
} from '../../dev/testing/renderApp';

const ONE_ITEM_DATASET = { collections: [buildCollection()], items: [buildItem()] };

async function openSpreadsheets(options: TestOptions = {}) {
  const services = await renderApp({ dataset: {}, ...options });
  await openTab('Settings');
  await pressControl(/Spreadsheets/);
  return services;
}

async function chooseFile(text: string, options?: TestOptions) {
  const services = await openSpreadsheets(options);
  await pressControl('Import a spreadsheet');
  const bytes = new TextEncoder().encode(text);
  services.documentPicker.nextSelection = [{ name: 'my_coins.csv', bytes }];
  await pressControl('Choose file');
  return services;
}

async function pressControls(...names: string[]) {
  for (const name of names) await pressControl(name);
}

describe('import', () => {
  test('stores a file that raises no question in a collection named after it', async () => {
    const services = await chooseFile('Title,Category\nAureus,Coin');

    await pressControls('Continue', 'Import', 'Done');

    const { collections, items } = readStoredRecords(services);
    expect(collections.getAll()).toMatchObject([{ name: 'My coins' }]);
    expect(items.getAll()).toMatchObject([{ title: 'Aureus', category: 'coin' }]);
  });

  test('stores the items in the chosen collection', async () => {
    const options = { billing: 'plus' as const, dataset: { collections: [buildCollection()] } };
    const services = await chooseFile('Title,Category\nDiver,Watch', options);

    await chooseOption('Import into', 'Watches');
    await pressControls('Continue', 'Import');

    expect(readStoredRecords(services).items.getByParent(DEFAULT_COLLECTION_ID)).toHaveLength(1);
  });

  test('needs a name for a new collection', async () => {
    await chooseFile('Title,Category\nAureus,Coin');

    await typeText('Collection name', ' ');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('uses a corrected mapping', async () => {
    const services = await chooseFile('Title,Category,Mint\nAureus,Coin,Rome');

    await chooseOption('Mint', 'Maker');
    await pressControls('Continue', 'Import');

    expect(readStoredRecords(services).items.getAll()).toMatchObject([{ maker: 'Rome' }]);
  });

  test('waits for the answer about an ambiguous date', async () => {
    await chooseFile('Title,Category,Bought\nAureus,Coin,03/04/2019');

    await pressControl('Continue');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('keeps an answer after going back to the columns', async () => {
    const services = await chooseFile('Title,Category,Bought\nAureus,Coin,03/04/2019');
    await pressControl('Continue');
    await pressControl(/^Day first/, 'radio');

    await pressControls('Back', 'Continue', 'Continue', 'Import');

    expect(readStoredRecords(services).items.getAll()).toMatchObject([
      { acquiredOn: '2019-04-03' },
    ]);
  });

  test('lists a bad row and imports nothing without consent', async () => {
    await chooseFile('Title,Category,Bought\nAureus,Coin,2019\nDollar,Coin,2019-02-30');

    await pressControl('Continue');

    expect(screen.getByText('Row 3 · Dollar')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('skips a bad row with consent', async () => {
    const services = await chooseFile('Title,Category\nAureus,Coin\n,Coin');
    await pressControl('Continue');

    await toggleSwitch('Skip 1 row');
    await pressControl('Import');

    expect(readStoredRecords(services).items.rowCount).toBe(1);
  });

  test('explains the free limit before the commit', async () => {
    await chooseFile(`Title,Category${'\nAureus,Coin'.repeat(10)}`, { dataset: ONE_ITEM_DATASET });

    await pressControl('Continue');

    expect(screen.getByText(/You have 1, and this file adds 10/)).toBeOnTheScreen();
  });

  test('stores nothing over the free limit', async () => {
    const services = await chooseFile(`Title,Category${'\nAureus,Coin'.repeat(11)}`);

    await pressControls('Continue', 'Import');

    expect(readStoredRecords(services).items.rowCount).toBe(0);
  });

  test('keeps the preview for a retry when the disk is full', async () => {
    const services = await chooseFile('Title,Category\nAureus,Coin');
    await pressControl('Continue');
    services.disk.availableByteCount = 0;

    await pressControl('Import');

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  });

  test('says to save a workbook as CSV UTF-8', async () => {
    await chooseFile('PK\u0003\u0004\u0000');

    expect(screen.getByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
  });

  test('deletes its copy of the chosen file', async () => {
    const { files } = await chooseFile('Title\nAureus');

    expect(files.listDirectory('cache/picked')).toEqual([]);
  });
});

describe('import from an empty collection', () => {
  async function importIntoEmptyCollection() {
    const collections = [buildCollection(), buildCollection({ id: 'coins', name: 'Coins' })];
    const services = await renderApp({ billing: 'plus', dataset: { collections } });
    await pressControl(/^Coins/);
    const bytes = new TextEncoder().encode('Title,Category\nAureus,Coin');
    services.documentPicker.nextSelection = [{ name: 'list.csv', bytes }];
    await pressControls('Import a spreadsheet', 'Choose file', 'Continue', 'Import');
    return services;
  }

  test('stores the items in that collection', async () => {
    const services = await importIntoEmptyCollection();

    expect(readStoredRecords(services).items.getAll()).toMatchObject([{ collectionId: 'coins' }]);
  });

  test('returns to that collection, which lists the items', async () => {
    await importIntoEmptyCollection();

    await pressControl('Done');

    expect(screen.getByRole('button', { name: /^Aureus, Coin/ })).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('shares a collection on the free plan', async () => {
    const { sharing } = await openSpreadsheets({ dataset: ONE_ITEM_DATASET });

    await pressControl(/^Watches/);
    await pressControl('Share / Save');

    expect(new TextDecoder().decode(sharing.sharedFiles[0]?.bytes)).toContain('Field chronograph');
  });

  test('reports a full disk', async () => {
    const { disk } = await openSpreadsheets({ dataset: ONE_ITEM_DATASET });
    disk.availableByteCount = 0;

    await pressControl(/^Watches/);

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  });
});
