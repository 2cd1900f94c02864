// Replaces the gallery of an item that has no photos.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { CATEGORY_APPEARANCES } from '../../../components/appearance';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { TINTS } from '../../../constants/colors';
import type { Item } from '../../../core/records/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { SHEET_OVERLAP } from './layout';

export function CategoryPlaceholder({
  item,
  height,
}: {
  item: Item;
  height: number;
}): ReactElement {
  const navigation = useAppNavigation();
  const { icon, tint } = CATEGORY_APPEARANCES[item.category];
  const { foreground, background } = TINTS[tint];
  const { id: itemId, collectionId } = item;

  return (
    <View
      minHeight={height}
      paddingBottom={SHEET_OVERLAP + 20}
      gap={8}
      alignItems="center"
      justifyContent="flex-end"
      backgroundColor={`$${background}`}
    >
      <Icon name={icon} size={72} color={foreground} />
      <Chip
        label="Add photos"
        icon="camera-outline"
        onPress={() =>
          navigation.navigate('ItemEditor', { collectionId, itemId, target: 'photos' })
        }
      />
    </View>
  );
}
