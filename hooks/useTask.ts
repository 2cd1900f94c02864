// Runs a long task with progress and cancellation.

import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { Progress, TaskOptions } from '../utils/async';

export type TaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; progress: Progress | undefined }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; error: Error };

export interface Task<Input, Result> {
  state: TaskState<Result>;
  /** Aborts the running task, if any, and starts another. */
  startTask: (input: Input) => void;
  /** Aborts the running task, if any, and returns to `idle`. Unmounting also aborts it. */
  resetTask: () => void;
}

export function useTask<Result, Input = void>(
  runTask: (input: Input, options: TaskOptions) => Promise<Result>,
): Task<Input, Result> {
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<Progress>();
  const mutation = useMutation({
    mutationFn: ({ input, signal }: { input: Input; signal: AbortSignal }) =>
      runTask(input, {
        signal,
        onProgress: (nextProgress) => !signal.aborted && setProgress(nextProgress),
      }),
  });
  const { mutate, reset } = mutation;

  useEffect(() => () => controllerRef.current?.abort(), []);

  const resetTask = useCallback(() => {
    controllerRef.current?.abort();
    setProgress(undefined);
    reset();
  }, [reset]);

  const startTask = useCallback(
    (input: Input) => {
      resetTask();
      controllerRef.current = new AbortController();
      mutate({ input, signal: controllerRef.current.signal });
    },
    [resetTask, mutate],
  );

  let state: TaskState<Result> = { status: 'idle' };
  if (mutation.isPending) state = { status: 'running', progress };
  if (mutation.isSuccess) state = { status: 'succeeded', result: mutation.data };
  if (mutation.isError) state = { status: 'failed', error: mutation.error };
  return { state, startTask, resetTask };
}
