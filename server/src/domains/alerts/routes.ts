import { alertEndpoints } from '@payments-admin/contract';
import { serve } from '../../core/http/serve';
import { listAlerts, readAlert } from './read';

export const alertRoutes = serve(alertEndpoints, {
  list: ({ db, query }) => listAlerts(db, query),
  read: ({ db, params }) => readAlert(db, params.id),
});
