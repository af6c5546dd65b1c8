import { useState } from 'react';

import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { MutationDialog } from '../../../components/ui/MutationDialog';
import { useTransferOwnership } from '../../../hooks/queries/groups';
import { useRemoveMember, useUpdateMember } from '../../../hooks/queries/members';
import { INLINE_ERRORS } from '../../../hooks/queries/queryClient';

export function RoleDialog({ group, member, onClose }) {
  const name = member.display_name;
  // Fixed at opening, so that the member's refreshed role cannot reverse the question.
  const [isPromotion] = useState(member.role !== 'admin');
  const updateMutation = useUpdateMember(group.id, member.profile_id, { meta: INLINE_ERRORS });
  const wording = isPromotion
    ? {
        icon: 'admin',
        title: `Promote ${name}?`,
        message:
          'Admins set formats, remove members, rule on disputes and run tournaments. ' +
          'Only the owner can undo this.',
        confirmLabel: 'Promote',
      }
    : {
        icon: 'account',
        title: `Demote ${name}?`,
        message: 'Matches and stats stay as they are. Only the admin tools go.',
        confirmLabel: 'Demote',
      };
  return (
    <MutationDialog
      {...wording}
      mutation={updateMutation}
      variables={{ role: isPromotion ? 'admin' : 'member' }}
      onClose={onClose}
    />
  );
}

export function TransferOwnershipDialog({ group, member, onClose }) {
  return (
    <MutationDialog
      icon="crown"
      title={`Make ${member.display_name} the owner?`}
      message="Their plan will set the group’s limits. You stay an admin, and only they can hand it back."
      confirmLabel="Transfer"
      isDestructive
      mutation={useTransferOwnership(group.id)}
      variables={{ profile_id: member.profile_id }}
      onClose={onClose}
    />
  );
}

export function RemoveMemberDialog({ group, member, onClose }) {
  const [shouldChangeCode, setShouldChangeCode] = useState(false);
  return (
    <MutationDialog
      icon="removeMember"
      title={`Remove ${member.display_name}?`}
      message="They lose access now, and any match they’re playing is void. Past matches stay, as “Former member”."
      confirmLabel="Remove"
      isDestructive
      mutation={useRemoveMember(group.id, member.profile_id)}
      variables={{ change_join_code: shouldChangeCode }}
      onClose={onClose}
    >
      <ChoiceRow
        role="checkbox"
        index={0}
        count={1}
        label="Change the join code too"
        description="Otherwise they can rejoin with it."
        isChecked={shouldChangeCode}
        onPress={() => setShouldChangeCode(!shouldChangeCode)}
      />
    </MutationDialog>
  );
}
