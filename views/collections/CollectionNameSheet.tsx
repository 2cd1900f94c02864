// A sheet that asks for the name of a new or existing collection.

import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useRef } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Group } from '../../components/Group';
import { Sheet, type SheetVisibility } from '../../components/Sheet';
import { getUserMessage } from '../../core/errors';
import { collectionFieldsSchema } from '../../core/records/schemas';
import { useServices } from '../../hooks/useServices';

const nameSchema = collectionFieldsSchema.pick({ name: true });

interface NameFormProps {
  initialName?: string;
  submitLabel: string;
  /** Commits the name and closes the sheet. A rejection shows at the field, which keeps its text. */
  onSubmit: (name: string) => Promise<void>;
}

export function CollectionNameSheet({
  title,
  isOpen,
  onClose,
  ...formProps
}: SheetVisibility & NameFormProps & { title: string }): ReactElement {
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <NameForm {...formProps} />
    </Sheet>
  );
}

function NameForm({ initialName = '', submitLabel, onSubmit }: NameFormProps): ReactElement {
  const { system } = useServices();
  // Stays true after a success, because the closing sheet still receives taps.
  const isSubmittedRef = useRef(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name: initialName },
  });

  async function saveName({ name }: { name: string }): Promise<void> {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    try {
      await onSubmit(name);
      system.playHaptic();
    } catch (error) {
      isSubmittedRef.current = false;
      setError('name', { message: getUserMessage(error) });
    }
  }

  function submitForm(): void {
    void handleSubmit(saveName)();
  }

  return (
    <>
      <Group>
        <TextField
          control={control}
          name="name"
          label="Collection name"
          placeholder="Watches, coins, prints…"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </Group>
      <Button label={submitLabel} onPress={submitForm} />
    </>
  );
}
