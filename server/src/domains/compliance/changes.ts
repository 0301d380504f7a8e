import { ACCESS, type AdminUser, type CaseDetail } from '@payments-admin/contract';
import { type AuditNote, writeAudit } from '../../core/audit/log';
import type { Context } from '../../core/context';
import type { Tx } from '../../core/db/tables';
import { readCase } from './cases';

export async function lockCase(tx: Tx, id: string): Promise<CaseDetail> {
  await tx.selectFrom('complianceCases').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return readCase(tx, id);
}

export const auditCase = (
  context: Context,
  tx: Tx,
  officer: AdminUser,
  note: Omit<AuditNote, 'audience' | 'targetType'>,
): Promise<void> =>
  writeAudit(context, tx, officer, { ...note, targetType: 'case', audience: ACCESS.compliance });
