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

interface TotalsCache {
  items: readonly Item[];
  values: readonly ValueEntry[];
  /** The value counted for the item at the same index of `items`, to be subtracted on a change. */
  countedValues: (ValueEntry | undefined)[];
  tallyByCollectionId: Map<string, Tally>;
}

/** The rows from `start` to `previousEnd` were replaced by the rows from `start` to `end`. */
interface ChangedRange {
  start: number;
  previousEnd: number;
  end: number;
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
  let cache = cacheByItemTable.get(records.items);
  if (!cache) {
    const values = records.values.getAll();
    cache = { items: [], values, countedValues: [], tallyByCollectionId: new Map() };
    cacheByItemTable.set(records.items, cache);
  }
  recountChangedItems(cache, records);
  recountRevaluedItems(cache, records);
  return cache;
}

function recountChangedItems(cache: TotalsCache, records: Records): void {
  const items = records.items.getAll();
  if (items === cache.items) return;
  const { start, previousEnd, end } = getChangedRange(cache.items, items);
  cache.items
    .slice(start, previousEnd)
    .forEach((item, offset) => subtractItem(cache, item, start + offset));
  const addedValues = items.slice(start, end).map((item) => addItem(cache, records, item));
  cache.countedValues = cache.countedValues
    .slice(0, start)
    .concat(addedValues, cache.countedValues.slice(previousEnd));
  cache.items = items;
}

function recountRevaluedItems(cache: TotalsCache, records: Records): void {
  const values = records.values.getAll();
  if (values === cache.values) return;
  const { start, previousEnd, end } = getChangedRange(cache.values, values);
  const changedValues = cache.values.slice(start, previousEnd).concat(values.slice(start, end));
  const itemIds = new Set(changedValues.map(({ itemId }) => itemId));
  cache.items.forEach((item, index) => {
    if (!itemIds.has(item.id)) return;
    subtractItem(cache, item, index);
    cache.countedValues[index] = addItem(cache, records, item);
  });
  cache.values = values;
}

/** Excludes the common prefix and suffix. Rows are immutable, so identity means equality. */
function getChangedRange<Row>(previousRows: readonly Row[], rows: readonly Row[]): ChangedRange {
  let start = 0;
  let previousEnd = previousRows.length;
  let end = rows.length;
  while (start < end && previousRows[start] === rows[start]) start += 1;
  while (start < end && start < previousEnd && previousRows[previousEnd - 1] === rows[end - 1]) {
    previousEnd -= 1;
    end -= 1;
  }
  return { start, previousEnd, end };
}

/** Returns the value that it counted. */
function addItem(cache: TotalsCache, records: Records, item: Item): ValueEntry | undefined {
  const value = getItemValue(records, item.id);
  addToTally(getTally(cache, item.collectionId), item.status, value, 1);
  return value;
}

function subtractItem(cache: TotalsCache, item: Item, index: number): void {
  addToTally(getTally(cache, item.collectionId), item.status, cache.countedValues[index], -1);
}

function getTally({ tallyByCollectionId }: TotalsCache, collectionId: string): Tally {
  let tally = tallyByCollectionId.get(collectionId);
  if (!tally) {
    tally = createTally();
    tallyByCollectionId.set(collectionId, tally);
  }
  return tally;
}
