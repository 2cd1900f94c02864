// Ranks item titles in natural order. Each comparison by the collator is a native call on Hermes,
// so a title is collated once, and later sorts compare its rank.

import { compareNaturally, compareOrdinally } from '../../utils/text';
import type { Records } from '../storage/records';
import type { Item } from './types';

/** Iterates in rank order. */
type RankByTitle = ReadonlyMap<string, number>;

const ranksByItemTable = new WeakMap<Records['items'], RankByTitle>();

/** Returns ranks from 0 for every title of `items`, and for the titles of earlier calls. */
export function getTitleRanks(records: Records, items: readonly Item[]): RankByTitle {
  const cachedRanks = ranksByItemTable.get(records.items) ?? new Map<string, number>();
  const newTitles = new Set<string>();
  for (const { title } of items) if (!cachedRanks.has(title)) newTitles.add(title);
  if (newTitles.size === 0) return cachedRanks;

  const titles = mergeTitles([...cachedRanks.keys()], [...newTitles].sort(compareTitles));
  const ranks = new Map<string, number>();
  titles.forEach((title, rank) => ranks.set(title, rank));
  ranksByItemTable.set(records.items, ranks);
  return ranks;
}

/** The tie-break keeps the order of "Ring" and "ring" independent of which was ranked first. */
function compareTitles(title: string, otherTitle: string): number {
  return compareNaturally(title, otherTitle) || compareOrdinally(title, otherTitle);
}

/** Both arguments are sorted. Compares each of `newTitles` with only a few of `titles`. */
function mergeTitles(titles: readonly string[], newTitles: readonly string[]): string[] {
  const mergedTitles: string[] = [];
  let index = 0;
  for (const newTitle of newTitles) {
    const insertionIndex = findInsertionIndex(titles, newTitle, index);
    for (; index < insertionIndex; index += 1) mergedTitles.push(titles[index] as string);
    mergedTitles.push(newTitle);
  }
  return mergedTitles.concat(titles.slice(index));
}

/** A binary search from `startIndex`. */
function findInsertionIndex(titles: readonly string[], title: string, startIndex: number): number {
  let low = startIndex;
  let high = titles.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareTitles(titles[middle] as string, title) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}
