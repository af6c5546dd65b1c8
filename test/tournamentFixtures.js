import { buildMember, PRIYA, SAM } from './fixtures';

export const MIA = { id: 'mia', display_name: 'Mia Wong' };
export const LEO = { id: 'leo', display_name: 'Leo Park' };
const PLAYERS = [SAM, PRIYA, MIA, LEO];
export const MEMBERS = PLAYERS.map((player) => buildMember(player));

/** `occupant` is a player, or the label of a pending slot. */
function buildSlot(occupant) {
  const isPlayer = typeof occupant !== 'string';
  return {
    state: isPlayer ? 'player' : 'pending',
    profile_id: isPlayer ? occupant.id : null,
    label: isPlayer ? occupant.display_name : occupant,
    seed: isPlayer ? PLAYERS.indexOf(occupant) + 1 : null,
    is_withdrawn: false,
  };
}

export function buildFixtureMatch(overrides) {
  return {
    id: 'match',
    state: 'pending_start',
    score_a: 0,
    score_b: 0,
    by_default: false,
    confirmed_a: false,
    confirmed_b: false,
    revision: 1,
    score_revision: 0,
    ...overrides,
  };
}

export function buildFixture([first, second], overrides) {
  return {
    id: 'fixture',
    bracket: 'upper',
    round: 1,
    group_label: null,
    round_name: 'Semi-finals',
    label: 'Semi-final',
    code: 'SF1',
    is_decider: false,
    slot_a: buildSlot(first),
    slot_b: buildSlot(second),
    decision: null,
    winner_id: null,
    match: null,
    next_win_fixture: 'final',
    ...overrides,
  };
}

export function buildFinal(occupants, overrides) {
  const names = { round_name: 'Final', label: 'Final', code: 'Final' };
  const position = { id: 'final', bracket: 'final', next_win_fixture: null };
  return buildFixture(occupants, { ...names, ...position, ...overrides });
}

/** Returns the fields of a fixture that `winner`, in slot A, has won 3–1. */
export function buildResult(winner) {
  const match = buildFixtureMatch({ state: 'confirmed', score_a: 3, score_b: 1 });
  return { decision: 'played', winner_id: winner.id, match };
}

/** Returns a tree with `fixtureCounts[index]` undecided fixtures in each of its columns. */
export function buildColumns(fixtureCounts, bracket = 'upper') {
  return fixtureCounts.map((fixtureCount, columnIndex) => {
    const round = columnIndex + 1;
    const sourceCount = fixtureCount / fixtureCounts[round];
    const fixtures = Array.from({ length: fixtureCount }, (_, index) =>
      buildFixture(['To be decided', 'To be decided'], {
        id: `${bracket}-${round}-${index}`,
        bracket,
        round,
        round_name: `Round ${round}`,
        next_win_fixture: sourceCount
          ? `${bracket}-${round + 1}-${Math.floor(index / sourceCount)}`
          : 'final',
      }),
    );
    return { name: `Round ${round}`, fixtures };
  });
}

export function buildEntrant(player, overrides) {
  return {
    profile_id: player.id,
    display_name: player.display_name,
    is_member: true,
    invitation_state: 'accepted',
    is_closed: false,
    is_eligible: true,
    seed: PLAYERS.indexOf(player) + 1,
    is_withdrawn: false,
    final_rank: null,
    ...overrides,
  };
}

export function buildNextStep(kind, overrides) {
  const emptyFields = { fixture: null, opponent: null, awaited_fixture: null };
  return { kind, ...emptyFields, lives_left: null, final_rank: null, ...overrides };
}

/** Returns a running Knockout Cup of four, in which Sam is to play Priya. */
export function buildTournament(overrides) {
  const ownFixture = buildFixture([SAM, PRIYA], { id: 'sf1', match: buildFixtureMatch() });
  return {
    id: 'cup',
    group_id: 'thursday',
    name: 'Winter Cup',
    type: 'knockout',
    format: 'r3',
    state: 'running',
    champion_id: null,
    champion_name: null,
    entrant_count: 4,
    pending_count: 0,
    progress: { played: 0, total: 3 },
    viewer: buildEntrant(SAM),
    started_at: '2026-01-01T19:00:00Z',
    ended_at: null,
    next_step: buildNextStep('play', { fixture: ownFixture, opponent: ownFixture.slot_b }),
    start_blocker: null,
    entrants: PLAYERS.map((player) => buildEntrant(player)),
    fixtures: [
      ownFixture,
      buildFixture([MIA, LEO], {
        id: 'sf2',
        code: 'SF2',
        match: buildFixtureMatch({ id: 'other-match', state: 'live' }),
      }),
      buildFinal(['Winner of SF1', 'Winner of SF2']),
    ],
    group_tables: [],
    ...overrides,
  };
}

export function buildLobby(overrides) {
  return buildTournament({
    state: 'inviting',
    started_at: null,
    next_step: buildNextStep('wait_for_start'),
    fixtures: [],
    ...overrides,
  });
}

/** Returns a Knockout Cup whose final Mia won against Sam. */
export function buildFinishedTournament(overrides) {
  const ranks = [2, 3, 1, 3];
  return buildTournament({
    state: 'finished',
    champion_id: MIA.id,
    champion_name: MIA.display_name,
    ended_at: '2026-01-01T22:00:00Z',
    next_step: buildNextStep('eliminated', { final_rank: 2 }),
    entrants: PLAYERS.map((player, index) => buildEntrant(player, { final_rank: ranks[index] })),
    fixtures: [
      buildFixture([SAM, PRIYA], { id: 'sf1', ...buildResult(SAM) }),
      buildFixture([MIA, LEO], { id: 'sf2', ...buildResult(MIA) }),
      buildFinal([MIA, SAM], buildResult(MIA)),
    ],
    ...overrides,
  });
}
