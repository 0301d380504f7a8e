import { read, write } from '../core/endpoint';
import { PageQuery } from '../core/lists';
import { NotificationPage } from './notifications';

export const notificationEndpoints = {
  list: read('/notifications', {
    access: 'admin',
    query: PageQuery,
    reply: NotificationPage,
    topics: ['notifications'],
  }),
  markRead: write('POST', '/notifications/:id/read', { access: 'admin' }),
  markAllRead: write('POST', '/notifications/read', { access: 'admin' }),
};
