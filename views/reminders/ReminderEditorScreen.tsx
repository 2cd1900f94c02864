// Adds or edits a reminder. A tapped notification opens it, so it also completes and snoozes.

import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Button } from '../../components/Button';
import { EditorScreen, EditorScrollView } from '../../components/form/EditorScreen';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import type { Reminder } from '../../core/records/types';
import { getDueDate } from '../../core/reminders/dueDates';
import { deleteReminder, saveReminder } from '../../core/reminders/reminders';
import { useFormatter } from '../../hooks/useAppCore';
import { type ScreenProps, useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmation } from '../../hooks/useConfirmation';
import { type Editor, useEditor } from '../../hooks/useEditor';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useCommit, useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { ReminderFields } from './ReminderFields';
import {
  createReminderFormSchema,
  getInitialFormValues,
  type ReminderFormOutput,
  type ReminderFormValues,
} from './reminderForm';
import { SNOOZE_LABEL, useReminderActions } from './useReminderActions';

export function ReminderEditorScreen({
  route,
  navigation,
}: ScreenProps<'ReminderEditor'>): ReactElement {
  const { system } = useServices();
  const records = useRecords();
  const formatter = useFormatter();
  const commitOperation = useCommit();
  const { requestPermission } = useNotificationPermission();
  const [storedReminder] = useState(() => records.reminders.getById(route.params?.reminderId));
  const [id] = useState(() => storedReminder?.id ?? system.createId());

  const form = useForm({
    resolver: zodResolver(createReminderFormSchema(records, formatter)),
    defaultValues: getInitialFormValues(storedReminder, route.params, formatter),
  });

  const editor = useEditor(form, async (input) => {
    await commitOperation((context) => saveReminder(context, { id, ...input }));
    navigation.goBack();
    void requestPermission();
  });

  return (
    <EditorScreen editor={editor} title={storedReminder ? 'Reminder' : 'New reminder'}>
      <EditorScrollView>
        <ReminderFields control={editor.control} />
        {storedReminder && <StoredReminderActions reminder={storedReminder} editor={editor} />}
      </EditorScrollView>
    </EditorScreen>
  );
}

interface StoredReminderActionsProps {
  reminder: Reminder;
  editor: Editor<ReminderFormValues, ReminderFormOutput>;
}

function StoredReminderActions({ reminder, editor }: StoredReminderActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatter();
  const commitOperation = useCommit();
  const requestConfirmation = useConfirmation();
  const { toggleCompletion, snoozeForWeek } = useReminderActions(reminder);
  const { isDirty } = useFormState({ control: editor.control });
  const isDone = reminder.status === 'done';

  function runAndLeave(action: () => Promise<boolean>): void {
    editor.runTask(async () => {
      if (await action()) navigation.goBack();
    });
  }

  async function confirmDeletion(): Promise<void> {
    const request = { title: 'Delete this reminder?', confirmLabel: 'Delete', isDestructive: true };
    if (!(await requestConfirmation(request))) return;
    editor.runTask(async () => {
      await commitOperation(() => deleteReminder(reminder.id));
      navigation.goBack();
    });
  }

  return (
    <>
      {/* These actions leave the screen, which would lose unsaved edits. */}
      {!isDirty && (
        <Group>
          <Row
            title={isDone ? 'Mark not done' : 'Mark done'}
            icon={isDone ? 'arrow-undo-outline' : 'checkmark'}
            tint="green"
            trailing={null}
            onPress={() => runAndLeave(toggleCompletion)}
          />
          {!isDone && (
            <Row
              title={SNOOZE_LABEL}
              subtitle={
                reminder.status === 'snoozed'
                  ? `Snoozed until ${formatDate(getDueDate(reminder))}`
                  : undefined
              }
              icon="time-outline"
              tint="accent"
              trailing={null}
              onPress={() => runAndLeave(snoozeForWeek)}
            />
          )}
        </Group>
      )}
      <Button
        label="Delete reminder"
        variant="destructive"
        icon="trash-outline"
        onPress={confirmDeletion}
      />
    </>
  );
}
