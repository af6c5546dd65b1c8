import { useNavigation } from '@react-navigation/native';

import { NextStepAction } from '../../components/tournaments/NextStepAction';
import { ProgressBar } from '../../components/tournaments/ProgressBar';
import { Button } from '../../components/ui/Button';
import { HeroCard, HeroText } from '../../components/ui/HeroCard';
import { useTournamentAction } from '../../hooks/queries/tournaments';
import { useFixtureMatchStates } from '../../hooks/useFixtureMatch';
import { formatCount, joinDetails } from '../../utils/text';
import { describeNextStep, describeProgress, describeSetup } from '../../utils/tournamentLabels';

const hasOwnDecline = ({ state, viewer }) =>
  state === 'inviting' && viewer?.invitation_state === 'declined' && !viewer.is_closed;

function describeStatus(tournament, liveCount) {
  const { state, next_step: nextStep, entrants } = tournament;
  if (state === 'cancelled') {
    const subtitle = tournament.started_at && 'Confirmed matches still count on the leaderboard';
    return { title: 'This tournament was cancelled', subtitle };
  }
  if (state === 'inviting' && !nextStep) {
    const title = hasOwnDecline(tournament) ? 'You declined' : 'Invitations are out';
    return { title, subtitle: 'Everyone who accepts is in the draw' };
  }
  if (nextStep) return describeNextStep(tournament);

  const remainingCount = entrants.filter(
    (entrant) => entrant.seed && !entrant.final_rank && !entrant.is_withdrawn,
  ).length;
  return {
    title: liveCount > 0 ? `${formatCount(liveCount, 'match', 'matches')} live now` : 'Under way',
    subtitle: `${remainingCount} of ${tournament.entrant_count} players still in`,
  };
}

/** Answers "what do I do next?" for an entrant, and sums the tournament up for anyone else. */
export function TournamentHero({ tournament, isAdmin, children }) {
  const navigation = useNavigation();
  const acceptMutation = useTournamentAction(tournament.id, 'accept');
  const matchStates = useFixtureMatchStates(tournament.fixtures);
  const liveCount = matchStates.filter((state) => state === 'live').length;
  const { title, subtitle } = describeStatus(tournament, liveCount);
  const { id, progress, next_step: nextStep } = tournament;
  const isRunning = tournament.state === 'running';
  const isWatching = isRunning && !nextStep?.fixture;
  // With non-breaking spaces, a narrow label wraps before the progress and not inside it.
  const progressText = describeProgress(tournament).replaceAll(' ', '\u00A0');

  return (
    <HeroCard>
      <HeroText
        label={joinDetails(describeSetup(tournament), isRunning && progressText)}
        title={title}
        subtitle={subtitle}
      />
      {children}
      {isWatching && <ProgressBar value={progress.played} total={progress.total} />}
      {nextStep && <NextStepAction tournament={tournament} />}
      {isWatching && isAdmin && (
        <Button
          label="Run the matches"
          onPress={() => navigation.navigate('Organiser', { tournamentId: id })}
        />
      )}
      {hasOwnDecline(tournament) && (
        <Button
          label="Play after all"
          variant="secondary"
          isPending={acceptMutation.isPending}
          onPress={acceptMutation.mutate}
        />
      )}
    </HeroCard>
  );
}
