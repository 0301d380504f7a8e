import { ACCESS } from '@payments-admin/contract';
import { standingFor } from '@/api/calls';
import { notificationsApi } from '@/api/notifications/notifications.api';
import type { Paging } from '@/api/records/records.api';
import { useIsAllowed } from '@/stores/session';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

const { list, markAllRead } = notificationsApi;

/** Leaves out the unread count, which includes compliance cases and so may not be stored with the list. */
const listFeed = standingFor(list.endpoint, async (paging: Paging, options) => {
  const { items, nextCursor } = await list(paging, options);
  return { items, nextCursor };
});

const countUnread = standingFor(
  list.endpoint,
  async (paging: Paging, options) => (await list(paging, options)).unreadCount,
);

export const useNotificationFeed = () =>
  usePagedList(listFeed, {}, { persist: ({ audience }) => !audience.includes('compliance') });

// An officer's count would tell of their cases.
export const useUnreadNotifications = () =>
  useRead(countUnread, { limit: 1 }, { persist: !useIsAllowed(ACCESS.compliance) }).data;

export const useMarkAllNotificationsRead = () =>
  useWrite((_: void, options) => markAllRead({}, options), { perTap: true });
