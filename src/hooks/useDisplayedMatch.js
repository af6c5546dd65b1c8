import { useMemo } from 'react';

import { useProfileId } from '../stores/authStore';
import { EMPTY_QUEUE, useMatchStore } from '../stores/matchStore';
import { replayOperations } from '../utils/rackReplay';

export function useMatchQueue(matchId) {
  return useMatchStore((state) => state.queues[matchId] ?? EMPTY_QUEUE);
}

/** Returns the latest known revision of `match`, with this phone's queue replayed over it. */
export function useDisplayedMatch(match) {
  const profileId = useProfileId();
  const snapshot = useMatchStore((state) => state.snapshots[match.id]);
  const { operations, refusalMessage } = useMatchQueue(match.id);
  const latestMatch = snapshot?.revision > match.revision ? snapshot : match;

  return useMemo(
    () => (refusalMessage ? latestMatch : replayOperations(latestMatch, operations, profileId)),
    [latestMatch, operations, refusalMessage, profileId],
  );
}
