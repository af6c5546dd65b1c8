import { Linking, Platform } from 'react-native';

const PRODUCT_ID_BY_PLAN_ID = { player: 'chalkup_player', club: 'chalkup_club' };

const STORE_BY_PLATFORM = {
  ios: { id: 'app_store', managementUrl: 'https://apps.apple.com/account/subscriptions' },
  android: {
    id: 'google_play',
    managementUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

/**
 * @typedef {{planId: string, purchaseToken: string}} Entitlement
 *   What the device's store account holds. It grants nothing until the server has verified it.
 *
 * @typedef {object} Billing
 * @property {string} store The server's name for the store.
 * @property {() => Promise<{id: string, price: string, period: string}[]>} getPlans
 *   `price` is localized, and `period` is an ISO 8601 duration such as `P1M`.
 * @property {(planId: string, profileId: string) => Promise<{status: 'purchased' | 'pending' | 'cancelled', entitlement: Entitlement | null}>} purchase
 *   Rejects if the store refuses the payment.
 * @property {() => Promise<Entitlement | null>} restore May ask the player to sign in to the store.
 * @property {() => Promise<Entitlement | null>} currentEntitlement Never asks the player anything.
 * @property {() => Promise<void>} manageSubscription Opens the store's own subscription page.
 */

function getPlanId(productId) {
  return Object.keys(PRODUCT_ID_BY_PLAN_ID).find((id) => PRODUCT_ID_BY_PLAN_ID[id] === productId);
}

function parseEntitlement(purchase) {
  if (!purchase?.purchaseToken) return null;
  return { planId: getPlanId(purchase.productId), purchaseToken: purchase.purchaseToken };
}

/**
 * @param {import('../../modules/store-billing').StoreBilling} storeBilling
 * @returns {Billing}
 */
export function createBilling(storeBilling) {
  const store = STORE_BY_PLATFORM[Platform.OS];
  const currentEntitlement = async () => parseEntitlement(await storeBilling.getLatestPurchase());

  return {
    store: store.id,
    currentEntitlement,

    async getPlans() {
      const products = await storeBilling.getProducts(Object.values(PRODUCT_ID_BY_PLAN_ID));
      return products.map(({ productId, ...offer }) => ({ id: getPlanId(productId), ...offer }));
    },

    async purchase(planId, profileId) {
      const result = await storeBilling.purchase(PRODUCT_ID_BY_PLAN_ID[planId], profileId);
      return { status: result.status, entitlement: parseEntitlement(result) };
    },

    async restore() {
      await storeBilling.syncPurchases?.();
      return currentEntitlement();
    },

    manageSubscription: () => Linking.openURL(store.managementUrl),
  };
}
