// The bottom bar of actions on the selected items, and the sheets that they open.

import { type ReactElement, useState } from 'react';
import { XStack } from 'tamagui';

import { CATEGORY_OPTIONS } from '../../components/form/options';
import { Separator } from '../../components/Group';
import { Icon, type IconName } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { BottomBar } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_TARGET } from '../../constants/layout';
import type { Item } from '../../core/records/types';
import { MoveSheet } from './MoveSheet';
import { useBulkActions } from './useBulkActions';

interface SelectionBarProps {
  collectionId: string;
  selectedItems: readonly Item[];
  /** Is called after an action succeeds. */
  onDone: () => void;
}

export function SelectionBar({
  collectionId,
  selectedItems,
  onDone,
}: SelectionBarProps): ReactElement {
  const [openSheetName, setOpenSheetName] = useState<'move' | 'category'>();
  const actions = useBulkActions(selectedItems, onDone);
  const closeSheet = (): void => setOpenSheetName(undefined);
  const isEmpty = selectedItems.length === 0;

  return (
    <>
      <Separator />
      <BottomBar background="surface">
        <XStack marginHorizontal={-12}>
          <BarButton
            label="Move"
            icon="folder-open-outline"
            isDisabled={isEmpty}
            onPress={() => setOpenSheetName('move')}
          />
          <BarButton
            label="Category"
            icon="pricetags-outline"
            isDisabled={isEmpty}
            onPress={() => setOpenSheetName('category')}
          />
          <BarButton
            label="Report loss"
            icon="shield-half-outline"
            isDisabled={!actions.canReportLoss}
            onPress={actions.reportLoss}
          />
          <BarButton
            label="Delete"
            icon="trash-outline"
            color="red"
            isDisabled={isEmpty}
            onPress={actions.confirmDeletion}
          />
        </XStack>
      </BottomBar>
      <MoveSheet
        isOpen={openSheetName === 'move'}
        onClose={closeSheet}
        sourceCollectionId={collectionId}
        onSelect={actions.moveToCollection}
      />
      <OptionSheet
        title="Change category"
        isOpen={openSheetName === 'category'}
        onClose={closeSheet}
        options={CATEGORY_OPTIONS}
        selectedValue={null}
        onSelect={actions.applyCategory}
      />
    </>
  );
}

interface BarButtonProps {
  label: string;
  icon: IconName;
  color?: 'text' | 'red';
  isDisabled: boolean;
  onPress: () => void;
}

function BarButton({
  label,
  icon,
  color = 'text',
  isDisabled,
  onPress,
}: BarButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={{ flex: 1, minHeight: MIN_TOUCH_TARGET, alignItems: 'center', gap: 2 }}
    >
      <Icon name={icon} size={24} color={color} />
      <Text
        fontSize={12}
        lineHeight={16}
        weight="medium"
        color={`$${color}`}
        textAlign="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}
