import { ConflictView } from './ConflictView';
import { RequestView } from './RequestView';
import { ResultView } from './result/ResultView';
import { ScoreboardView } from './scoreboard/ScoreboardView';
import { SpecialEventFlash } from './scoreboard/SpecialEventFlash';
import { useScoreFeedback } from './scoreboard/useScoreFeedback';
import { Fill } from '../../components/ui/Layout';
import { QueryPlaceholder } from '../../components/ui/QueryBoundary';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { useDisplayedMatch } from '../../hooks/useDisplayedMatch';
import { useMatchQueue } from '../../hooks/useMatchQueue';
import { useMatchSync } from '../../hooks/useMatchSync';

/** One route for a match's whole life, so that both phones follow its state without navigating. */
export function MatchScreen({ route }) {
  return <SyncedMatch key={route.params.matchId} matchId={route.params.matchId} />;
}

function SyncedMatch({ matchId }) {
  const matchQuery = useMatchSync(matchId);
  const queue = useMatchQueue(matchId);

  if (queue.refusalMessage) return <ConflictView match={matchQuery.data} queue={queue} />;
  if (matchQuery.data && matchQuery.error?.status !== 404) {
    return <LoadedMatch snapshot={matchQuery.data} />;
  }
  return (
    <Screen title="Match">
      <ScreenContent>
        <QueryPlaceholder query={matchQuery} skeletonHeights={[220, 220]} />
      </ScreenContent>
    </Screen>
  );
}

function LoadedMatch({ snapshot }) {
  const match = useDisplayedMatch(snapshot);
  const { specialEvent, clearSpecialEvent } = useScoreFeedback(match);

  let StateView = ResultView;
  if (match.state === 'live') StateView = ScoreboardView;
  if (match.started_at === null) StateView = RequestView;

  return (
    <Fill>
      <StateView match={match} />
      {specialEvent && (
        <SpecialEventFlash key={specialEvent.key} event={specialEvent} onEnd={clearSpecialEvent} />
      )}
    </Fill>
  );
}
