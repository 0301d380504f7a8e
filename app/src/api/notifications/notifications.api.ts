import type { AdminNotification, NotificationPage, Page } from '@payments-admin/contract';
import { api, path } from '../client';

/** Leaves out the unread count, which includes compliance cases and so may not be stored with the list. */
export async function listNotifications(
  cursor: string | undefined,
  signal?: AbortSignal,
): Promise<Page<AdminNotification>> {
  const { items, nextCursor } = await api.get<NotificationPage>('/notifications', { cursor }, signal);
  return { items, nextCursor };
}

export const countUnreadNotifications = async (signal?: AbortSignal): Promise<number> =>
  (await api.get<NotificationPage>('/notifications', { limit: 1 }, signal)).unreadCount;

export const markNotificationRead = (id: string) => api.post<void>(path`/notifications/${id}/read`);

export const markAllNotificationsRead = () => api.post<void>('/notifications/read');
