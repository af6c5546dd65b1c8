import { useNavigation } from '@react-navigation/native';

import { CLOSE_REASONS } from './closeReasons';
import { LossByDefaultButton } from './LossByDefaultButton';
import { MatchHero } from './MatchHero';
import { MatchMenu } from './MatchMenu';
import { RequestStatus } from './RequestStatus';
import { TournamentLink } from './TournamentLink';
import { RequestAnswerButtons } from '../../components/matches/RequestAnswerButtons';
import { Button } from '../../components/ui/Button';
import { Hint } from '../../components/ui/Hint';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { useMatchAction } from '../../hooks/queries/matches';
import { useMatchRole } from '../../hooks/useMatchRole';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatDeadline } from '../../utils/dates';
import { describeMatchContext } from '../../utils/matchLabels';
import { getSides } from '../../utils/matchSides';

function describeRequest(match, profileId) {
  const [challenger, opponent] = getSides(match);
  if (match.close_reason) return { ...CLOSE_REASONS[match.close_reason], icon: 'void' };
  if (match.tournament_fixture_id) {
    const message = 'Either player can start the match once you’re both at the table.';
    return { title: 'Ready to play', message, icon: 'play' };
  }
  if (opponent.id === profileId) {
    const message = 'Accept, and the scoreboard opens on both phones.';
    return { title: `${challenger.shortName} wants a match`, message, icon: 'match' };
  }
  const message = `The scoreboard opens here as soon as ${opponent.shortName} accepts.`;
  return { title: `Waiting for ${opponent.shortName}`, message, icon: 'clock' };
}

/** A match that has not started: a request or a fixture, open or closed. */
export function RequestView({ match }) {
  const { profileId, canScore } = useMatchRole(match);
  const { title, message, icon } = describeRequest(match, profileId);
  return (
    <Screen
      title={match.tournament_fixture_id ? 'Tournament match' : 'Match request'}
      actions={<MatchMenu match={match} />}
      footer={(canScore || match.close_reason) && <RequestActions match={match} />}
    >
      <ScreenContent>
        <MatchHero match={match} label={describeMatchContext(match)} title={title} />
        <TournamentLink match={match} />
        <RequestStatus icon={icon} message={message} isOpen={!match.close_reason} />
      </ScreenContent>
    </Screen>
  );
}

function RequestActions({ match }) {
  const navigation = useNavigation();
  const { profileId } = useMatchRole(match);
  const cancelMutation = useMatchAction(match.id, 'decline');

  if (match.close_reason) return <Button label="Done" onPress={navigation.goBack} />;
  if (match.tournament_fixture_id) return <FixtureActions match={match} />;
  return (
    <>
      <Hint>Expires on {formatDeadline(match.expires_at)}</Hint>
      {match.player_b.id === profileId ? (
        <RequestAnswerButtons matchId={match.id} />
      ) : (
        <Button
          label="Cancel request"
          variant="secondary"
          isPending={cancelMutation.isPending}
          onPress={cancelMutation.mutate}
        />
      )}
    </>
  );
}

function FixtureActions({ match }) {
  const startMutation = useMatchAction(match.id, 'accept');
  const { disabledReason } = useSyncStatus(match.id);
  return (
    <>
      {disabledReason && <Hint>Loss by Default {disabledReason}</Hint>}
      <Button
        label="Start match"
        isPending={startMutation.isPending}
        onPress={startMutation.mutate}
      />
      <LossByDefaultButton match={match} />
    </>
  );
}
