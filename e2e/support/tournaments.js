// Arranges tournaments over HTTP. Entrants are seeded in the order of `players`.

import { api } from './api';

const FIRST_NAMES = [
  'Sam',
  'Mia',
  'Priya',
  'Jo',
  'Tom',
  'Leo',
  'Ava',
  'Raj',
  'Kofi',
  'Hana',
  'Łukasz',
];
const LAST_NAMES = [
  'Carter',
  'Wong',
  'Shah',
  'Evans',
  'Reid',
  'Park',
  'Cole',
  'Patel',
  'Fairweather-Obasi',
  'Sato',
];

/** Returns a group of `playerCount` players. The first, Sam Carter, owns it on the Club plan. */
export async function createClub(playerCount) {
  // The lists' lengths are coprime, so the first 110 names are distinct.
  const names = Array.from(
    { length: playerCount },
    (_, index) =>
      `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
  );
  const players = await Promise.all(names.map((name) => api.createPlayer({ name, plan: 'club' })));
  const [owner, ...members] = players;
  return { group: await api.createGroup(owner, { members }), owner, players };
}

export function getTournament(player, tournament) {
  return api.request(player, 'GET', `/tournaments/${tournament.id}`);
}

export function postTournamentAction(player, tournament, action, body = {}) {
  return api.request(player, 'POST', `/tournaments/${tournament.id}/${action}`, body);
}

export function inviteToTournament({ group, owner, players }, options) {
  return api.request(owner, 'POST', '/tournaments', {
    group_id: group.id,
    name: 'Winter Cup',
    type: 'knockout',
    format: 'single',
    seeding: 'manual',
    entrant_ids: players.map((player) => player.id),
    ...options,
  });
}

export function acceptInvitations(players, tournament) {
  return Promise.all(players.map((player) => postTournamentAction(player, tournament, 'accept')));
}

export async function startTournament(club, options) {
  const tournament = await inviteToTournament(club, options);
  await acceptInvitations(club.players, tournament);
  return postTournamentAction(club.owner, tournament, 'start');
}

export async function listReadyFixtures({ owner }, tournament) {
  const { fixtures } = await getTournament(owner, tournament);
  return fixtures.filter((fixture) => fixture.match?.state === 'pending_start');
}

/** Returns the fixture's two players, the higher seed first. */
export function getFixturePlayers({ players }, { slot_a: slotA, slot_b: slotB }) {
  return players.filter(({ id }) => [slotA.profile_id, slotB.profile_id].includes(id));
}

/** Plays and confirms a fixture. The higher seed wins, unless `isUpset`. */
export async function playFixture(club, fixture, { isUpset = false, loserScore = 0 } = {}) {
  const players = getFixturePlayers(club, fixture);
  const [winner, loser] = isUpset ? players.reverse() : players;
  await api.postMatchAction(winner, fixture.match, 'accept');
  for (let rackCount = 0; rackCount < loserScore; rackCount += 1) {
    await api.addRack(loser, fixture.match);
  }
  await api.finishMatch(winner, fixture.match);
  await api.postMatchAction(club.owner, fixture.match, 'admin-confirm');
}

/** Returns the fixture on `phone` whose label starts with `label`: "Final: You v Mia Wong". */
export function getFixture(phone, label) {
  return phone.getByLabel(new RegExp(`^${label}`)).filter({ visible: true });
}
