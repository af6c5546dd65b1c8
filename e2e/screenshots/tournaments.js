import { api, capture, captureText, expect, test } from '../support';
import { expectText, getButton } from '../support/locators';
import { tapWhenSettled } from '../support/sheets';
import {
  acceptInvitations,
  createClub,
  getFixturePlayers,
  getTournament,
  listReadyFixtures,
  playFixture,
  postTournamentAction,
  startTournament,
} from '../support/tournaments';

// The smallest, an odd and the largest entrant count.
const ENTRANT_COUNTS_BY_TYPE = {
  knockout: [4, 13, 64],
  double_life: [4, 7, 32],
  group_champ: [6, 11, 64],
};

async function captureTabs(phone, name) {
  await capture(phone, name);
  for (const tab of await phone.getByRole('tab', { selected: false }).allTextContents()) {
    await phone.getByRole('tab', { name: tab }).tap();
    await capture(phone, `${name}-${tab.toLowerCase()}`);
  }
}

/** Plays fixtures in bracket order until `playedCount` are done, or the tournament has ended. */
async function playUntil(club, tournament, playedCount) {
  let { played } = (await getTournament(club.owner, tournament)).progress;
  while (played < playedCount) {
    const fixtures = await listReadyFixtures(club, tournament);
    if (fixtures.length === 0) return;
    for (const fixture of fixtures.slice(0, playedCount - played)) {
      played += 1;
      const hasOwner = getFixturePlayers(club, fixture).includes(club.owner);
      const isUpset = hasOwner ? fixture.bracket === 'final' : played % 3 === 0;
      await playFixture(club, fixture, { isUpset, loserScore: played % 3 });
    }
  }
}

async function startLiveMatch(club, tournament) {
  const fixture = (await listReadyFixtures(club, tournament)).find(
    (item) => !getFixturePlayers(club, item).includes(club.owner),
  );
  if (!fixture) return null;
  const [first, second] = getFixturePlayers(club, fixture);
  await api.postMatchAction(first, fixture.match, 'accept');
  for (const winner of [first, second, first]) {
    await api.addRack(winner, fixture.match);
  }
  return async function finishLiveMatch() {
    await api.finishMatch(first, fixture.match);
    await api.postMatchAction(club.owner, fixture.match, 'admin-confirm');
  };
}

for (const [type, entrantCounts] of Object.entries(ENTRANT_COUNTS_BY_TYPE)) {
  for (const entrantCount of entrantCounts) {
    test(`${type} of ${entrantCount}`, async ({ openPhone }) => {
      test.slow(entrantCount >= 32, 'It plays up to 127 matches over HTTP.');
      const club = await createClub(entrantCount);
      const [owner, ...members] = club.players;
      // The viewer's fixtures are then in the lower half of the tree.
      club.players = [members[0], owner, ...members.slice(1)];
      const tournament = await startTournament(club, { type, format: 'r3', name: 'Winter Open' });
      club.players = [owner, ...members];

      const phone = await openPhone(owner, { path: `/tournaments/${tournament.id}` });

      async function captureStage(stage, text) {
        await phone.reload();
        await expectText(phone, text);
        // The confetti comes to rest within three seconds, and reports nothing when it does.
        if (stage === 'finished') await phone.waitForTimeout(3000);
        await captureTabs(phone, `tournament-${type}-${entrantCount}-${stage}`);
      }

      await captureStage('start', 'played');
      await playUntil(club, tournament, Math.floor(tournament.progress.total * 0.55));
      const finishLiveMatch = await startLiveMatch(club, tournament);
      await captureStage('midway', 'played');
      await finishLiveMatch?.();
      await playUntil(club, tournament, Infinity);
      await captureStage('finished', 'Champion');
    });
  }
}

