import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { INLINE_ERRORS, PERSISTED_QUERY } from './queryClient';
import { deleteProfile, getProfile, updateProfile } from '../../api/profile';
import { endSession, useProfileId } from '../../stores/authStore';
import { deleteMatchStore } from '../../stores/matchStore';

export const PROFILE_KEY = ['profile'];

export function useProfile() {
  const enabled = useProfileId() !== null;
  return useQuery({ queryKey: PROFILE_KEY, queryFn: getProfile, enabled, ...PERSISTED_QUERY });
}

export function useNeedsDisplayName() {
  return useProfile().data?.display_name === '';
}

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateProfile,
    meta: INLINE_ERRORS,
    onSuccess(profile) {
      queryClient.setQueryData(PROFILE_KEY, profile);
      queryClient.invalidateQueries();
    },
  });
}

export function useDeleteAccount() {
  const profileId = useProfileId();
  return useMutation({
    async mutationFn() {
      await deleteProfile();
      await deleteMatchStore(profileId);
      endSession();
    },
    meta: INLINE_ERRORS,
  });
}
