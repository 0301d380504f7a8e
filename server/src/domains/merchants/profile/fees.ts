import type { FeeEdit, FeeSchedule } from '@payments-admin/contract';
import type { Context } from '../../../core/context';
import { type Changes, changesBetween, requireVersion, saveEdit } from '../../../core/db/edits';
import type { Db, Tx } from '../../../core/db/tables';
import { transact } from '../../../core/db/transact';
import { tellPlatform } from '../../../core/platform/commands';
import { invalidField } from '../../../core/refusal';
import type { Actor } from '../../../core/sessions/sessions';
import { auditMerchant } from '../changes';

export const selectFees = (db: Db, merchantId: string) =>
  db
    .selectFrom('feeSchedules')
    .select(['merchantId', 'percentBps', 'fixedMinor', 'version'])
    .where('merchantId', '=', merchantId);

async function storeFees(
  tx: Tx,
  merchantId: string,
  { version, ...values }: FeeEdit,
  at: Date,
): Promise<Changes | null> {
  const { percentBps, fixedMinor } = values;
  if (percentBps !== undefined && fixedMinor !== undefined) {
    const created = await tx
      .insertInto('feeSchedules')
      .values({
        merchantId,
        percentBps,
        fixedMinor,
        editedAt: JSON.stringify({ percentBps: at, fixedMinor: at }),
      })
      .onConflict((conflict) => conflict.column('merchantId').doNothing())
      .returning('merchantId')
      .executeTakeFirst();
    if (created) return changesBetween<object>({ percentBps: null, fixedMinor: null }, values);
  }

  const current = await selectFees(tx, merchantId)
    .select(['editedAt', 'updatedAt'])
    .forUpdate()
    .executeTakeFirstOrThrow(() =>
      invalidField(percentBps === undefined ? 'percentBps' : 'fixedMinor', 'Required'),
    );
  // An admin who saw no fees has not seen these.
  requireVersion(current, version ?? 0);
  return saveEdit(tx, { table: 'feeSchedules', key: ['merchantId'], current, values, at });
}

export const setFees = (context: Context, actor: Actor, id: string, edit: FeeEdit): Promise<FeeSchedule> =>
  transact(context.db, async (tx) => {
    const changes = await storeFees(tx, id, edit, context.clock.now());
    const fees = await selectFees(tx, id).executeTakeFirstOrThrow();
    if (changes) {
      await auditMerchant(context, tx, actor, { action: 'fees.update', targetId: id, changes });
      await tellPlatform(context, tx, 'fees.updated', fees, { changes });
    }
    return fees;
  });
