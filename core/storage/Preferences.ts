// Small device-local values that are not records: view options, drafts and dismissed notices.

import type { z } from 'zod';

import type { KeyValueStore } from '../../services/keyValueStore';
import { createObservable, type Observable, type WritableObservable } from '../../utils/observable';

const KEY_PREFIX = 'preference.';

export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** Applies while the stored value is absent or does not match `schema`. */
  defaultValue: Value;
}

interface LoadedPreference {
  observable: WritableObservable<unknown>;
  defaultValue: unknown;
}

export class Preferences {
  private readonly store: KeyValueStore;
  private readonly loadedByKey = new Map<string, LoadedPreference>();

  constructor(store: KeyValueStore) {
    this.store = store;
  }

  getObservable<Value>(preference: Preference<Value>): Observable<Value> {
    return this.loadPreference(preference);
  }

  getValue<Value>(preference: Preference<Value>): Value {
    return this.loadPreference(preference).getValue();
  }

  /** Never throws. If the write fails, `value` holds until the app exits. */
  setValue<Value>(preference: Preference<Value>, value: Value): void {
    try {
      this.store.setString(KEY_PREFIX + preference.key, JSON.stringify(value));
    } catch {
      // A full disk must not block a view option or interrupt typing.
    }
    this.loadPreference(preference).setValue(value);
  }

  /** Resets every preference to its default. */
  clearAll(): void {
    for (const key of this.store.getAllKeys()) {
      if (key.startsWith(KEY_PREFIX)) this.store.remove(key);
    }
    for (const { observable, defaultValue } of this.loadedByKey.values()) {
      observable.setValue(defaultValue);
    }
  }

  private loadPreference<Value>(preference: Preference<Value>): WritableObservable<Value> {
    let loaded = this.loadedByKey.get(preference.key);
    if (!loaded) {
      const observable = createObservable<unknown>(this.readStoredValue(preference));
      loaded = { observable, defaultValue: preference.defaultValue };
      this.loadedByKey.set(preference.key, loaded);
    }
    return loaded.observable as WritableObservable<Value>;
  }

  private readStoredValue<Value>({ key, schema, defaultValue }: Preference<Value>): Value {
    const json = this.store.getString(KEY_PREFIX + key);
    if (json === undefined) return defaultValue;
    try {
      return schema.parse(JSON.parse(json));
    } catch {
      return defaultValue;
    }
  }
}
