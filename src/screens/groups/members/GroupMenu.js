import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { GroupNameField } from '../../../components/groups/GroupNameField';
import { FormDialog } from '../../../components/ui/FormDialog';
import { MutationDialog } from '../../../components/ui/MutationDialog';
import { OptionRow } from '../../../components/ui/OptionRow';
import { Sheet } from '../../../components/ui/Sheet';
import {
  useLeaveGroup,
  useRegenerateJoinCode,
  useRenameGroup,
} from '../../../hooks/queries/groups';
import { showToast } from '../../../services/toast';
import { useProfileId } from '../../../stores/authStore';
import { formatJoinCode } from '../../../utils/joinCodes';

/** The group's settings sheet, and then the dialog of the option that the member chooses. */
export function GroupMenu({ group, onClose }) {
  const [dialogName, setDialogName] = useState(null);
  const mustTransferOwnership = useProfileId() === group.owner_id && group.member_count > 1;

  if (dialogName === 'rename') return <RenameDialog group={group} onClose={onClose} />;
  if (dialogName === 'joinCode') return <JoinCodeDialog group={group} onClose={onClose} />;
  if (dialogName === 'leave') return <LeaveDialog group={group} onClose={onClose} />;

  return (
    <Sheet title="Group settings" onClose={onClose}>
      {group.role === 'admin' && (
        <>
          <OptionRow
            icon="edit"
            tone="primary"
            label="Rename group"
            description={group.name}
            onPress={() => setDialogName('rename')}
          />
          <OptionRow
            icon="joinCode"
            tone="primary"
            label="Regenerate join code"
            description="The old code stops working at once"
            onPress={() => setDialogName('joinCode')}
          />
        </>
      )}
      <OptionRow
        icon="signOut"
        tone="danger"
        label="Leave group"
        description={
          mustTransferOwnership
            ? 'Transfer ownership to another member first'
            : 'You’ll stop seeing its matches and tables'
        }
        isDisabled={mustTransferOwnership}
        onPress={() => setDialogName('leave')}
      />
    </Sheet>
  );
}

function RenameDialog({ group, onClose }) {
  return (
    <FormDialog
      title="Rename group"
      message="Every member sees the new name."
      Field={GroupNameField}
      defaultValues={{ name: group.name }}
      mutation={useRenameGroup(group.id)}
      onClose={onClose}
    />
  );
}

function JoinCodeDialog({ group, onClose }) {
  const announceCode = ({ join_code: code }) =>
    showToast({ title: `The new code is ${formatJoinCode(code)}`, icon: 'joinCode' });
  return (
    <MutationDialog
      icon="joinCode"
      title="Regenerate the join code?"
      message="The current code and every invite you’ve shared stop working at once. Members stay in the group."
      confirmLabel="Regenerate"
      isDestructive
      mutation={useRegenerateJoinCode(group.id)}
      onSuccess={announceCode}
      onClose={onClose}
    />
  );
}

function LeaveDialog({ group, onClose }) {
  const stackNavigation = useNavigation().getParent();
  const message =
    group.member_count === 1
      ? 'You’re its only member, so the group closes for good.'
      : 'You’re withdrawn from its tournaments, and your results show as “Former member” until you rejoin.';
  return (
    <MutationDialog
      icon="signOut"
      title={`Leave ${group.name}?`}
      message={message}
      confirmLabel="Leave"
      isDestructive
      mutation={useLeaveGroup(group.id)}
      onSuccess={() => stackNavigation.popToTop()}
      onClose={onClose}
    />
  );
}
