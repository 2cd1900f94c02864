// A value with change listeners, in the shape that `useSyncExternalStore` reads.

export type Unsubscribe = () => void;

export interface Observable<Value> {
  getValue: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface WritableObservable<Value> extends Observable<Value> {
  setValue: (value: Value) => void;
}

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
