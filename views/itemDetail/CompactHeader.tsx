// The header of the Timeline and Values tabs: the item's thumbnail, title, and value or status.

import type { ReactElement, ReactNode } from 'react';
import { View } from 'tamagui';

import { BackButton, HeaderBar } from '../../components/Header';
import { Text } from '../../components/Text';
import { ItemThumbnail } from '../../components/Thumbnail';
import { STATUS_LABELS } from '../../constants/labels';
import type { ItemRecords } from '../../core/records/itemRecords';
import { useFormatter } from '../../hooks/useAppCore';

interface CompactHeaderProps {
  itemRecords: ItemRecords;
  trailing: ReactNode;
}

export function CompactHeader({ itemRecords, trailing }: CompactHeaderProps): ReactElement {
  const { item, currentValue } = itemRecords;
  const { formatMoney } = useFormatter();
  const valueText = currentValue ? formatMoney(currentValue) : 'No value';

  return (
    <HeaderBar gap={12}>
      <BackButton />
      <ItemThumbnail
        item={item}
        iconSize={20}
        style={{ width: 38, height: 38, borderRadius: 10 }}
      />
      <View flex={1}>
        <Text role="heading" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {item.title}
        </Text>
        <Text variant="caption" isSecondary numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {item.status === 'owned' ? valueText : STATUS_LABELS[item.status]}
        </Text>
      </View>
      {trailing}
    </HeaderBar>
  );
}
