import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

/** Belongs to the device, so it outlives every session. */
interface Settings {
  theme: (typeof THEME_CHOICES)[number];
  usesBiometrics: boolean;
  /** Typed on the sign-in screen, in place of the address that the app was built with. */
  server: string | null;
}

export const useSettings = create<Settings>()(
  persist((): Settings => ({ theme: 'system', usesBiometrics: false, server: null }), {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Where the server is, without `/api`. Empty on a phone that has not been told yet. */
export const serverAddress = ({ server }: Settings = useSettings.getState()): string =>
  Platform.OS === 'web' ? window.location.origin : (server ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '');
