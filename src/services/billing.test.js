import { Platform } from 'react-native';

import { createBilling } from './billing';

const NATIVE_PURCHASE = { productId: 'chalkup_club', purchaseToken: '1001' };
const ENTITLEMENT = { planId: 'club', purchaseToken: '1001' };

test('each platform names its own store', () => {
  expect(createBilling({}).store).toBe(Platform.OS === 'ios' ? 'app_store' : 'google_play');
});

test('getPlans maps the store’s products to plans', async () => {
  const getProducts = async (productIds) =>
    productIds.map((productId) => ({ productId, price: '£1', period: 'P1M' }));

  expect(await createBilling({ getProducts }).getPlans()).toEqual([
    { id: 'player', price: '£1', period: 'P1M' },
    { id: 'club', price: '£1', period: 'P1M' },
  ]);
});

test('purchase buys the plan’s product for the profile', async () => {
  const purchase = jest.fn(async () => ({ status: 'purchased', ...NATIVE_PURCHASE }));

  const result = await createBilling({ purchase }).purchase('club', 'sam');

  expect(purchase).toHaveBeenCalledWith('chalkup_club', 'sam');
  expect(result).toEqual({ status: 'purchased', entitlement: ENTITLEMENT });
});

test('a cancelled purchase has no entitlement', async () => {
  const billing = createBilling({ purchase: async () => ({ status: 'cancelled' }) });

  expect(await billing.purchase('club', 'sam')).toEqual({ status: 'cancelled', entitlement: null });
});

test('restore reads the purchase that synchronizing fetched', async () => {
  let latestPurchase = null;
  const billing = createBilling({
    syncPurchases: async () => (latestPurchase = NATIVE_PURCHASE),
    getLatestPurchase: async () => latestPurchase,
  });

  expect(await billing.restore()).toEqual(ENTITLEMENT);
});

test('restore returns null for an empty store account', async () => {
  expect(await createBilling({ getLatestPurchase: async () => null }).restore()).toBeNull();
});
