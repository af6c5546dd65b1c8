import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const DEFAULT_PREFERENCES = {
  // 'system', 'light' or 'dark'.
  themeMode: 'system',
  lastMatchFormat: 'r3',
  leaderboardSelectionByGroupId: {},
};

export const usePreferencesStore = create(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'chalkup.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updatePreferences(changes) {
  usePreferencesStore.setState(changes);
}
