import { describeOwnScore } from './matchLabels';
import { getSidesFrom, isParticipant } from './matchSides';
import { FORMATS } from '../config/formats';

/** Outside tournaments, an admin rules on their own match only if no other admin can. */
export function canRuleOnMatch(match, { group, profileId }) {
  if (group?.role !== 'admin') return false;
  if (match.tournament_fixture_id || !isParticipant(match, profileId)) return true;
  return group.admin_ids.every((adminId) => isParticipant(match, adminId));
}

/**
 * Returns what an open match that is not live means for `profileId`, or null if it needs no card.
 * `action` is 'answer', or else the label of a button that opens the match, or null while the
 * next step is someone else's.
 */
export function getMatchPrompt(match, { group, profileId }) {
  const [own, opponent] = getSidesFrom(match, profileId);
  const formatLabel = FORMATS[match.format].label;

  if (match.state === 'disputed') {
    const title = isParticipant(match, profileId)
      ? `Your result with ${opponent.shortName} is disputed`
      : `${own.shortName} v ${opponent.shortName} is disputed`;
    return { title, action: canRuleOnMatch(match, { group, profileId }) ? 'Review dispute' : null };
  }
  if (match.state === 'awaiting_confirm') {
    return own.hasConfirmed
      ? { title: `Waiting for ${opponent.shortName} to confirm`, action: null }
      : { title: describeOwnScore(match, profileId), action: 'Check result' };
  }
  if (match.state === 'pending_start' && !match.tournament_fixture_id) {
    return match.player_b.id === profileId
      ? { title: `${opponent.shortName} wants a ${formatLabel}`, action: 'answer' }
      : { title: `You asked ${opponent.shortName} for a ${formatLabel}`, action: null };
  }
  return null;
}
