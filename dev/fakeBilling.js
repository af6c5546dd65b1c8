// Stands in for the app stores. The tester picks each outcome in `FakeStoreDialog`.
import { create } from 'zustand';

import { Button } from '../src/components/ui/Button';
import { Dialog } from '../src/components/ui/Dialog';
import { Column } from '../src/components/ui/Layout';
import { PLAN_NAMES } from '../src/config/plans';
import { ThemeContext, usePreferredTheme } from '../src/hooks/useTheme';
import { useAuthStore } from '../src/stores/authStore';

const OFFERS = [
  { id: 'player', price: '£2.99', period: 'P1M' },
  { id: 'club', price: '£7.99', period: 'P1M' },
];

const usePromptStore = create(() => ({ prompt: null }));
// Each test login has its own store account, until the app reloads.
const entitlementByProfileId = new Map();

/** Resolves to the key of `labelByChoice` that the tester picks, or to null on Cancel. */
function promptTester(message, labelByChoice) {
  return new Promise((resolve) =>
    usePromptStore.setState({ prompt: { message, labelByChoice, resolve } }),
  );
}

function setEntitlement(planId) {
  const entitlement = { planId, purchaseToken: planId === 'free' ? 'expired' : planId };
  entitlementByProfileId.set(useAuthStore.getState().profileId, entitlement);
  return entitlement;
}

/** @type {import('../src/services/billing').Billing} */
export const fakeBilling = {
  store: 'dev',
  getPlans: async () => OFFERS,
  currentEntitlement: async () =>
    entitlementByProfileId.get(useAuthStore.getState().profileId) ?? null,

  async purchase(planId) {
    const status = await promptTester(`Choose how buying ${PLAN_NAMES[planId]} ends.`, {
      purchased: 'Grant',
      refused: 'Refuse',
      pending: 'Leave pending',
    });
    if (status === 'refused') throw new Error(`The test store refused planId ${planId}.`);
    const entitlement = status === 'purchased' ? setEntitlement(planId) : null;
    return { status: status ?? 'cancelled', entitlement };
  },

  async restore() {
    const planId = await promptTester('Choose what the store account holds.', {
      player: 'Restore Player',
      club: 'Restore Club',
    });
    return planId && setEntitlement(planId);
  },

  async manageSubscription() {
    const planId = await promptTester('A real store keeps the plan until its period ends.', {
      free: 'Expire now',
    });
    if (planId) setEntitlement(planId);
  },
};

export function FakeStoreDialog() {
  const theme = usePreferredTheme();
  const prompt = usePromptStore((state) => state.prompt);
  if (!prompt) return null;

  function submitChoice(choice) {
    usePromptStore.setState({ prompt: null });
    prompt.resolve(choice);
  }

  const [[mainChoice, mainLabel], ...otherEntries] = Object.entries(prompt.labelByChoice);
  return (
    <ThemeContext value={theme}>
      <Dialog
        icon="star"
        title="Test store"
        message={prompt.message}
        confirmLabel={mainLabel}
        onConfirm={() => submitChoice(mainChoice)}
        onCancel={() => submitChoice(null)}
      >
        <Column gap="sm">
          {otherEntries.map(([choice, label]) => (
            <Button
              key={choice}
              label={label}
              variant="secondary"
              onPress={() => submitChoice(choice)}
            />
          ))}
        </Column>
      </Dialog>
    </ThemeContext>
  );
}
