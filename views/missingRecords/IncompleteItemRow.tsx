// One item with a button for each record that it lacks.

import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { Chip } from '../../components/Chip';
import { ItemRow } from '../../components/ItemRow';
import { Text } from '../../components/Text';
import type { ItemEditorTarget } from '../../constants/routes';
import type { IncompleteItem, MissingRecordKind } from '../../core/records/missingRecords';
import { getItemValue } from '../../core/records/totals';
import { useFormatter } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';
import { MISSING_RECORD_LABELS } from './missingRecordLabels';

/** The other kinds are added in the Value Editor. */
const EDITOR_TARGETS: Partial<Record<MissingRecordKind, ItemEditorTarget>> = {
  photo: 'photos',
  serialNumber: 'serialNumber',
  receipt: 'receipts',
};

export function IncompleteItemRow({ item, missingKinds }: IncompleteItem): ReactElement {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatter();
  const value = getItemValue(useRecords(), item.id);

  function openEditor(kind: MissingRecordKind): void {
    const target = EDITOR_TARGETS[kind];
    const { id: itemId, collectionId } = item;
    if (target) navigation.navigate('ItemEditor', { collectionId, itemId, target });
    else navigation.navigate('ValueEditor', { itemId });
  }

  return (
    <ItemRow item={item}>
      {value && missingKinds.includes('recentValue') && (
        <Text variant="caption" isSecondary>
          Value dated {formatDate(value.date)}
        </Text>
      )}
      <XStack flexWrap="wrap" columnGap={4} marginBottom={-4}>
        {missingKinds.map((kind) => {
          const label = MISSING_RECORD_LABELS[kind].action;
          return (
            <Chip
              key={kind}
              label={label}
              accessibleName={`${item.title}, add ${label.toLowerCase()}`}
              icon="add"
              background="fill"
              onPress={() => openEditor(kind)}
            />
          );
        })}
      </XStack>
    </ItemRow>
  );
}
