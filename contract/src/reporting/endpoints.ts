import { read } from '../core/endpoint';
import { pageOf } from '../core/lists';
import { ACCESS } from '../core/permissions';
import { MerchantVolume } from '../merchants/profile';
import { EarningsPage, EarningsQuery } from './earnings';
import { GeoQuery, GeoReport, PlaceMerchantPage, PlaceMerchantQuery, PlaceQuery, PlaceTrend } from './geo';
import { MerchantOverview, SegmentMerchant, SegmentQuery } from './insights';
import { MetricSnapshot, ReportQuery } from './metrics';

const access = ACCESS.dashboard;
const OF_PAYMENTS = { access, topics: ['payments', 'refunds', 'clock'] } as const;
const OF_MERCHANTS = { access, topics: ['merchants', 'billing', 'payments', 'clock'] } as const;

export const reportEndpoints = {
  readMetrics: read('/metrics', {
    access,
    query: ReportQuery,
    reply: MetricSnapshot,
    topics: ['payments', 'refunds', 'billing', 'devices', 'clock'],
  }),
  listEarnings: read('/earnings', { ...OF_PAYMENTS, query: EarningsQuery, reply: EarningsPage }),
  readGeography: read('/analytics/geo', { ...OF_PAYMENTS, query: GeoQuery, reply: GeoReport }),
  readPlaceTrend: read('/analytics/geo/trend', { ...OF_PAYMENTS, query: PlaceQuery, reply: PlaceTrend }),
  listPlaceMerchants: read('/analytics/geo/merchants', {
    ...OF_PAYMENTS,
    query: PlaceMerchantQuery,
    reply: PlaceMerchantPage,
  }),
  listMerchantVolume: read('/merchants/:id/volume', {
    ...OF_PAYMENTS,
    access: ACCESS.merchants,
    reply: pageOf(MerchantVolume),
  }),
};

export const insightEndpoints = {
  readOverview: read('/analytics/overview', { ...OF_MERCHANTS, reply: MerchantOverview }),
  listSegment: read('/analytics/merchants', {
    ...OF_MERCHANTS,
    query: SegmentQuery,
    reply: pageOf(SegmentMerchant),
  }),
};
