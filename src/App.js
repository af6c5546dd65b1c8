import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { configureApiClient } from './api/client';
import { AppProviders } from './AppProviders';
import { createQueryClient } from './hooks/queries/queryClient';
import { RootNavigator } from './navigation/RootNavigator';
import { endSession, useAuthStore } from './stores/authStore';
import { setServerReachable, watchConnectivity } from './stores/networkStore';
import { usePreferencesStore } from './stores/preferencesStore';
import { FIGURE_FONT_FAMILY } from './styles/tokens';

SplashScreen.preventAutoHideAsync();

/** `services` holds everything that depends on a store, a vendor or the operating system. */
export function App({ apiUrl, services }) {
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({
    [FIGURE_FONT_FAMILY]: BarlowCondensed_700Bold,
    ...MaterialCommunityIcons.font,
  });

  useEffect(() => {
    configureApiClient({
      baseUrl: apiUrl,
      getToken: () => useAuthStore.getState().token,
      onUnauthorized: endSession,
      onReachabilityChange: setServerReachable,
      crashReporter: services.crashReporter,
    });
    const stores = [useAuthStore, usePreferencesStore];
    Promise.all(stores.map((store) => store.persist.rehydrate())).then(() => setIsRestored(true));
    return watchConnectivity();
  }, [apiUrl, services]);

  if (!isRestored || !(areFontsLoaded || fontError)) return null;
  return (
    <AppProviders queryClient={queryClient} services={services}>
      <RootNavigator onReady={SplashScreen.hide} />
    </AppProviders>
  );
}
