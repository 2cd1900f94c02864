// The app store's subscription billing.

import type { Unsubscribe } from '../utils/observable';

export interface Plan {
  id: string;
  title: string;
  /** As the store formats it. */
  price: string;
  period: 'month' | 'year';
}

export interface Entitlement {
  plusActive: boolean;
  /** ISO timestamp, or null where the store gives none. */
  expiresAt: string | null;
  /** False after the user cancels, while the paid period continues. Null if unknown. */
  willRenew: boolean | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Each asynchronous method rejects if the store is unreachable or refuses. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** Resolves to null if the user cancels the store's sign-in prompt. */
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's page for changing or cancelling the subscription. */
  openManagement(): Promise<void>;
  /** Calls `listener` when the store reports a renewal, an approval or a refund. */
  subscribeToUpdates(listener: () => void): Unsubscribe;
}
