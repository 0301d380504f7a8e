import { ACCESS, type CaseDetail, type Officer } from '@payments-admin/contract';
import { type AuditNote, writeAudit } from '../../core/audit/log';
import type { Context } from '../../core/context';
import type { Tx } from '../../core/db/tables';
import { notFound, Refusal } from '../../core/refusal';
import { readCase } from './cases';

export type LockedCase = CaseDetail & { evidenceVersion: number };

export async function lockCase(tx: Tx, id: string): Promise<LockedCase> {
  const locked = await tx
    .selectFrom('complianceCases')
    .select('evidenceVersion')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('case'));
  return { ...(await readCase(tx, id)), ...locked };
}

export function requireOpen({ status, decidedByName }: CaseDetail): void {
  if (status !== 'open')
    throw new Refusal('already_decided', `Already ${status} by ${decidedByName ?? 'the platform'}`);
}

export const auditCase = (
  context: Context,
  tx: Tx,
  officer: Officer,
  note: Omit<AuditNote, 'audience' | 'targetType'>,
): Promise<void> =>
  writeAudit(context, tx, officer, { ...note, targetType: 'case', audience: ACCESS.compliance });
