import {
  ACCESS,
  type AdminUser,
  type Audience,
  type AuditEntry,
  type AuditFilters,
  isAllowed,
} from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { matching } from '../../core/db/expressions';
import type { Db } from '../../core/db/tables';
import { asText, exportCsv, inBatches } from '../../core/exports/csv';
import { passing, selectEntries } from './entries';
import { isVisibleTo } from './kinds';

/** An export's own entry repeats its filters, so it is for those who may see all that they name. */
async function audienceOf(
  db: Db,
  exporter: AdminUser,
  { action, targetType, targetId }: AuditFilters,
): Promise<Audience> {
  if (!action && !targetType && !targetId) return ACCESS.signIns;
  const named = await db
    .selectFrom('auditEntries')
    .select('audience')
    .distinct()
    .where(matching({ action, targetType, targetId }))
    .where(isVisibleTo(exporter))
    .execute();
  const shared = named[0]?.audience.filter((one) => named.every(({ audience }) => audience.includes(one)));
  if (shared?.length) return shared;
  // They may have typed the ID of a case that has no entries yet.
  return isAllowed(exporter.permissions, ACCESS.compliance) ? ACCESS.compliance : ACCESS.signIns;
}

const changeLines = ({ changes }: AuditEntry): string =>
  Object.entries(changes ?? {})
    .map(([field, { before, after }]) => `${field}: ${JSON.stringify(before)} → ${JSON.stringify(after)}`)
    .join('\n');

export const exportEntries = async (
  context: Context,
  exporter: AdminUser,
  filters: AuditFilters,
): Promise<Response> =>
  exportCsv<AuditEntry>(context, exporter, {
    list: 'audit',
    scope: [filters.period, filters.firstDay, filters.lastDay],
    audience: await audienceOf(context.db, exporter, filters),
    filters,
    columns: {
      ID: ({ id }) => id,
      Time: ({ at }) => at,
      'Admin ID': ({ adminId }) => adminId,
      Admin: ({ adminName }) => adminName ?? 'Operator',
      Action: ({ action }) => action,
      'Target type': ({ targetType }) => targetType,
      'Target ID': ({ targetId }) => asText(targetId),
      Target: ({ targetName }) => targetName,
      Reason: ({ reason }) => reason,
      Changes: changeLines,
      Details: ({ details }) => details && JSON.stringify(details),
    },
    read: (snapshot) =>
      inBatches(snapshot, selectEntries(snapshot, exporter).where(passing(context, filters))),
  });
