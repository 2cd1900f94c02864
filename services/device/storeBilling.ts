// Translates the store-billing module's offers and purchases into plans and an entitlement.

import { STORE_TIMEOUT_MS } from '../../constants/subscription';
import {
  purchaseReplySchema,
  type StoreBillingModule,
  type StoreOffer,
  storeOfferSchema,
  type StorePurchase,
  storePurchaseSchema,
} from '../../modules/store-billing/types';
import { awaitWithTimeout } from '../../utils/async';
import type { Billing, Entitlement, Plan, PurchaseResult } from '../billing';

/** In display order. Google Play titles the product, not its base plans, so the titles are ours. */
const PLAN_PERIODS = [
  { duration: 'P1Y', period: 'year', title: 'Yearly' },
  { duration: 'P1M', period: 'month', title: 'Monthly' },
] as const;

const NO_ENTITLEMENT: Entitlement = { plusActive: false, expiresAt: null, willRenew: null };

interface StoreContext {
  store: StoreBillingModule;
  productIds: readonly [string, ...string[]];
  isOnline: () => Promise<boolean>;
}

interface PlanOffer {
  plan: Plan;
  offer: StoreOffer;
}

export function createStoreBilling(context: StoreContext): Billing {
  const { store, productIds } = context;
  return {
    getPlans: async () => (await queryPlanOffers(context)).map(({ plan }) => plan),
    getEntitlement: () => queryEntitlement(context),
    purchase: (planId) => purchasePlan(context, planId),
    async restore() {
      await assertOnline(context);
      if (!(await store.syncPurchases())) return null;
      return awaitWithTimeout(queryEntitlement(context), STORE_TIMEOUT_MS);
    },
    openManagement: () => store.openManagement(productIds[0]),
    subscribeToUpdates(listener) {
      const subscription = store.addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}

/** Offline, both stores reply from their own caches, which confirms nothing. */
async function assertOnline({ isOnline }: StoreContext): Promise<void> {
  if (!(await isOnline())) throw new Error('Store is unreachable: isOnline is false');
}

async function queryPlanOffers(context: StoreContext): Promise<PlanOffer[]> {
  await assertOnline(context);
  const offers = storeOfferSchema
    .array()
    .parse(await context.store.getOffers([...context.productIds]));

  const planOffers = PLAN_PERIODS.flatMap(({ duration, period, title }) => {
    const offer = offers.find((candidate) => isBasePlan(candidate, duration));
    if (!offer) return [];
    const id = offer.basePlanId ?? offer.productId;
    return [{ offer, plan: { id, title, price: offer.price, period } }];
  });
  if (planOffers.length === 0) {
    throw new Error(`Store has no plan for productIds ${context.productIds.join(', ')}`);
  }
  return planOffers;
}

/** Promotions and prepaid plans are left out, because the Paywall states one recurring price. */
function isBasePlan({ period, offerId, isAutoRenewing }: StoreOffer, duration: string): boolean {
  return period === duration && !offerId && isAutoRenewing;
}

async function queryEntitlement(context: StoreContext): Promise<Entitlement> {
  await assertOnline(context);
  const purchases = storePurchaseSchema.array().parse(await context.store.getPurchases());
  const entitlement = acceptPurchases(context, purchases);
  // A connected phone may still be cut off from the store, so a denial needs a second reply from it.
  if (!entitlement.plusActive) await queryPlanOffers(context);
  return entitlement;
}

async function purchasePlan(context: StoreContext, planId: string): Promise<PurchaseResult> {
  const planOffers = await awaitWithTimeout(queryPlanOffers(context), STORE_TIMEOUT_MS);
  const offer = planOffers.find(({ plan }) => plan.id === planId)?.offer;
  if (!offer) throw new Error(`Store has no plan with planId ${planId}`);

  const { status, purchases } = purchaseReplySchema.parse(
    await context.store.purchase(offer.productId, offer.offerToken ?? null),
  );
  if (status === 'cancelled') return { status: 'cancelled' };
  if (status === 'pending' || purchases.some(({ state }) => state === 'pending')) {
    return { status: 'pending' };
  }

  const entitlement =
    status === 'alreadyOwned'
      ? await awaitWithTimeout(queryEntitlement(context), STORE_TIMEOUT_MS)
      : acceptPurchases(context, purchases);
  if (!entitlement.plusActive) {
    throw new Error(`Purchase of planId ${planId} has status ${status} but grants no entitlement`);
  }
  return { status: 'purchased', entitlement };
}

/** Returns the entitlement that `purchases` grant, and acknowledges those that grant it. */
function acceptPurchases(
  { store, productIds }: StoreContext,
  purchases: StorePurchase[],
): Entitlement {
  const paidPurchases = purchases.filter(
    (purchase) =>
      purchase.state === 'purchased' && purchase.productIds.some((id) => productIds.includes(id)),
  );
  if (paidPurchases.length === 0) return NO_ENTITLEMENT;

  const verifiedPurchases = paidPurchases.filter(({ isVerified }) => isVerified);
  const [purchase] = verifiedPurchases;
  // An invalid signature is an error, so it neither grants Plus nor revokes it.
  if (!purchase) throw new Error(`None of ${paidPurchases.length} purchases has isVerified true`);

  for (const { acknowledgementToken } of verifiedPurchases) {
    // Google Play allows three days, and every refresh repeats a failed acknowledgement.
    if (acknowledgementToken)
      store.acknowledgePurchase(acknowledgementToken).catch(() => undefined);
  }
  return {
    plusActive: true,
    expiresAt: purchase.expiresAtMs ? new Date(purchase.expiresAtMs).toISOString() : null,
    willRenew: purchase.willRenew ?? null,
  };
}
