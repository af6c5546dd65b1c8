import { StandingChangeCard } from '../../../components/stats/StandingChangeCard';
import { Banner } from '../../../components/ui/Banner';
import { Hint } from '../../../components/ui/Hint';
import { Screen, ScreenContent } from '../../../components/ui/Screen';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { FORMATS } from '../../../config/formats';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useProfileId } from '../../../stores/authStore';
import { formatDateTime, formatDuration } from '../../../utils/dates';
import { getActorName, isParticipant } from '../../../utils/matchSides';
import { AdminActionNote } from '../AdminActionNote';
import { CLOSE_REASONS } from '../closeReasons';
import { MatchHero } from '../MatchHero';
import { MatchMenu } from '../MatchMenu';
import { RackList } from '../RackList';
import { SyncBanners } from '../SyncBanners';
import { TournamentLink } from '../TournamentLink';
import { ConfirmActions } from './ConfirmActions';
import { DisputeActions } from './DisputeActions';
import { FinishedActions } from './FinishedActions';
import { joinDetails } from '../../../utils/text';

const LAYOUT_BY_STATE = {
  awaiting_confirm: { title: 'Confirm result', Actions: ConfirmActions },
  disputed: { title: 'Disputed result', Actions: DisputeActions },
  confirmed: { title: 'Match summary', Actions: FinishedActions },
  void: { title: 'Match summary', Actions: FinishedActions },
};

function getPlayerChip(match, side, profileId) {
  if (match.state === 'confirmed' && side.id === match.winner_id) {
    return { label: 'Winner', tone: 'highlight', icon: 'crown' };
  }
  if (match.state === 'disputed' && side.id === match.disputed_by_id) {
    return { label: 'Disputed', tone: 'danger' };
  }
  if (match.state !== 'awaiting_confirm') return null;
  if (side.hasConfirmed) return { label: 'Confirmed', tone: 'success', icon: 'check' };
  return side.id === profileId ? { label: 'Your turn', tone: 'highlight' } : { label: 'Waiting' };
}

function hasActions(match, profileId) {
  const isFinished = ['confirmed', 'void'].includes(match.state);
  return !isFinished || isParticipant(match, profileId) || Boolean(match.tournament_id);
}

function describeOutcome(match) {
  if (match.close_reason) return CLOSE_REASONS[match.close_reason].title;
  return `${getActorName(match, match.winner_id)} wins${match.by_default ? ' by default' : ''}`;
}

/** A match that has ended: to confirm, disputed, confirmed or void. */
export function ResultView({ match }) {
  const profileId = useProfileId();
  // With large text the actions scroll, because a footer would hide the score that they act on.
  const isLargeText = useIsLargeText();
  const { title, Actions } = LAYOUT_BY_STATE[match.state];
  const actions = hasActions(match, profileId) && <Actions match={match} />;
  const label = [
    FORMATS[match.format].label,
    match.ended_at && formatDuration(match.started_at, match.ended_at),
  ];

  return (
    <Screen
      title={title}
      actions={<MatchMenu match={match} />}
      footer={!isLargeText && actions}
      hasOfflineBanner={false}
    >
      <ScreenContent>
        <SyncBanners match={match} />
        <MatchHero
          match={match}
          label={joinDetails(...label)}
          title={describeOutcome(match)}
          getChip={(side) => getPlayerChip(match, side, profileId)}
        />
        {match.state === 'confirmed' && isParticipant(match, profileId) && (
          <StandingChangeCard match={match} />
        )}
        <StateBanner match={match} />
        <AdminActionNote match={match} />
        {isLargeText && actions}
        <TournamentLink match={match} />
        {(match.racks.length > 0 || match.winner_id) && <SectionTitle>Rack by rack</SectionTitle>}
        <RackList match={match} />
        {match.confirmed_at && <Hint>Confirmed on {formatDateTime(match.confirmed_at)}</Hint>}
      </ScreenContent>
    </Screen>
  );
}

function StateBanner({ match }) {
  if (match.close_reason) {
    return (
      <Banner tone="secondaryText" icon="void" title={CLOSE_REASONS[match.close_reason].message} />
    );
  }
  if (match.state !== 'disputed') return null;
  return (
    <Banner
      tone="danger"
      icon="dispute"
      title={`${getActorName(match, match.disputed_by_id)} disputed this result`}
      message={match.dispute_reason && `“${match.dispute_reason}”`}
    />
  );
}
