import { AuditEntry, AuditQuery, pageOf } from '@payments-admin/contract';
import type { Routes } from '../http/routing';
import { listAudit } from './log';

export const auditRoutes: Routes = (api, context) => {
  api.get(
    '/audit',
    {
      config: { access: 'admin' },
      schema: { querystring: AuditQuery, response: { 200: pageOf(AuditEntry) } },
    },
    ({ actor, query }) => listAudit(context, actor, query),
  );
};
