import { reportEndpoints } from '@payments-admin/contract';
import { serve } from '../../core/http/serve';
import { MERCHANT } from '../merchants/routes';
import { exportEarnings, listEarnings } from './earnings';
import { listOtherRegions, readGeoReport, readPlaceTrend } from './geo';
import { recentVolume } from './merchant-volume';
import { readMetrics } from './metrics';
import { exportPlaceMerchants, listPlaceMerchants } from './place-merchants';

const { readGeography, ...others } = reportEndpoints;

export const reportRoutes = serve(
  others,
  {
    readMetrics: ({ context, query }) => readMetrics(context, query),
    listEarnings: ({ context, actor, query }) => listEarnings(context, actor, query),
    exportEarnings: ({ context, actor, query }) => exportEarnings(context, actor, query),
    listOtherRegions: ({ context, query }) => listOtherRegions(context, query),
    readPlaceTrend: ({ context, query }) => readPlaceTrend(context, query),
    listPlaceMerchants: ({ context, query }) => listPlaceMerchants(context, query),
    exportPlaceMerchants: ({ context, actor, query }) => exportPlaceMerchants(context, actor, query),
    listMerchantVolume: ({ context, params }) => recentVolume(context, params.id),
  },
  { about: MERCHANT },
);

export const geographyRoutes = serve(
  { readGeography },
  { readGeography: ({ context, query }) => readGeoReport(context, query) },
  // Checking hundreds of rows against the schema would take longer than finding them.
  { serializerCompiler: () => JSON.stringify },
);
