import { screen } from '@testing-library/react-native';

import { enterForeground } from '../../dev/testing/lifecycle';
import {
  openTab,
  pressControl,
  readStoredRecords,
  renderApp,
  typeText,
} from '../../dev/testing/renderApp';
import { buildWatchDataset } from '../../dev/testing/subscription';

const ITEM_COUNT = 12;

async function renderLapsedCollection() {
  const services = await renderApp({ dataset: buildWatchDataset(ITEM_COUNT), billing: 'lapsed' });
  await pressControl(/^Watches/);
  return services;
}

/** Fills in a new item on Plus, which lapses before Save. */
async function saveItemAfterLapse() {
  const services = await renderApp({ dataset: buildWatchDataset(ITEM_COUNT), billing: 'plus' });
  await pressControl(/^Watches/);
  await pressControl('Add item');
  await typeText('Title', 'Pocket watch');
  services.billing.mode = 'lapsed';
  await enterForeground(services);
  await pressControl('Save');
  return services;
}

test('an item beyond the free limit stays editable', async () => {
  const services = await renderLapsedCollection();
  await pressControl(/^Watch 12/);
  await pressControl('Edit');
  await typeText('Title', 'Pocket watch');

  await pressControl('Save');

  expect(readStoredRecords(services).items.getAll()).toContainEqual(
    expect.objectContaining({ title: 'Pocket watch' }),
  );
});

test('Add item opens the Paywall', async () => {
  await renderLapsedCollection();

  await pressControl('Add item');

  expect(screen.getByText('The free plan holds 10 items.')).toBeOnTheScreen();
});

test('Provenance PDF opens the Paywall', async () => {
  await renderLapsedCollection();
  await pressControl(/^Watch 12/);
  await pressControl('More');

  await pressControl(/^Provenance PDF/);

  expect(screen.getByText('The Provenance PDF is part of Plus.')).toBeOnTheScreen();
});

test('a save that the lapse interrupted completes after a purchase', async () => {
  const services = await saveItemAfterLapse();

  await pressControl('Subscribe');

  expect(readStoredRecords(services).items.rowCount).toBe(ITEM_COUNT + 1);
});

test('closing the Paywall leaves the interrupted item unsaved in its editor', async () => {
  const services = await saveItemAfterLapse();

  await pressControl('Close');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pocket watch');
  expect(readStoredRecords(services).items.rowCount).toBe(ITEM_COUNT);
});

test('all data stays exportable', async () => {
  await renderApp({ dataset: buildWatchDataset(ITEM_COUNT), billing: 'lapsed' });
  await openTab('Settings');

  await pressControl(/^Export all data/);

  expect(await screen.findByRole('button', { name: 'Share / Save' })).toBeOnTheScreen();
});
