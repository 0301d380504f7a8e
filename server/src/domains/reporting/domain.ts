import type { Domain } from '../../core/domain';
import { insightRoutes } from './insights/routes';
import { metricRoutes } from './metric-routes';
import { alignTrailingStarts } from './rollup-upkeep';

export const reporting: Domain = {
  routes: [metricRoutes, insightRoutes],
  chores: [{ name: 'rollups', pauseMs: 60_000, run: alignTrailingStarts }],
};
