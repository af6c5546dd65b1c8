export const SAM = { id: 'sam', display_name: 'Sam Carter', is_member: true };
export const PRIYA = { id: 'priya', display_name: 'Priya Shah', is_member: true };

export function buildProfile(overrides) {
  return {
    id: SAM.id,
    display_name: SAM.display_name,
    email: 'sam@example.com',
    plan: 'player',
    free_matches_used: 0,
    free_matches_left: null,
    subscription: null,
    ...overrides,
  };
}

export function buildGroup(overrides) {
  return {
    id: 'thursday',
    name: 'Thursday Pool',
    join_code: 'K7M4QX',
    owner_id: SAM.id,
    admin_ids: [SAM.id],
    role: 'admin',
    member_count: 2,
    match_count: 0,
    unread_count: 0,
    ...overrides,
  };
}

export function buildMember(player, overrides) {
  return {
    profile_id: player.id,
    display_name: player.display_name,
    role: 'member',
    allowed_formats: ['r3', 'r5', 'r7', 'r9', 'single'],
    division: {},
    joined_at: '2026-01-01T19:00:00Z',
    ...overrides,
  };
}

export function buildRack(seq, winner, overrides) {
  return {
    id: `rack-${seq}`,
    client_id: `client-${seq}`,
    seq,
    winner_id: winner.id,
    kind: 'normal',
    entered_by: winner.id,
    merged_client_ids: [],
    undone_by: null,
    created_at: '2026-01-01T19:10:00Z',
    ...overrides,
  };
}

/** Returns a Race to 3 between Sam and Priya, whose score and state follow from `racks`. */
export function buildMatch({ racks = [], target = 3, ...overrides } = {}) {
  const countRacks = (player) => racks.filter((rack) => rack.winner_id === player.id).length;
  const winner = [SAM, PRIYA].find((player) => countRacks(player) === target);
  return {
    id: 'match',
    group_id: 'thursday',
    player_a: SAM,
    player_b: PRIYA,
    format: `r${target}`,
    target,
    state: winner ? 'awaiting_confirm' : 'live',
    close_reason: '',
    score_a: countRacks(SAM),
    score_b: countRacks(PRIYA),
    winner_id: winner?.id ?? null,
    by_default: false,
    racks,
    last_undone_rack: null,
    confirmed_a: false,
    confirmed_b: false,
    abandon_requested_by_id: null,
    disputed_by_id: null,
    dispute_reason: '',
    admin_action: '',
    admin: null,
    tournament_id: null,
    tournament_fixture_id: null,
    tournament_name: '',
    fixture_label: '',
    revision: racks.length + 1,
    score_revision: racks.length,
    created_at: '2026-01-01T19:00:00Z',
    expires_at: null,
    started_at: '2026-01-01T19:00:00Z',
    ended_at: winner ? '2026-01-01T19:48:00Z' : null,
    auto_confirm_at: winner ? '2026-01-03T19:48:00Z' : null,
    confirmed_at: null,
    ...overrides,
  };
}

/** Returns Priya's unread, unanswered request to Sam. */
export function buildNotification(overrides) {
  return {
    id: 'notification',
    type: 'match_request',
    message_key: 'match_requested',
    ref_id: 'match',
    group_id: 'thursday',
    group_name: 'Thursday Pool',
    read: false,
    created_at: '2026-01-01T19:00:00Z',
    actor: PRIYA,
    match: buildMatch(),
    tournament: null,
    outcome: 'pending',
    ...overrides,
  };
}
