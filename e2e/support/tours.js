// Each tour opens the main screens, sheets and dialogs of one area, with the longest names that the
// app accepts, and calls `inspect(phone, screenName)` on each.
import { api } from './api';
import { expectText, getButton } from './locators';
import { getScoreHalf } from './scoreboard';
import { tapWhenSettled } from './sheets';
import { inviteToTournament, listReadyFixtures, playFixture, startTournament } from './tournaments';

const GROUP_NAME = 'The Hammersmith & Wandsworth Pool League';
const PLAYER_NAMES = [
  'Maximiliana Featherstone',
  'Wolfeschlegelsteinhausen',
  'Christopher Montgomeries',
  'Anastasia Wojciechowskaj',
  'Oluwadamilare Adeyemiola',
  'Bartholomew Weatherstone',
];

async function createLongNameClub(playerCount) {
  const players = await Promise.all(
    PLAYER_NAMES.slice(0, playerCount).map((name) => api.createPlayer({ name })),
  );
  const [owner, ...members] = players;
  return { group: await api.createGroup(owner, { name: GROUP_NAME, members }), owner, players };
}

/** Returns the steps of a tour on one phone. Each waits for `text` before it inspects. */
async function startTour({ openPhone, inspect }, player, path) {
  const phone = await openPhone(player, { path, reducedMotion: 'reduce' });

  async function inspectText(text, screenName) {
    await expectText(phone, text);
    await inspect(phone, screenName);
  }

  return {
    phone,
    inspectText,
    async inspectPath(screenPath, text, screenName) {
      await phone.goto(screenPath);
      await inspectText(text, screenName);
    },
    async inspectButton(buttonName, text, screenName) {
      await tapWhenSettled(getButton(phone, buttonName));
      await inspectText(text, screenName);
    },
    async inspectTab(tabName, text, screenName) {
      await phone.getByRole('tab', { name: tabName }).tap();
      await inspectText(text, screenName);
    },
  };
}

async function tourSignIn(context) {
  const { phone, inspectText } = await startTour(context, null, '/');
  await inspectText('Test logins', 'sign-in');
  const emailField = phone.getByRole('textbox', { name: 'E-mail address' });
  await emailField.fill(api.createEmail());
  await emailField.press('Enter');
  await inspectText('6-digit code', 'verify-code');
}

async function tourAccount(context) {
  const player = await api.createPlayer({ name: PLAYER_NAMES[1], plan: 'free' });
  const { phone, inspectText, inspectButton } = await startTour(context, player, '/');
  await inspectText('No groups yet', 'home-empty');
  await inspectButton('Join with code', 'Got a code?', 'join-group');
  await getButton(phone, 'Back').tap();
  await inspectButton('Settings', 'Display name', 'settings');
  await inspectButton('Plan, Free · 3 matches left', 'a month', 'subscription');
  await getButton(phone, 'Back').tap();
  await inspectButton('Delete account', 'Hanging up your cue?', 'delete-account');
  await inspectButton('Delete my account', 'Delete for good', 'delete-account-dialog');
}

async function tourGroup(context) {
  const club = await createLongNameClub(4);
  const { group, owner, players } = club;
  const createMatch = (playerA, playerB, state) =>
    api.createMatch({ group, playerA, playerB, state });
  await createMatch(owner, players[1], 'confirmed');
  await createMatch(players[2], owner, 'awaiting_confirm');
  await createMatch(owner, players[3], 'live');
  await createMatch(players[1], owner, 'pending_start');
  await inviteToTournament(club, { name: GROUP_NAME });

  const tour = await startTour(context, owner, '/');
  const { phone, inspectText, inspectPath, inspectButton, inspectTab } = tour;
  await inspectText('Needs you', 'home');
  await inspectPath('/notifications', 'Mark all read', 'notifications');
  await inspectPath(`/groups/${group.id}`, 'Live now', 'group-matches');
  await inspectTab('Tournaments', 'Inviting', 'tournaments');
  await inspectTab('Members', 'All formats', 'members');
  await inspectButton(`Manage ${PLAYER_NAMES[1]}`, 'Allowed formats', 'member-sheet');
  await inspectButton('Remove from group', 'Change the join code too', 'remove-member-dialog');
  await getButton(phone, 'Cancel').tap();
  await inspectButton('Invite', 'Share invite', 'invite-sheet');
}

