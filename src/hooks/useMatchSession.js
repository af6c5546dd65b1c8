import { useEffect } from 'react';

import { closeMatchStore, openMatchStore, useMatchStore } from '../stores/matchStore';
import { startRackSender } from '../stores/rackSender';

/** Loads the profile's matches and sends its queued racks. Returns true once they are loaded. */
export function useMatchSession(profileId) {
  useEffect(() => {
    if (profileId === null) return undefined;
    openMatchStore(profileId);
    return () => closeMatchStore();
  }, [profileId]);

  const isLoaded = useMatchStore((state) => profileId !== null && state.profileId === profileId);
  useEffect(() => (isLoaded ? startRackSender() : undefined), [isLoaded]);
  return isLoaded;
}
