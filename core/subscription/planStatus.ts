// Decides from the cached entitlement whether Plus applies.

import { OFFLINE_TRUST_DAY_COUNT } from '../../constants/subscription';
import type { CachedEntitlement } from './schemas';

const DAY_MS = 86_400_000;
const OFFLINE_TRUST_MS = OFFLINE_TRUST_DAY_COUNT * DAY_MS;
/** Covers a clock correction, including a manual one after travel. */
const CLOCK_SKEW_TOLERANCE_MS = DAY_MS;

/** `unconfirmed` means that the store last reported Plus, but that reply is no longer trusted. */
export type PlanStatus = 'free' | 'active' | 'lapsed' | 'unconfirmed';

/**
 * `entitlement` is null for a user who never subscribed. `expiresAt` plays no part, because a
 * subscription renews while the phone is offline, and a billing grace period outlasts that date.
 */
export function getPlanStatus(entitlement: CachedEntitlement | null, now: Date): PlanStatus {
  if (!entitlement) return 'free';
  if (!entitlement.plusActive) return 'lapsed';
  const isClockSetBack = getAgeMs(entitlement, now) < -CLOCK_SKEW_TOLERANCE_MS;
  return isClockSetBack || isEntitlementStale(entitlement, now) ? 'unconfirmed' : 'active';
}

export function isEntitlementStale(entitlement: CachedEntitlement, now: Date): boolean {
  return entitlement.isStale || getAgeMs(entitlement, now) > OFFLINE_TRUST_MS;
}

function getAgeMs({ checkedAt }: CachedEntitlement, now: Date): number {
  return now.getTime() - Date.parse(checkedAt);
}
