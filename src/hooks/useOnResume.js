import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { subscribeToReconnection } from '../stores/networkStore';

/** Calls `callback` when the app returns to the foreground or the connection comes back. */
export function useOnResume(callback) {
  const handleResume = useEffectEvent(callback);

  useEffect(() => {
    const unsubscribeFromNetwork = subscribeToReconnection(() => handleResume());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleResume();
    });
    return () => {
      unsubscribeFromNetwork();
      subscription.remove();
    };
  }, []);
}
