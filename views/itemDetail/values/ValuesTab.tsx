// The chart and the list of the item's declared values.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { Footnote } from '../../../components/Group';
import { ListCell } from '../../../components/ListCell';
import { DECLARED_VALUE_NOTICE } from '../../../constants/labels';
import type { ItemRecords } from '../../../core/records/itemRecords';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { TabList } from '../TabList';
import { ValueChartCard } from './ValueChartCard';
import { ValueRow } from './ValueRow';

export function ValuesTab({ itemRecords }: { itemRecords: ItemRecords }): ReactElement {
  const { item, values, currentValue } = itemRecords;
  const navigation = useAppNavigation();

  return (
    <TabList
      data={values}
      keyExtractor={({ id }) => id}
      renderItem={({ item: entry, index }) => (
        <ListCell isFirst={index === 0} isLast={index === values.length - 1}>
          <ValueRow entry={entry} />
        </ListCell>
      )}
      ListHeaderComponent={
        currentValue && (
          // A new current value resets the inspected point.
          <ValueChartCard key={currentValue.id} values={values} currentValue={currentValue} />
        )
      }
      ListFooterComponent={
        <View paddingTop={10}>
          <Footnote>{DECLARED_VALUE_NOTICE}</Footnote>
        </View>
      }
      emptyState={{
        icon: 'analytics-outline',
        title: 'No values yet',
        message:
          'Declare what it’s worth, from an appraisal, an insurance schedule or your own estimate.',
      }}
      addButton={{
        label: 'Add value',
        onPress: () => navigation.navigate('ValueEditor', { itemId: item.id }),
      }}
    />
  );
}
