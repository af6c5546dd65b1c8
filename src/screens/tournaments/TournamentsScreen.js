import { useQueryClient } from '@tanstack/react-query';

import { TournamentCard } from '../../components/tournaments/TournamentCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { SectionedList } from '../../components/ui/SectionedList';
import { useTournaments } from '../../hooks/queries/tournaments';
import { useCurrentGroup } from '../../hooks/useCurrentGroup';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const SKELETON_HEIGHTS = [132, 132, 114];

const createSection = (heading, items) => ({ id: heading, heading, items });

export function TournamentsScreen({ navigation }) {
  const queryClient = useQueryClient();
  const group = useCurrentGroup();
  const activeQuery = useTournaments(group.id, { isActive: true });
  const finishedQuery = useTournaments(group.id, { isActive: false });
  const isAdmin = group.role === 'admin';
  const openCreation = () => navigation.navigate('CreateTournament', { groupId: group.id });

  const empty = (
    <EmptyState
      icon="tournament"
      tone="highlight"
      title="No tournaments yet"
      message={
        isAdmin
          ? 'Pick a type and invite the players. Chalkup draws the bracket and keeps it up to date.'
          : 'When an admin creates one, your invitation will appear here.'
      }
    >
      {isAdmin && <Button label="Create a tournament" onPress={openCreation} />}
    </EmptyState>
  );

  const renderList = (activeTournaments, finishedTournaments) => (
    <SectionedList
      sections={[
        createSection('Active', activeTournaments),
        createSection('Finished', activeQuery.hasNextPage ? [] : finishedTournaments),
      ]}
      renderCard={(tournament) => <TournamentCard tournament={tournament} />}
      empty={empty}
      pagedQuery={activeQuery.hasNextPage ? activeQuery : finishedQuery}
      onRefresh={() => queryClient.invalidateQueries()}
    />
  );

  return (
    <Screen title="Tournaments" actions={isAdmin && <CreateButton onPress={openCreation} />}>
      <QueryBoundary query={activeQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {(activeTournaments) => (
          <QueryBoundary query={finishedQuery} skeletonHeights={SKELETON_HEIGHTS}>
            {(finishedTournaments) => renderList(activeTournaments, finishedTournaments)}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function CreateButton({ onPress }) {
  const props = { label: 'Create', icon: 'add', onPress };
  return useIsLargeText() ? (
    <IconButton {...props} />
  ) : (
    <Button variant="secondary" isCompact {...props} />
  );
}
