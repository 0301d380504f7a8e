import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, ScrollBody } from '@/components';
import { useDirectory } from '@/navigation/directory';
import { switchTo } from '@/navigation/useLinks';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const { landing, tabs } = useDirectory();
  const label = t('navigation.notFound.leave', { section: t(tabs[0]?.label ?? 'navigation.more') });
  return (
    <Screen title={t('kit.appName')}>
      <ScrollBody>
        <EmptyState
          icon="compass-outline"
          tone="neutral"
          title={t('navigation.notFound.title')}
          hint={t('navigation.notFound.hint')}
          action={<Button variant="tonal" label={label} onPress={() => switchTo(landing)} />}
        />
      </ScrollBody>
    </Screen>
  );
}
