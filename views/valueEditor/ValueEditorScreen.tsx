// Adds, edits or deletes one declared value.

import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { EditorScreen, EditorScrollView } from '../../components/form/EditorScreen';
import { MoneyField } from '../../components/form/MoneyField';
import { VALUE_SOURCE_OPTIONS } from '../../components/form/options';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Group } from '../../components/Group';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { DECLARED_VALUE_NOTICE } from '../../constants/labels';
import { useAppCore } from '../../hooks/useAppCore';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useValueEditor, type ValueSubject } from './useValueEditor';

export function ValueEditorScreen({ route }: ScreenProps<'ValueEditor'>): ReactElement {
  const { itemId, valueId } = route.params;
  const getRecords = useAppCore().repository.records.getValue;
  const [item] = useState(() => getRecords().items.getById(itemId));
  const [storedEntry] = useState(() => getRecords().values.getById(valueId));

  if (!item) return <MissingRecordScreen noun="item" />;
  if (valueId !== undefined && !storedEntry) return <MissingRecordScreen noun="value" />;
  return <ValueEditor item={item} storedEntry={storedEntry} />;
}

function ValueEditor(subject: ValueSubject): ReactElement {
  const { item, storedEntry } = subject;
  const { editor, isLinkedToAppraisal, confirmDeletion } = useValueEditor(subject);
  const { control } = editor;

  return (
    <EditorScreen editor={editor} title={storedEntry ? 'Edit value' : 'New value'}>
      <EditorScrollView>
        <Group title={item.title} footnote={DECLARED_VALUE_NOTICE}>
          <MoneyField control={control} name="money" label="Amount" autoFocus={!storedEntry} />
          <DateField control={control} name="date" label="Date" />
          <SelectField
            control={control}
            name="source"
            label="Source"
            options={VALUE_SOURCE_OPTIONS}
          />
          <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
        </Group>
        {isLinkedToAppraisal && (
          <Banner
            title="Linked to an appraisal"
            message="Changing the date also moves that event on the timeline. Choosing another source removes the link."
            icon="link-outline"
            tint="violet"
          />
        )}
        {storedEntry && (
          <Button
            label="Delete value"
            variant="destructive"
            icon="trash-outline"
            onPress={confirmDeletion}
          />
        )}
      </EditorScrollView>
    </EditorScreen>
  );
}
