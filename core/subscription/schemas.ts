// The shapes of the store's replies and of the cached entitlement.

import { z } from 'zod';

import type { Entitlement, Plan, PurchaseResult } from '../../services/billing';

export const entitlementSchema = z.object({
  plusActive: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
  willRenew: z.boolean().nullable(),
}) satisfies z.ZodType<Entitlement>;

/** A store that cannot load the products replies with an empty list, so that is an error too. */
export const plansSchema: z.ZodType<Plan[]> = z
  .array(
    z.object({
      id: z.string().min(1),
      title: z.string().min(1),
      price: z.string().min(1),
      period: z.enum(['month', 'year']),
    }),
  )
  .min(1);

export const purchaseResultSchema: z.ZodType<PurchaseResult> = z.union([
  z.object({
    status: z.literal('purchased'),
    entitlement: entitlementSchema.extend({ plusActive: z.literal(true) }),
  }),
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('cancelled') }),
]);

export const cachedEntitlementSchema = entitlementSchema.extend({
  /** The time of the store's reply. */
  checkedAt: z.iso.datetime(),
  /** Records that the offline period ran out, so that setting the clock back cannot reopen it. */
  isStale: z.boolean(),
});

export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;
