// The actions under Item Detail's More button.

import type { ReactElement } from 'react';

import { EVENT_APPEARANCES } from '../../components/appearance';
import { MenuSheet } from '../../components/MenuSheet';
import { PlusBadge } from '../../components/PlusBadge';
import type { SheetVisibility } from '../../components/Sheet';
import type { Item } from '../../core/records/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsPlusActive, usePlanGuard } from '../../hooks/usePlus';

interface ItemMenuProps extends SheetVisibility {
  item: Item;
  onEdit: () => void;
  onDelete: () => void;
}

export function ItemMenu({ item, onEdit, onDelete, ...visibility }: ItemMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const guardByPlan = usePlanGuard();
  const isPlusActive = useIsPlusActive();
  const { id: itemId, collectionId, status } = item;

  return (
    <MenuSheet
      {...visibility}
      title={item.title}
      actions={[
        { title: 'Edit item', icon: 'create-outline', tint: 'blue', onPress: onEdit },
        {
          title: 'Provenance PDF',
          icon: 'document-text-outline',
          tint: 'accent',
          trailing: isPlusActive ? null : <PlusBadge />,
          onPress: () =>
            guardByPlan('provenancePdf', () =>
              navigation.navigate('ReportPreview', { kind: 'provenance', itemId }),
            ),
        },
        status === 'owned' && {
          title: 'Mark sold',
          icon: EVENT_APPEARANCES.sold.icon,
          tint: 'green',
          onPress: () => navigation.navigate('EventEditor', { itemId, type: 'sold' }),
        },
        {
          title: 'Duplicate',
          icon: 'copy-outline',
          tint: 'violet',
          onPress: () =>
            guardByPlan('itemLimit', () =>
              navigation.navigate('ItemEditor', { collectionId, duplicateOfItemId: itemId }),
            ),
        },
        {
          title: 'Add reminder',
          icon: 'notifications-outline',
          tint: 'blue',
          onPress: () => navigation.navigate('ReminderEditor', { itemId }),
        },
        status === 'owned' && {
          title: 'Mark lost or stolen',
          icon: EVENT_APPEARANCES.lost.icon,
          onPress: () => navigation.navigate('LossReport', { itemIds: [itemId] }),
        },
        status === 'lost' && {
          title: 'Mark recovered',
          ...EVENT_APPEARANCES.recovered,
          onPress: () => navigation.navigate('EventEditor', { itemId, type: 'recovered' }),
        },
        { title: 'Delete item', icon: 'trash-outline', isDestructive: true, onPress: onDelete },
      ]}
    />
  );
}
