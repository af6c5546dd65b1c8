import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { INLINE_ERRORS, PERSISTED_QUERY } from './queryClient';
import { getProfile, updateProfile } from '../../api/profile';

export const PROFILE_KEY = ['profile'];

export function useProfile() {
  return useQuery({ queryKey: PROFILE_KEY, queryFn: getProfile, ...PERSISTED_QUERY });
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
