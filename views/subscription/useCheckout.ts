// The state of the Paywall: the plans, the selection, and the purchase or restore in progress.

import { useRef, useState } from 'react';

import type { Plan } from '../../services/billing';
import { usePlansQuery, usePurchaseMutation, useRestoreMutation } from './useStoreRequests';

export type CheckoutNotice = 'storeUnavailable' | 'pendingApproval' | 'nothingToRestore';

export interface Checkout {
  plans: Plan[];
  /** Undefined until the plans have loaded. */
  selectedPlan: Plan | undefined;
  notice: CheckoutNotice | undefined;
  isLoadingPlans: boolean;
  isPurchasing: boolean;
  isRestoring: boolean;
  selectPlan: (planId: string) => void;
  reloadPlans: () => void;
  purchasePlan: (planId: string) => void;
  restorePurchase: () => void;
}

export function useCheckout(): Checkout {
  const plansQuery = usePlansQuery();
  const purchase = usePurchaseMutation();
  const restore = useRestoreMutation();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  // A mutation reports `isPending` only after the next render, which a double tap can precede.
  const isBusyRef = useRef(false);
  const plans = plansQuery.data ?? [];

  function startRequest(sendRequest: (options: { onSettled: () => void }) => void): void {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    purchase.reset();
    restore.reset();
    sendRequest({ onSettled: () => (isBusyRef.current = false) });
  }

  function getNotice(): CheckoutNotice | undefined {
    if (purchase.data === 'pending') return 'pendingApproval';
    if (restore.data === 'notFound') return 'nothingToRestore';
    if (plansQuery.isError || purchase.isError || restore.isError) return 'storeUnavailable';
    return undefined;
  }

  return {
    plans,
    selectedPlan: plans.find(({ id }) => id === selectedPlanId) ?? plans[0],
    notice: getNotice(),
    isLoadingPlans: plansQuery.isPending,
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    selectPlan: setSelectedPlanId,
    reloadPlans() {
      if (!restore.isPending) restore.reset();
      void plansQuery.refetch();
    },
    purchasePlan: (planId) => startRequest((options) => purchase.mutate(planId, options)),
    restorePurchase: () => startRequest((options) => restore.mutate(undefined, options)),
  };
}
