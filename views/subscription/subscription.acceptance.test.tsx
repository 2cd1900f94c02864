import { screen } from '@testing-library/react-native';

import { pressControl, readStoredRecords, renderApp } from '../../dev/testing/renderApp';
import { buildWatchDataset, renderPaywall } from '../../dev/testing/subscription';

test('acceptance 1: Free collection limit', async () => {
  const services = await renderApp({ dataset: buildWatchDataset(0) });

  await pressControl('New collection');

  expect(screen.getByText('The free plan holds 1 collection.')).toBeOnTheScreen();
  expect(readStoredRecords(services).collections.rowCount).toBe(1);
});

test('acceptance 2: Free item limit', async () => {
  await renderApp({ dataset: buildWatchDataset(10) });
  await pressControl(/^Watches/);

  await pressControl('Add item');

  expect(screen.getByText('The free plan holds 10 items.')).toBeOnTheScreen();
});

test('acceptance 6: PDF blocked on free tier', async () => {
  await renderApp({ dataset: buildWatchDataset(3) });
  await pressControl(/^Watches/);
  await pressControl('More');

  await pressControl(/^Inventory PDF/);

  expect(screen.getByText('The Inventory PDF is part of Plus.')).toBeOnTheScreen();
});

test('acceptance 12: Offline paywall', async () => {
  await renderPaywall('offline');

  expect(screen.getByText('Store unavailable, try again')).toBeOnTheScreen();
});
