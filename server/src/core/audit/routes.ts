import { auditEndpoints } from '@payments-admin/contract';
import { serve } from '../http/serve';
import { listAudit } from './log';

export const auditRoutes = serve(auditEndpoints, {
  list: ({ context, actor, query }) => listAudit(context, actor, query),
});
