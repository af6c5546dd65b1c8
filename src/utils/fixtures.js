import { CHIP_BY_ENDED_MATCH_STATE, LIVE_MATCH_CHIP } from '../config/matchChips';

const STATUS_BY_MATCH_STATE = { live: LIVE_MATCH_CHIP, ...CHIP_BY_ENDED_MATCH_STATE };
const SCORED_MATCH_STATES = ['live', 'awaiting_confirm', 'disputed', 'confirmed'];

/** Returns the props of the fixture's status chip, or null if it needs none. */
export function getFixtureStatus(fixture, match) {
  if (fixture.decision === 'walkover') return { label: 'Walkover' };
  if (match?.state === 'confirmed' && match.by_default) return { label: 'By default' };
  return STATUS_BY_MATCH_STATE[match?.state] ?? null;
}

/** Returns both slots as they are shown to `profileId`. `score` is null until the match starts. */
export function getFixtureSides(fixture, match, profileId) {
  const hasScore = SCORED_MATCH_STATES.includes(match?.state);
  return ['a', 'b'].map((key) => {
    const slot = fixture[`slot_${key}`];
    const isPlayer = slot.state === 'player';
    const isViewer = slot.profile_id === profileId;
    const isWinner = isPlayer && slot.profile_id === fixture.winner_id;
    return {
      id: slot.profile_id,
      name: isViewer ? 'You' : slot.label,
      seed: slot.seed,
      score: hasScore ? match[`score_${key}`] : null,
      isViewer,
      isWinner,
      isContender: isPlayer && (fixture.decision === null || isWinner),
      isWithdrawn: slot.is_withdrawn,
    };
  });
}

/** Returns, for example, "Semi-final: Mia Wong 3, You 2, LIVE", for screen readers. */
export function describeFixture(fixture, match, profileId) {
  const sides = getFixtureSides(fixture, match, profileId);
  const winner = sides.find((side) => side.isWinner);
  const players =
    sides[0].score === null
      ? sides.map((side) => side.name).join(' v ')
      : sides.map((side) => `${side.name} ${side.score}`).join(', ');
  const details = [
    players,
    getFixtureStatus(fixture, match)?.label,
    winner && `${winner.name} ${fixture.decision === 'bye' ? 'advanced' : 'won'}`,
  ];
  return `${fixture.label}: ${details.filter(Boolean).join(', ')}`;
}

/** Returns the `winnerName`, `loserName` and `score`, "5–4" or "by default", of an ended match. */
export function getFixtureResult(fixture, match) {
  const sides = getFixtureSides(fixture, match);
  // The fixture has no winner until the match is confirmed.
  const isWonByA = fixture.winner_id ? sides[0].isWinner : match.score_a > match.score_b;
  const [winner, loser] = isWonByA ? sides : sides.reverse();
  const score = match.by_default ? 'by default' : `${winner.score}–${loser.score}`;
  return { winnerName: winner.name, loserName: loser.name, score };
}

export function describePairing(fixture) {
  return `${fixture.slot_a.label} v ${fixture.slot_b.label}`;
}
