import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  listProviders,
  revokeToken,
  sendSignInCode,
  signInWithProvider,
  verifySignInCode,
} from '../../api/auth';
import { endSession, startSession, useProfileId } from '../../stores/authStore';
import { deleteMatchStore } from '../../stores/matchStore';
import { useServices } from '../useServices';
import { PROFILE_KEY } from './profile';
import { INLINE_ERRORS } from './queryClient';

const PROVIDER_RETRY_INTERVAL_MS = 5000;

function useSignInMutation(options) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSuccess(session) {
      queryClient.setQueryData(PROFILE_KEY, session.profile);
      startSession(session);
    },
  });
}

/** Returns the sign-in providers that both this build and the server support. */
export function useSignInProviders() {
  const { signInProviders } = useServices();
  const { data } = useQuery({
    queryKey: ['providers'],
    queryFn: listProviders,
    refetchInterval: (query) => (query.state.data ? false : PROVIDER_RETRY_INTERVAL_MS),
  });
  return signInProviders.filter((provider) => data?.providers.includes(provider.id));
}

export function useSendSignInCode() {
  return useMutation({ mutationFn: sendSignInCode, meta: INLINE_ERRORS });
}

export function useVerifySignInCode(email) {
  return useSignInMutation({
    mutationFn: ({ code }) => verifySignInCode({ email, code }),
    meta: INLINE_ERRORS,
  });
}

export function useSignInWithProvider() {
  return useSignInMutation({ mutationFn: signInWithProvider });
}

export function useSignOut() {
  const profileId = useProfileId();
  return useMutation({
    async mutationFn() {
      await deleteMatchStore(profileId);
      // Signing out works offline too: a token that is not revoked expires on the server.
      revokeToken().catch(() => {});
      endSession();
    },
  });
}
