// The app store's subscription billing.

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
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Each method rejects if the store is unreachable or refuses. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