test('tournament creation and the lobby', async ({ openPhone }) => {
  const club = await createClub(12);
  const { group, owner, players } = club;
  await api.request(owner, 'PATCH', `/groups/${group.id}/members/${players[3].id}`, {
    allowed_formats: ['single'],
  });
  const phone = await openPhone(owner, { path: `/groups/${group.id}/tournaments` });
  await captureText(phone, 'No tournaments yet', 'tournaments-empty');
  await getButton(phone, 'Create').tap();
  await phone.getByLabel('Tournament name').fill('Winter Championship');
  await phone.getByRole('radio', { name: 'Group Championship' }).tap();
  await capture(phone, 'tournament-create-type');
  await getButton(phone, 'Continue').tap();
  await captureText(phone, 'Step 2', 'tournament-create-format');
  await getButton(phone, 'Continue').tap();
  await phone.getByRole('checkbox', { name: 'Hana Sato' }).tap();
  await capture(phone, 'tournament-create-players');
  await getButton(phone, 'Select all').tap();
  await getButton(phone, 'Continue').tap();
  await phone.getByRole('radio', { name: 'My order' }).tap();
  await capture(phone, 'tournament-create-draw');
  await getButton(phone, 'Continue').tap();
  await captureText(phone, 'A bracket of', 'tournament-create-review');
  await getButton(phone, 'Send invitations').tap();
  await expectText(phone, 'more to go');

  const tournament = { id: phone.url().split('/').at(-1) };
  await acceptInvitations(players.slice(4, 6), tournament);
  await postTournamentAction(players[6], tournament, 'decline');
  await captureText(phone, '3 more to go', 'tournament-lobby');
  const inviteePhone = await openPhone(players[1], { path: `/tournaments/${tournament.id}` });
  await captureText(inviteePhone, 'You’re invited', 'tournament-lobby-invitee');
  await acceptInvitations(players.slice(7, 10), tournament);
  await getButton(phone, 'Start').tap();
  await captureText(phone, 'Start now', 'tournament-start-dialog');
  await getButton(phone, 'Wait').tap();
  await getButton(phone, 'Invite more').tap();
  await captureText(phone, 'Choose players', 'tournament-invite');
});

test('tournament lists and prompts', async ({ openPhone }) => {
  const sam = await api.signIn('sam@example.com');
  const group = await api.findGroup(sam, 'Thursday Pool');
  const phone = await openPhone(sam);
  await captureText(phone, 'You’re up against', 'tournament-home');
  await phone.goto(`/groups/${group.id}/tournaments`);
  await captureText(phone, 'Autumn Open', 'tournaments');
  await phone.getByRole('button', { name: /^Winter Championship/ }).tap();
  await captureText(phone, 'LIVE', 'tournament');

  const mia = await api.signIn('mia@example.com');
  await phone.goto(`/groups/${group.id}/players/${mia.id}`);
  await captureText(phone, 'Titles', 'tournament-titles');
});

test('tournament organiser tools', async ({ openPhone }) => {
  const club = await createClub(9);
  const entrants = { ...club, players: club.players.slice(1) };
  const tournament = await startTournament(entrants, { format: 'r3' });
  const [first, second] = await listReadyFixtures(club, tournament);
  await playFixture(club, first, { loserScore: 2 });
  const [winner] = getFixturePlayers(club, second);
  await api.postMatchAction(winner, second.match, 'accept');
  await api.finishMatch(winner, second.match);
  await api.postMatchAction(winner, second.match, 'confirm');
  await startLiveMatch(club, tournament);

  const phone = await openPhone(club.owner, { path: `/tournaments/${tournament.id}` });
  await captureText(phone, 'live now', 'tournament-spectator');
  await getButton(phone, 'Run the matches').tap();
  await expectText(phone, 'Ready to start');
  await captureTabs(phone, 'tournament-organiser');
  await phone.getByRole('tab', { name: 'To play' }).tap();
  await phone.getByRole('button', { name: /^No-show/ }).tap();
  await captureText(phone, 'Who loses by default?', 'tournament-no-show');
  await getButton(phone, 'Cancel').tap();
  await getButton(phone, 'Back').tap();
  await getButton(phone, 'Tournament options').tap();
  await captureText(phone, 'Cancel tournament', 'tournament-menu');
  await tapWhenSettled(getButton(phone, 'Cancel tournament'));
  await captureText(phone, 'Keep it', 'tournament-cancel-dialog');
  await phone
    .getByRole('dialog', { name: /^Cancel/ })
    .getByLabel('Cancel tournament')
    .tap();
  await expect(phone.getByText('Keep it')).toBeHidden();
  await captureText(phone, 'was cancelled', 'tournament-cancelled');
});

test('tournament deciding match', async ({ openPhone }) => {
  const club = await createClub(4);
  const tournament = await startTournament(club, { type: 'double_life', format: 'r3' });
  await playUntil(club, tournament, tournament.progress.total);
  const phone = await openPhone(club.owner, { path: `/tournaments/${tournament.id}` });
  await captureText(phone, 'It goes to a deciding match', 'tournament-decider');
});
