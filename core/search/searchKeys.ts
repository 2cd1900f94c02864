// Normalizes each item's text once, and caches the result for as long as its records are unchanged.

import { throwIfAborted, yieldToEventLoop } from '../../utils/async';
import { normalizeForSearch } from '../../utils/text';
import type { Item, ProvenanceEvent, ValueEntry } from '../records/types';
import type { Records } from '../storage/records';
import { getSearchFields } from './searchFields';

export type SearchScope = 'titleAndSerial' | 'allFields';

export interface SearchKey {
  item: Item;
  titleAndSerial: string;
  /** The serial number without spaces and dashes. */
  compactSerial: string;
  /** Empty in the `titleAndSerial` scope. */
  allFields: string;
}

/** The items to search, in the order of the results. */
export interface SearchSource {
  records: Records;
  items: readonly Item[];
  scope: SearchScope;
}

interface CacheEntry {
  key: SearchKey;
  events: readonly ProvenanceEvent[];
  values: readonly ValueEntry[];
}

/** The number of keys to create between two frames. */
const BATCH_SIZE_BY_SCOPE: Record<SearchScope, number> = { titleAndSerial: 2000, allFields: 200 };

// A commit replaces a changed item and its arrays of events and values, so identity detects edits.
const CACHE_BY_SCOPE: Record<SearchScope, WeakMap<Item, CacheEntry>> = {
  titleAndSerial: new WeakMap(),
  allFields: new WeakMap(),
};

export function normalizeSerialNumber(text: string): string {
  return normalizeForSearch(text).replace(/[ \u2010-\u2015\u2212-]/g, '');
}

/** Returns one key per item, or undefined if more than one batch of them is not cached. */
export function getReadySearchKeys(source: SearchSource): SearchKey[] | undefined {
  const keys: SearchKey[] = [];
  let createdCount = 0;
  for (const item of source.items) {
    const cachedKey = getCachedKey(source, item);
    if (!cachedKey) createdCount += 1;
    if (createdCount > BATCH_SIZE_BY_SCOPE[source.scope]) return undefined;
    keys.push(cachedKey ?? createKey(source, item));
  }
  return keys;
}

/** Resolves to one key per item. It yields before each batch, so typing and scrolling continue. */
export async function loadSearchKeys(
  source: SearchSource,
  signal?: AbortSignal,
): Promise<SearchKey[]> {
  const keys: SearchKey[] = [];
  let createdCount = 0;
  for (const item of source.items) {
    const cachedKey = getCachedKey(source, item);
    if (!cachedKey) {
      if (createdCount % BATCH_SIZE_BY_SCOPE[source.scope] === 0) await yieldToEventLoop();
      throwIfAborted(signal);
      createdCount += 1;
    }
    keys.push(cachedKey ?? createKey(source, item));
  }
  return keys;
}

function getCachedKey({ records, scope }: SearchSource, item: Item): SearchKey | undefined {
  const entry = CACHE_BY_SCOPE[scope].get(item);
  if (!entry || scope === 'titleAndSerial') return entry?.key;
  const isCurrent =
    entry.events === records.events.getByParent(item.id) &&
    entry.values === records.values.getByParent(item.id);
  return isCurrent ? entry.key : undefined;
}

function createKey({ records, scope }: SearchSource, item: Item): SearchKey {
  const serialNumber = item.serialNumber ?? '';
  const fields = scope === 'allFields' ? getSearchFields(records, item) : [];
  const key: SearchKey = {
    item,
    titleAndSerial: normalizeForSearch(`${item.title} ${serialNumber}`),
    compactSerial: normalizeSerialNumber(serialNumber),
    allFields: normalizeForSearch(fields.map(({ text }) => text).join(' ')),
  };
  CACHE_BY_SCOPE[scope].set(item, {
    key,
    events: records.events.getByParent(item.id),
    values: records.values.getByParent(item.id),
  });
  return key;
}
