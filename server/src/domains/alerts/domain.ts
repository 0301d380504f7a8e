import type { Domain } from '../../core/domain';
import { evaluatePayments, EVALUATION_SECONDS } from './evaluate';
import { deliverAlert } from './pager';
import { countOpenAlerts } from './read';
import { alertRoutes } from './routes';

export const alerts: Domain = {
  routes: [alertRoutes],
  jobs: [deliverAlert],
  chores: [{ name: 'alerts', pauseMs: EVALUATION_SECONDS * 1000, run: evaluatePayments }],
  queues: { alerts: countOpenAlerts },
};
