import { ActionItem, pageOf } from '@payments-admin/contract';
import { wholeList } from '../db/paging';
import type { Domain } from '../domain';
import type { Routes } from '../http/routing';
import { listActionItems } from './queues';

export const actionRoutes =
  (domains: Domain[]): Routes =>
  (api, context) => {
    const counters: Domain['queues'] = Object.assign({}, ...domains.map(({ queues }) => queues));
    api.get(
      '/actions',
      { config: { access: 'admin' }, schema: { response: { 200: pageOf(ActionItem) } } },
      async ({ actor }) => wholeList(await listActionItems(context, counters, actor)),
    );
  };
