import fs from 'node:fs/promises';

import { expect, test } from './support';
import { openPaywallFromNewMatch } from './support/billing';
import { getButton } from './support/locators';

test('acceptance check 11: a free player’s fourth match opens the Subscription screen', async ({
  openPhone,
}) => {
  const phone = await openPaywallFromNewMatch(openPhone);

  await expect(phone.getByRole('heading', { name: 'Subscription' })).toBeVisible();
  await expect(phone.getByText('You’ve used your 3 free matches')).toBeVisible();
  await expect(phone.getByText('0 of 3 free matches left')).toBeVisible();
});

test('a purchase returns to New match, where the request then succeeds', async ({ openPhone }) => {
  const phone = await openPaywallFromNewMatch(openPhone);

  await getButton(phone, 'Subscribe to Player').tap();
  await getButton(phone, 'Grant').tap();
  await getButton(phone, 'Send request').tap();

  await expect(phone.getByRole('button', { name: 'Cancel request' })).toBeVisible();
});

for (const [outcome, message] of [
  ['Refuse', 'Purchase failed'],
  ['Cancel', 'Purchase cancelled'],
  ['Leave pending', 'Purchase pending'],
]) {
  test(`the store outcome "${outcome}" leaves the plan unchanged`, async ({ api, openPhone }) => {
    const player = await api.createPlayer({ plan: 'free' });
    const phone = await openPhone(player, { path: '/subscription' });

    await getButton(phone, 'Subscribe to Player').tap();
    await getButton(phone, outcome).tap();

    await expect(phone.getByText(message)).toBeVisible();
    expect((await api.request(player, 'GET', '/profile')).plan).toBe('free');
  });
}

test('a plan that lapses on the server changes the open screen', async ({ api, openPhone }) => {
  const player = await api.createPlayer({ plan: 'club' });
  const phone = await openPhone(player, { path: '/subscription' });
  await expect(phone.getByRole('button', { name: 'Manage subscription' })).toBeVisible();

  await api.setPlan(player, 'free');

  await expect(phone.getByText('3 of 3 free matches left')).toBeVisible();
});

test('an admin who buys Club exports the standings for Excel', async ({ api, openPhone }) => {
  const { group, players } = await api.createGroupWithPlayers(['Zoë "Z", Lee', '=1+1']);
  const [playerA, playerB] = players;
  await api.createMatch({ group, playerA, playerB, state: 'confirmed' });
  // A tap can miss a toast that is sliding in.
  const phone = await openPhone(playerA, {
    path: `/groups/${group.id}/leaderboard`,
    reducedMotion: 'reduce',
  });
  await getButton(phone, 'Export standings').tap();
  await getButton(phone, 'Switch to Club').tap();
  await getButton(phone, 'Grant').tap();
  // The toast covers the header until it is dismissed.
  await phone.getByText('You’re on the Club plan').tap();

  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    getButton(phone, 'Export standings').tap(),
  ]);

  expect(download.suggestedFilename()).toMatch(/^thursday-pool-race-to-3-.+\.csv$/);
  expect((await fs.readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFF"Division","Rank","Name"/),
    '"Amateur",1,"Zoë ""Z"", Lee",1,1,100.0,0,0,0,0',
    `"Amateur",2,"'=1+1",1,0,0.0,0,0,0,0`,
    '',
  ]);
});
