// Arranges state over HTTP. A player is a profile with its `token`; groups and matches are the
// API's responses.
import { randomUUID } from 'node:crypto';

import { API_URL } from './environment';

/** Sends a request as `player`, who may be null, and returns the body. A refusal throws. */
async function request(player, method, path, body) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(player && { Authorization: `Bearer ${player.token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : text;
}

function createEmail() {
  return `player-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in through the dev provider, for example as the seed's `sam@example.com`. */
async function signIn(email) {
  const credentials = { provider: 'dev', id_token: email };
  const { token, profile } = await request(null, 'POST', '/auth/social', credentials);
  return { ...profile, token };
}

/** @param {'free' | 'player' | 'club'} plan */
async function setPlan(player, plan) {
  const purchase = { store: 'dev', purchase_token: plan === 'free' ? 'expired' : plan };
  return { ...player, ...(await request(player, 'POST', '/billing/purchases', purchase)) };
}

async function createPlayer({ name = 'Sam Carter', plan = 'player' } = {}) {
  const player = await signIn(createEmail());
  await request(player, 'PATCH', '/profile', { display_name: name });
  return setPlan(player, plan);
}

function joinGroup(player, group) {
  return request(player, 'POST', '/groups/join', { code: group.join_code });
}

async function createGroup(owner, { name = 'Thursday Pool', members = [] } = {}) {
  const group = await request(owner, 'POST', '/groups', { name });
  for (const member of members) {
    await joinGroup(member, group);
  }
  return group;
}

/** Creates one player for each name, and a group of them all that the first one owns. */
async function createGroupWithPlayers(names = ['Sam Carter', 'Priya Shah']) {
  const players = await Promise.all(names.map((name) => createPlayer({ name })));
  const [owner, ...members] = players;
  return { group: await createGroup(owner, { members }), players };
}

async function findGroup(player, name) {
  const groups = await request(player, 'GET', '/groups');
  return groups.find((group) => group.name === name);
}

function getMatch(player, match) {
  return request(player, 'GET', `/matches/${match.id}`);
}

/** `action` is the route's last segment, such as `accept` or `confirm`. */
function postMatchAction(player, match, action, body = {}) {
  return request(player, 'POST', `/matches/${match.id}/${action}`, body);
}

/** Records a rack for `winner`, entered by `winner`. */
function addRack(winner, match, kind = 'normal') {
  const rack = { client_id: randomUUID(), winner_id: winner.id, kind };
  return postMatchAction(winner, match, 'racks', rack);
}

/** Gives `winner` every remaining rack. */
async function finishMatch(winner, match) {
  let currentMatch = await getMatch(winner, match);
  while (currentMatch.state === 'live') {
    currentMatch = await addRack(winner, match);
  }
  return currentMatch;
}

/**
 * Creates a match in `state`. `racks` lists the first racks, each as its winner or as
 * `{ winner, kind }`. If the state needs a result, `winner` takes the remaining ones. Player B
 * declines or disputes, and the players void the match by abandoning it.
 */
async function createMatch({
  group,
  playerA,
  playerB,
  format = 'r3',
  state = 'live',
  racks = [],
  winner = playerA,
}) {
  const body = { group_id: group.id, opponent_id: playerB.id, format };
  let match = await request(playerA, 'POST', '/matches', body);
  if (state === 'pending_start') {
    return match;
  }
  if (state === 'declined') {
    return postMatchAction(playerB, match, 'decline');
  }

  match = await postMatchAction(playerB, match, 'accept');
  for (const rack of racks) {
    match = await addRack(rack.winner ?? rack, match, rack.kind);
  }

  switch (state) {
    case 'live':
      return match;
    case 'void':
      await postMatchAction(playerA, match, 'abandon');
      return postMatchAction(playerB, match, 'abandon');
    case 'awaiting_confirm':
      return finishMatch(winner, match);
    case 'disputed':
      await finishMatch(winner, match);
      return postMatchAction(playerB, match, 'dispute');
    case 'confirmed':
      await finishMatch(winner, match);
      await postMatchAction(playerA, match, 'confirm');
      return postMatchAction(playerB, match, 'confirm');
    default:
      throw new Error(`Unknown match state "${state}".`);
  }
}

export const api = {
  addRack,
  createEmail,
  createGroup,
  createGroupWithPlayers,
  createMatch,
  createPlayer,
  findGroup,
  finishMatch,
  getMatch,
  joinGroup,
  postMatchAction,
  request,
  setPlan,
  signIn,
};
