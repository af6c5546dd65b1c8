import { Chip } from '../../../components/ui/Chip';

export function getRoleLabel(group, member) {
  if (member.profile_id === group.owner_id) return 'Owner';
  return member.role === 'admin' ? 'Admin' : 'Member';
}

/** Draws nothing for a plain member. */
export function RoleChip({ group, member }) {
  if (member.role !== 'admin') return null;
  const tone = member.profile_id === group.owner_id ? 'highlight' : 'primary';
  return <Chip label={getRoleLabel(group, member)} tone={tone} />;
}
