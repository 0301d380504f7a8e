import type { Domain } from '../../core/domain';
import { insightRoutes } from './insights/routes';
import { foldChanges } from './rollups/fold';
import { checkRollups, rebuildRollups } from './rollups/repair';
import { geographyRoutes, reportRoutes } from './routes';
import { warmUp } from './warm-up';

export const reporting: Domain = {
  routes: [geographyRoutes, reportRoutes, insightRoutes],
  chores: [
    { name: 'rollups', pauseMs: 500, run: ({ db }) => foldChanges(db) },
    { name: 'reports', pauseMs: 3_600_000, run: warmUp },
  ],
  derived: { rollups: { check: checkRollups, rebuild: rebuildRollups } },
};
