// Sheets that choose one option: from a short list, or from a long one with search.

import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'tamagui';

import { normalizeForSearch } from '../utils/text';
import { Group } from './Group';
import { Icon } from './Icon';
import { ListCell } from './ListCell';
import { Row, type RowProps } from './Row';
import { SearchField } from './SearchField';
import { Sheet, type SheetVisibility, useSheetContentStyle } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> extends Pick<RowProps, 'subtitle' | 'icon' | 'tint' | 'leading'> {
  value: Value;
  label: string;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export interface OptionSheetProps<Value> extends SheetVisibility, OptionListProps<Value> {
  title: string;
  /** If given, the sheet has a search field with this label, and its list is virtualized. */
  searchLabel?: string;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  searchLabel,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(value: Value): void {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps} isFullHeight={searchLabel !== undefined}>
      {searchLabel === undefined ? (
        <Group>
          {options.map((option) => (
            <OptionRow
              key={option.value}
              option={option}
              isSelected={option.value === selectedValue}
              onSelect={selectOption}
            />
          ))}
        </Group>
      ) : (
        <SearchableOptionList
          searchLabel={searchLabel}
          options={options}
          selectedValue={selectedValue}
          onSelect={selectOption}
        />
      )}
    </Sheet>
  );
}

function SearchableOptionList<Value>({
  searchLabel,
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value> & { searchLabel: string }): ReactElement {
  const [query, setQuery] = useState('');
  const searchKeys = useMemo(
    () => options.map(({ label, subtitle = '' }) => normalizeForSearch(`${label} ${subtitle}`)),
    [options],
  );
  const normalizedQuery = normalizeForSearch(query);
  const matchingOptions = options.filter((_, index) =>
    searchKeys[index]?.includes(normalizedQuery),
  );

  return (
    <>
      <View paddingHorizontal="$screen" paddingBottom={12}>
        <SearchField label={searchLabel} query={query} onQueryChange={setQuery} />
      </View>
      <BottomSheetFlatList<Option<Value>>
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useSheetContentStyle()}
        renderItem={({ item: option, index }) => (
          <ListCell isFirst={index === 0} isLast={index === matchingOptions.length - 1}>
            <OptionRow
              option={option}
              isSelected={option.value === selectedValue}
              onSelect={onSelect}
            />
          </ListCell>
        )}
        ListEmptyComponent={
          <Text isSecondary textAlign="center" paddingVertical={32}>
            Nothing matches “{query}”
          </Text>
        }
      />
    </>
  );
}

interface OptionRowProps<Value> {
  option: Option<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
}

export function OptionRow<Value>({
  option,
  isSelected,
  onSelect,
}: OptionRowProps<Value>): ReactElement {
  const { value, label, ...rowProps } = option;
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect(value)}>
      <Row
        title={label}
        {...rowProps}
        trailing={isSelected && <Icon name="checkmark" color="accent" />}
      />
    </Touchable>
  );
}
