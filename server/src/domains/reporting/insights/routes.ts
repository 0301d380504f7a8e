import { ACCESS, MerchantOverview, pageOf, SegmentMerchant, SegmentQuery } from '@payments-admin/contract';
import type { Routes } from '../../../core/http/routing';
import { listSegment, readOverview } from './segments';

export const insightRoutes: Routes = (api, context) => {
  const config = { access: ACCESS.dashboard };

  api.get('/analytics/overview', { config, schema: { response: { 200: MerchantOverview } } }, () =>
    readOverview(context),
  );

  api.get(
    '/analytics/merchants',
    { config, schema: { querystring: SegmentQuery, response: { 200: pageOf(SegmentMerchant) } } },
    ({ query }) => listSegment(context, query),
  );
};
