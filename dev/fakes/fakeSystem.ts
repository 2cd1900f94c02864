// A settable clock, and a system whose lifecycle a test drives.

import type { Clock, LifecycleState, System } from '../../services/system';
import type { Locale } from '../../utils/formatter';

export const US_LOCALE: Locale = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
};

export const GERMAN_LOCALE: Locale = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
};

export interface FakeClock extends Clock {
  setNow(now: Date): void;
  advanceBy(durationMs: number): void;
}

export interface FakeSystem extends System {
  openSettingsCount: number;
  setLifecycleState(state: LifecycleState): void;
}

/** Starts at local noon on 2027-01-11. Each reading adds a millisecond, so timestamps are distinct. */
export function createFakeClock(): FakeClock {
  let nowMs = new Date(2027, 0, 11, 12).getTime();
  return {
    getNow: () => new Date(nowMs++),
    setNow(now) {
      nowMs = now.getTime();
    },
    advanceBy(durationMs) {
      nowMs += durationMs;
    },
  };
}

let idCount = 0;

/** Returns UUIDs in sequence, unique within the process. */
export function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function createFakeSystem(locale: Locale): FakeSystem {
  const listeners = new Set<(state: LifecycleState) => void>();
  const system: FakeSystem = {
    appVersion: '1.0.0',
    locale,
    openSettingsCount: 0,
    createId: createSequentialId,
    subscribeToLifecycle(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setLifecycleState(state) {
      for (const listener of [...listeners]) listener(state);
    },
    openSettings() {
      system.openSettingsCount += 1;
    },
    playHaptic: () => {},
  };
  return system;
}
