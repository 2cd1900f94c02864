// Keeps the totals of every collection current by recounting only the items that a commit changed.

import type { Records } from '../storage/records';
import {
  addToTally,
  convertToTotals,
  createTally,
  getItemValue,
  type Tally,
  type Totals,
} from './totals';
import type { Item, ValueEntry } from './types';

/** An item as it was last counted, so that it can be subtracted after it changes. */
interface CountedItem {
  item: Item;
  value: ValueEntry | undefined;
}

interface TotalsCache {
  items: readonly Item[];
  values: readonly ValueEntry[];
  countedItemById: Map<string, CountedItem>;
  tallyByCollectionId: Map<string, Tally>;
}

const cacheByItemTable = new WeakMap<Records['items'], TotalsCache>();

/** Equals `getTotals` of the collection's items. */
export function getCollectionTotals(records: Records, collectionId: string): Totals {
  const tally = getTally(getCurrentCache(records), collectionId);
  return convertToTotals([tally], records.settings.defaultCurrency);
}

/** Equals `getTotals` of all items. */
export function getOverallTotals(records: Records): Totals {
  const tallies = [...getCurrentCache(records).tallyByCollectionId.values()];
  return convertToTotals(tallies, records.settings.defaultCurrency);
}

function getCurrentCache(records: Records): TotalsCache {
  const cache = cacheByItemTable.get(records.items) ?? createCache(records);
  const items = records.items.getAll();
  const values = records.values.getAll();
  const changedItemIds = new Set([
    ...getChangedRows(cache.items, items).map(({ id }) => id),
    ...getChangedRows(cache.values, values).map(({ itemId }) => itemId),
  ]);
  for (const itemId of changedItemIds) {
    subtractItem(cache, itemId);
    const item = records.items.getById(itemId);
    if (item) addItem(cache, records, item);
  }
  cache.items = items;
  cache.values = values;
  return cache;
}

function createCache(records: Records): TotalsCache {
  const cache: TotalsCache = {
    items: records.items.getAll(),
    values: records.values.getAll(),
    countedItemById: new Map(),
    tallyByCollectionId: new Map(),
  };
  for (const item of cache.items) addItem(cache, records, item);
  cacheByItemTable.set(records.items, cache);
  return cache;
}

/** Returns the rows of both arrays that lie between their common prefix and common suffix. */
function getChangedRows<Row>(previousRows: readonly Row[], rows: readonly Row[]): Row[] {
  if (previousRows === rows) return [];
  let start = 0;
  let previousEnd = previousRows.length;
  let end = rows.length;
  while (start < end && previousRows[start] === rows[start]) start += 1;
  while (start < end && start < previousEnd && previousRows[previousEnd - 1] === rows[end - 1]) {
    previousEnd -= 1;
    end -= 1;
  }
  return previousRows.slice(start, previousEnd).concat(rows.slice(start, end));
}

function addItem(cache: TotalsCache, records: Records, item: Item): void {
  const value = getItemValue(records, item.id);
  addToTally(getTally(cache, item.collectionId), item.status, value, 1);
  cache.countedItemById.set(item.id, { item, value });
}

function subtractItem(cache: TotalsCache, itemId: string): void {
  const counted = cache.countedItemById.get(itemId);
  if (!counted) return;
  addToTally(getTally(cache, counted.item.collectionId), counted.item.status, counted.value, -1);
  cache.countedItemById.delete(itemId);
}

function getTally({ tallyByCollectionId }: TotalsCache, collectionId: string): Tally {
  let tally = tallyByCollectionId.get(collectionId);
  if (!tally) {
    tally = createTally();
    tallyByCollectionId.set(collectionId, tally);
  }
  return tally;
}
