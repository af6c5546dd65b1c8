import { useQuery } from '@tanstack/react-query';

import { getGroupKey } from './groups';
import { PERSISTED_QUERY } from './queryClient';
import { listMembers } from '../../api/members';

const sortByName = (members) =>
  [...members].sort((first, second) => first.display_name.localeCompare(second.display_name));

export function useMembers(groupId) {
  return useQuery({
    queryKey: getGroupKey(groupId, 'members'),
    queryFn: () => listMembers(groupId),
    select: sortByName,
    ...PERSISTED_QUERY,
  });
}
