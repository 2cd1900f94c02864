// Filters items by category or by a status other than owned.

import { CATEGORIES, type Category } from '../../constants/enums';
import type { Item } from './types';

export type ItemFilter = 'all' | Category | 'sold' | 'lost';

/** Returns the filters that match at least one of `items`, in display order. */
export function getAvailableFilters(items: readonly Item[]): ItemFilter[] {
  const presentValues = new Set<string>(['all']);
  for (const { category, status } of items) presentValues.add(category).add(status);
  const filters: ItemFilter[] = ['all', ...CATEGORIES, 'sold', 'lost'];
  return filters.filter((filter) => presentValues.has(filter));
}

export function filterItems(items: readonly Item[], filter: ItemFilter): readonly Item[] {
  if (filter === 'all') return items;
  return items.filter(({ category, status }) => category === filter || status === filter);
}
