// Reads the subscription, and guards the actions that the plan limits.

import { useCallback } from 'react';

import type { PaywallReason } from '../constants/routes';
import { isAllowedByPlan } from '../core/subscription/limits';
import { useAppCore } from './useAppCore';
import { useAppNavigation } from './useAppNavigation';
import { useObservable } from './useObservable';

export type PlanGuard = (reason: PaywallReason, action: () => void, count?: number) => void;

export function useIsPlusActive(): boolean {
  return useObservable(useAppCore().subscription.isPlusActive);
}

/**
 * Returns a function that runs `action` if the plan allows it, for `count` new records. Otherwise it
 * opens the Paywall, and `action` runs after a purchase.
 */
export function usePlanGuard(): PlanGuard {
  const { getOperationContext } = useAppCore();
  const navigation = useAppNavigation();
  return useCallback(
    (reason, action, count) => {
      if (isAllowedByPlan(getOperationContext(), reason, count)) action();
      else navigation.navigate('Paywall', { reason });
    },
    [getOperationContext, navigation],
  );
}
