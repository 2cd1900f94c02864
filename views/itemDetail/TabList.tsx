// The virtualized list of the Timeline or Values tab, with its floating button and empty state.

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import type { IconName } from '../../components/Icon';
import { ScreenScrollView } from '../../components/Screen';
import { FLOATING_BUTTON_CLEARANCE, SCREEN_MARGIN } from '../../constants/layout';

interface TabListProps<Entry> extends FlashListProps<Entry> {
  data: readonly Entry[];
  emptyState: { icon: IconName; title: string; message: string };
  addButton: { label: string; onPress: () => void };
}

export function TabList<Entry>({
  emptyState,
  addButton,
  ...listProps
}: TabListProps<Entry>): ReactElement {
  const insets = useSafeAreaInsets();

  if (listProps.data.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState {...emptyState}>
          <Button icon="add" {...addButton} />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  return (
    <>
      <FlashList
        {...listProps}
        // Anchoring to the former first row would leave a new entry above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingTop: 4,
          paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE,
        }}
      />
      <FloatingButton {...addButton} />
    </>
  );
}
