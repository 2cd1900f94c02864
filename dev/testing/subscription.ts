// Arrangements that the subscription tests share.

import { FREE_ITEM_LIMIT } from '../../constants/limits';
import { buildCollection, buildItem } from '../data/builders';
import type { BillingMode } from '../fakeBilling';
import { pressControl, renderApp } from './renderApp';

/** One collection named "Watches", with items titled "Watch 1", "Watch 2" and so on. */
export function buildWatchDataset(itemCount = FREE_ITEM_LIMIT) {
  return {
    collections: [buildCollection()],
    items: Array.from({ length: itemCount }, (_, index) =>
      buildItem({ title: `Watch ${index + 1}` }),
    ),
  };
}

/** Opens the Paywall by trying to create a second collection. */
export async function renderPaywall(billing: BillingMode = 'free') {
  const services = await renderApp({ dataset: buildWatchDataset(0), billing });
  await pressControl('New collection');
  return services;
}
