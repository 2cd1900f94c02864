// A store that sells Plus without charging.

import type { Billing, Entitlement } from '../services/billing';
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

export interface FakeBilling extends Billing {
  mode: BillingMode;
}

export function createFakeBilling(mode: BillingMode, clock: Clock): FakeBilling {
  async function getEntitlement(): Promise<Entitlement> {
    const expiresAt = new Date(clock.getNow().getTime() + 365 * 86_400_000).toISOString();
    return { plusActive: billing.mode === 'plus', expiresAt };
  }

  const billing: FakeBilling = {
    mode,
    getPlans: async () => [],
    async purchase() {
      billing.mode = 'plus';
      return { status: 'purchased', entitlement: await getEntitlement() };
    },
    restore: getEntitlement,
    getEntitlement,
  };
  return billing;
}
