import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { usePreferencesStore } from '../stores/preferencesStore';
import { darkTheme, lightTheme } from '../styles/themes';

export const ThemeContext = createContext(darkTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

export function usePreferredTheme() {
  const systemScheme = useColorScheme();
  const themeMode = usePreferencesStore((state) => state.themeMode);
  return (themeMode === 'system' ? systemScheme : themeMode) === 'dark' ? darkTheme : lightTheme;
}

/** Returns a hook that gives the style sheet `getStyles(theme)`, built once for each theme. */
export function createStylesHook(getStyles) {
  const stylesByTheme = new Map();

  function getThemeStyles(theme) {
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(getStyles(theme)));
    return stylesByTheme.get(theme);
  }

  return function useStyles() {
    return getThemeStyles(useTheme());
  };
}
