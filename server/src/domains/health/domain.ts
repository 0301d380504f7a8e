import type { Domain } from '../../core/domain';
import { forgetOldFailures } from './calls';
import { checkHealth, LISTENING_CHECK_SECONDS } from './checks';
import { healthReportResource } from './ingest';
import { healthRoutes } from './routes';

export const health: Domain = {
  routes: [healthRoutes],
  resources: [healthReportResource],
  chores: [
    { name: 'health checks', pauseMs: 60_000, run: checkHealth },
    {
      name: 'realtime check',
      pauseMs: LISTENING_CHECK_SECONDS * 1000,
      run: (context) => checkHealth(context, ['realtime']),
    },
    { name: 'forgetting failed calls', pauseMs: 3_600_000, run: forgetOldFailures },
  ],
};
