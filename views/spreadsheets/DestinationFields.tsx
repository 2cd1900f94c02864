// Chooses the collection that an import fills.

import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { InputField } from '../../components/form/InputField';
import { Select } from '../../components/form/SelectField';
import { Group } from '../../components/Group';
import type { Option } from '../../components/OptionSheet';
import { getSortedCollections } from '../../core/records/collections';
import { getDestinationError } from '../../core/spreadsheet/destination';
import { useRecords } from '../../hooks/useRecords';
import type { ImportDraft } from './useImportDraft';

const NEW_OPTION: Option<string> = {
  value: 'new',
  label: 'New collection',
  icon: 'add',
  tint: 'accent',
};
const FROM_COLUMN_OPTION: Option<string> = {
  value: 'fromColumn',
  label: 'The collections named in the file',
  subtitle: 'Those you don’t have yet are created',
  icon: 'layers-outline',
  tint: 'accent',
};

export function DestinationFields({ draft }: { draft: ImportDraft }): ReactElement {
  const { destination, mapping, suggestedName, setDestination } = draft;
  const collectionOptions = getSortedCollections(useRecords()).map(
    ({ id, name }): Option<string> => ({ value: id, label: name, icon: 'albums-outline' }),
  );
  const canUseColumn = mapping.collection !== undefined || destination.kind === 'fromColumn';

  function selectOption(value: string): void {
    if (value === 'new' || value === 'fromColumn') {
      setDestination({ kind: value, name: suggestedName });
    } else {
      setDestination({ kind: 'existing', collectionId: value });
    }
  }

  return (
    <Group>
      <Select
        label="Import into"
        options={[...(canUseColumn ? [FROM_COLUMN_OPTION] : []), NEW_OPTION, ...collectionOptions]}
        selectedValue={
          destination.kind === 'existing' ? destination.collectionId : destination.kind
        }
        onSelect={selectOption}
      />
      {destination.kind === 'new' && (
        <InputField
          label="Collection name"
          value={destination.name}
          errorMessage={getDestinationError(destination)}
          returnKeyType="done"
          onSubmitEditing={() => Keyboard.dismiss()}
          onChangeText={(name) => setDestination({ kind: 'new', name })}
        />
      )}
    </Group>
  );
}
