import type { Domain } from '../../core/domain';
import { checkHealth } from './checks';
import { healthReportResource } from './ingest';
import { healthRoutes } from './routes';

export const health: Domain = {
  routes: [healthRoutes],
  resources: [healthReportResource],
  chores: [{ name: 'health checks', pauseMs: 60_000, run: checkHealth }],
};
