// The sort order, search text and filter of Collection Detail, and the items that they select.

import { useMemo, useState } from 'react';

import { filterItems, getAvailableFilters, type ItemFilter } from '../../core/records/itemFilters';
import { type ItemSort, sortItems } from '../../core/records/itemOrder';
import type { Item } from '../../core/records/types';
import type { Records } from '../../core/storage/records';
import { useItemSearch } from '../../hooks/useItemSearch';
import { usePreference } from '../../hooks/usePreference';
import { SORT_PREFERENCE } from './viewPreferences';

export interface ItemQuery {
  allItems: readonly Item[];
  /** Undefined while the search keys are being prepared. */
  matchingItems: readonly Item[] | undefined;
  searchText: string;
  setSearchText: (text: string) => void;
  sort: ItemSort;
  setSort: (sort: ItemSort) => void;
  filter: ItemFilter;
  setFilter: (filter: ItemFilter) => void;
  availableFilters: readonly ItemFilter[];
}

export function useItemQuery(records: Records, collectionId: string): ItemQuery {
  const [sort, setSort] = usePreference(SORT_PREFERENCE);
  const [searchText, setSearchText] = useState('');
  const [chosenFilter, setFilter] = useState<ItemFilter>('all');

  const allItems = useMemo(
    () => sortItems(records, records.items.getByParent(collectionId), sort),
    [records, collectionId, sort],
  );
  const availableFilters = useMemo(() => getAvailableFilters(allItems), [allItems]);
  // The last item of the chosen filter may have been moved, edited or deleted.
  const filter = availableFilters.includes(chosenFilter) ? chosenFilter : 'all';
  const foundItems = useItemSearch(
    { records, items: allItems, scope: 'titleAndSerial' },
    searchText,
  );
  const matchingItems = useMemo(
    () => foundItems && filterItems(foundItems, filter),
    [foundItems, filter],
  );

  return {
    allItems,
    matchingItems,
    searchText,
    setSearchText,
    sort,
    setSort,
    filter,
    setFilter,
    availableFilters,
  };
}
