// Launches the app and opens one item's Item Detail, as a user does.

import type { Item } from '../../core/records/types';
import type { Dataset } from '../../core/storage/records';
import type { FakeServiceOptions } from '../fakes/createFakeServices';
import { buildItemDataset } from './editorFixtures';
import { pressControl, renderApp } from './renderApp';

export interface OpenItemOptions extends FakeServiceOptions {
  itemFields?: Partial<Item>;
  /** Further records. Those built without an `itemId` belong to the opened item. */
  records?: Partial<Dataset>;
  tab?: 'Timeline' | 'Values';
}

export async function openItem({ itemFields, records, tab, ...options }: OpenItemOptions = {}) {
  const services = await renderApp({ ...options, dataset: buildItemDataset(itemFields, records) });
  await pressControl(/^Watches/);
  await pressControl(/^Field chronograph/);
  if (tab) await pressControl(tab, 'tab');
  return services;
}
