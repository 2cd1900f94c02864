// Gives components the open store and the objects around it.

import { createContext, use } from 'react';

import type { AppCore } from '../core/appCore';
import type { Formatter } from '../utils/formatter';

export const AppCoreContext = createContext<AppCore | null>(null);

export function useAppCore(): AppCore {
  const core = use(AppCoreContext);
  if (!core) throw new Error('useAppCore was called outside AppCoreContext');
  return core;
}

export function useFormatter(): Formatter {
  return useAppCore().formatter;
}
