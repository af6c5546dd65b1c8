import { useEffect, useEffectEvent, useState } from 'react';

import { useProfileId } from '../../../stores/authStore';

const RECENT_RACK_WINDOW_MS = 20_000;

/** Returns the standing rack that another phone recorded in the last 20 seconds, or null. */
export function useRecentRemoteRack(match) {
  const profileId = useProfileId();
  // Only racks from before the scoreboard opened are timed by the server's clock.
  const [expiredIds, setExpiredIds] = useState(() =>
    match.racks
      .filter((rack) => Date.now() - Date.parse(rack.created_at) >= RECENT_RACK_WINDOW_MS)
      .map((rack) => rack.client_id),
  );
  const remoteIds = match.racks
    .filter((rack) => rack.entered_by !== profileId)
    .map((rack) => rack.client_id);
  const recentId = remoteIds.findLast((clientId) => !expiredIds.includes(clientId));

  const expireRacks = useEffectEvent(() => setExpiredIds([...expiredIds, ...remoteIds]));
  useEffect(() => {
    if (recentId === undefined) return undefined;
    const timer = setTimeout(() => expireRacks(), RECENT_RACK_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [recentId]);

  return match.racks.find((rack) => rack.client_id === recentId) ?? null;
}
