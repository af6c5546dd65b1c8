import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSyncEntitlement } from './queries/billing';
import { useFrames } from './useFrames';
import { useOnResume } from './useOnResume';

/** Keeps the plan current when it changes on the server, or in the store outside the app. */
export function usePlanUpdates() {
  const queryClient = useQueryClient();
  const syncEntitlement = useSyncEntitlement();

  useEffect(() => {
    syncEntitlement();
  }, [syncEntitlement]);
  useOnResume(syncEntitlement);
  useFrames('profile_changed', () => queryClient.invalidateQueries());
}
