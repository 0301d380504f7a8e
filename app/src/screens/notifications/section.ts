import type { Section } from '@/navigation/types';
import { NotificationsBadge, NotificationsScreen } from './NotificationsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Notifications: { id?: string; target?: string } | undefined;
  }
}

export const notificationsSection = {
  Notifications: {
    path: 'notifications/:id?',
    getComponent: () => NotificationsScreen,
    menu: { label: 'notifications.title', icon: 'notifications', group: 'main', Badge: NotificationsBadge },
  },
} satisfies Section;
