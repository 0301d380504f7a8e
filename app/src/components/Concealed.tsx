import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { abandonLock, MAX_UNLOCK_FAILURES, unlock } from '@/services/lock';
import { useIsCovered, useIsLocked, useLock } from '@/stores/lock';
import { Banner } from './Banner';
import { BrandMark } from './BrandMark';
import { Button } from './Button';
import { Text } from './Text';

function LockScreen() {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { failures, isPrompting } = useLock();

  useEffect(() => {
    // Back would otherwise move the screens beneath.
    const backPresses = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => backPresses.remove();
  }, []);

  return (
    <ScrollView
      className="w-full"
      contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}
    >
      <View className="w-full max-w-[420px] grow gap-3 self-center p-6">
        <View className="grow items-center justify-center gap-2 py-6">
          <BrandMark size={72} />
          <Text role="heading" variant="title" className="pt-4 text-center">
            {t('lock.title')}
          </Text>
          <Text color="muted" className="text-center">
            {t('lock.hint')}
          </Text>
        </View>
        {failures > 0 && (
          <Banner tone="danger" message={t('lock.failed', { count: MAX_UNLOCK_FAILURES - failures })} />
        )}
        <Button icon="finger-print" label={t('lock.unlock')} busy={isPrompting} onPress={unlock} />
        <Button variant="text" label={t('lock.signInInstead')} onPress={abandonLock} />
      </View>
    </ScrollView>
  );
}

/**
 * Hides its children, which stay mounted, behind the lock or the app switcher's cover. A modal is a window above
 * the app's own, so it needs one too.
 */
export function Concealed({ children }: { children: ReactNode }) {
  const isLocked = useIsLocked();
  const isCovered = useIsCovered();
  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        pointerEvents={isCovered ? 'none' : 'box-none'}
        style={{ flex: 1 }}
      >
        {children}
      </View>
      {isCovered && (
        <View className="absolute inset-0 items-center justify-center bg-page">
          {isLocked ? <LockScreen /> : <BrandMark size={72} />}
        </View>
      )}
    </>
  );
}
