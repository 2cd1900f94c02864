// Sorts items by title, value or acquisition date. The title breaks ties.

import { compareOrdinally } from '../../utils/text';
import type { Records } from '../storage/records';
import { getTitleRanks } from './titleRanks';
import { compareCurrencies, getItemValue } from './totals';
import type { Item } from './types';

export const ITEM_SORTS = ['title', 'value', 'acquisitionDate'] as const;
export type ItemSort = (typeof ITEM_SORTS)[number];

export function sortItems(records: Records, items: readonly Item[], sort: ItemSort): Item[] {
  // Array sorting is stable, so the other two sorts keep ties in title order.
  const itemsByTitle = sortByTitle(records, items);
  if (sort === 'title') return itemsByTitle;
  if (sort === 'value') return sortByValue(records, itemsByTitle);
  return itemsByTitle.sort(compareAcquisitionDates);
}

/** Each key encodes a rank and an index, so the sort is numeric and calls no comparator. */
function sortByTitle(records: Records, items: readonly Item[]): Item[] {
  const keys = getTitleRanks(records, items).map((rank, index) => rank * items.length + index);
  const sortedKeys = new Float64Array(keys).sort();
  return items.map((_, position) => items[(sortedKeys[position] ?? 0) % items.length] as Item);
}

/** Orders the newest first, and items without a date last. */
function compareAcquisitionDates(item: Item, otherItem: Item): number {
  return compareOrdinally(otherItem.acquiredOn ?? '', item.acquiredOn ?? '');
}

/** Groups by currency, with the highest amount first in each group and no value last. */
function sortByValue(records: Records, items: readonly Item[]): Item[] {
  const rowsByCurrency = new Map<string, { item: Item; amountCents: number }[]>();
  const unvaluedItems: Item[] = [];
  for (const item of items) {
    const value = getItemValue(records, item.id);
    if (!value) {
      unvaluedItems.push(item);
      continue;
    }
    const rows = rowsByCurrency.get(value.currency) ?? [];
    rows.push({ item, amountCents: value.amountCents });
    rowsByCurrency.set(value.currency, rows);
  }

  return [...rowsByCurrency]
    .sort(([a], [b]) => compareCurrencies(a, b, records.settings.defaultCurrency))
    .flatMap(([, rows]) => rows.sort((a, b) => b.amountCents - a.amountCents))
    .map(({ item }) => item)
    .concat(unvaluedItems);
}
