import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { INLINE_ERRORS, PERSISTED_QUERY } from './queryClient';
import {
  createGroup,
  joinGroup,
  listGroups,
  regenerateJoinCode,
  renameGroup,
  transferOwnership,
} from '../../api/groups';
import { removeMember } from '../../api/members';
import { useProfileId } from '../../stores/authStore';

export const GROUP_LIST_KEY = ['groups'];

/** Every query about one group starts with this key, so that `invalidateGroup` reaches it. */
export const getGroupKey = (groupId, ...suffix) => ['group', groupId, ...suffix];

const groupListOptions = { queryKey: GROUP_LIST_KEY, queryFn: listGroups, ...PERSISTED_QUERY };

export function invalidateGroup(queryClient, groupId) {
  queryClient.invalidateQueries({ queryKey: GROUP_LIST_KEY });
  queryClient.invalidateQueries({ queryKey: getGroupKey(groupId) });
}

export function useGroups() {
  return useQuery(groupListOptions);
}

/** `data` is null when the profile is not a member of the group. */
export function useGroup(groupId) {
  return useQuery({
    ...groupListOptions,
    select: (groups) => groups.find((group) => group.id === groupId) ?? null,
  });
}

function useAddGroupMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta: INLINE_ERRORS,
    onSuccess(group) {
      queryClient.setQueryData(GROUP_LIST_KEY, (groups = []) => [
        ...groups.filter(({ id }) => id !== group.id),
        group,
      ]);
      invalidateGroup(queryClient, group.id);
    },
  });
}

export function useCreateGroup() {
  return useAddGroupMutation(createGroup);
}

export function useJoinGroup() {
  return useAddGroupMutation(joinGroup);
}

function useUpdateGroupMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta: INLINE_ERRORS,
    onSuccess(updatedGroup) {
      queryClient.setQueryData(GROUP_LIST_KEY, (groups) =>
        groups.map((group) => (group.id === updatedGroup.id ? updatedGroup : group)),
      );
      invalidateGroup(queryClient, updatedGroup.id);
    },
  });
}

export function useRenameGroup(groupId) {
  return useUpdateGroupMutation((data) => renameGroup(groupId, data));
}

export function useRegenerateJoinCode(groupId) {
  return useUpdateGroupMutation(() => regenerateJoinCode(groupId));
}

export function useTransferOwnership(groupId) {
  return useUpdateGroupMutation((data) => transferOwnership(groupId, data));
}

export function useLeaveGroup(groupId) {
  const queryClient = useQueryClient();
  const profileId = useProfileId();
  return useMutation({
    mutationFn: () => removeMember(groupId, profileId),
    meta: INLINE_ERRORS,
    onSuccess() {
      queryClient.setQueryData(GROUP_LIST_KEY, (groups) =>
        groups.filter(({ id }) => id !== groupId),
      );
      queryClient.removeQueries({ queryKey: getGroupKey(groupId) });
    },
  });
}
