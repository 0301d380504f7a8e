import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button, EmptyState, ScrollBody } from '@/components';
import { useServerInfo } from '@/hooks/useServerInfo';
import { isOlder } from '@/lib/versions';
import { useSession } from '@/stores/session';
import { version } from '../../../package.json';
import { ServerSetting } from '../sign-in/ServerSetting';

/** Says "Update needed" in place of its children once the server is known not to suit this app. */
export function UpdateGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const info = useServerInfo();
  const isSignedIn = useSession(({ session }) => session !== null);
  // A server from before 0.2.0 names none, and lacks the checks that this app's refunds rely on.
  const oldestApp = info.data?.oldestApp;
  if (!info.data || (oldestApp && !isOlder(version, oldestApp))) return children;

  const isWeb = Platform.OS === 'web';
  const ownHint = isWeb ? 'update.reloadHint' : 'update.installHint';
  return (
    <View role="main" className="flex-1 bg-page">
      <ScrollBody>
        <EmptyState
          icon="arrow-up-circle-outline"
          title={t('update.title')}
          hint={t(oldestApp ? ownHint : 'update.serverHint', { version, oldestApp })}
          action={
            <>
              <Button
                icon="refresh"
                label={t(isWeb ? 'update.reload' : 'update.checkAgain')}
                busy={info.isFetching}
                onPress={isWeb ? () => window.location.reload() : info.refetch}
              />
              {!isWeb && !isSignedIn && <ServerSetting />}
            </>
          }
        />
      </ScrollBody>
    </View>
  );
}
