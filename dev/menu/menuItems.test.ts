import { createAppCore } from '../../core/appCore';
import { buildCollection } from '../data/builders';
import { createTestServices } from '../testing/createTestCore';
import { mockPictureServer } from '../testing/pictureServer';
import { createMenuItems } from './menuItems';
import { createPersistentBilling, getBillingMode, loadPendingDataset } from './selections';

function setUpMenu() {
  const services = createTestServices({
    dataset: { collections: [buildCollection({ name: 'Medals' })] },
  });
  const reloadApp = jest.fn(() => loadPendingDataset(services));

  async function selectItem(name: string, dialogAnswer: string | null = null) {
    const selection = createMenuItems(services, reloadApp)
      .find((item) => item.name === name)
      ?.callback();
    services.dialogs.openDialog.getValue()?.answerDialog(dialogAnswer);
    await selection;
  }

  const readRecords = () => createAppCore(services).repository.records.getValue();
  const readCollectionNames = () =>
    readRecords()
      .collections.getAll()
      .map(({ name }) => name);
  return { services, reloadApp, selectItem, readRecords, readCollectionNames };
}

beforeEach(() => mockPictureServer());
afterEach(() => jest.restoreAllMocks());

describe('data set', () => {
  test('replaces the records after confirmation', async () => {
    const { selectItem, readCollectionNames } = setUpMenu();

    await selectItem('Data set: sample', 'replace');

    expect(readCollectionNames()).toEqual([
      'Watches',
      'Art and objects',
      'Jewelry',
      'Coins and cards',
    ]);
  });

  test('keeps the records after a cancelled confirmation', async () => {
    const { services, selectItem, readCollectionNames } = setUpMenu();

    await selectItem('Data set: sample', null);
    await loadPendingDataset(services);

    expect(readCollectionNames()).toEqual(['Medals']);
  });

  test('returns to onboarding when it is empty', async () => {
    const { selectItem, readRecords } = setUpMenu();

    await selectItem('Data set: empty', 'replace');

    expect(readRecords().settings.onboarded).toBe(false);
  });

  test('keeps later edits across a reload', async () => {
    const { services, reloadApp, selectItem, readCollectionNames } = setUpMenu();
    await selectItem('Data set: empty', 'replace');
    const collections = [buildCollection({ name: 'Stamps' })];
    await createAppCore(services).commitOperation(() => ({ upserts: { collections } }));

    await reloadApp();

    expect(readCollectionNames()).toEqual(['Stamps']);
  });
});

describe('billing mode', () => {
  test('applies after a reload', async () => {
    const { services, reloadApp, selectItem } = setUpMenu();

    await selectItem('Billing: plus');

    expect(reloadApp).toHaveBeenCalledTimes(1);
    expect(await createPersistentBilling(services).getEntitlement()).toMatchObject({
      plusActive: true,
    });
  });

  test('survives a change of data set', async () => {
    const { services, selectItem } = setUpMenu();
    await selectItem('Billing: offline');

    await selectItem('Data set: empty', 'replace');

    expect(getBillingMode(services)).toBe('offline');
  });

  test('becomes plus after a purchase', async () => {
    const { services } = setUpMenu();

    await createPersistentBilling(services).purchase('yearly');

    expect(getBillingMode(services)).toBe('plus');
  });
});
