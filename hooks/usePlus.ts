// Reads the subscription, and guards the actions that the plan limits.

import { useCallback, useRef } from 'react';

import type { PaywallReason } from '../constants/routes';
import { isAllowedByPlan } from '../core/subscription/limits';
import type { PlanStatus } from '../core/subscription/planStatus';
import type { Unsubscribe } from '../utils/observable';
import { useAppCore } from './useAppCore';
import { useAppNavigation } from './useAppNavigation';
import { useObservable } from './useObservable';

export type PlanGuard = (reason: PaywallReason, action: () => void, count?: number) => void;

export function useIsPlusActive(): boolean {
  return useObservable(useAppCore().subscription.isPlusActive);
}

export function usePlanStatus(): PlanStatus {
  return useObservable(useAppCore().subscription.planStatus);
}

/**
 * Returns a function that runs `action` if the plan allows it, for `count` new records. Otherwise it
 * opens the Paywall, and `action` runs if Plus is active when the calling screen regains focus.
 */
export function usePlanGuard(): PlanGuard {
  const { getOperationContext, subscription } = useAppCore();
  const navigation = useAppNavigation();
  const removeFocusListenerRef = useRef<Unsubscribe>(undefined);

  return useCallback(
    (reason, action, count) => {
      const isAllowed = (): boolean => isAllowedByPlan(getOperationContext(), reason, count);

      function openPaywall(): void {
        // A double tap must leave one listener, or `action` would run twice.
        removeFocusListenerRef.current?.();
        removeFocusListenerRef.current = navigation.addListener('focus', () => {
          removeFocusListenerRef.current?.();
          if (subscription.isPlusActive.getValue()) action();
        });
        navigation.navigate('Paywall', { reason });
      }

      if (isAllowed()) action();
      // Just after launch, the cached entitlement may not have been read yet.
      else void subscription.applyCache().then(() => (isAllowed() ? action() : openPaywall()));
    },
    [getOperationContext, navigation, subscription],
  );
}
