// The virtualized list of an import step, whose rows look like one group.

import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'tamagui';

import { ListCell } from '../../components/ListCell';
import { SCREEN_MARGIN } from '../../constants/layout';

interface StepListProps<Entry> {
  entries: readonly Entry[];
  renderEntry: (entry: Entry) => ReactNode;
  header: ReactNode;
  footer?: ReactNode;
}

export function StepList<Entry>({
  entries,
  renderEntry,
  header,
  footer,
}: StepListProps<Entry>): ReactElement {
  return (
    <FlashList
      data={entries}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
      ListHeaderComponent={
        <View paddingTop={4} paddingBottom={8} gap={20}>
          {header}
        </View>
      }
      ListFooterComponent={
        <View paddingTop={8} paddingBottom={16} gap={4}>
          {footer}
        </View>
      }
      renderItem={({ item: entry, index }) => (
        <ListCell isFirst={index === 0} isLast={index === entries.length - 1}>
          {renderEntry(entry)}
        </ListCell>
      )}
    />
  );
}
