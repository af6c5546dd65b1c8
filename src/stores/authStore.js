import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const SIGNED_OUT_STATE = { token: null, profileId: null };

export const useAuthStore = create(
  persist(() => SIGNED_OUT_STATE, {
    name: 'chalkup.auth',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function startSession({ token, profile }) {
  useAuthStore.setState({ token, profileId: profile.id });
}

export function endSession() {
  useAuthStore.setState(SIGNED_OUT_STATE);
}

export function useProfileId() {
  return useAuthStore((state) => state.profileId);
}
