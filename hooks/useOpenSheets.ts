// Tracks the open sheets, so that screen readers skip the screen behind them and the lock closes them.

import { createContext, use, useEffect, useEffectEvent } from 'react';

import type { WritableObservable } from '../utils/observable';

/** Holds the function that closes each open sheet. */
export type OpenSheets = WritableObservable<readonly (() => void)[]>;

export const OpenSheetsContext = createContext<OpenSheets | null>(null);

export function useOpenSheets(): OpenSheets {
  const openSheets = use(OpenSheetsContext);
  if (!openSheets) throw new Error('useOpenSheets was called outside OpenSheetsContext');
  return openSheets;
}

export function useSheetRegistration(isOpen: boolean, onClose: () => void): void {
  const openSheets = useOpenSheets();
  const handleClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) return;
    const closeSheet = (): void => handleClose();
    openSheets.setValue([...openSheets.getValue(), closeSheet]);
    return () => openSheets.setValue(openSheets.getValue().filter((entry) => entry !== closeSheet));
  }, [isOpen, openSheets]);
}
