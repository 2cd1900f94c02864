// The items of a loss, and the row that opens their picker.

import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'tamagui';

import { Banner } from '../../components/Banner';
import { Group } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { getStoredLoss } from '../../core/records/loss';
import { useFormatter } from '../../hooks/useAppCore';
import { useRecords } from '../../hooks/useRecords';
import { ItemPickerSheet } from './ItemPickerSheet';
import { LossItemRow } from './LossItemRow';

interface LossItemsProps {
  itemIds: string[];
  onChange: (itemIds: string[]) => void;
  errorMessage: string | undefined;
  lossEventId: string | undefined;
}

/** The picker lists the rest, so that the form's fields stay within reach. */
const MAX_LISTED_ITEM_COUNT = 4;

export function LossItems({
  itemIds,
  onChange,
  errorMessage,
  lossEventId,
}: LossItemsProps): ReactElement {
  const records = useRecords();
  const { formatCount } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const storedLoss = useMemo(() => getStoredLoss(records, lossEventId), [records, lossEventId]);
  const listedItems = itemIds
    .slice(0, MAX_LISTED_ITEM_COUNT)
    .flatMap((itemId) => records.items.getById(itemId) ?? []);
  const unlistedCount = itemIds.length - listedItems.length;

  return (
    <View gap={8}>
      <Group
        title={itemIds.length > 0 ? formatCount(itemIds.length, 'item') : 'Items'}
        footnote={
          storedLoss &&
          'Removing an item only leaves it out of the PDF. If it turns up, mark it recovered.'
        }
      >
        {listedItems.map((item) => (
          <LossItemRow
            key={item.id}
            item={item}
            trailing={
              <IconButton
                icon="close"
                label={`Remove ${item.title}`}
                background={null}
                color="textSecondary"
                onPress={() => onChange(itemIds.filter((itemId) => itemId !== item.id))}
              />
            }
          />
        ))}
        <Row
          title="Choose items"
          subtitle={
            unlistedCount > 0
              ? `${formatCount(unlistedCount, 'more item')} chosen`
              : 'From any collection'
          }
          icon="add"
          tint="accent"
          onPress={() => setIsPickerOpen(true)}
        />
      </Group>
      {errorMessage !== undefined && <Banner tint="red" title={errorMessage} />}
      <ItemPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        itemIds={itemIds}
        onChange={onChange}
      />
    </View>
  );
}
