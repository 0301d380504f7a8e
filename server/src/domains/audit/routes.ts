import { auditEndpoints } from '@payments-admin/contract';
import { serve } from '../../core/http/serve';
import { listEntries, readChoices, readEntry } from './entries';
import { exportEntries } from './export';

export const auditRoutes = serve(auditEndpoints, {
  list: ({ context, actor, query }) => listEntries(context, actor, query),
  exportCsv: ({ context, actor, query }) => exportEntries(context, actor, query),
  readChoices: ({ db, actor }) => readChoices(db, actor),
  read: ({ db, actor, params }) => readEntry(db, actor, params.id),
});
