import { read } from '../core/endpoint';
import { ACCESS } from '../core/permissions';
import { MerchantVolumes } from '../merchants/profile';
import { EarningsFilters, EarningsPage, EarningsQuery } from './earnings';
import {
  GeoQuery,
  GeoReport,
  OtherRegionPage,
  OtherRegionQuery,
  PlaceMerchantFilters,
  PlaceMerchantPage,
  PlaceMerchantQuery,
  PlaceQuery,
  PlaceTrend,
} from './geo';
import { MerchantOverview, SegmentPage, SegmentQuery } from './insights';
import { ComparedQuery, MetricSnapshot } from './metrics';

const access = ACCESS.dashboard;
const OF_PAYMENTS = { access, topics: ['payments', 'refunds', 'clock'] } as const;
const BY_MERCHANT = { access, topics: [...OF_PAYMENTS.topics, 'merchants'] } as const;
const OF_MERCHANTS = { access, topics: ['merchants', 'billing', 'payments', 'clock'] } as const;

export const reportEndpoints = {
  readMetrics: read('/metrics', {
    access,
    query: ComparedQuery,
    reply: MetricSnapshot,
    topics: ['payments', 'refunds', 'billing', 'devices', 'clock'],
  }),
  listEarnings: read('/earnings', { ...BY_MERCHANT, query: EarningsQuery, reply: EarningsPage }),
  exportEarnings: read('/earnings.csv', { access, topics: [], query: EarningsFilters, reply: 'file' }),
  readGeography: read('/analytics/geo', { ...OF_PAYMENTS, query: GeoQuery, reply: GeoReport }),
  listOtherRegions: read('/analytics/geo/regions', {
    ...OF_PAYMENTS,
    query: OtherRegionQuery,
    reply: OtherRegionPage,
  }),
  readPlaceTrend: read('/analytics/geo/trend', { ...OF_PAYMENTS, query: PlaceQuery, reply: PlaceTrend }),
  listPlaceMerchants: read('/analytics/geo/merchants', {
    ...BY_MERCHANT,
    query: PlaceMerchantQuery,
    reply: PlaceMerchantPage,
  }),
  exportPlaceMerchants: read('/analytics/geo/merchants.csv', {
    access,
    topics: [],
    query: PlaceMerchantFilters,
    reply: 'file',
  }),
  listMerchantVolume: read('/merchants/:id/volume', {
    ...OF_PAYMENTS,
    access: ACCESS.merchants,
    reply: MerchantVolumes,
  }),
};

export const insightEndpoints = {
  readOverview: read('/analytics/overview', { ...OF_MERCHANTS, reply: MerchantOverview }),
  listSegment: read('/analytics/merchants', {
    ...OF_MERCHANTS,
    query: SegmentQuery,
    reply: SegmentPage,
  }),
};
