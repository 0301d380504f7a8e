import { healthEndpoints } from '@payments-admin/contract';
import { wholeList } from '../../core/db/paging';
import { serve } from '../../core/http/serve';
import { checkHealth } from './checks';

export const healthRoutes = serve(healthEndpoints, {
  list: async ({ context }) => wholeList(await checkHealth(context)),
});
