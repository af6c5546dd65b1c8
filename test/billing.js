const PLAYER_LIMITS = {
  max_match_count: null,
  max_group_count: null,
  max_member_count: 16,
  max_entrant_count: 16,
  can_create_tournaments: true,
  can_export_standings: false,
};

export const PLANS = [
  {
    ...PLAYER_LIMITS,
    id: 'free',
    max_match_count: 3,
    max_group_count: 1,
    can_create_tournaments: false,
  },
  { ...PLAYER_LIMITS, id: 'player' },
  {
    ...PLAYER_LIMITS,
    id: 'club',
    max_member_count: 200,
    max_entrant_count: 64,
    can_export_standings: true,
  },
];

export const buildEntitlement = (planId) => ({ planId, purchaseToken: `${planId}-token` });

export function buildPlanRefusal(reason) {
  return { error: { code: 'subscription_required', message: 'Subscription required', reason } };
}

/** Returns a billing service whose store account is empty, and which grants every purchase. */
export function buildBilling(overrides) {
  return {
    store: 'app_store',
    getPlans: async () => [
      { id: 'player', price: '£2.99', period: 'P1M' },
      { id: 'club', price: '£19.99', period: 'P3M' },
    ],
    purchase: async (planId) => ({ status: 'purchased', entitlement: buildEntitlement(planId) }),
    restore: async () => null,
    currentEntitlement: async () => null,
    manageSubscription: async () => {},
    ...overrides,
  };
}
