import { screen } from '@testing-library/react-native';

import type { BillingMode } from '../../dev/fakeBilling';
import { enterForeground } from '../../dev/testing/lifecycle';
import { openTab, pressControl, renderApp } from '../../dev/testing/renderApp';
import { buildWatchDataset } from '../../dev/testing/subscription';

async function renderSettings(billing: BillingMode, itemCount = 7) {
  const services = await renderApp({ dataset: buildWatchDataset(itemCount), billing });
  await openTab('Settings');
  return services;
}

test('counts the free items used', async () => {
  await renderSettings('free');

  expect(screen.getByText('7 of 10 items used')).toBeOnTheScreen();
});

test('counts the items of a lapsed user who is over the limit', async () => {
  await renderSettings('lapsed', 12);

  expect(screen.getByText('12 items, 10 included')).toBeOnTheScreen();
});

test('shows the renewal date after a purchase', async () => {
  await renderSettings('free');
  await pressControl('Get Plus');

  await pressControl('Subscribe');

  expect(screen.getByText('Renews Jan 11, 2028')).toBeOnTheScreen();
});

test('shows the end date of a cancelled subscription', async () => {
  const services = await renderSettings('plus');
  services.billing.willRenew = false;

  await enterForeground(services);

  expect(screen.getByText('Ends Jan 11, 2028')).toBeOnTheScreen();
});

test('shows no date if the store gives none', async () => {
  const services = await renderSettings('plus');
  const entitlement = { plusActive: true, expiresAt: null, willRenew: true };
  services.billing.getEntitlement = async () => entitlement;

  await enterForeground(services);

  expect(screen.getByText('Unlimited items and PDFs')).toBeOnTheScreen();
});

test('asks for a connection after 31 days offline', async () => {
  const services = await renderSettings('plus');
  services.billing.mode = 'offline';
  services.clock.advanceBy(31 * 86_400_000);

  await enterForeground(services);

  expect(screen.getByText(/To confirm your Plus, go online/)).toBeOnTheScreen();
});

test('opens the subscription page of the store', async () => {
  const services = await renderSettings('plus');

  await pressControl('Manage');

  expect(services.billing.openManagementCount).toBe(1);
});

test('says when the subscription page cannot open', async () => {
  const services = await renderSettings('plus');
  services.billing.mode = 'failing';

  await pressControl('Manage');

  expect(screen.getByText('Store unavailable, try again')).toBeOnTheScreen();
});
