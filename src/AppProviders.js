import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ui/ToastHost';
import { connectQueryClient, persistOptions } from './hooks/queries/queryClient';
import { useNativeAppearance } from './hooks/useNativeAppearance';
import { ServicesContext } from './hooks/useServices';
import { ThemeContext, usePreferredTheme } from './hooks/useTheme';

export function AppProviders({ queryClient, services, children }) {
  const theme = usePreferredTheme();
  useNativeAppearance(theme);
  useEffect(() => connectQueryClient(queryClient), [queryClient]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ThemeContext value={theme}>
            <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
              <StatusBar style={theme.isDark ? 'light' : 'dark'} />
              <ErrorBoundary>{children}</ErrorBoundary>
              <ToastHost />
            </PersistQueryClientProvider>
          </ThemeContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
