import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState } from 'react';
import { watchIncomingLinks } from '@/navigation/incoming-links';
import { watchLock } from '@/services/lock';
import { restoreChoices } from '@/services/report-choices';
import { restoreSession } from '@/services/session';
import { useSettings } from '@/stores/settings';
import { FONT_FILES } from '@/theme/font-files';

/** Lifts the splash screen once fonts, settings and any stored session are read. */
export function useStartUp(): boolean {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [isRestored, setRestored] = useState(false);
  const isReady = isRestored && (hasFonts || fontError !== null);

  useEffect(() => watchIncomingLinks(), []);

  useEffect(() => {
    // What cannot be read leaves the defaults and the sign-in screen.
    void Promise.allSettled([useSettings.persist.rehydrate(), restoreSession().then(restoreChoices)]).then(
      () => setRestored(true),
    );
  }, []);

  // Before the first frame, so that a locked session is never seen.
  useLayoutEffect(() => (isRestored ? watchLock() : undefined), [isRestored]);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return isReady;
}
