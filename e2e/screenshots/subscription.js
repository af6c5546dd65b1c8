import { capture, expect, goOffline, test } from '../support';
import { openPaywallFromNewMatch } from '../support/billing';
import { getButton } from '../support/locators';

test('paywall', async ({ openPhone }) => {
  const phone = await openPaywallFromNewMatch(openPhone);
  await expect(phone.getByText('0 of 3 free matches left')).toBeVisible();
  await capture(phone, 'subscription-paywall');

  await phone.getByText('A group’s limits follow').scrollIntoViewIfNeeded();
  await capture(phone, 'subscription-comparison');

  for (const [outcome, name] of [
    ['Refuse', 'refused'],
    ['Leave pending', 'pending'],
  ]) {
    await getButton(phone, 'Subscribe to Player').tap();
    await getButton(phone, outcome).tap();
    await expect(phone.getByText('Test store')).toBeHidden();
    await capture(phone, `subscription-${name}`);
  }
});

test('current plan', async ({ api, openPhone }) => {
  const freePhone = await openPhone(await api.createPlayer({ plan: 'free' }), {
    path: '/subscription',
  });
  await expect(freePhone.getByText('3 of 3 free matches left')).toBeVisible();
  await capture(freePhone, 'subscription-free');
  await goOffline(freePhone);
  await expect(freePhone.getByText('Subscribing needs a connection.')).toBeVisible();
  await capture(freePhone, 'subscription-free-offline');

  const clubPhone = await openPhone(await api.createPlayer({ plan: 'club' }), {
    path: '/subscription',
  });
  await expect(clubPhone.getByText('Renews on')).toBeVisible();
  await capture(clubPhone, 'subscription-club');
});

test('export paywall', async ({ api, openPhone }) => {
  const { group, players } = await api.createGroupWithPlayers();
  const phone = await openPhone(players[0], { path: `/groups/${group.id}/leaderboard` });
  await getButton(phone, 'Export standings').tap();
  await expect(phone.getByText('Export your standings')).toBeVisible();
  await capture(phone, 'subscription-export');
});
