import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { MIN_RECONNECTION_INTERVAL_MS } from '../config/timing';

// `isConnected` comes from the device; `isServerReachable` from the latest request or frame.
export const useNetworkStore = create(() => ({ isConnected: true, isServerReachable: true }));

export function setServerReachable(isServerReachable) {
  if (useNetworkStore.getState().isServerReachable !== isServerReachable) {
    useNetworkStore.setState({ isServerReachable });
  }
}

/** Returns a function that stops watching. */
export function watchConnectivity() {
  // NetInfo's own reachability test would poll a third-party host.
  configure({ reachabilityShouldRun: () => false });
  const unsubscribe = addEventListener(({ isConnected }) =>
    useNetworkStore.setState({ isConnected: isConnected !== false }),
  );
  // iOS reports no network change to an app in the background.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') refresh();
  });
  return () => {
    unsubscribe();
    subscription.remove();
  };
}

/**
 * Calls `listener` when the device or the server is back. Returns a function that unsubscribes.
 *
 * On a lossy connection the server is back after every failed request, and a listener that sends
 * requests would loop. Those calls are therefore `MIN_RECONNECTION_INTERVAL_MS` apart.
 */
export function subscribeToReconnection(listener) {
  let nextCallTime = 0;
  let timer;

  function callListener() {
    nextCallTime = Date.now() + MIN_RECONNECTION_INTERVAL_MS;
    listener();
  }

  const unsubscribe = useNetworkStore.subscribe((state, previousState) => {
    const isRestored = (key) => state[key] && !previousState[key];
    if (!isRestored('isConnected') && !isRestored('isServerReachable')) return;

    clearTimeout(timer);
    const delayMs = isRestored('isConnected') ? 0 : nextCallTime - Date.now();
    if (delayMs > 0) timer = setTimeout(callListener, delayMs);
    else callListener();
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

export function useIsOffline() {
  return useNetworkStore((state) => !state.isConnected || !state.isServerReachable);
}
