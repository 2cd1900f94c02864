// An item in the loss form or in its picker.

import type { ReactElement, ReactNode } from 'react';

import { Row } from '../../components/Row';
import { ItemThumbnail } from '../../components/Thumbnail';
import { STATUS_LABELS } from '../../constants/labels';
import type { Item } from '../../core/records/types';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../utils/text';

const THUMBNAIL_STYLE = { width: 44, height: 44, borderRadius: 10 };

export function LossItemRow({ item, trailing }: { item: Item; trailing: ReactNode }): ReactElement {
  const collection = useRecords().collections.getById(item.collectionId);
  return (
    <Row
      title={item.title}
      subtitle={joinDetails([
        collection?.name,
        item.status === 'owned' ? item.serialNumber : STATUS_LABELS[item.status],
      ])}
      leading={<ItemThumbnail item={item} iconSize={20} style={THUMBNAIL_STYLE} />}
      trailing={trailing}
    />
  );
}
