import { ACCESS } from '@payments-admin/contract';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '@/api/notifications/notifications.api';
import { useIsAllowed } from '@/stores/session';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

export const useNotificationFeed = () =>
  usePagedList({
    key: ['notifications', 'feed'],
    read: listNotifications,
    persist: ({ audience }) => !audience.includes('compliance'),
  });

export const useUnreadNotifications = () =>
  useRead({
    key: ['notifications', 'unread'],
    read: countUnreadNotifications,
    // An officer's count would tell of their cases.
    persist: !useIsAllowed(ACCESS.compliance),
  }).data;

export const useMarkNotificationRead = () =>
  useWrite({ write: markNotificationRead, refreshes: [['notifications']] });

export const useMarkAllNotificationsRead = () =>
  useWrite({ write: markAllNotificationsRead, refreshes: [['notifications']] });
