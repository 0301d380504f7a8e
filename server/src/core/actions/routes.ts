import { ActionItem, pageOf } from '@payments-admin/contract';
import { wholeList } from '../db/paging';
import type { Routes } from '../http/routing';
import { listActionItems } from './queues';

export const actionRoutes: Routes = (api, context) => {
  api.get(
    '/actions',
    { config: { access: 'admin' }, schema: { response: { 200: pageOf(ActionItem) } } },
    async ({ actor }) => wholeList(await listActionItems(context, actor)),
  );
};
