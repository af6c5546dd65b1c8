import { useState } from 'react';

import { FormatStep } from './FormatStep';
import { OpponentList } from './OpponentList';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { useMembers } from '../../hooks/queries/members';
import { useBackInterception } from '../../hooks/useBackInterception';
import { useProfileId } from '../../stores/authStore';

export function NewMatchScreen({ route }) {
  const { groupId } = route.params;
  const profileId = useProfileId();
  const membersQuery = useMembers(groupId);
  const [opponentId, setOpponentId] = useState(route.params.opponentId);
  const showOpponents = () => setOpponentId(null);

  const findMember = (id) => membersQuery.data?.find((member) => member.profile_id === id);
  const challenger = findMember(profileId);
  const opponent = findMember(opponentId);
  // A screen that opened with its opponent has no first step to return to.
  useBackInterception(Boolean(opponent) && !route.params.opponentId, showOpponents);

  if (challenger && opponent) {
    return (
      <FormatStep
        groupId={groupId}
        challenger={challenger}
        opponent={opponent}
        onChangeOpponent={showOpponents}
      />
    );
  }

  return (
    <Screen title="New match">
      <QueryBoundary query={membersQuery} skeletonHeights={[58, 58, 58, 58]}>
        {(members) => (
          <OpponentList
            opponents={members.filter((member) => member !== challenger)}
            onSelect={setOpponentId}
            onRefresh={membersQuery.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
