import { reportEndpoints } from '@payments-admin/contract';
import { wholeList } from '../../core/db/paging';
import { serve } from '../../core/http/serve';
import { recentVolume } from '../merchants/profile/volume';
import { MERCHANT } from '../merchants/routes';
import { listEarnings } from './earnings';
import { listPlaceMerchants, readGeoReport, readPlaceTrend } from './geo';
import { readMetrics } from './metrics';

const { readGeography, ...others } = reportEndpoints;

export const metricRoutes = serve(
  others,
  {
    readMetrics: ({ context, query }) => readMetrics(context, query),
    listEarnings: ({ context, query }) => listEarnings(context, query),
    readPlaceTrend: ({ context, query }) => readPlaceTrend(context, query),
    listPlaceMerchants: ({ context, query }) => listPlaceMerchants(context, query),
    listMerchantVolume: async ({ context, params }) => wholeList(await recentVolume(context, params.id)),
  },
  { about: MERCHANT },
);

export const geographyRoutes = serve(
  { readGeography },
  { readGeography: ({ context, query }) => readGeoReport(context, query) },
  // Checking hundreds of rows against the schema would take longer than finding them.
  { serializerCompiler: () => JSON.stringify },
);
