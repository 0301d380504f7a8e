import { useTranslation } from 'react-i18next';
import { useUnreadNotifications } from '@/hooks/useNotificationFeed';
import { useLinks } from '@/navigation/useLinks';
import { IconButton } from './IconButton';

export function NotificationBell() {
  const { t } = useTranslation();
  const { open } = useLinks();
  const count = useUnreadNotifications();
  return (
    <IconButton
      icon="notifications-outline"
      label={count ? t('notifications.bell', { count }) : t('notifications.title')}
      badge={count}
      onPress={() => open('Notifications')}
    />
  );
}
