import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components';
import { useDirectory } from './directory';
import type { ScreenName } from './types';

/** Says "No access" in place of a screen that this admin may not open. */
export function Guard({ name, children }: { name: ScreenName; children: ReactNode }) {
  const { t } = useTranslation();
  if (useDirectory().canOpen(name)) return children;
  return (
    <Screen title={t('kit.appName')}>
      <EmptyState icon="lock-closed-outline" title={t('kit.noAccess')} hint={t('kit.noAccessHint')} />
    </Screen>
  );
}
