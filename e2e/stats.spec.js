import { expect, test } from './support';
import { getButton } from './support/locators';
import { createMatchInGroup } from './support/matches';
import { scoreRack } from './support/scoreboard';

/** Finds the leaderboard row whose label, after the rank, starts with `text`. */
const getRow = (phone, text) =>
  phone.getByRole('button', { name: new RegExp(`^\\d+\\w\\w, ${text}`) });

const fetchLeaderboard = (api, player, group) =>
  api.request(player, 'GET', `/groups/${group.id}/leaderboard?format=r3`);

test('acceptance check 4: a deciding Golden Break ends the match, and counts once it is confirmed', async ({
  api,
  openPhone,
}) => {
  const { group, mia, sam, priya, match, path } = await createMatchInGroup(({ sam, priya }) => ({
    racks: [sam, priya, sam, priya],
  }));
  const racks = [{ winner: priya, kind: 'golden_break' }];
  await api.createMatch({ group, playerA: priya, playerB: mia, state: 'confirmed', racks });
  const miaPhone = await openPhone(mia, { path: `/groups/${group.id}/leaderboard` });
  const samPhone = await openPhone(sam, { path });
  const priyaPhone = await openPhone(priya, { path });

  await scoreRack(samPhone, priya, 'Golden Break');

  await expect(priyaPhone.getByRole('heading', { name: 'Confirm result' })).toBeVisible();
  await expect(priyaPhone.getByText('2–3', { exact: true }).first()).toBeVisible();
  await expect
    .poll(() => api.getMatch(sam, match))
    .toMatchObject({ state: 'awaiting_confirm', score_a: 2, score_b: 3 });
  await expect(
    getRow(miaPhone, 'Priya Shah, played 1, won 1, 100%, 1 Golden Break,'),
  ).toBeVisible();

  await getButton(samPhone, 'Confirm').tap();
  await getButton(priyaPhone, 'Confirm').tap();

  await expect(
    getRow(miaPhone, 'Priya Shah, played 2, won 2, 100%, 2 Golden Breaks'),
  ).toBeVisible();
  await expect(getRow(miaPhone, 'Sam Carter, played 1, won 0, 0%, 0 Golden Breaks')).toBeVisible();
  await getButton(priyaPhone, 'Priya Shah’s stats').tap();
  await getButton(priyaPhone, '2 Golden Breaks').tap();
  await expect(
    priyaPhone.getByRole('button', { name: /^Priya Shah beat Sam Carter 3–2.*Rack 5/ }),
  ).toBeVisible();
});

test('acceptance check 6: a dispute leaves the leaderboard unchanged and notifies the admins', async ({
  api,
  openPhone,
}) => {
  const { group, mia, sam, priya, match, path } = await createMatchInGroup(() => ({
    state: 'awaiting_confirm',
  }));
  await api.createMatch({ group, playerA: priya, playerB: sam, state: 'confirmed' });
  const expectedLeaderboard = await fetchLeaderboard(api, mia, group);
  const miaPhone = await openPhone(mia, { path: '/notifications' });
  const samPhone = await openPhone(sam, { path });
  const priyaPhone = await openPhone(priya, { path });

  await getButton(samPhone, 'Confirm').tap();
  await expect(priyaPhone.getByText('Confirmed', { exact: true })).toBeVisible();
  await getButton(priyaPhone, 'Dispute').tap();
  await getButton(priyaPhone, 'Send dispute').tap();

  await expect(samPhone.getByRole('heading', { name: 'Disputed result' })).toBeVisible();
  expect((await api.getMatch(sam, match)).state).toBe('disputed');
  await expect(
    miaPhone.getByRole('button', { name: /Priya.* disputed the result with Sam/ }).first(),
  ).toBeVisible();
  expect(await fetchLeaderboard(api, mia, group)).toEqual(expectedLeaderboard);
  await miaPhone.goto(`/groups/${group.id}/leaderboard`);
  await expect(getRow(miaPhone, 'Sam Carter, played 1, won 0')).toBeVisible();
});

test('acceptance check 8: after winning 8 of 11 Races to 5, a player is listed under Pro', async ({
  api,
  openPhone,
}) => {
  const { group, players } = await api.createGroupWithPlayers();
  const [sam, priya] = players;
  const options = { group, playerA: sam, playerB: priya, format: 'r5' };
  for (const winner of [sam, priya, sam, sam, priya, sam, sam, priya, sam, sam]) {
    await api.createMatch({ ...options, state: 'confirmed', winner });
  }
  const match = await api.createMatch({ ...options, state: 'awaiting_confirm', winner: sam });
  const samPhone = await openPhone(sam, { path: `/matches/${match.id}` });
  const priyaPhone = await openPhone(priya, { path: `/matches/${match.id}` });

  await getButton(priyaPhone, 'Confirm').tap();
  await getButton(samPhone, 'Confirm').tap();
  await samPhone.getByRole('button', { name: /^What changed for you.*1st in Pro/ }).tap();

  await expect(samPhone.getByRole('tab', { name: 'Race 5', selected: true })).toBeVisible();
  await expect(samPhone.getByRole('tab', { name: 'Pro · 1', selected: true })).toBeVisible();
  await expect(getRow(samPhone, 'Sam Carter \\(you\\), played 11, won 8, 73%')).toBeVisible();
  await expect(getRow(samPhone, 'Priya Shah')).toBeHidden();
});

test('the leaderboard remembers its format after a restart', async ({ api, openPhone }) => {
  const { group, players } = await api.createGroupWithPlayers();
  const phone = await openPhone(players[0], { path: `/groups/${group.id}/leaderboard` });
  await phone.getByRole('tab', { name: 'Race 9' }).tap();
  await expect(phone.getByRole('tab', { name: 'Race 9', selected: true })).toBeVisible();

  await phone.reload();

  await expect(phone.getByRole('tab', { name: 'Race 9', selected: true })).toBeVisible();
});
