// A store that sells Plus without charging. Its `mode` selects how it replies.

import dayjs from 'dayjs';

import { STORE_TIMEOUT_MS } from '../constants/subscription';
import type { Billing, Entitlement, Plan } from '../services/billing';
import type { Clock } from '../services/system';

export const BILLING_MODES = [
  'free',
  'plus',
  'lapsed',
  'delayed',
  'failing',
  'offline',
  'cancel',
  'pending',
] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

const DELAY_MS = STORE_TIMEOUT_MS + 5000;

const PLANS: Plan[] = [
  { id: 'yearly', title: 'Yearly', price: '$29.99', period: 'year' },
  { id: 'monthly', title: 'Monthly', price: '$3.99', period: 'month' },
];

export interface FakeBilling extends Billing {
  mode: BillingMode;
  /** The period of the plan that was purchased last. */
  period: Plan['period'];
  willRenew: boolean;
  openManagementCount: number;
  /** Reports a change to the app, as the store does after an approval or a refund. */
  emitUpdate(): void;
}

export function createFakeBilling(mode: BillingMode, clock: Clock): FakeBilling {
  const listeners = new Set<() => void>();

  async function connectToStore(): Promise<void> {
    if (billing.mode === 'failing' || billing.mode === 'offline') {
      throw new Error(`Store is unavailable: mode is ${billing.mode}`);
    }
    if (billing.mode === 'delayed') await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
  }

  function buildEntitlement(): Entitlement {
    const now = dayjs(clock.getNow());
    if (billing.mode === 'plus') {
      const expiresAt = now.add(1, billing.period).toISOString();
      return { plusActive: true, expiresAt, willRenew: billing.willRenew };
    }
    const expiresAt = billing.mode === 'lapsed' ? now.subtract(3, 'day').toISOString() : null;
    return { plusActive: false, expiresAt, willRenew: null };
  }

  const billing: FakeBilling = {
    mode,
    period: 'year',
    willRenew: true,
    openManagementCount: 0,
    async getPlans() {
      await connectToStore();
      return PLANS;
    },
    async purchase(planId) {
      await connectToStore();
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan) throw new Error(`No plan has planId ${planId}`);
      if (billing.mode === 'cancel') return { status: 'cancelled' };
      if (billing.mode === 'pending') return { status: 'pending' };
      billing.mode = 'plus';
      billing.period = plan.period;
      return { status: 'purchased', entitlement: buildEntitlement() };
    },
    async restore() {
      await connectToStore();
      return billing.mode === 'cancel' ? null : buildEntitlement();
    },
    async getEntitlement() {
      await connectToStore();
      return buildEntitlement();
    },
    async openManagement() {
      await connectToStore();
      billing.openManagementCount += 1;
    },
    subscribeToUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitUpdate() {
      for (const listener of [...listeners]) listener();
    },
  };
  return billing;
}
