import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildBilling, buildEntitlement, buildPlanRefusal, PLANS } from '../../../../test/billing';
import { buildProfile } from '../../../../test/fixtures';
import { buildError, emitFrame, pressButton, renderApp, server } from '../../../../test/renderApp';

jest.mock('../../../config/environment', () => ({
  ...jest.requireActual('../../../config/environment'),
  LEGAL_LINKS: [{ label: 'Terms of use', url: 'https://example.com/terms' }],
}));

const FREE_PROFILE = buildProfile({ plan: 'free', free_matches_left: 1 });
const SUBSCRIPTION = { store: 'app_store', expires_at: '2027-02-10T12:00:00Z', will_renew: true };

function renderScreen({ path = 'subscription', profile = FREE_PROFILE, ...billingOverrides } = {}) {
  server.onGet('/profile').reply(200, profile);
  return renderApp({ path, services: { billing: buildBilling(billingOverrides) } });
}

function grantPlanOnPurchase(plan) {
  server.onPost('/billing/purchases').reply(() => {
    server.onGet('/profile').reply(200, buildProfile({ plan }));
    return [200, buildProfile({ plan })];
  });
}

const listPurchaseBodies = () => server.history.post.map(({ data }) => JSON.parse(data));

beforeEach(() => {
  server.onGet('/billing/plans').reply(200, PLANS);
});

test('compares the limits that the server reports', async () => {
  await renderScreen();

  expect(screen.getByLabelText('Matches: Free 3, Player unlimited, Club unlimited')).toBeVisible();
  expect(screen.getByLabelText('Export standings: Free no, Player no, Club yes')).toBeVisible();
});

test('shows the free matches that are left', async () => {
  await renderScreen();

  expect(screen.getByText('1 of 3 free matches left')).toBeOnTheScreen();
});

test('shows the store’s prices and periods', async () => {
  await renderScreen();

  expect(screen.getByRole('radio', { name: 'Player, £2.99 a month' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Club, £19.99 every 3 months' })).toBeOnTheScreen();
});

test.each([
  ['matches', 'You’ve used your 3 free matches', 'Subscribe to Player'],
  ['tournaments', 'Run your own tournaments', 'Subscribe to Player'],
  ['entrants', 'Go beyond 16 entrants', 'Subscribe to Club'],
  ['export', 'Export your standings', 'Subscribe to Club'],
])('reason %s is explained, with the lowest plan that lifts it', async (reason, title, action) => {
  await renderScreen({ path: `subscription?reason=${reason}` });

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: action })).toBeEnabled();
});

test('a legal link opens its configured address', async () => {
  await renderScreen();

  await pressButton('Terms of use');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/terms');
});

test('a purchase sends the store’s proof, and no plan, to the server', async () => {
  grantPlanOnPurchase('player');
  await renderScreen();

  await pressButton('Subscribe to Player');

  expect(listPurchaseBodies()).toEqual([{ store: 'app_store', purchase_token: 'player-token' }]);
});

test.each([
  ['Purchase cancelled', async () => ({ status: 'cancelled', entitlement: null })],
  ['Purchase pending', async () => ({ status: 'pending', entitlement: null })],
  ['Purchase failed', () => Promise.reject(new Error('Declined'))],
])('"%s" keeps the free plan', async (message, purchase) => {
  await renderScreen({ purchase });

  await pressButton('Subscribe to Player');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your plan is Free')).toBeOnTheScreen();
});

test('a pending purchase with a proof is reported to the server', async () => {
  grantPlanOnPurchase('free');
  const entitlement = buildEntitlement('player');
  await renderScreen({ purchase: async () => ({ status: 'pending', entitlement }) });

  await pressButton('Subscribe to Player');

  expect(listPurchaseBodies()).toHaveLength(1);
});

test('a paid purchase that the server cannot verify points to Restore', async () => {
  server.onPost('/billing/purchases').reply(503, buildError('service_unavailable', 'Try again.'));
  await renderScreen();

  await pressButton('Subscribe to Player');

  expect(screen.getByText('We couldn’t confirm your purchase yet')).toBeOnTheScreen();
});

test('nothing is bought while the store account’s subscription is another profile’s', async () => {
  const error = buildError('purchase_owned_by_other_profile', 'It belongs to another account.');
  server.onPost('/billing/purchases').reply(409, error);
  const purchase = jest.fn();
  await renderScreen({ purchase, currentEntitlement: async () => buildEntitlement('club') });

  await pressButton('Subscribe to Player');

  expect(screen.getByText('It belongs to another account.')).toBeOnTheScreen();
  expect(purchase).not.toHaveBeenCalled();
});

