import type { AdminNotification, Permission } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { messageOf } from '@/api/refusal';
import {
  Button,
  CountBadge,
  EmptyState,
  type IconName,
  IconTile,
  PagedList,
  RowCard,
  Screen,
  showToast,
  Text,
} from '@/components';
import { useLayout } from '@/hooks/useLayout';
import {
  useMarkAllNotificationsRead,
  useNotificationFeed,
  useUnreadNotifications,
} from '@/hooks/useNotificationFeed';
import { formatDay, formatTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { LinkedPane } from '@/navigation/LinkedPane';
import { ListDetail, useSelection } from '@/navigation/ListDetail';
import type { ScreenProps } from '@/navigation/types';
import { useLinks } from '@/navigation/useLinks';
import { noteOpened, useOutbox } from '@/stores/outbox';
import type { Tone } from '@/theme';

/** By the permission of those whom a notification is for. */
const TILES: Record<Permission, { name: IconName; tone: Tone }> = {
  compliance: { name: 'shield-half-outline', tone: 'danger' },
  'payments.refund': { name: 'return-up-back-outline', tone: 'danger' },
  merchants: { name: 'card-outline', tone: 'warning' },
  dashboard: { name: 'pulse-outline', tone: 'danger' },
  growth: { name: 'person-add-outline', tone: 'success' },
  support: { name: 'chatbubbles-outline', tone: 'info' },
  operations: { name: 'construct-outline', tone: 'info' },
  admins: { name: 'people-outline', tone: 'info' },
};

export const NotificationsBadge = () => <CountBadge count={useUnreadNotifications()} />;

// A sentence that begins with an Arabic or Hebrew name is still an English one.
const LEFT_TO_RIGHT = { writingDirection: 'ltr' } as const;

const showFailure = { onError: (error: Error) => showToast(messageOf(error), 'error') };

function NotificationRow({ notification }: { notification: AdminNotification }) {
  const { t } = useTranslation();
  const { id, title, body, read, targetRoute, audience, createdAt } = notification;
  const isUnread = !useOutbox(({ opened }) => read || opened.includes(id));
  const { isSplit } = useLayout();
  const { selectedId, select } = useSelection();
  const { linkTo } = useLinks();

  return (
    <RowCard
      leading={<IconTile {...TILES[audience[0] ?? 'dashboard']} />}
      title={title}
      badge={
        <Text variant="caption" tabular>
          {formatTime(createdAt)}
        </Text>
      }
      unread={isUnread}
      selected={id === selectedId}
      aria-label={dotted(isUnread && t('notifications.unread'), title, body)}
      onPress={() => {
        if (isUnread) noteOpened(id);
        if (isSplit) select(id, { target: targetRoute });
        else linkTo(targetRoute)?.();
      }}
    >
      <Text variant="meta" numberOfLines={3} style={LEFT_TO_RIGHT}>
        {body}
      </Text>
    </RowCard>
  );
}

function NotificationList() {
  const { t } = useTranslation();
  const count = useUnreadNotifications();
  const markAllRead = useMarkAllNotificationsRead();

  return (
    <Screen
      title={t('notifications.title')}
      subtitle={count ? t('inbox.unread', { count }) : undefined}
      actions={
        Boolean(count) && (
          <Button
            compact
            writes
            variant="tonal"
            label={t('notifications.markAllRead')}
            busy={markAllRead.isPending}
            onPress={() => markAllRead.mutate(undefined, showFailure)}
            className="mr-2"
          />
        )
      }
    >
      <PagedList
        list={useNotificationFeed()}
        groupOf={({ createdAt }) => formatDay(createdAt)}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty')}
            hint={t('notifications.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

export function NotificationsScreen({ route }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  return (
    <ListDetail
      list={<NotificationList />}
      detail={() => <LinkedPane to={route.params?.target ?? { name: 'NotFound' }} />}
      placeholder={{
        icon: 'notifications-outline',
        title: t('notifications.choose'),
        hint: t('notifications.chooseHint'),
      }}
    />
  );
}
