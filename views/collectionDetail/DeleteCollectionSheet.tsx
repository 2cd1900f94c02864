// A sheet that confirms a collection's deletion by asking for its name.

import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { InputField } from '../../components/form/InputField';
import { Group } from '../../components/Group';
import { Sheet, type SheetVisibility } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { Collection } from '../../core/records/types';
import { useFormatter } from '../../hooks/useAppCore';
import { normalizeForSearch } from '../../utils/text';

interface ConfirmationProps {
  collection: Collection;
  itemCount: number;
  onConfirm: () => void;
}

export function DeleteCollectionSheet({
  isOpen,
  onClose,
  ...confirmationProps
}: SheetVisibility & ConfirmationProps): ReactElement {
  return (
    <Sheet title="Delete this collection?" isOpen={isOpen} onClose={onClose}>
      <Confirmation {...confirmationProps} />
    </Sheet>
  );
}

function Confirmation({ collection, itemCount, onConfirm }: ConfirmationProps): ReactElement {
  const { formatCount } = useFormatter();
  const [typedName, setTypedName] = useState('');
  // Keyboards change capitals, quotes and trailing spaces by themselves.
  const isNameTyped = normalizeForSearch(typedName) === normalizeForSearch(collection.name);
  const contentsText =
    itemCount > 0
      ? `its ${formatCount(itemCount, 'item')}, with all photos, history and reminders`
      : 'its reminders';

  return (
    <>
      <Text isSecondary>
        This deletes the collection and {contentsText}. It can’t be undone. To confirm, type{' '}
        <Text weight="semibold">{collection.name}</Text>.
      </Text>
      <Group>
        <InputField
          label="Collection name"
          value={typedName}
          onChangeText={setTypedName}
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={undefined}
        />
      </Group>
      <Button
        label="Delete permanently"
        variant="destructive"
        icon="trash-outline"
        isDisabled={!isNameTyped}
        onPress={onConfirm}
      />
    </>
  );
}
