import {
  ACCESS,
  type Dismissal,
  type FailedRefund,
  type Page,
  type PageQuery,
  type Refund,
  type RefundTrouble,
} from '@payments-admin/contract';
import { type RawBuilder, sql } from 'kysely';
import { writeAudit } from '../../core/audit/log';
import type { Context } from '../../core/context';
import { countRows } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Db } from '../../core/db/tables';
import { transact } from '../../core/db/transact';
import { Refusal } from '../../core/refusal';
import type { Actor } from '../../core/sessions/sessions';
import { DAY, secondsBefore } from '../../core/time';
import { readBalances } from './balance';
import { lockPayments } from './ledger';
import { newestFirst } from './lists/newest-first';
import { isPaidTwice, isRedone } from './redone';
import { readRefund, selectListedRefunds } from './refund-read';

const isOpenDouble = sql`refunds.dismissed_at is null and ${isPaidTwice}`;

// A pending refund holds money, so its dismissal lasts a day. An over-refunded payment is listed once: as the refund
// that was paid twice, or else as its latest. The ids are gathered into an array first, because the planner guesses
// that a third of all payments are over-refunded and would join them all.
function needsAttention(now: Date): RawBuilder<boolean> {
  const dayAgo = secondsBefore(now, DAY);
  return sql`refunds.id = any(array(
    select id from refunds where status = 'failed' and dismissed_at is null and not ${isRedone}
    union all
    select id from refunds where status = 'pending' and (refused or created_at <= ${dayAgo})
      and (dismissed_at is null or dismissed_at <= ${dayAgo})
    union all
    select id from refunds where ${isOpenDouble}
    union all
    select (
      select id from refunds where transaction_id = transactions.id and status = 'succeeded'
      order by (${isOpenDouble}) desc, created_at desc, id desc limit 1
    )
    from transactions where refunded_minor > amount_minor and refunded_minor - amount_minor > dismissed_excess_minor
  ))`;
}

const trouble = sql<RefundTrouble>`case
  when refunds.status = 'failed' then 'failed'
  when ${isOpenDouble} then 'paid_twice'
  when refunds.status = 'succeeded' then 'over_refunded'
  when refunds.refused then 'refused'
  else 'stuck'
end`;

const selectFailedRefunds = (db: Db, now: Date) =>
  selectListedRefunds(db)
    .select([
      'transactions.amountMinor as paidMinor',
      'transactions.status as paymentStatus',
      sql<number>`greatest(0, transactions.refunded_minor - transactions.amount_minor)`.as('excessMinor'),
      trouble.as('trouble'),
    ])
    .where(needsAttention(now));

export const countFailedRefunds = ({ db, clock }: Context): Promise<number> =>
  countRows(db.selectFrom('refunds').where(needsAttention(clock.now())));

export async function listFailedRefunds(
  { db, clock }: Context,
  query: PageQuery,
): Promise<Page<FailedRefund>> {
  const page = await fetchPage(
    selectFailedRefunds(db, clock.now()),
    newestFirst('refunds', 'failed-refunds'),
    query,
  );
  const balanceOf = await readBalances(
    db,
    page.items.map(({ transactionId }) => transactionId),
  );
  const items = page.items.map((failed) => {
    const payment = { id: failed.transactionId, amountMinor: failed.paidMinor, status: failed.paymentStatus };
    const { refunds, ...balance } = balanceOf(payment);
    const otherRefunds = refunds.filter(({ id, status }) => id !== failed.id && status !== 'failed');
    return { ...failed, ...balance, otherRefunds };
  });
  return { ...page, items };
}

/** Takes a refund off the queue until there is more to say: a new outcome, a larger excess, another day pending. */
export function dismissRefund(context: Context, actor: Actor, id: string, seen: Dismissal): Promise<Refund> {
  return transact(context.db, async (tx) => {
    const { transactionId } = await readRefund(tx, id);
    await lockPayments(tx, [transactionId]);
    const now = context.clock.now();
    const failed = await selectFailedRefunds(tx, now)
      .where('refunds.id', '=', id)
      .executeTakeFirstOrThrow(() => new Refusal('conflict', 'This refund no longer needs attention'));
    const { amountMinor, currency, trouble, excessMinor } = failed;
    if ((seen.trouble ?? trouble) !== trouble || (seen.excessMinor ?? excessMinor) < excessMinor) {
      throw new Refusal('conflict', 'This refund has changed since you opened it. Look at it again first.');
    }

    await tx.updateTable('refunds').set({ dismissedAt: now }).where('id', '=', id).execute();
    if (failed.status === 'succeeded') {
      await tx
        .updateTable('transactions')
        .set({ dismissedExcessMinor: excessMinor })
        .where('id', '=', transactionId)
        .execute();
    }
    await writeAudit(context, tx, actor, {
      action: 'refund.dismiss',
      targetType: 'transaction',
      targetId: transactionId,
      audience: ACCESS.readTransactions,
      reason: seen.reason,
      details: { refundId: id, amountMinor, currency, trouble, excessMinor },
    });
    return failed;
  });
}
