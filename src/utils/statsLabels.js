import { formatCount, formatOrdinal } from './text';
import { DIVISIONS, EVENT_STATS } from '../config/stats';

const NO_BREAK_SPACE = '\u00a0';

export function getWinPercent({ played, won }) {
  return (100 * won) / played;
}

export function formatWinRate(record) {
  return record.played === 0 ? '–' : `${Math.round(getWinPercent(record))}%`;
}

export function formatEventCount(event, count) {
  return formatCount(count, EVENT_STATS[event].label, EVENT_STATS[event].pluralLabel);
}

/** `streak` is negative for losses. */
export function formatStreak(streak) {
  if (streak === 0) return '–';
  return streak > 0 ? formatCount(streak, 'win') : formatCount(-streak, 'loss', 'losses');
}

export function describeStanding({ rank, division }) {
  return `${formatOrdinal(rank)} in ${DIVISIONS[division].label}`;
}

/** Takes the viewer's record against the player. */
export function describeHeadToHead({ played, won }) {
  const lost = played - won;
  if (played === 0) return 'You haven’t played each other yet';
  if (won === lost) return `Level at ${won}–${lost} head to head`;
  return `You ${won > lost ? 'lead' : 'trail'} ${won}–${lost} head to head`;
}

/** Says what it takes to reach or keep Pro in one format. */
export function describeDivisionOutlook(formatStats) {
  const { promotion_target: target, losses_to_relegation: lossCount } = formatStats;
  if (!target) {
    if (lossCount === 1) return 'Must win the next match to stay Pro';
    return `${lossCount} losses in a row would mean Amateur`;
  }

  const { match_count: matchCount, win_count: winCount } = target;
  if (winCount === 0) return `${formatCount(matchCount, 'more match', 'more matches')} to turn Pro`;
  if (winCount < matchCount) {
    return `${formatCount(winCount, 'win')} in the next ${matchCount} to turn Pro`;
  }
  return winCount === 1 ? '1 more win to turn Pro' : `${winCount} wins in a row to turn Pro`;
}

/** Returns the `title`, `icon` and `tone` for what a confirmation changed for a player. */
export function describeStandingChange(change) {
  if (change.division !== change.previous_division) {
    return change.division === 'pro'
      ? { title: 'Promoted to Pro', icon: 'crown', tone: 'highlight' }
      : { title: 'Relegated to Amateur', icon: 'arrowDown', tone: 'danger' };
  }
  if (change.previous_rank === null) {
    return { title: 'On the leaderboard', icon: 'leaderboard', tone: 'primary' };
  }

  const rankGain = change.previous_rank - change.rank;
  const distance = formatCount(Math.abs(rankGain), 'place');
  if (rankGain > 0) return { title: `Up ${distance}`, icon: 'arrowUp', tone: 'success' };
  if (rankGain < 0) return { title: `Down ${distance}`, icon: 'arrowDown', tone: 'danger' };
  if (change.rank === 1) return { title: 'Still top', icon: 'crown', tone: 'highlight' };
  return { title: 'No change in rank', icon: 'leaderboard', tone: 'primary' };
}

/** Returns, for example, "Racks 2, 5": where `event` counted for or against the player. */
export function describeEventRacks(match, event, profileId) {
  const isCountedForWinner = event !== 'black_ball_losses';
  const seqs = match.racks
    .filter((rack) => rack.kind === EVENT_STATS[event].kind)
    .filter((rack) => (rack.winner_id === profileId) === isCountedForWinner)
    .map((rack) => rack.seq);
  if (seqs.length === 0) return '';
  const text = `${seqs.length === 1 ? 'Rack' : 'Racks'} ${seqs.join(', ')}`;
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
