import {
  ACCESS,
  EarningsPage,
  EarningsQuery,
  GeoQuery,
  GeoReport,
  MetricSnapshot,
  PlaceMerchantPage,
  PlaceMerchantQuery,
  PlaceQuery,
  PlaceTrend,
  ReportQuery,
} from '@payments-admin/contract';
import type { Routes } from '../../core/http/routing';
import { listEarnings } from './earnings';
import { listPlaceMerchants, readGeoReport, readPlaceTrend } from './geo';
import { readMetrics } from './metrics';

export const metricRoutes: Routes = (api, context) => {
  const config = { access: ACCESS.dashboard };

  api.get(
    '/metrics',
    { config, schema: { querystring: ReportQuery, response: { 200: MetricSnapshot } } },
    ({ query }) => readMetrics(context, query),
  );

  api.get(
    '/earnings',
    { config, schema: { querystring: EarningsQuery, response: { 200: EarningsPage } } },
    ({ query }) => listEarnings(context, query),
  );

  api.get(
    '/analytics/geo',
    {
      config,
      schema: { querystring: GeoQuery, response: { 200: GeoReport } },
      // Checking hundreds of rows against the schema would take longer than finding them.
      serializerCompiler: () => JSON.stringify,
    },
    ({ query }) => readGeoReport(context, query),
  );

  api.get(
    '/analytics/geo/trend',
    { config, schema: { querystring: PlaceQuery, response: { 200: PlaceTrend } } },
    ({ query }) => readPlaceTrend(context, query),
  );

  api.get(
    '/analytics/geo/merchants',
    { config, schema: { querystring: PlaceMerchantQuery, response: { 200: PlaceMerchantPage } } },
    ({ query }) => listPlaceMerchants(context, query),
  );
};
