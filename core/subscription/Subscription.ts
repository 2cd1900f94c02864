// Tracks whether Plus is active, from the store's replies and the cached entitlement.

import { STORE_TIMEOUT_MS } from '../../constants/subscription';
import type { Services } from '../../services';
import type { Entitlement, Plan, PurchaseResult } from '../../services/billing';
import { awaitWithTimeout } from '../../utils/async';
import { createObservable, type Observable, type Unsubscribe } from '../../utils/observable';
import { EntitlementCache } from './EntitlementCache';
import { getPlanStatus, isEntitlementStale, type PlanStatus } from './planStatus';
import {
  type CachedEntitlement,
  entitlementSchema,
  plansSchema,
  purchaseResultSchema,
} from './schemas';

export type PurchaseOutcome = PurchaseResult['status'];
export type RestoreOutcome = 'restored' | 'notFound' | 'cancelled';

export class Subscription {
  private readonly services: Services;
  private readonly cache: EntitlementCache;
  private readonly entitlementState = createObservable<CachedEntitlement | null>(null);
  private readonly statusState = createObservable<PlanStatus>('free');
  private lastSequenceNumber = 0;
  private appliedSequenceNumber = 0;

  /** The store's last reply. It is null for a user who never subscribed. */
  readonly entitlement: Observable<CachedEntitlement | null> = this.entitlementState;
  readonly planStatus: Observable<PlanStatus> = this.statusState;
  readonly isPlusActive: Observable<boolean> = {
    getValue: () => this.statusState.getValue() === 'active',
    subscribe: this.statusState.subscribe,
  };

  constructor(services: Services) {
    this.services = services;
    this.cache = new EntitlementCache(services);
  }

  /** Refreshes the entitlement now, on each return to the foreground, and on a store update. */
  startRefreshing(): Unsubscribe {
    const startRefresh = (): void => void this.refreshEntitlement();
    const unsubscribeFromStore = this.services.billing.subscribeToUpdates(startRefresh);
    const unsubscribeFromLifecycle = this.services.system.subscribeToLifecycle((state) => {
      if (state === 'active') startRefresh();
    });
    startRefresh();
    return () => {
      unsubscribeFromStore();
      unsubscribeFromLifecycle();
    };
  }

  /** Applies the cached entitlement at the current time, without the store. Never rejects. */
  async applyCache(): Promise<void> {
    if (!this.entitlementState.getValue()) {
      const cachedEntitlement = await this.cache.readEntitlement();
      // A store reply that arrived during the read is newer.
      this.entitlementState.setValue(this.entitlementState.getValue() ?? cachedEntitlement);
    }

    const entitlement = this.entitlementState.getValue();
    const now = this.services.clock.getNow();
    this.statusState.setValue(getPlanStatus(entitlement, now));
    if (entitlement && !entitlement.isStale && isEntitlementStale(entitlement, now)) {
      await this.saveEntitlement({ ...entitlement, isStale: true });
    }
  }

  /** Never rejects. */
  async refreshEntitlement(): Promise<void> {
    await this.applyCache();
    const sequenceNumber = ++this.lastSequenceNumber;
    try {
      const reply = await awaitWithTimeout(
        this.services.billing.getEntitlement(),
        STORE_TIMEOUT_MS,
      );
      await this.applyReply(entitlementSchema.parse(reply), sequenceNumber);
    } catch {
      // An error never revokes Plus or advances `checkedAt`.
    }
  }

  async getPlans(): Promise<Plan[]> {
    const reply = await awaitWithTimeout(this.services.billing.getPlans(), STORE_TIMEOUT_MS);
    return plansSchema.parse(reply);
  }

  /** Has no timeout, because the user decides how long the payment sheet stays open. */
  async purchasePlan(planId: string): Promise<PurchaseOutcome> {
    const result = purchaseResultSchema.parse(await this.services.billing.purchase(planId));
    if (result.status === 'purchased') {
      await this.applyReply(result.entitlement, ++this.lastSequenceNumber);
    }
    return result.status;
  }

  /** Has no timeout, because the store may ask the user to sign in. */
  async restorePurchase(): Promise<RestoreOutcome> {
    const entitlement = entitlementSchema.nullable().parse(await this.services.billing.restore());
    if (!entitlement) return 'cancelled';
    await this.applyReply(entitlement, ++this.lastSequenceNumber);
    return entitlement.plusActive ? 'restored' : 'notFound';
  }

  /**
   * Closing the payment sheet starts a refresh, whose reply can predate the purchase and still arrive
   * after it. A reply is dropped if one with a higher `sequenceNumber` was applied.
   */
  private async applyReply(entitlement: Entitlement, sequenceNumber: number): Promise<void> {
    if (sequenceNumber < this.appliedSequenceNumber) return;
    this.appliedSequenceNumber = sequenceNumber;

    const hasEverSubscribed =
      entitlement.plusActive ||
      entitlement.expiresAt !== null ||
      this.entitlementState.getValue() !== null;
    if (!hasEverSubscribed) return;
    const checkedAt = this.services.clock.getNow().toISOString();
    await this.saveEntitlement({ ...entitlement, checkedAt, isStale: false });
  }

  private saveEntitlement(entitlement: CachedEntitlement): Promise<void> {
    this.entitlementState.setValue(entitlement);
    this.statusState.setValue(getPlanStatus(entitlement, this.services.clock.getNow()));
    return this.cache.writeEntitlement(entitlement);
  }
}
