// The layout of an item in a list: its thumbnail beside its title and details.

import type { ReactElement, ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import type { Item } from '../core/records/types';
import { Text } from './Text';
import { ItemThumbnail } from './Thumbnail';

interface ItemRowProps {
  item: Item;
  /** Replaces the item's plain title, for example with marked text. */
  title?: ReactNode;
  maxTitleLineCount?: number;
  trailing?: ReactNode;
  /** The details below the title. */
  children: ReactNode;
}

export function ItemRow({
  item,
  title = item.title,
  maxTitleLineCount = 2,
  trailing,
  children,
}: ItemRowProps): ReactElement {
  return (
    <XStack padding={10} paddingRight={12} gap={12}>
      <ItemThumbnail item={item} style={{ width: 56, height: 56, borderRadius: 10 }} />
      <View flex={1} gap={2} justifyContent="center">
        <Text weight="semibold" numberOfLines={maxTitleLineCount}>
          {title}
        </Text>
        {children}
      </View>
      {trailing ? <View justifyContent="center">{trailing}</View> : null}
    </XStack>
  );
}
