import { ACCESS, HealthCheck, pageOf } from '@payments-admin/contract';
import { wholeList } from '../../core/db/paging';
import type { Routes } from '../../core/http/routing';
import { checkHealth } from './checks';

export const healthRoutes: Routes = (api, context) => {
  api.get(
    '/health',
    { config: { access: ACCESS.dashboard }, schema: { response: { 200: pageOf(HealthCheck) } } },
    async () => wholeList(await checkHealth(context)),
  );
};
