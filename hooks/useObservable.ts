// Subscribes a component to an observable value.

import { useSyncExternalStore } from 'react';

import type { Observable } from '../utils/observable';

export function useObservable<Value>({ subscribe, getValue }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, getValue);
}
