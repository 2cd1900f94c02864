// Sorts items by title, value or acquisition date. The title breaks ties.

import { compareOrdinally } from '../../utils/text';
import type { Records } from '../storage/records';
import { getTitleRanks } from './titleRanks';
import { compareCurrencies, getItemValue } from './totals';
import type { Item, ValueEntry } from './types';

export const ITEM_SORTS = ['title', 'value', 'acquisitionDate'] as const;
export type ItemSort = (typeof ITEM_SORTS)[number];

export function sortItems(records: Records, items: readonly Item[], sort: ItemSort): Item[] {
  // Array sorting is stable, so the other two sorts keep ties in title order.
  const itemsByTitle = sortByTitle(records, items);
  if (sort === 'title') return itemsByTitle;
  if (sort === 'value') return sortByValue(records, itemsByTitle);
  return itemsByTitle.sort(compareAcquisitionDates);
}

/** Puts each item in the bucket of its title's rank, which takes no comparison. */
function sortByTitle(records: Records, items: readonly Item[]): Item[] {
  const rankByTitle = getTitleRanks(records, items);
  const buckets = new Array<Item[]>(rankByTitle.size);
  for (const item of items) (buckets[rankByTitle.get(item.title) as number] ??= []).push(item);
  return buckets.flat();
}

/** Orders the newest first, and items without a date last. */
function compareAcquisitionDates(item: Item, otherItem: Item): number {
  return compareOrdinally(otherItem.acquiredOn ?? '', item.acquiredOn ?? '');
}

function sortByValue(records: Records, items: readonly Item[]): Item[] {
  const { defaultCurrency } = records.settings;
  return items
    .map((item) => ({ item, value: getItemValue(records, item.id) }))
    .sort((a, b) => compareValues(a.value, b.value, defaultCurrency))
    .map(({ item }) => item);
}

/** Groups by currency, with the highest amount first in each group and no value last. */
function compareValues(
  value: ValueEntry | undefined,
  otherValue: ValueEntry | undefined,
  defaultCurrency: string,
): number {
  if (!value || !otherValue) return Number(!value) - Number(!otherValue);
  if (value.currency === otherValue.currency) return otherValue.amountCents - value.amountCents;
  return compareCurrencies(value.currency, otherValue.currency, defaultCurrency);
}
