// The item's provenance events, newest first.

import type { ReactElement } from 'react';

import type { ItemRecords } from '../../../core/records/itemRecords';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { TabList } from '../TabList';
import { TimelineRow } from './TimelineRow';

export function TimelineTab({ itemRecords }: { itemRecords: ItemRecords }): ReactElement {
  const { item, timeline } = itemRecords;
  const navigation = useAppNavigation();

  return (
    <TabList
      data={timeline}
      keyExtractor={({ event }) => event.id}
      renderItem={({ item: entry, index }) => (
        <TimelineRow entry={entry} isLast={index === timeline.length - 1} />
      )}
      emptyState={{
        icon: 'time-outline',
        title: 'No events yet',
        message: 'Record who owned it, and when it was acquired, appraised, serviced or exhibited.',
      }}
      addButton={{
        label: 'Add event',
        onPress: () => navigation.navigate('EventEditor', { itemId: item.id }),
      }}
    />
  );
}
