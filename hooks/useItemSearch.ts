// Filters items by a query, preparing their search keys in the background.

import { useEffect, useMemo, useState } from 'react';

import type { Item } from '../core/records/types';
import { getSearchTerms, searchItems } from '../core/search/searchItems';
import {
  getReadySearchKeys,
  loadSearchKeys,
  type SearchKey,
  type SearchSource,
} from '../core/search/searchKeys';
import { AbortError } from '../utils/async';

/**
 * Returns the items that match `query`, or all of them if it is blank. Returns undefined while the
 * keys of a large source are being prepared. `items` must keep its identity between keystrokes.
 */
export function useItemSearch(
  { records, items, scope }: SearchSource,
  query: string,
): readonly Item[] | undefined {
  const source = useMemo(() => ({ records, items, scope }), [records, items, scope]);
  const keys = useSearchKeys(source);
  return useMemo(() => {
    if (getSearchTerms(query).length === 0) return items;
    return keys && searchItems(keys, query);
  }, [items, keys, query]);
}

function useSearchKeys(source: SearchSource): SearchKey[] | undefined {
  const readyKeys = useMemo(() => getReadySearchKeys(source), [source]);
  const [loaded, setLoaded] = useState<{ source: SearchSource; keys: SearchKey[] }>();

  useEffect(() => {
    if (readyKeys) return;
    const controller = new AbortController();
    loadSearchKeys(source, controller.signal).then(
      (keys) => setLoaded({ source, keys }),
      (error: unknown) => {
        if (!(error instanceof AbortError)) throw error;
      },
    );
    return () => controller.abort();
  }, [source, readyKeys]);

  return readyKeys ?? (loaded?.source === source ? loaded.keys : undefined);
}
