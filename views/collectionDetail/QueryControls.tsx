// The search field, sort picker and filters above a collection's items.

import { type ReactElement, useState } from 'react';
import { View } from 'tamagui';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { OptionSheet } from '../../components/OptionSheet';
import { SearchField } from '../../components/SearchField';
import { CATEGORY_LABELS } from '../../constants/labels';
import type { ItemFilter } from '../../core/records/itemFilters';
import { ITEM_SORTS, type ItemSort } from '../../core/records/itemOrder';
import type { ItemQuery } from './useItemQuery';

const FILTER_LABELS: Record<ItemFilter, string> = {
  all: 'All',
  ...CATEGORY_LABELS,
  sold: 'Sold',
  lost: 'Lost',
};

const SORT_TEXTS: Record<ItemSort, { label: string; subtitle: string }> = {
  title: { label: 'Title', subtitle: 'A to Z' },
  value: { label: 'Value', subtitle: 'Highest first, one currency after another' },
  acquisitionDate: { label: 'Acquisition date', subtitle: 'Newest first' },
};

const SORT_OPTIONS = ITEM_SORTS.map((sort) => ({ value: sort, ...SORT_TEXTS[sort] }));

export function QueryControls({ query }: { query: ItemQuery }): ReactElement {
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);

  return (
    <View paddingBottom={4}>
      <View paddingHorizontal="$screen">
        <SearchField
          label="Search title or serial"
          query={query.searchText}
          onQueryChange={query.setSearchText}
        />
      </View>
      <ChipRow>
        <Chip
          label={SORT_TEXTS[query.sort].label}
          accessibleName="Sort"
          icon="swap-vertical"
          onPress={() => setIsSortSheetOpen(true)}
        />
        {query.availableFilters.map((filter) => (
          <Chip
            key={filter}
            label={FILTER_LABELS[filter]}
            isSelected={filter === query.filter}
            onPress={() => query.setFilter(filter)}
          />
        ))}
      </ChipRow>
      <OptionSheet
        title="Sort by"
        isOpen={isSortSheetOpen}
        onClose={() => setIsSortSheetOpen(false)}
        options={SORT_OPTIONS}
        selectedValue={query.sort}
        onSelect={query.setSort}
      />
    </View>
  );
}
