import { Lobby } from './Lobby';
import { StartTournamentFooter } from './StartTournamentFooter';
import { TournamentBoard } from './TournamentBoard';
import { TournamentMenu } from './TournamentMenu';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { useGroup } from '../../hooks/queries/groups';
import { useTournament } from '../../hooks/queries/tournaments';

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
        {({ id, state, started_at: startedAt, next_step: nextStep }) =>
          startedAt ? (
            // The key reopens the board at the viewer's next fixture when that changes.
            <TournamentBoard key={`${id}:${state}:${nextStep?.fixture?.id}`} {...contentProps} />
          ) : (
            <Lobby {...contentProps} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
