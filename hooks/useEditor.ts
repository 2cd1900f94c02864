// The save behavior that every editor screen shares.

import { type RefObject, useRef, useState } from 'react';
import type { Control, FieldValues, UseFormReturn } from 'react-hook-form';

import { getUserMessage } from '../core/errors';
import { PlusRequiredError } from '../core/subscription/limits';
import { useAppCore } from './useAppCore';
import { useAppNavigation } from './useAppNavigation';
import { usePlanGuard } from './usePlus';

export interface Editor<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** The reason that the last task failed. The form keeps its contents. */
  errorMessage: string | undefined;
  isBusy: boolean;
  /** True while a task runs, when leaving the screen needs no confirmation. */
  isBusyRef: RefObject<boolean>;
  submitForm: () => void;
  /** Runs a task that may leave the screen, such as a deletion. It is ignored while another runs. */
  runTask: (task: () => Promise<void>) => void;
}

/** `onSubmit` receives the validated values. It commits them and then navigates. */
export function useEditor<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<void>,
): Editor<Values, Output> {
  const { repository, services } = useAppCore();
  const navigation = useAppNavigation();
  const guardByPlan = usePlanGuard();
  const isBusyRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function executeTask(task: () => Promise<void>): Promise<void> {
    // A closing screen still receives taps during its transition.
    if (isBusyRef.current || !navigation.isFocused()) return;
    isBusyRef.current = true;
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      await task();
    } catch (error) {
      if (error instanceof PlusRequiredError) guardByPlan(error.reason, () => runTask(task));
      else setErrorMessage(getUserMessage(error, 'Couldn’t save. Your changes are still here.'));
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  function runTask(task: () => Promise<void>): void {
    void executeTask(task);
  }

  function submitForm(): void {
    runTask(
      form.handleSubmit(async (values) => {
        const previousRecords = repository.records.getValue();
        await onSubmit(values);
        // `onSubmit` commits nothing if the user declines its confirmation.
        if (repository.records.getValue() !== previousRecords) services.system.playHaptic();
      }),
    );
  }

  return { control: form.control, errorMessage, isBusy, isBusyRef, submitForm, runTask };
}
