import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FormatCheckboxes } from './FormatCheckboxes';
import { RemoveMemberDialog, RoleDialog, TransferOwnershipDialog } from './MemberDialogs';
import { RoleChip } from './RoleChip';
import { Hint } from '../../../components/ui/Hint';
import { Decoration, StackingRow } from '../../../components/ui/Layout';
import { Monogram } from '../../../components/ui/Monogram';
import { OptionRow } from '../../../components/ui/OptionRow';
import { RowText } from '../../../components/ui/RowText';
import { Sheet } from '../../../components/ui/Sheet';
import { useProfileId } from '../../../stores/authStore';
import { spacing } from '../../../styles/tokens';
import { formatDate } from '../../../utils/dates';

const OPTIONS = {
  promote: {
    icon: 'admin',
    tone: 'primary',
    label: 'Promote to admin',
    description: 'Helps you run the group',
    Dialog: RoleDialog,
  },
  demote: {
    icon: 'account',
    label: 'Demote to member',
    description: 'Keeps playing, without the admin tools',
    Dialog: RoleDialog,
  },
  transfer: {
    icon: 'crown',
    tone: 'highlight',
    label: 'Transfer ownership',
    description: 'You stay on as an admin',
    Dialog: TransferOwnershipDialog,
  },
  remove: {
    icon: 'removeMember',
    tone: 'danger',
    label: 'Remove from group',
    description: 'Past matches stay, as “Former member”',
    Dialog: RemoveMemberDialog,
  },
};

/** Returns the options that the admin `profileId` has for `member`, and why others are missing. */
function getPermissions(group, member, profileId) {
  const { promote, demote, transfer, remove } = OPTIONS;
  const isSelf = member.profile_id === profileId;
  const isAdmin = member.role === 'admin';

  if (member.profile_id === group.owner_id) {
    const hint = isSelf
      ? 'To step down, open another member and transfer ownership.'
      : 'The owner is always an admin and can’t be removed.';
    return { options: [], hint };
  }
  if (profileId === group.owner_id) {
    return { options: [isAdmin ? demote : promote, transfer, remove] };
  }
  if (isSelf) return { options: [demote] };
  if (isAdmin) return { options: [], hint: 'Only the owner can demote or remove another admin.' };
  return { options: [promote, remove] };
}

/** An admin's sheet for one member, and then the dialog of the option that they choose. */
export function MemberMenu({ group, member, onClose }) {
  const [selectedOption, setSelectedOption] = useState(null);
  const { options, hint } = getPermissions(group, member, useProfileId());

  if (selectedOption) {
    return <selectedOption.Dialog group={group} member={member} onClose={onClose} />;
  }
  return (
    <Sheet label={member.display_name} onClose={onClose}>
      <StackingRow
        trailing={member.role === 'admin' && <RoleChip group={group} member={member} />}
        style={styles.header}
      >
        <Decoration>
          <Monogram id={member.profile_id} name={member.display_name} size={48} />
        </Decoration>
        <RowText title={member.display_name} subtitle={`Joined ${formatDate(member.joined_at)}`} />
      </StackingRow>
      <FormatCheckboxes group={group} member={member} />
      {options.map((option) => (
        <OptionRow key={option.label} {...option} onPress={() => setSelectedOption(option)} />
      ))}
      {hint && <Hint>{hint}</Hint>}
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.sm } });
