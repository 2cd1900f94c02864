// Gives components the app lock.

import { createContext, use } from 'react';

import type { Lock, LockState } from '../core/lock/Lock';
import { useObservable } from './useObservable';

export const LockContext = createContext<Lock | null>(null);

export function useLock(): Lock {
  const lock = use(LockContext);
  if (!lock) throw new Error('useLock was called outside LockContext');
  return lock;
}

export function useLockState(): LockState {
  return useObservable(useLock().state);
}
