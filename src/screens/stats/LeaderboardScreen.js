import { ExportButton } from './ExportButton';
import { LeaderboardTable } from './LeaderboardTable';
import { IconButton } from '../../components/ui/IconButton';
import { QueryPlaceholder } from '../../components/ui/QueryBoundary';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { useCurrentGroup } from '../../hooks/useCurrentGroup';
import { useLeaderboardSelection } from '../../hooks/useLeaderboardSelection';

export function LeaderboardScreen({ navigation }) {
  const group = useCurrentGroup();
  const { selection, defaultQuery } = useLeaderboardSelection(group.id);
  const openRecords = () => navigation.navigate('Records', { groupId: group.id });

  return (
    <Screen
      title="Leaderboard"
      actions={
        <>
          <IconButton icon="medal" label="Records" onPress={openRecords} />
          {selection && group.role === 'admin' && (
            <ExportButton groupId={group.id} format={selection.format} />
          )}
        </>
      }
    >
      {selection ? (
        <LeaderboardTable groupId={group.id} selection={selection} onOpenRecords={openRecords} />
      ) : (
        <ScreenContent>
          <QueryPlaceholder query={defaultQuery} skeletonHeights={[36, 46, 92, 280]} />
        </ScreenContent>
      )}
    </Screen>
  );
}
