import type { Domain } from '../../core/domain';
import { insightRoutes } from './insights/routes';
import { geographyRoutes, metricRoutes } from './metric-routes';
import { alignTrailingStarts } from './rollup-upkeep';

export const reporting: Domain = {
  routes: [geographyRoutes, metricRoutes, insightRoutes],
  chores: [{ name: 'rollups', pauseMs: 60_000, run: alignTrailingStarts }],
};
