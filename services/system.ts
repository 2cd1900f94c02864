// The clock, identifiers, locale, lifecycle and other small facilities of the operating system.

import type { Locale } from '../utils/formatter';
import type { Unsubscribe } from '../utils/observable';

export interface Clock {
  getNow(): Date;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface System {
  appVersion: string;
  locale: Locale;
  /** Returns a cryptographically random UUID. */
  createId(): string;
  subscribeToLifecycle(listener: (state: LifecycleState) => void): Unsubscribe;
  /** Opens the app's page in the system settings. */
  openSettings(): void;
  playHaptic(): void;
}
