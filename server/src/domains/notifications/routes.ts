import { notificationEndpoints } from '@payments-admin/contract';
import { serve } from '../../core/http/serve';
import { listNotifications, markNotificationsRead } from './read';

export const notificationRoutes = serve(notificationEndpoints, {
  list: ({ db, actor, query }) => listNotifications(db, actor, query),
  markRead: ({ db, actor, params }) => markNotificationsRead(db, actor, params.id),
  markAllRead: ({ db, actor }) => markNotificationsRead(db, actor),
});
