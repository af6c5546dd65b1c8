import { useIsSlow } from './useIsSlow';
import { useMatchQueue } from './useMatchQueue';
import { useIsOffline } from '../stores/networkStore';

/**
 * Says whether actions that need the server's score are possible. `buttonProps` holds a `Button`
 * back while racks are queued, and `disabledReason` explains it once the wait is noticeable.
 */
export function useSyncStatus(matchId) {
  const isOffline = useIsOffline();
  const { operations } = useMatchQueue(matchId);
  const isSyncing = operations.length > 0;
  const isSyncSlow = useIsSlow(isSyncing) && !isOffline;

  let disabledReason = null;
  if (isOffline) disabledReason = 'needs a connection';
  if (isSyncSlow) disabledReason = 'is waiting for your racks to sync';

  return {
    isOffline,
    isSyncSlow,
    disabledReason,
    buttonProps: { isDisabled: disabledReason !== null, isPending: isSyncing && !isOffline },
  };
}
