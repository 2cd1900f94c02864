// Ranks item titles in natural order. Each comparison by the collator is a native call on Hermes,
// so a title is collated once, and later sorts compare its rank.

import { compareNaturally, compareOrdinally } from '../../utils/text';
import type { Records } from '../storage/records';
import type { Item } from './types';

interface RankedTitle {
  title: string;
  rank: number;
}

interface RankCache {
  /** In rank order. A title that no item still has stays, so ranks can have gaps. */
  entries: readonly RankedTitle[];
  entryByTitle: Map<string, RankedTitle>;
}

const cacheByItemTable = new WeakMap<Records['items'], RankCache>();

/** Returns the rank of each item's title, from 0. Equal titles share a rank. */
export function getTitleRanks(records: Records, items: readonly Item[]): number[] {
  const cache = getCache(records);
  const newEntries: RankedTitle[] = [];
  const itemEntries = items.map(({ title }) => {
    let entry = cache.entryByTitle.get(title);
    if (!entry) {
      entry = { title, rank: 0 };
      cache.entryByTitle.set(title, entry);
      newEntries.push(entry);
    }
    return entry;
  });

  if (newEntries.length > 0) {
    cache.entries = mergeEntries(cache.entries, newEntries.sort(compareEntries));
    cache.entries.forEach((entry, rank) => (entry.rank = rank));
  }
  return itemEntries.map(({ rank }) => rank);
}

function getCache({ items }: Records): RankCache {
  const cache = cacheByItemTable.get(items) ?? { entries: [], entryByTitle: new Map() };
  cacheByItemTable.set(items, cache);
  return cache;
}

/** The tie-break keeps the order of "Ring" and "ring" independent of which was ranked first. */
function compareEntries(a: RankedTitle, b: RankedTitle): number {
  return compareNaturally(a.title, b.title) || compareOrdinally(a.title, b.title);
}

/** Both arguments are sorted. Compares each of `newEntries` with only a few of `entries`. */
function mergeEntries(
  entries: readonly RankedTitle[],
  newEntries: readonly RankedTitle[],
): RankedTitle[] {
  const mergedEntries: RankedTitle[] = [];
  let index = 0;
  for (const newEntry of newEntries) {
    const insertionIndex = findInsertionIndex(entries, newEntry, index);
    for (; index < insertionIndex; index += 1) mergedEntries.push(entries[index] as RankedTitle);
    mergedEntries.push(newEntry);
  }
  return mergedEntries.concat(entries.slice(index));
}

/** A binary search from `startIndex`. */
function findInsertionIndex(
  entries: readonly RankedTitle[],
  entry: RankedTitle,
  startIndex: number,
): number {
  let low = startIndex;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareEntries(entries[middle] as RankedTitle, entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}
