import { placeEndpoints } from '@payments-admin/contract';
import type { Domain } from '../../core/domain';
import { serve } from '../../core/http/serve';
import { placeReadings } from './filter';

const placeRoutes = serve(placeEndpoints, {
  listReadings: async ({ query }) => ({ items: placeReadings(query), nextCursor: null }),
});

export const places: Domain = { routes: [placeRoutes] };
