// Reads and writes a stored preference like component state.

import { useCallback } from 'react';

import type { Preference } from '../core/storage/Preferences';
import { useAppCore } from './useAppCore';
import { useObservable } from './useObservable';

/** `preference` is a module-level constant. */
export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => void] {
  const { preferences } = useAppCore();
  const value = useObservable(preferences.getObservable(preference));
  const setValue = useCallback(
    (nextValue: Value) => preferences.setValue(preference, nextValue),
    [preferences, preference],
  );
  return [value, setValue];
}
