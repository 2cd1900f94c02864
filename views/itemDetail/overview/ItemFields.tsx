// The item's fields, notes and attachments. Empty ones are omitted.

import type { ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { CONDITION_LABELS } from '../../../constants/labels';
import type { ItemRecords } from '../../../core/records/itemRecords';
import type { Item, Photo } from '../../../core/records/types';
import { useFormatter } from '../../../hooks/useAppCore';
import type { Formatter } from '../../../utils/formatter';
import { PhotoGrid } from '../PhotoGrid';

const THUMBNAIL_SIZE = { width: 72, height: 72 };
// Tamagui drops its own `userSelect` prop on a phone, but passes `style` on to React Native.
const SELECTABLE_STYLE = { userSelect: 'text' } as const;

interface Field {
  label: string;
  value: string | null;
}

interface ItemFieldsProps {
  itemRecords: ItemRecords;
  onEdit: () => void;
}

export function ItemFields({ itemRecords, onEdit }: ItemFieldsProps): ReactElement {
  const { item, conditionPhotos, receipts } = itemRecords;
  const standardFields = getStandardFields(item, useFormatter());

  return (
    <>
      {standardFields.every(({ value }) => !value) && (
        <Group>
          <Row
            title="Add details"
            subtitle="Serial number, condition and where it came from"
            icon="create-outline"
            tint="accent"
            onPress={onEdit}
          />
        </Group>
      )}
      <FieldGroup fields={standardFields} />
      <NoteGroup title="Description" text={item.description} />
      <FieldGroup title="More details" fields={item.customFields} />
      <NoteGroup
        title={item.conditionNotes ? 'Condition notes' : 'Condition photos'}
        text={item.conditionNotes}
        photos={conditionPhotos}
      />
      <NoteGroup title="Receipts" photos={receipts} />
    </>
  );
}

function getStandardFields(item: Item, formatter: Formatter): Field[] {
  const { acquisitionPriceCents: amountCents, acquisitionCurrency: currency } = item;
  const hasPrice = amountCents !== null && currency !== null;
  return [
    { label: 'Serial number', value: item.serialNumber },
    { label: 'Model', value: item.model },
    { label: 'Condition', value: item.conditionGrade && CONDITION_LABELS[item.conditionGrade] },
    { label: 'Acquired', value: item.acquiredOn && formatter.formatDate(item.acquiredOn) },
    { label: 'Acquired from', value: item.acquiredFrom },
    {
      label: 'Purchase price',
      value: hasPrice ? formatter.formatMoney({ amountCents, currency }) : null,
    },
  ];
}

function FieldGroup({ title, fields }: { title?: string; fields: Field[] }): ReactElement | null {
  const filledFields = fields.filter(({ value }) => value);
  if (filledFields.length === 0) return null;

  return (
    <Group title={title}>
      {filledFields.map(({ label, value }, index) => (
        // A value that does not fit beside its label wraps to the full width below it.
        <XStack
          key={index}
          paddingHorizontal={16}
          paddingVertical={14}
          columnGap={16}
          rowGap={2}
          flexWrap="wrap"
          justifyContent="space-between"
        >
          <Text isSecondary style={{ maxWidth: '100%' }}>
            {label}
          </Text>
          <Text weight="medium" style={{ ...SELECTABLE_STYLE, maxWidth: '100%' }}>
            {value}
          </Text>
        </XStack>
      ))}
    </Group>
  );
}

interface NoteGroupProps {
  title: string;
  text?: string | null;
  photos?: readonly Photo[];
}

function NoteGroup({ title, text, photos = [] }: NoteGroupProps): ReactElement | null {
  if (!text && photos.length === 0) return null;
  return (
    <Group title={title}>
      <View padding={16} gap={12}>
        {text ? <Text style={SELECTABLE_STYLE}>{text}</Text> : null}
        {photos.length > 0 && <PhotoGrid photos={photos} thumbnailSize={THUMBNAIL_SIZE} />}
      </View>
    </Group>
  );
}
