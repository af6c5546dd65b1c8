import { useEffect } from 'react';

import { useServices } from './useServices';
import { showToast } from '../services/toast';
import { closeMatchStore, openMatchStore, useMatchStore } from '../stores/matchStore';
import { startRackSender } from '../stores/rackSender';

/** Loads the profile's matches and sends its queued racks. Returns true once they are loaded. */
export function useMatchSession(profileId) {
  const { crashReporter } = useServices();

  useEffect(() => {
    if (profileId === null) return undefined;
    openMatchStore(profileId).catch((error) => {
      crashReporter.reportError(error);
      showToast({
        title: 'Saved scores couldn’t be read',
        message: 'If you scored offline, check that match’s racks.',
        tone: 'danger',
        icon: 'error',
      });
    });
    return () => closeMatchStore();
  }, [profileId, crashReporter]);

  const isLoaded = useMatchStore((state) => profileId !== null && state.profileId === profileId);
  useEffect(() => (isLoaded ? startRackSender() : undefined), [isLoaded]);
  return isLoaded;
}
