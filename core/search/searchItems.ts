// Matches a query against search keys.

import { normalizeForSearch } from '../../utils/text';
import type { Item } from '../records/types';
import { normalizeSerialNumber, type SearchKey } from './searchKeys';

/** Returns the normalized words of `query`. A blank query has none. */
export function getSearchTerms(query: string): string[] {
  return normalizeForSearch(query).split(' ').filter(Boolean);
}

/**
 * Returns the items that contain every word of `query`, or whose serial number contains it without
 * spaces and dashes. Matches in the title or serial come first; otherwise `keys` gives the order.
 */
export function searchItems(keys: readonly SearchKey[], query: string): Item[] {
  const terms = getSearchTerms(query);
  const compactQuery = normalizeSerialNumber(query);
  const primaryMatches: Item[] = [];
  const secondaryMatches: Item[] = [];
  for (const key of keys) {
    const isPrimaryMatch =
      includesAllTerms(key.titleAndSerial, terms) ||
      (compactQuery !== '' && key.compactSerial.includes(compactQuery));
    if (isPrimaryMatch) primaryMatches.push(key.item);
    else if (key.allFields !== '' && includesAllTerms(key.allFields, terms)) {
      secondaryMatches.push(key.item);
    }
  }
  return primaryMatches.concat(secondaryMatches);
}

function includesAllTerms(text: string, terms: readonly string[]): boolean {
  // An index loop allocates no iterator or closure for each of 10,000 items.
  for (let index = 0; index < terms.length; index += 1) {
    if (!text.includes(terms[index] ?? '')) return false;
  }
  return true;
}
