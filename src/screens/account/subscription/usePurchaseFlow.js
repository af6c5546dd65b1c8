import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ApiError } from '../../../api/client';
import { PLAN_NAMES } from '../../../config/plans';
import { usePurchasePlan, useRestorePurchases } from '../../../hooks/queries/billing';
import { showToast } from '../../../services/toast';

const ERROR_STYLE = { tone: 'danger', icon: 'error' };

const NOTICES = {
  cancelled: { tone: 'primary', title: 'Purchase cancelled', message: 'Your plan hasn’t changed.' },
  pending: {
    icon: 'clock',
    title: 'Purchase pending',
    message: 'Your plan changes once the store confirms the payment.',
  },
  refused: {
    ...ERROR_STYLE,
    title: 'Purchase failed',
    message: 'Your plan hasn’t changed. Check your payment method and try again.',
  },
  unverified: {
    icon: 'clock',
    title: 'We couldn’t confirm your purchase yet',
    message: 'It’s safe with the store. Tap Restore in a moment.',
  },
  scheduled: {
    icon: 'clock',
    title: 'Plan change booked',
    message: 'Your new plan starts at the next renewal.',
  },
  nothingToRestore: {
    tone: 'primary',
    title: 'Nothing to restore',
    message: 'This store account has no active Chalkup subscription.',
  },
};

function describePurchaseError(error) {
  if (!(error instanceof ApiError)) return NOTICES.refused;
  if (error.status !== 409) return NOTICES.unverified;
  return { ...ERROR_STYLE, title: 'Your plan hasn’t changed', message: error.message };
}

function describeRestoreError(error) {
  const message = error instanceof ApiError ? error.message : 'The store didn’t answer. Try again.';
  return { ...ERROR_STYLE, title: 'Couldn’t restore your purchases', message };
}

/** Runs a purchase or a restore. Success leaves the screen; any other outcome sets `notice`. */
export function usePurchaseFlow() {
  const navigation = useNavigation();
  const purchaseMutation = usePurchasePlan();
  const restoreMutation = useRestorePurchases();
  const [notice, setNotice] = useState(null);

  function showNotice(newNotice) {
    setNotice(newNotice);
    AccessibilityInfo.announceForAccessibility(`${newNotice.title}. ${newNotice.message}`);
  }

  function finishPurchase({ plan }) {
    showToast({
      title: `You’re on the ${PLAN_NAMES[plan]} plan`,
      tone: 'success',
      icon: 'success',
    });
    if (navigation.isFocused()) navigation.goBack();
  }

  function handlePurchase({ status, profile }, planId) {
    if (status !== 'purchased') showNotice(NOTICES[status]);
    else if (profile.plan === planId) finishPurchase(profile);
    // The App Store applies a downgrade only when the period that was paid for ends.
    else showNotice(profile.plan === 'club' ? NOTICES.scheduled : NOTICES.unverified);
  }

  function handleRestore(profile) {
    if (profile && profile.plan !== 'free') finishPurchase(profile);
    else showNotice(NOTICES.nothingToRestore);
  }

  return {
    notice,
    isPurchasing: purchaseMutation.isPending,
    isRestoring: restoreMutation.isPending,

    purchasePlan(planId) {
      setNotice(null);
      purchaseMutation.mutate(planId, {
        onSuccess: handlePurchase,
        onError: (error) => showNotice(describePurchaseError(error)),
      });
    },

    restorePurchases() {
      setNotice(null);
      restoreMutation.mutate(undefined, {
        onSuccess: handleRestore,
        onError: (error) => showNotice(describeRestoreError(error)),
      });
    },
  };
}
