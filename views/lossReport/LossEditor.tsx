// The form of a loss: its items, date, account and police reference.

import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { DateField } from '../../components/form/DateField';
import { EditorScreen, EditorScrollView } from '../../components/form/EditorScreen';
import { TextField } from '../../components/form/TextField';
import { Group } from '../../components/Group';
import { createDateSchema } from '../../core/records/inputSchemas';
import {
  getItemsToMark,
  getLossDateConflict,
  getStoredLoss,
  type Loss,
  lossSchema,
  saveLoss,
} from '../../core/records/loss';
import { useFormatter } from '../../hooks/useAppCore';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useEditor } from '../../hooks/useEditor';
import { useCommit, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { LossItems } from './LossItems';
import { LossPdfButton } from './LossPdfButton';

interface LossEditorProps {
  initialItemIds: string[] | undefined;
  lossEventId: string | undefined;
  onSaved: (loss: Loss, markedCount: number) => void;
  onOpenPdf: (loss: Loss) => void;
}

export function LossEditor({
  initialItemIds = [],
  lossEventId,
  onSaved,
  onOpenPdf,
}: LossEditorProps): ReactElement {
  const records = useRecords();
  const commitOperation = useCommit();
  const requestConfirmation = useConfirmation();
  const { dayMonthOrder, formatCount, formatDate } = useFormatter();
  const today = useToday();
  const [storedLoss] = useState(() => getStoredLoss(records, lossEventId));

  const schema = lossSchema
    .extend({ date: createDateSchema({ dayMonthOrder, today, storedDate: storedLoss?.date }) })
    .superRefine((loss, context) => {
      const message = getLossDateConflict(records, loss, lossEventId);
      if (message) context.addIssue({ code: 'custom', path: ['date'], message });
    });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      itemIds: storedLoss?.itemIds ?? initialItemIds,
      date: formatDate(storedLoss?.date ?? today),
      account: storedLoss?.account ?? '',
      reference: storedLoss?.reference ?? '',
    },
  });

  function confirmMarking(markedCount: number): Promise<boolean> {
    return requestConfirmation({
      title: `Mark ${formatCount(markedCount, 'item')} as lost or stolen?`,
      message: 'An item leaves your totals until you mark it recovered. Its records stay.',
      confirmLabel: 'Mark lost or stolen',
    });
  }

  const editor = useEditor(form, async (loss) => {
    const markedCount = getItemsToMark(records, loss.itemIds, lossEventId).length;
    if (markedCount > 0 && !(await confirmMarking(markedCount))) return;
    await commitOperation((context) => saveLoss(context, loss, lossEventId));
    onSaved(loss, markedCount);
  });

  const { control } = editor;
  return (
    <EditorScreen editor={editor} title="Loss report">
      <EditorScrollView>
        <Controller
          control={control}
          name="itemIds"
          render={({ field, fieldState }) => (
            <LossItems
              itemIds={field.value}
              onChange={field.onChange}
              errorMessage={fieldState.error?.message}
              lossEventId={lossEventId}
            />
          )}
        />
        <Group
          title="The loss"
          footnote="Save marks the items “Lost or stolen” and keeps these details on their timelines. It’s free."
        >
          <DateField control={control} name="date" label="Date" />
          <TextField
            control={control}
            name="account"
            label="What happened"
            placeholder="Where, when and how"
            multiline
          />
          <TextField
            control={control}
            name="reference"
            label="Police reference"
            placeholder="Optional"
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            onSubmitEditing={Keyboard.dismiss}
          />
        </Group>
        <LossPdfButton
          variant={storedLoss ? 'primary' : 'secondary'}
          onPress={() => editor.runTask(form.handleSubmit(onOpenPdf))}
        />
      </EditorScrollView>
    </EditorScreen>
  );
}
