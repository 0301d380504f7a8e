import { ACCESS, pageOf, PageQuery, Plan } from '@payments-admin/contract';
import { fetchPage } from '../db/paging';
import type { Routes } from '../http/routing';

export const planRoutes: Routes = (api, { db }) => {
  api.get(
    '/plans',
    {
      config: { access: ACCESS.readPlans },
      schema: { querystring: PageQuery, response: { 200: pageOf(Plan) } },
    },
    ({ query }) =>
      fetchPage(
        db.selectFrom('plans').selectAll(),
        { list: 'plans', direction: 'asc', by: { priceMinor: 'bigint', id: 'text' } },
        query,
      ),
  );
};
