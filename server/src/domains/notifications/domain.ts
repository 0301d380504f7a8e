import type { Domain } from '../../core/domain';
import { forgetOldNotifications, loadNewNotifications } from './read';
import { notificationRoutes } from './routes';

export const notifications: Domain = {
  routes: [notificationRoutes],
  chores: [{ name: 'old notifications', pauseMs: 3_600_000, run: forgetOldNotifications }],
  events: { 'notification.new': loadNewNotifications },
};
