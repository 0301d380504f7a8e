import type { Domain } from '../../core/domain';
import { insightRoutes } from './insights/routes';
import { geographyRoutes, metricRoutes } from './metric-routes';
import { foldChanges } from './rollups/fold';
import { checkRollups, rebuildRollups } from './rollups/repair';

export const reporting: Domain = {
  routes: [geographyRoutes, metricRoutes, insightRoutes],
  chores: [{ name: 'rollups', pauseMs: 500, run: ({ db }) => foldChanges(db) }],
  derived: { rollups: { check: checkRollups, rebuild: rebuildRollups } },
};
