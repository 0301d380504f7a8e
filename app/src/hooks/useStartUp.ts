import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { restoreSession } from '@/services/session';
import { useSettings } from '@/stores/settings';
import { FONT_FILES } from '@/theme/font-files';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until fonts, settings and any stored session are read. */
export function useStartUp(): boolean {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [isRestored, setRestored] = useState(false);
  const isReady = isRestored && (hasFonts || fontError !== null);

  useEffect(() => {
    // What cannot be read leaves the defaults and the sign-in screen.
    void Promise.allSettled([useSettings.persist.rehydrate(), restoreSession()]).then(() =>
      setRestored(true),
    );
  }, []);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return isReady;
}
