// The rules of the free tier. Operations enforce them, and screens ask them before offering an action.

import { FREE_COLLECTION_LIMIT, FREE_ITEM_LIMIT } from '../../constants/limits';
import type { PaywallReason } from '../../constants/routes';
import { UserFacingError } from '../errors';
import type { Records } from '../storage/records';

export interface PlanContext {
  records: Records;
  isPlusActive: boolean;
}

export class PlusRequiredError extends UserFacingError {
  readonly reason: PaywallReason;

  constructor(reason: PaywallReason) {
    super(`Plus is required: reason is ${reason}`, 'This needs Vitrine Plus.');
    this.reason = reason;
  }
}

/** True if the plan allows the action that `reason` names, for `count` new records. */
export function isAllowedByPlan(
  { records, isPlusActive }: PlanContext,
  reason: PaywallReason,
  count = 1,
): boolean {
  if (isPlusActive) return true;
  if (reason === 'collectionLimit') {
    return records.collections.rowCount + count <= FREE_COLLECTION_LIMIT;
  }
  // Sold and lost items count toward the limit.
  if (reason === 'itemLimit') return records.items.rowCount + count <= FREE_ITEM_LIMIT;
  return false;
}

export function assertAllowedByPlan(context: PlanContext, reason: PaywallReason, count = 1): void {
  if (!isAllowedByPlan(context, reason, count)) throw new PlusRequiredError(reason);
}
