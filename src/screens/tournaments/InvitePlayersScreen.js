import { useState } from 'react';

import { EntrantPicker } from './EntrantPicker';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { useMembers } from '../../hooks/queries/members';
import { useTournament, useTournamentAction } from '../../hooks/queries/tournaments';
import { formatCount } from '../../utils/text';

export function InvitePlayersScreen({ navigation, route }) {
  const { tournamentId } = route.params;
  const tournamentQuery = useTournament(tournamentId);
  const inviteMutation = useTournamentAction(tournamentId, 'invitations');
  const [selectedIds, setSelectedIds] = useState([]);
  const selectedCount = selectedIds.length;

  const sendInvitations = () =>
    inviteMutation.mutate({ entrant_ids: selectedIds }, { onSuccess: () => navigation.goBack() });

  return (
    <Screen
      title="Invite more"
      footer={
        <Button
          label={
            selectedCount ? `Invite ${formatCount(selectedCount, 'player')}` : 'Choose players'
          }
          isDisabled={selectedCount === 0}
          isPending={inviteMutation.isPending}
          onPress={sendInvitations}
        />
      }
    >
      <QueryBoundary query={tournamentQuery}>
        {(tournament) => (
          <UninvitedMembers
            tournament={tournament}
            selectedIds={selectedIds}
            onChange={setSelectedIds}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function UninvitedMembers({ tournament, ...pickerProps }) {
  const membersQuery = useMembers(tournament.group_id);
  const invitedIds = tournament.entrants
    .filter((entrant) => entrant.invitation_state !== 'declined')
    .map((entrant) => entrant.profile_id);

  function renderMembers(allMembers) {
    const members = allMembers.filter((member) => !invitedIds.includes(member.profile_id));
    if (members.length > 0) {
      return <EntrantPicker members={members} format={tournament.format} {...pickerProps} />;
    }
    return (
      <ScreenContent>
        <EmptyState
          icon="members"
          title="Everyone is invited"
          message="Share the group’s join code to bring in more players."
        />
      </ScreenContent>
    );
  }

  return (
    <QueryBoundary query={membersQuery} skeletonHeights={[46, 58, 58, 58]}>
      {renderMembers}
    </QueryBoundary>
  );
}