test('subscribing again after an unverified purchase grants it without a second one', async () => {
  server.onPost('/billing/purchases').reply(503, buildError('service_unavailable', 'Try again.'));
  await renderScreen({
    purchase: () => Promise.reject(new Error('Already owned')),
    currentEntitlement: async () => buildEntitlement('player'),
  });
  grantPlanOnPurchase('player');

  await pressButton('Subscribe to Player');

  expect(screen.getByText('You’re on the Player plan')).toBeOnTheScreen();
});

test('a downgrade that the store defers is shown as booked', async () => {
  grantPlanOnPurchase('club');
  await renderScreen({ profile: buildProfile({ plan: 'club' }) });
  fireEvent.press(screen.getByRole('radio', { name: /^Player/ }));

  await pressButton('Switch to Player');

  expect(screen.getByText('Plan change booked')).toBeOnTheScreen();
});

test('Restore grants the store account’s plan', async () => {
  grantPlanOnPurchase('club');
  await renderScreen({ restore: async () => buildEntitlement('club') });

  await pressButton('Restore purchases');

  expect(screen.getByText('You’re on the Club plan')).toBeOnTheScreen();
});

test('Restore says when the store account holds nothing', async () => {
  await renderScreen();

  await pressButton('Restore purchases');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('Restore shows the refusal of another account’s purchase', async () => {
  const error = buildError('purchase_owned_by_other_profile', 'It belongs to another account.');
  server.onPost('/billing/purchases').reply(409, error);
  await renderScreen({ restore: async () => buildEntitlement('club') });

  await pressButton('Restore purchases');

  expect(screen.getByText('It belongs to another account.')).toBeOnTheScreen();
});

test('Retry loads the prices after a failure', async () => {
  const getPlans = jest.fn(buildBilling().getPlans).mockRejectedValueOnce(new Error('No store'));
  await renderScreen({ getPlans });

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Subscribe to Player' })).toBeEnabled();
});

test('one Retry loads both the plans and the profile', async () => {
  server.onGet('/billing/plans').reply(400);
  server.onGet('/profile').reply(400);
  await renderApp({ path: 'subscription' });
  server.onGet('/billing/plans').reply(200, PLANS);
  server.onGet('/profile').reply(200, FREE_PROFILE);

  await pressButton('Retry');

  expect(await screen.findByLabelText('Your plan is Free')).toBeOnTheScreen();
});

test('a cancelled subscription shows its last day', async () => {
  const subscription = { ...SUBSCRIPTION, will_renew: false };

  await renderScreen({ profile: buildProfile({ subscription }) });

  expect(screen.getByText('Ends on 10 February 2027')).toBeOnTheScreen();
});

test('a subscriber manages their plan in the store', async () => {
  const manageSubscription = jest.fn(async () => {});
  await renderScreen({ profile: buildProfile({ subscription: SUBSCRIPTION }), manageSubscription });

  await pressButton('Manage subscription');

  expect(manageSubscription).toHaveBeenCalledTimes(1);
});

test('a subscriber of the other store cannot buy a second time', async () => {
  const subscription = { ...SUBSCRIPTION, store: 'google_play' };

  await renderScreen({
    path: 'subscription?reason=export',
    profile: buildProfile({ subscription }),
  });

  expect(screen.getByText(/You subscribed through Google Play/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Switch to Club' })).toBeNull();
});

test('the plan follows a profile_changed frame', async () => {
  await renderScreen();
  server.onGet('/profile').reply(200, buildProfile({ plan: 'club' }));

  await emitFrame('/ws/profile', 'profile_changed', {});

  expect(await screen.findByLabelText('Your plan is Club')).toBeOnTheScreen();
});

test('a purchase that completed while the app was closed is reported at launch', async () => {
  grantPlanOnPurchase('club');

  await renderScreen({ currentEntitlement: async () => buildEntitlement('club') });

  expect(await screen.findByLabelText('Your plan is Club')).toBeOnTheScreen();
});

describe('after Join group is refused', () => {
  beforeEach(async () => {
    server.onPost('/groups/join').reply(403, buildPlanRefusal('groups'));
    await renderScreen({ path: 'join/K7M4QX' });
    await pressButton('Join group');
  });

  test('the paywall opens with the reason', async () => {
    expect(await screen.findByText('Free covers 1 group')).toBeOnTheScreen();
  });

  test('Back returns to the form and its error', async () => {
    await pressButton('Back');

    expect(screen.getByText('Subscription required')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('K7M 4QX')).toBeOnTheScreen();
  });

  test('a purchase returns to the form without its error', async () => {
    grantPlanOnPurchase('player');
    await screen.findByText('£2.99');

    await pressButton('Subscribe to Player');
    await emitFrame('/ws/profile', 'profile_changed', {});

    expect(screen.queryByText('Subscription required')).toBeNull();
    expect(screen.getByDisplayValue('K7M 4QX')).toBeOnTheScreen();
  });
});
