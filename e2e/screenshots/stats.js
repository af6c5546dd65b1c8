import { capture, expect, goOffline, test } from '../support';

const LONG_NAMES = ['Maximiliana Featherstone', 'WWWWWWWWWWWWWWWWWWWWWWWW'];

async function openSeededLeaderboard({ api, openPhone }) {
  const sam = await api.signIn('sam@example.com');
  const group = await api.findGroup(sam, 'Thursday Pool');
  const phone = await openPhone(sam, { path: `/groups/${group.id}/leaderboard` });
  await phone.getByRole('tab', { name: 'Race 5' }).click();
  await phone.getByRole('tab', { name: /^Pro · / }).click();
  return phone;
}

test('leaderboard', async ({ api, openPhone }) => {
  const phone = await openSeededLeaderboard({ api, openPhone });
  await capture(phone, 'leaderboard');

  await phone.getByRole('tab', { name: /^Amateur/ }).click();
  await capture(phone, 'leaderboard-amateur');

  await phone.getByRole('button', { name: 'How ranking works' }).click();
  await expect(phone.getByRole('button', { name: 'Got it' })).toBeVisible();
  await capture(phone, 'leaderboard-ranking-sheet');
  await phone.getByRole('button', { name: 'Got it' }).click();

  await goOffline(phone);
  await expect(phone.getByRole('alert')).toBeVisible();
  await capture(phone, 'leaderboard-offline');

  await phone.getByRole('tab', { name: 'Race 9' }).click();
  await expect(phone.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(phone, 'leaderboard-offline-unloaded');
});

test('player stats', async ({ api, openPhone }) => {
  const phone = await openSeededLeaderboard({ api, openPhone });
  await phone.getByRole('button', { name: /^\d+\w\w, Priya Shah/ }).click();
  await expect(phone.getByText('Last 10')).toBeVisible();
  await capture(phone, 'player-stats');

  await phone.getByText('Amateur below 50%').scrollIntoViewIfNeeded();
  await capture(phone, 'player-stats-trend');

  await phone.getByRole('button', { name: 'Show matches' }).click();
  await capture(phone, 'player-stats-results');

  await phone.getByRole('button', { name: /^\d+ Rack Whitewash/ }).click();
  await expect(phone.getByRole('button', { name: / beat .*Rack \d/ }).first()).toBeVisible();
  await capture(phone, 'event-matches');
});

test('records', async ({ api, openPhone }) => {
  const phone = await openSeededLeaderboard({ api, openPhone });
  await phone.getByRole('button', { name: 'Records', exact: true }).click();
  await expect(phone.getByText('The black potted on the break')).toBeVisible();
  await capture(phone, 'records');
});

test('a new group with long names', async ({ api, openPhone }) => {
  const { group, players } = await api.createGroupWithPlayers(LONG_NAMES);
  const [playerA, playerB] = players;
  const phone = await openPhone(playerA, { path: `/groups/${group.id}/players/${playerB.id}` });
  await expect(phone.getByText('No confirmed matches yet')).toBeVisible();
  await capture(phone, 'player-stats-empty');

  await phone.goto(`/groups/${group.id}/records`);
  await expect(phone.getByText('None yet')).toHaveCount(4);
  await capture(phone, 'records-empty');

  await phone.goto(`/groups/${group.id}/leaderboard`);
  await expect(phone.getByText('No confirmed matches in this format yet')).toBeVisible();
  await capture(phone, 'leaderboard-empty');

  await api.createMatch({ group, playerA, playerB, state: 'confirmed' });
  // The reload clears the match's notification banner.
  await phone.reload();
  await expect(phone.getByText('Top of the table')).toBeVisible();
  await capture(phone, 'leaderboard-long-names');

  await phone.getByRole('button', { name: /^2nd/ }).click();
  await expect(phone.getByText('Last 10')).toBeVisible();
  await capture(phone, 'player-stats-long-name');

  await phone.getByText('Amateur below 50%').scrollIntoViewIfNeeded();
  await capture(phone, 'player-stats-first-match');

  await phone.getByRole('button', { name: '0 Golden Breaks', exact: true }).click();
  await expect(phone.getByText('No Golden Breaks yet')).toBeVisible();
  await capture(phone, 'event-matches-empty');
});

test('a promotion on the match summary', async ({ api, openPhone }) => {
  const { group, players } = await api.createGroupWithPlayers();
  const [playerA, playerB] = players;
  const options = { group, playerA, playerB, state: 'confirmed' };
  for (let matchCount = 1; matchCount < 10; matchCount += 1) await api.createMatch(options);
  const racks = [playerB, { winner: playerA, kind: 'golden_break' }];
  const match = await api.createMatch({ ...options, racks });

  const phone = await openPhone(playerA, { path: `/matches/${match.id}` });
  await expect(phone.getByText('Promoted to Pro')).toBeVisible();
  await capture(phone, 'match-promotion');
});

test('leaderboard while loading', async ({ api, openPhone }) => {
  const phone = await openSeededLeaderboard({ api, openPhone });
  await phone.route(/leaderboard\?format=r9/, () => {});
  await phone.getByRole('tab', { name: 'Race 9' }).click();
  await expect(phone.getByRole('progressbar').last()).toBeVisible();
  await capture(phone, 'leaderboard-loading');
});
