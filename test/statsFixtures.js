const NO_EVENTS = { golden_breaks: 0, whitewashes: 0, black_ball_losses: 0, defaults: 0 };

export function buildLeaderboardRow(player, overrides) {
  return {
    rank: 1,
    profile_id: player.id,
    display_name: player.display_name,
    played: 4,
    won: 3,
    current_streak: 1,
    ...NO_EVENTS,
    ...overrides,
  };
}

export function buildFormatStats(overrides) {
  return {
    format: 'r3',
    division: 'amateur',
    rank: 2,
    played: 2,
    won: 1,
    special_events: NO_EVENTS,
    trend: [
      { played: 1, won: 0 },
      { played: 2, won: 1 },
    ],
    promotion_target: { match_count: 8, win_count: 5 },
    losses_to_relegation: null,
    ...overrides,
  };
}

export function buildPlayerStats(player, overrides) {
  return {
    profile_id: player.id,
    display_name: player.display_name,
    played: 2,
    won: 1,
    special_events: { ...NO_EVENTS, golden_breaks: 2 },
    current_streak: 1,
    best_streak: 1,
    head_to_head: { played: 2, won: 1 },
    recent_results: [
      {
        match_id: 'match',
        format: 'r3',
        is_win: true,
        opponent_name: 'Sam Carter',
        score: 3,
        opponent_score: 0,
        confirmed_at: '2026-01-01T20:00:00Z',
      },
    ],
    formats: [buildFormatStats()],
    ...overrides,
  };
}
