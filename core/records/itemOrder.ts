// Sorts items by title, value or acquisition date. The title breaks ties.

import { compareNaturally, compareOrdinally } from '../../utils/text';
import type { Records } from '../storage/records';
import { compareCurrencies, getItemValue } from './totals';
import type { Item, ValueEntry } from './types';

export const ITEM_SORTS = ['title', 'value', 'acquisitionDate'] as const;
export type ItemSort = (typeof ITEM_SORTS)[number];

export function sortItems(records: Records, items: readonly Item[], sort: ItemSort): Item[] {
  if (sort === 'value') return sortByValue(records, items);
  return [...items].sort(sort === 'title' ? compareTitles : compareAcquisitionDates);
}

function compareTitles(item: Item, otherItem: Item): number {
  return compareNaturally(item.title, otherItem.title);
}

/** Orders the newest first, and items without a date last. */
function compareAcquisitionDates(item: Item, otherItem: Item): number {
  return (
    compareOrdinally(otherItem.acquiredOn ?? '', item.acquiredOn ?? '') ||
    compareTitles(item, otherItem)
  );
}

function sortByValue(records: Records, items: readonly Item[]): Item[] {
  const { defaultCurrency } = records.settings;
  return items
    .map((item) => ({ item, value: getItemValue(records, item.id) }))
    .sort(
      (a, b) => compareValues(a.value, b.value, defaultCurrency) || compareTitles(a.item, b.item),
    )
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
