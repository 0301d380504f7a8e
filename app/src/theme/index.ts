import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { createContext, useContext, useLayoutEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { useSettings } from '@/stores/settings';
import { type Palette, PALETTES } from './tokens';

export * from './series';
export * from './tokens';

type Scheme = keyof typeof PALETTES;

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => useContext(SchemeContext);

/** For what takes no `className`: SVG, icons and native controls. */
export const useColors = (): Palette => PALETTES[useScheme()];

/** Hands the chosen theme to NativeWind and the system. Called once, at the root, for `SchemeContext`. */
export function useAppliedTheme(): Scheme {
  const choice = useSettings((settings) => settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  useLayoutEffect(() => {
    // On the web NativeWind takes "system" for light.
    colorScheme.set(Platform.OS === 'web' ? scheme : choice);
    void setBackgroundColorAsync(PALETTES[scheme].page);
  }, [choice, scheme]);
  return scheme;
}
