import { useMemo } from 'react';

import { useMatchQueue } from './useMatchQueue';
import { useProfileId } from '../stores/authStore';
import { selectLatestMatch, useMatchStore } from '../stores/matchStore';
import { replayOperations } from '../utils/rackReplay';

/** Returns the latest known revision of `match`, with this phone's queue replayed over it. */
export function useDisplayedMatch(match) {
  const profileId = useProfileId();
  const latestMatch = useMatchStore((state) => selectLatestMatch(state, match));
  const { operations, refusalMessage } = useMatchQueue(match.id);

  return useMemo(
    () => (refusalMessage ? latestMatch : replayOperations(latestMatch, operations, profileId)),
    [latestMatch, operations, refusalMessage, profileId],
  );
}
