import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';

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

/** Calls `listener` when the device or the server is back. Returns a function that unsubscribes. */
export function subscribeToReconnection(listener) {
  return useNetworkStore.subscribe((state, previousState) => {
    const isRestored = (key) => state[key] && !previousState[key];
    if (isRestored('isConnected') || isRestored('isServerReachable')) listener();
  });
}

export function useIsOffline() {
  return useNetworkStore((state) => !state.isConnected || !state.isServerReachable);
}
