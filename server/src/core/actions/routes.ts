import { actionEndpoints } from '@payments-admin/contract';
import { wholeList } from '../db/paging';
import { type Domain, gathered } from '../domain';
import type { Routes } from '../http/routing';
import { serve } from '../http/serve';
import { listActionItems } from './queues';

export function actionRoutes(domains: Domain[]): Routes {
  const counters = gathered(domains, 'queues');
  return serve(actionEndpoints, {
    list: async ({ context, actor }) => wholeList(await listActionItems(context, counters, actor)),
  });
}
