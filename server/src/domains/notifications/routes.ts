import { IdParams, NotificationPage, PageQuery } from '@payments-admin/contract';
import type { Routes } from '../../core/http/routing';
import { listNotifications, markNotificationsRead } from './read';

export const notificationRoutes: Routes = (api, { db }) => {
  const config = { access: 'admin' } as const;

  api.get(
    '/notifications',
    { config, schema: { querystring: PageQuery, response: { 200: NotificationPage } } },
    ({ actor, query }) => listNotifications(db, actor, query),
  );

  api.post('/notifications/read', { config }, async ({ actor }, reply) => {
    await markNotificationsRead(db, actor);
    return reply.status(204).send();
  });

  api.post(
    '/notifications/:id/read',
    { config, schema: { params: IdParams } },
    async ({ actor, params }, reply) => {
      await markNotificationsRead(db, actor, params.id);
      return reply.status(204).send();
    },
  );
};
