// Adds, edits or deletes one declared value.

import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { EditorScreen, EditorScrollView } from '../../components/form/EditorScreen';
import { MoneyField } from '../../components/form/MoneyField';
import { VALUE_SOURCE_OPTIONS } from '../../components/form/options';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Group } from '../../components/Group';
import { DECLARED_VALUE_NOTICE } from '../../constants/labels';
import {
  createDateSchema,
  createMoneyInput,
  createMoneySchema,
} from '../../core/records/inputSchemas';
import { valueFieldsSchema } from '../../core/records/schemas';
import { getPreferredCurrency } from '../../core/records/totals';
import { deleteValue, saveValue } from '../../core/records/values';
import { useFormatter } from '../../hooks/useAppCore';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useEditor } from '../../hooks/useEditor';
import { useCommit, useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

export function ValueEditorScreen({ route, navigation }: ScreenProps<'ValueEditor'>): ReactElement {
  const { itemId, valueId } = route.params;
  const { system } = useServices();
  const records = useRecords();
  const commitOperation = useCommit();
  const requestConfirmation = useConfirmation();
  const { decimalSeparator, dayMonthOrder, formatDate } = useFormatter();
  const today = useToday();
  const [storedEntry] = useState(() => records.values.getById(valueId));
  const [id] = useState(() => valueId ?? system.createId());
  const isLinkedToEvent = Boolean(storedEntry?.eventId);

  const form = useForm({
    resolver: zodResolver(
      z.object({
        money: createMoneySchema(decimalSeparator),
        date: createDateSchema({ dayMonthOrder, today, storedDate: storedEntry?.date }),
        source: valueFieldsSchema.shape.source,
        note: valueFieldsSchema.shape.note,
      }),
    ),
    defaultValues: {
      money: createMoneyInput(
        storedEntry?.amountCents ?? null,
        storedEntry?.currency ?? getPreferredCurrency(records, itemId),
        decimalSeparator,
      ),
      date: formatDate(storedEntry?.date ?? today),
      source: storedEntry?.source ?? 'owner_estimate',
      note: storedEntry?.note ?? '',
    },
  });

  const editor = useEditor(form, async ({ money, ...fields }) => {
    await commitOperation((context) =>
      saveValue(context, { id, itemId, fields: { ...fields, ...money } }),
    );
    navigation.goBack();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this value?',
      message: isLinkedToEvent ? 'The appraisal stays on the timeline.' : 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    editor.runTask(async () => {
      await commitOperation(() => deleteValue(id));
      navigation.goBack();
    });
  }

  const { control } = editor;
  return (
    <EditorScreen editor={editor} title={storedEntry ? 'Edit value' : 'New value'}>
      <EditorScrollView>
        <Group title={records.items.getById(itemId)?.title} footnote={DECLARED_VALUE_NOTICE}>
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
        {isLinkedToEvent && (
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
