// Reads the records synchronously, and commits operations.

import { useCallback } from 'react';

import { getUserMessage } from '../core/errors';
import type { Operation } from '../core/records/operation';
import type { Records } from '../core/storage/records';
import { useAppCore } from './useAppCore';
import { useObservable } from './useObservable';
import { useToast } from './useToast';

/** Returns a new object after every commit, so it serves as a dependency of `useMemo`. */
export function useRecords(): Records {
  return useObservable(useAppCore().repository.records);
}

/** Returns a function that commits an operation and rejects if it fails. */
export function useCommit(): (operation: Operation) => Promise<void> {
  return useAppCore().commitOperation;
}

/** Returns a function that commits an operation, shows any failure, and resolves to its success. */
export function useCommitWithToast(): (operation: Operation) => Promise<boolean> {
  const commitOperation = useCommit();
  const showToast = useToast();
  return useCallback(
    async (operation) => {
      try {
        await commitOperation(operation);
        return true;
      } catch (error) {
        showToast({ message: getUserMessage(error), isError: true });
        return false;
      }
    },
    [commitOperation, showToast],
  );
}
