import { Lobby } from './Lobby';
import { StartTournamentFooter } from './StartTournamentFooter';
import { TournamentBoard } from './TournamentBoard';
import { TournamentMenu } from './TournamentMenu';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { useGroup } from '../../hooks/queries/groups';
import { useTournament } from '../../hooks/queries/tournaments';

/** A new key reopens the board: at the viewer's next fixture, or at the stage that has begun. */
function getBoardKey({ id, state, next_step: nextStep, group_tables: tables }) {
  const isGroupStageOver = tables.every((table) => table.is_final);
  return [id, state, isGroupStageOver, nextStep?.fixture?.id].join(':');
}

export function TournamentScreen({ route }) {
  const tournamentQuery = useTournament(route.params.tournamentId);
  const tournament = tournamentQuery.data;
  const isAdmin = useGroup(tournament?.group_id).data?.role === 'admin';
  const contentProps = { tournament, isAdmin, onRefresh: tournamentQuery.refetch };

  return (
    <Screen
      title={tournament?.name ?? 'Tournament'}
      actions={tournament && <TournamentMenu tournament={tournament} isAdmin={isAdmin} />}
      footer={
        isAdmin &&
        tournament?.state === 'inviting' && <StartTournamentFooter tournament={tournament} />
      }
    >
      <QueryBoundary query={tournamentQuery} skeletonHeights={[150, 46, 66, 66, 66]}>
        {({ started_at: startedAt }) =>
          startedAt ? (
            <TournamentBoard key={getBoardKey(tournament)} {...contentProps} />
          ) : (
            <Lobby {...contentProps} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
