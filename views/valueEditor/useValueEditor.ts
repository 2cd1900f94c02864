// The Value Editor's state, its save and its deletion.

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Item, ValueEntry } from '../../core/records/types';
import {
  createValueFormSchema,
  getInitialValueInputs,
  type ValueFormOutput,
  type ValueFormValues,
} from '../../core/records/valueForm';
import { deleteValue, getLinkedAppraisal, saveValue } from '../../core/records/values';
import { useAppCore } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmation } from '../../hooks/useConfirmation';
import { type Editor, useEditor } from '../../hooks/useEditor';
import { useToday } from '../../hooks/useToday';

export interface ValueSubject {
  item: Item;
  storedEntry: ValueEntry | undefined;
}

interface ValueEditorState {
  editor: Editor<ValueFormValues, ValueFormOutput>;
  isLinkedToAppraisal: boolean;
  /** Asks, deletes the stored entry and leaves the screen. */
  confirmDeletion: () => void;
}

export function useValueEditor({ item, storedEntry }: ValueSubject): ValueEditorState {
  const { repository, formatter, services, commitOperation } = useAppCore();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const today = useToday();
  const getRecords = repository.records.getValue;
  const [id] = useState(() => storedEntry?.id ?? services.system.createId());
  const [defaultValues] = useState(() =>
    getInitialValueInputs(getRecords(), formatter, { itemId: item.id, date: today }, storedEntry),
  );
  const isLinkedToAppraisal = getLinkedAppraisal(getRecords(), storedEntry) !== undefined;

  const form = useForm({
    resolver: zodResolver(createValueFormSchema(formatter, today, storedEntry)),
    defaultValues,
  });
  const editor = useEditor(form, async ({ money, ...fields }) => {
    await commitOperation((context) =>
      saveValue(context, { id, itemId: item.id, fields: { ...fields, ...money } }),
    );
    navigation.goBack();
  });

  async function deleteAfterConfirmation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this value?',
      message: isLinkedToAppraisal
        ? 'The appraisal stays on the timeline.'
        : 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await commitOperation(() => deleteValue(id));
    navigation.goBack();
  }

  return {
    editor,
    isLinkedToAppraisal,
    confirmDeletion: () => editor.runTask(deleteAfterConfirmation),
  };
}
