import { getSidesFrom } from './matchSides';
import { joinDetails } from './text';
import { FORMATS } from '../config/formats';
import { SPECIAL_EVENTS } from '../config/specialEvents';

/** Returns, for example, "Race to 5" or "Winter Cup · Semi-final · Race to 5". */
export function describeMatchContext(match) {
  return joinDetails(match.tournament_name, match.fixture_label, FORMATS[match.format].label);
}

/** Returns the score as the participant `profileId` would say it. */
export function describeOwnScore(match, profileId) {
  const [own, opponent] = getSidesFrom(match, profileId);
  const score = `${own.score}–${opponent.score}`;
  if (own.score === opponent.score) return `Level with ${opponent.shortName} at ${score}`;
  const isLeading = own.score > opponent.score;
  if (match.winner_id)
    return `You ${isLeading ? 'beat' : 'lost to'} ${opponent.shortName} ${score}`;
  return `You ${isLeading ? 'lead' : 'trail'} ${opponent.shortName} ${score}`;
}

/** Returns the event's name, with the loser's if it counts against them. A normal rack has none. */
export function describeSpecialEvent(match, { kind, winnerId }) {
  const label = SPECIAL_EVENTS[kind]?.label;
  const [, loser] = getSidesFrom(match, winnerId);
  return kind === 'black_ball_loss' || kind === 'default' ? `${loser.shortName}’s ${label}` : label;
}
