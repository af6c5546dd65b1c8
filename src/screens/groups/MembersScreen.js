import { CardRow } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Monogram } from '../../components/ui/Monogram';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { RowText } from '../../components/ui/RowText';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { useMembers } from '../../hooks/queries/members';
import { useCurrentGroup } from '../../hooks/useCurrentGroup';

export function MembersScreen() {
  const group = useCurrentGroup();
  const membersQuery = useMembers(group.id);
  return (
    <Screen title="Members">
      <QueryBoundary query={membersQuery} skeletonHeights={[58, 58, 58, 58]}>
        {(members) => (
          <ScreenList
            data={members}
            keyExtractor={(member) => member.profile_id}
            renderItem={({ item, index }) => (
              <CardRow index={index} count={members.length}>
                <Monogram id={item.profile_id} name={item.display_name} />
                <RowText title={item.display_name} />
                {item.role === 'admin' && <Chip label="Admin" tone="primary" />}
              </CardRow>
            )}
            onRefresh={membersQuery.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
