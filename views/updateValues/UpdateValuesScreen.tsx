// Revalues the owned items of a collection: one date and source, and an amount per row.

import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { View } from 'tamagui';

import { CurrencySheet } from '../../components/CurrencySheet';
import { EmptyState } from '../../components/EmptyState';
import { DateField } from '../../components/form/DateField';
import { EditorScreen } from '../../components/form/EditorScreen';
import { VALUE_SOURCE_OPTIONS } from '../../components/form/options';
import { SelectField } from '../../components/form/SelectField';
import { Group, SectionTitle } from '../../components/Group';
import { CloseButton, Header } from '../../components/Header';
import { ListCell } from '../../components/ListCell';
import { Screen, ScreenScrollView, useContentStyle } from '../../components/Screen';
import { DECLARED_VALUE_NOTICE } from '../../constants/labels';
import { sortItems } from '../../core/records/itemOrder';
import type { Item } from '../../core/records/types';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';
import { AmountRow } from './AmountRow';
import { type RevaluationForm, useRevaluationForm } from './useRevaluationForm';

const TITLE = 'Update values';
/** Keeps the next row's input visible above the keyboard. */
const KEYBOARD_GAP = 140;

export function UpdateValuesScreen({ route }: ScreenProps<'UpdateValues'>): ReactElement {
  const records = useRecords();
  const [items] = useState(() => {
    const collectionItems = records.items.getByParent(route.params.collectionId);
    return sortItems(
      records,
      collectionItems.filter(({ status }) => status === 'owned'),
      'title',
    );
  });

  if (items.length > 0) return <RevaluationEditor items={items} />;
  return (
    <Screen>
      <Header title={TITLE} leading={<CloseButton />} />
      <ScreenScrollView>
        <EmptyState
          icon="cash-outline"
          tint="gray"
          title="Nothing to update"
          message="Only the items you own are listed here, and this collection has none."
        />
      </ScreenScrollView>
    </Screen>
  );
}

function RevaluationEditor({ items }: { items: readonly Item[] }): ReactElement {
  const { paddingHorizontal, paddingBottom } = useContentStyle();
  const form = useRevaluationForm();
  const { editor, getAmount, setAmount, getAmountError } = form;
  const listRef = useRef<FlashListRef<Item>>(null);
  const [currencyItemId, setCurrencyItemId] = useState<string>();

  function submitForm(): void {
    Keyboard.dismiss();
    // The form cannot focus an invalid row, because the list may not have mounted it.
    const index = items.findIndex(({ id }) => getAmountError(id) !== undefined);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
    editor.submitForm();
  }

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    return (
      <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
        <AmountRow
          // Without a key, a recycled row would keep the focus and send typing to another item.
          key={item.id}
          item={item}
          form={form}
          onChooseCurrency={() => setCurrencyItemId(item.id)}
        />
      </ListCell>
    );
  }

  return (
    <EditorScreen editor={{ ...editor, submitForm }} title={TITLE}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        ListHeaderComponent={<SharedFields editor={editor} />}
        renderScrollComponent={renderScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ paddingHorizontal, paddingBottom }}
      />
      <CurrencySheet
        isOpen={currencyItemId !== undefined}
        onClose={() => setCurrencyItemId(undefined)}
        selectedValue={currencyItemId === undefined ? null : getAmount(currencyItemId).currency}
        onSelect={(currency) => {
          if (currencyItemId) setAmount(currencyItemId, { ...getAmount(currencyItemId), currency });
        }}
      />
    </EditorScreen>
  );
}

function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_GAP} />;
}

function SharedFields({ editor: { control } }: Pick<RevaluationForm, 'editor'>): ReactElement {
  return (
    <View paddingTop={4} paddingBottom={8} gap={20}>
      <Group footnote={DECLARED_VALUE_NOTICE}>
        <DateField control={control} name="date" label="Date" />
        <SelectField
          control={control}
          name="source"
          label="Source"
          options={VALUE_SOURCE_OPTIONS}
        />
      </Group>
      <SectionTitle>Items left blank keep their value</SectionTitle>
    </View>
  );
}
