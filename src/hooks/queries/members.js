import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getGroupKey, invalidateGroup } from './groups';
import { INLINE_ERRORS, PERSISTED_QUERY } from './queryClient';
import { listMembers, removeMember, updateMember } from '../../api/members';

const getMembersKey = (groupId) => getGroupKey(groupId, 'members');

const sortByName = (members) =>
  [...members].sort((first, second) => first.display_name.localeCompare(second.display_name));

export function useMembers(groupId) {
  return useQuery({
    queryKey: getMembersKey(groupId),
    queryFn: () => listMembers(groupId),
    select: sortByName,
    ...PERSISTED_QUERY,
  });
}

export function useUpdateMember(groupId, profileId, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (data) => updateMember(groupId, profileId, data),
    // Quick changes to one member reach the server in order.
    scope: { id: `member.${profileId}` },
    onSuccess(updatedMember) {
      queryClient.setQueryData(getMembersKey(groupId), (members) =>
        members.map((member) => (member.profile_id === profileId ? updatedMember : member)),
      );
      invalidateGroup(queryClient, groupId);
    },
    ...options,
  });
}

export function useRemoveMember(groupId, profileId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (params) => removeMember(groupId, profileId, params),
    meta: INLINE_ERRORS,
    onSettled: () => invalidateGroup(queryClient, groupId),
  });
}
