// Searches every text field of the items in all collections.

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  type ReactElement,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { View } from 'tamagui';

import { EmptyState } from '../../components/EmptyState';
import { SectionTitle } from '../../components/Group';
import { BackButton, HeaderBar } from '../../components/Header';
import { ListCell } from '../../components/ListCell';
import { Screen, ScreenScrollView, useContentStyle } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { sortItems } from '../../core/records/itemOrder';
import type { Item } from '../../core/records/types';
import { getSearchTerms } from '../../core/search/searchItems';
import { useFormatter } from '../../hooks/useAppCore';
import { useItemSearch } from '../../hooks/useItemSearch';
import { useRecordsWhileFocused } from '../../hooks/useRecordsWhileFocused';
import { SearchProgress } from './SearchProgress';
import { SearchResultRow } from './SearchResultRow';

export function SearchScreen(): ReactElement {
  const records = useRecordsWhileFocused();
  const items = useMemo(() => sortItems(records, records.items.getAll(), 'title'), [records]);
  const [typedQuery, setTypedQuery] = useState('');
  // The input shows each keystroke before the result rows render.
  const query = useDeferredValue(typedQuery);
  const results = useItemSearch({ records, items, scope: 'allFields' }, query);

  return (
    <Screen>
      <HeaderBar>
        <BackButton />
        <View flex={1}>
          <SearchField
            label="Search all collections"
            query={typedQuery}
            onQueryChange={setTypedQuery}
            autoFocus
          />
        </View>
      </HeaderBar>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <SearchContent query={query} results={results} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const SearchContent = memo(function SearchContent({
  query,
  results,
}: {
  query: string;
  results: readonly Item[] | undefined;
}): ReactElement {
  if (getSearchTerms(query).length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="search"
          title="Find any item"
          message="Search titles, serial numbers, makers, notes, custom fields and history in all your collections."
        />
      </ScreenScrollView>
    );
  }
  if (!results) return <SearchProgress />;
  if (results.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="search"
          tint="gray"
          title="No items match"
          message="Check the spelling, or try fewer words."
        />
      </ScreenScrollView>
    );
  }
  return <ResultList query={query} results={results} />;
});

function ResultList({ query, results }: { query: string; results: readonly Item[] }): ReactElement {
  const { formatCount } = useFormatter();
  const { paddingHorizontal, paddingBottom } = useContentStyle();
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === results.length - 1}>
          <SearchResultRow item={item} query={query} />
        </ListCell>
      )}
      ListHeaderComponent={
        <View paddingVertical={8}>
          <SectionTitle>{formatCount(results.length, 'item')}</SectionTitle>
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal, paddingBottom }}
    />
  );
}
