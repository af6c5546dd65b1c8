import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { PROFILE_KEY } from './profile';
import { INLINE_ERRORS, PERSISTED_QUERY } from './queryClient';
import { listPlans, recordPurchase } from '../../api/billing';
import { useAuthStore, useProfileId } from '../../stores/authStore';
import { useServices } from '../useServices';

/** Every plan's limits, from the lowest plan to the highest. */
export function usePlans() {
  return useQuery({ queryKey: ['plans'], queryFn: listPlans, ...PERSISTED_QUERY });
}

/** The store's price and period for each paid plan. */
export function useOffers() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['offers'], queryFn: () => billing.getPlans() });
}

/** Returns a function that has the server verify an entitlement, and resolves to the profile. */
function useSubmitEntitlement() {
  const { billing } = useServices();
  const queryClient = useQueryClient();

  return async function submitEntitlement({ purchaseToken }) {
    const profile = await recordPurchase({ store: billing.store, purchase_token: purchaseToken });
    // The player may have signed out while the request was in flight.
    if (profile.id === useAuthStore.getState().profileId) {
      queryClient.setQueryData(PROFILE_KEY, profile);
      queryClient.invalidateQueries();
    }
    return profile;
  };
}

/**
 * `mutate` takes a plan id. The result's `status` is the store's, and its `profile` is the
 * server's after a completed purchase.
 */
export function usePurchasePlan() {
  const { billing } = useServices();
  const profileId = useProfileId();
  const submitEntitlement = useSubmitEntitlement();
  return useMutation({
    async mutationFn(planId) {
      // Before any payment: the store account's subscription may be another profile's, which the
      // server refuses, or an earlier purchase of this plan that was never verified.
      const heldEntitlement = await billing.currentEntitlement();
      const profile = heldEntitlement && (await submitEntitlement(heldEntitlement));
      if (profile?.plan === planId) return { status: 'purchased', profile };

      const { status, entitlement } = await billing.purchase(planId, profileId);
      if (status === 'purchased') return { status, profile: await submitEntitlement(entitlement) };
      // The server then notices the payment even if the app stays closed. `useSyncEntitlement`
      // repeats a failed attempt.
      if (entitlement) submitEntitlement(entitlement).catch(() => {});
      return { status };
    },
    meta: INLINE_ERRORS,
  });
}

/** The result is the updated profile, or null if the store account holds no subscription. */
export function useRestorePurchases() {
  const { billing } = useServices();
  const submitEntitlement = useSubmitEntitlement();
  return useMutation({
    async mutationFn() {
      const entitlement = await billing.restore();
      return entitlement && submitEntitlement(entitlement);
    },
    meta: INLINE_ERRORS,
  });
}

/**
 * Returns a function that silently reports the store's entitlement if it differs from the
 * profile's plan or, with `isForced`, in any case.
 */
export function useSyncEntitlement({ isForced = false } = {}) {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const submitEntitlement = useSubmitEntitlement();
  return useMutation({
    async mutationFn() {
      const entitlement = await billing.currentEntitlement();
      const isCurrent = entitlement?.planId === queryClient.getQueryData(PROFILE_KEY)?.plan;
      if (entitlement && (isForced || !isCurrent)) await submitEntitlement(entitlement);
    },
    meta: INLINE_ERRORS,
  }).mutate;
}
