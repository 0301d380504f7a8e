import { ACCESS, MetricSnapshot, ReportQuery } from '@payments-admin/contract';
import type { Routes } from '../http/routing';
import { readMetrics } from './metrics';

export const metricRoutes: Routes = (api, context) => {
  api.get(
    '/metrics',
    {
      config: { access: ACCESS.dashboard },
      schema: { querystring: ReportQuery, response: { 200: MetricSnapshot } },
    },
    ({ query }) => readMetrics(context, query),
  );
};
