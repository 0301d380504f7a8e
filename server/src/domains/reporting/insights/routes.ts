import { insightEndpoints } from '@payments-admin/contract';
import { serve } from '../../../core/http/serve';
import { listSegment, readOverview } from './segments';

export const insightRoutes = serve(insightEndpoints, {
  readOverview: ({ context }) => readOverview(context),
  listSegment: ({ context, query }) => listSegment(context, query),
});
