// Launches the app and opens one item's Item Detail, as a user does.

import type { Dataset } from '../../core/storage/records';
import type { Item } from '../../core/records/types';
import { buildCollection, buildItem, DEFAULT_ITEM_ID } from '../data/builders';
import type { FakeServiceOptions } from '../fakes/createFakeServices';
import { pressControl, renderApp } from './renderApp';

export interface OpenItemOptions extends FakeServiceOptions {
  itemFields?: Partial<Item>;
  /** Further records. Those built without an `itemId` belong to the opened item. */
  records?: Partial<Omit<Dataset, 'collections'>>;
  tab?: 'Timeline' | 'Values';
}

export async function openItem({ itemFields, records, tab, ...options }: OpenItemOptions = {}) {
  const collection = buildCollection();
  const item = buildItem({ id: DEFAULT_ITEM_ID, ...itemFields });
  const dataset = {
    ...records,
    collections: [collection],
    items: [item, ...(records?.items ?? [])],
  };
  const services = await renderApp({ ...options, dataset });

  await pressControl(new RegExp(`^${collection.name}`));
  await pressControl(new RegExp(`^${item.title}`));
  if (tab) await pressControl(tab, 'tab');
  return services;
}