async function tourMatch(context) {
  const { group, players } = await createLongNameClub(2);
  const [playerA, playerB] = players;
  const tour = await startTour(context, playerA, `/groups/${group.id}/new-match`);
  const { phone, inspectText, inspectPath, inspectButton } = tour;
  await inspectText(playerB.display_name, 'new-match-opponent');
  await inspectButton(playerB.display_name, 'Send request', 'new-match-format');

  const match = await api.createMatch({ group, playerA, playerB, racks: [playerA] });
  await inspectPath(`/matches/${match.id}`, 'Undo last rack', 'scoreboard');
  await getScoreHalf(phone, playerB).tap();
  await inspectText('Won rack', 'rack-sheet');
  await api.finishMatch(playerB, match);
  await inspectPath(`/matches/${match.id}`, 'Your turn', 'confirm-result');
  await inspectButton('Dispute', 'Send dispute', 'dispute-dialog');
}

async function tourStats(context) {
  const { group, players } = await createLongNameClub(2);
  const [playerA, playerB] = players;
  const racks = [playerB, { winner: playerA, kind: 'golden_break' }];
  await api.createMatch({ group, playerA, playerB, racks, state: 'confirmed' });

  const tour = await startTour(context, playerB, `/groups/${group.id}/leaderboard`);
  const { phone, inspectText, inspectButton } = tour;
  await inspectText('Top of the table', 'leaderboard');
  await inspectButton('Records', 'The black potted on the break', 'records');
  await getButton(phone, 'Back').tap();
  await phone.getByRole('button', { name: /^1st/ }).tap();
  await inspectText('Last 10', 'player-stats');
  await inspectButton('Show matches', 'Hide matches', 'player-results');
  await inspectButton('1 Golden Break', '1 match played', 'event-matches');
}

async function tourTournament(context) {
  const club = await createLongNameClub(6);
  const name = GROUP_NAME;
  const invitation = await inviteToTournament(club, { name });
  const doubleLife = await startTournament(club, { name, type: 'double_life' });
  await playFixture(club, (await listReadyFixtures(club, doubleLife))[0]);
  const championship = await startTournament(club, { name, type: 'group_champ', group_size: 3 });
  const knockout = await startTournament({ ...club, players: club.players.slice(0, 4) }, { name });
  for (let playedCount = 0; playedCount < 3; playedCount += 1) {
    await playFixture(club, (await listReadyFixtures(club, knockout))[0]);
  }

  const tour = await startTour(context, club.owner, `/groups/${club.group.id}/create-tournament`);
  const { inspectText, inspectPath, inspectTab } = tour;
  await inspectText('Tournament name', 'create-tournament');
  await inspectPath(`/tournaments/${invitation.id}`, 'more to go', 'tournament-lobby');
  await inspectPath(`/tournaments/${doubleLife.id}`, 'played', 'bracket');
  await inspectPath(`/tournaments/${championship.id}`, 'Group A', 'group-tables');
  await inspectPath(`/tournaments/${championship.id}/organiser`, 'Ready to start', 'organiser');
  await inspectTab('Players', 'Seed 1', 'organiser-players');
  await inspectPath(`/tournaments/${knockout.id}`, 'Champion', 'champion');
  await inspectTab('Placings', '2 wins', 'placings');
  await inspectPath(`/groups/${club.group.id}/tournaments`, 'Active', 'tournament-list');
}

export const TOUR_BY_AREA = {
  'sign-in': tourSignIn,
  account: tourAccount,
  group: tourGroup,
  match: tourMatch,
  stats: tourStats,
  tournament: tourTournament,
};
