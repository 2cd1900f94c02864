// Runs the requests that the subscription screens send to the store.

import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PurchaseOutcome, RestoreOutcome } from '../../core/subscription/Subscription';
import { useAppCore } from '../../hooks/useAppCore';
import type { Plan } from '../../services/billing';

export const STORE_UNAVAILABLE_MESSAGE = 'Store unavailable, try again';
export const NOTHING_TO_RESTORE_MESSAGE = 'No subscription to restore';

export function usePlansQuery(): UseQueryResult<Plan[]> {
  const { subscription } = useAppCore();
  return useQuery({
    queryKey: ['plans'],
    queryFn() {
      // A subscriber who was offline regains Plus here and is not asked to pay again.
      void subscription.refreshEntitlement();
      return subscription.getPlans();
    },
  });
}

export function usePurchaseMutation(): UseMutationResult<PurchaseOutcome, Error, string> {
  const { subscription } = useAppCore();
  return useMutation({ mutationFn: (planId: string) => subscription.purchasePlan(planId) });
}

export function useRestoreMutation(): UseMutationResult<RestoreOutcome, Error, void> {
  const { subscription } = useAppCore();
  return useMutation({ mutationFn: () => subscription.restorePurchase() });
}
