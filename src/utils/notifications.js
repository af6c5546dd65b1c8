import { describeOwnScore } from './matchLabels';
import { getSidesFrom, isParticipant } from './matchSides';
import { FORMATS } from '../config/formats';

const STYLE_BY_TYPE = {
  invite: { icon: 'tournament', tone: 'highlight' },
  match_request: { icon: 'match', tone: 'primary' },
  confirm: { icon: 'success', tone: 'success' },
  dispute: { icon: 'dispute', tone: 'danger' },
};

function describeMatchEvent({ message_key: messageKey, actor, match, outcome }, profileId) {
  const [own, opponent] = getSidesFrom(match, profileId);
  const isOpponentActing = actor?.id === opponent.id;
  const actorName = getActorShortName(actor, [own, opponent]);
  const ownMatch = isOpponentActing ? 'your match' : `your match with ${opponent.shortName}`;

  switch (messageKey) {
    case 'match_requested':
      return `${actorName} ${outcome === 'pending' ? 'wants' : 'asked for'} a ${FORMATS[match.format].label}`;
    case 'fixture_ready':
      return `${match.fixture_label}: you v ${opponent.shortName}`;
    case 'confirmation_requested':
      return match.winner_id && outcome !== 'superseded'
        ? describeOwnScore(match, profileId)
        : `Your result with ${opponent.shortName}`;
    case 'match_disputed':
      return isParticipant(match, profileId)
        ? `${actorName} disputed your result`
        : `${actorName} disputed the result with ${(isOpponentActing ? own : opponent).shortName}`;
    case 'admin_started':
      return `${actorName} started ${ownMatch}`;
    case 'admin_confirmed':
      return `${actorName} confirmed ${ownMatch}`;
    case 'admin_reopened':
      return `${actorName} reopened ${ownMatch}`;
    case 'admin_voided':
      return `${actorName} voided ${ownMatch}`;
    default:
      return `News about ${ownMatch}`;
  }
}

function getActorShortName(actor, sides) {
  return sides.find((side) => side.id === actor?.id)?.shortName ?? actor?.display_name;
}

/** Returns the `title`, `context`, `icon` and `tone` of a notification for `profileId`. */
export function describeNotification(notification, profileId) {
  const { type, actor, match, tournament, group_name: groupName } = notification;
  const wording = tournament
    ? {
        title: `${actor.display_name} invited you to ${tournament.name}`,
        context: `${FORMATS[tournament.format].label} · ${groupName}`,
      }
    : {
        title: describeMatchEvent(notification, profileId),
        context: match.tournament_name || groupName,
      };
  return { ...wording, ...STYLE_BY_TYPE[type] };
}

/** Returns the route name and params of the screen that shows the notification's subject. */
export function getSubjectRoute({ type, ref_id: refId }) {
  return type === 'invite'
    ? ['Tournament', { tournamentId: refId }]
    : ['Match', { matchId: refId }];
}
