import {
  ACCESS,
  type Page,
  type PageQuery,
  type Refund,
  type RefundTrouble,
  type FailedRefund,
} from '@payments-admin/contract';
import { type RawBuilder, sql } from 'kysely';
import { writeAudit } from '../../core/audit/log';
import type { Actor } from '../../core/sessions/sessions';
import type { Context } from '../../core/context';
import { countRows } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import { transact } from '../../core/db/transact';
import { Refusal } from '../../core/refusal';
import { DAY, secondsBefore } from '../../core/time';
import { lockPayments } from './ledger';
import { newestRefundsFirst, readRefund, selectRefunds } from './refund-read';

// An over-refunded payment is listed once, as its latest refund. The ids are gathered into an array first, because
// the planner guesses that a third of all payments are over-refunded and would join them all.
const isTroubled = (now: Date): RawBuilder<boolean> => sql`not refunds.dismissed and refunds.id = any(array(
  select id from refunds
  where status <> 'succeeded' and not dismissed
    and (status = 'failed' or refused or created_at <= ${secondsBefore(now, DAY)})
  union all
  select (
    select id from refunds where transaction_id = transactions.id and status = 'succeeded'
    order by created_at desc, id desc limit 1
  )
  from transactions where refunded_minor > amount_minor
))`;

const trouble = sql<RefundTrouble>`case
  when refunds.status = 'failed' then 'failed'
  when refunds.status = 'succeeded' then 'over_refunded'
  when refunds.refused then 'refused'
  else 'stuck'
end`;

export const countFailedRefunds = ({ db, clock }: Context): Promise<number> =>
  countRows(db.selectFrom('refunds').where(isTroubled(clock.now())));

export function listFailedRefunds({ db, clock }: Context, query: PageQuery): Promise<Page<FailedRefund>> {
  const troubled = selectRefunds(db)
    .innerJoin('merchants', 'merchants.id', 'transactions.merchantId')
    .select(['transactions.merchantId', 'merchants.tradingName as merchantName', trouble.as('trouble')])
    .where(isTroubled(clock.now()));
  return fetchPage(troubled, newestRefundsFirst('troubled-refunds'), query);
}

/** Takes a refund off the queue. A pending one is still chased, and returns if it fails. */
export function dismissRefund(
  context: Context,
  actor: Actor,
  id: string,
  reason: string | null,
): Promise<Refund> {
  return transact(context.db, async (tx) => {
    const { transactionId, amountMinor, currency } = await readRefund(tx, id);
    await lockPayments(tx, [transactionId]);
    const { numUpdatedRows } = await tx
      .updateTable('refunds')
      .set({ dismissed: true })
      .where('id', '=', id)
      .where(isTroubled(context.clock.now()))
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw new Refusal('conflict', 'This refund no longer needs attention');

    await writeAudit(context, tx, actor, {
      action: 'refund.dismiss',
      targetType: 'transaction',
      targetId: transactionId,
      audience: ACCESS.readTransactions,
      reason,
      details: { refundId: id, amountMinor, currency },
    });
    return readRefund(tx, id);
  });
}
