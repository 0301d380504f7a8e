import type { Audience } from '@payments-admin/contract';
import type { Context } from '../context';
import type { Changes } from '../db/edits';
import type { Tx } from '../db/tables';

export interface AuditNote {
  /** `<thing>.<verb>`. */
  action: string;
  /** The action's `<thing>`, unless given. */
  targetType?: string;
  targetId: string;
  /** Who may read the entry: those who may see its target. */
  audience: Audience;
  reason?: string | null;
  changes?: Changes | null;
  details?: Record<string, unknown>;
}

export const THE_PLATFORM = { name: 'The platform' };

/** Takes the transaction of the change, so that neither exists without the other. A null `author` is the operator. */
export async function writeAudit(
  { clock }: Pick<Context, 'clock'>,
  tx: Tx,
  author: { id?: string; name: string } | null,
  note: AuditNote,
): Promise<void> {
  await tx
    .insertInto('auditEntries')
    .values({
      adminId: author?.id,
      adminName: author?.name,
      action: note.action,
      targetType: note.targetType ?? note.action.replace(/\..*/, ''),
      targetId: note.targetId,
      reason: note.reason,
      changes: note.changes && JSON.stringify(note.changes),
      details: note.details && JSON.stringify(note.details),
      audience: [...note.audience],
      at: clock.now(),
    })
    .execute();
}
