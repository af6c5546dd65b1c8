import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { usePreferencesStore } from '../stores/preferencesStore';

/** Applies `theme` to what the system draws: share sheets, text menus and the window. */
export function useNativeAppearance(theme) {
  const themeMode = usePreferencesStore((state) => state.themeMode);

  useEffect(() => {
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  }, [themeMode]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);
}
