import { Chip } from '../../../components/ui/Chip';

export function getRoleLabel(group, member) {
  if (member.profile_id === group.owner_id) return 'Owner';
  return member.role === 'admin' ? 'Admin' : 'Member';
}

/** The role of an admin or the owner. A plain member has no chip. */
export function RoleChip({ group, member }) {
  const tone = member.profile_id === group.owner_id ? 'highlight' : 'primary';
  return <Chip label={getRoleLabel(group, member)} tone={tone} />;
}
