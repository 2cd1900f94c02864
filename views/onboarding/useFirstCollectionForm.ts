// The form that names the first collection and ends onboarding.

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { completeOnboarding } from '../../core/records/onboarding';
import { collectionFieldsSchema } from '../../core/records/schemas';
import { type Editor, useEditor } from '../../hooks/useEditor';
import { useCommit } from '../../hooks/useRecords';

const formSchema = collectionFieldsSchema.pick({ name: true });

interface FormValues {
  name: string;
}

export interface FirstCollectionForm extends Editor<FormValues, FormValues> {
  setName: (name: string) => void;
}

export function useFirstCollectionForm(): FirstCollectionForm {
  const commitOperation = useCommit();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: '' } });
  // The navigator replaces this screen once `onboarded` is set.
  const editor = useEditor(form, ({ name }) =>
    commitOperation((context) => completeOnboarding(context, name)),
  );

  return { ...editor, setName: (name) => form.setValue('name', name, { shouldValidate: true }) };
}
