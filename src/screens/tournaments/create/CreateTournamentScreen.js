import { CreationWizard } from './CreationWizard';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryBoundary } from '../../../components/ui/QueryBoundary';
import { Screen, ScreenContent } from '../../../components/ui/Screen';
import { useMembers } from '../../../hooks/queries/members';
import { useTournamentOptions } from '../../../hooks/queries/tournaments';
import { SeePlansButton } from '../SeePlansButton';

export function CreateTournamentScreen({ route }) {
  const { groupId } = route.params;
  const optionsQuery = useTournamentOptions(groupId);
  const membersQuery = useMembers(groupId);
  const options = optionsQuery.data;
  const blocker = options?.create_blocker;

  if (options && !blocker && membersQuery.data) {
    return <CreationWizard groupId={groupId} options={options} members={membersQuery.data} />;
  }
  return (
    <Screen title="Create tournament">
      <QueryBoundary
        query={options && !blocker ? membersQuery : optionsQuery}
        skeletonHeights={[72, 52, 104, 104, 104]}
      >
        {() => (
          <ScreenContent>
            <EmptyState
              icon="tournament"
              tone="highlight"
              title="Run your own tournament"
              message={blocker.message}
            >
              {blocker.code === 'subscription_required' && <SeePlansButton reason="tournaments" />}
            </EmptyState>
          </ScreenContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
