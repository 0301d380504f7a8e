import type { RefundStatus } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { insertAll } from '../../core/db/bulk';
import { isAnyOf } from '../../core/db/expressions';
import type { Row, Tx } from '../../core/db/tables';
import { notifyOfRefunds } from './refund-notices';

/** Every change to a refund happens under its payment's lock. */
export async function lockPayments(tx: Tx, ids: string[]): Promise<Row<'transactions'>[]> {
  if (ids.length === 0) return [];
  return tx
    .selectFrom('transactions')
    .selectAll()
    .where(isAnyOf('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export interface RefundStep {
  refund: Pick<
    Row<'refunds'>,
    'id' | 'transactionId' | 'amountMinor' | 'status' | 'reason' | 'detail' | 'revivedAt'
  >;
  /** Undefined for a new refund. */
  previousStatus?: RefundStatus;
  at: string;
}

const EVENT_TYPES: Record<RefundStatus, string> = {
  pending: 'refund_requested',
  succeeded: 'refund_succeeded',
  failed: 'refund_failed',
};

/** Puts each change of status on its payment's timeline, and in front of staff. */
async function reportMoves(context: Context, tx: Tx, moved: RefundStep[]): Promise<void> {
  const events = moved.map(({ refund, previousStatus, at }) => ({
    transactionId: refund.transactionId,
    type: EVENT_TYPES[refund.status],
    at,
    detail: refund.detail ?? (previousStatus ? null : refund.reason) ?? '',
    amountMinor: refund.amountMinor,
    refundId: refund.id,
  }));
  await insertAll('timelineEvents', events).execute(tx);
  const turns = moved.filter(({ refund }) => refund.status === 'failed' || refund.revivedAt);
  await notifyOfRefunds(
    context,
    tx,
    turns.map(({ refund, at }) => ({ id: refund.id, at })),
  );
}

const succeededMinor = sql<number>`(
  select coalesce(sum(amount_minor), 0) from refunds where transaction_id = transactions.id and status = 'succeeded'
)`;

async function recomputeRefunded(tx: Tx, paymentIds: string[]): Promise<void> {
  await tx
    .updateTable('transactions')
    .set({
      refundedMinor: succeededMinor,
      // An excess that shrinks and grows again is news.
      dismissedExcessMinor: sql`least(dismissed_excess_minor, greatest(0, ${succeededMinor} - amount_minor))`,
    })
    .where(isAnyOf('id', paymentIds))
    .where('refundedMinor', '<>', succeededMinor)
    .execute();
}

/** Brings timelines and payments' totals up to refunds that were just written. */
export async function followRefunds(context: Context, tx: Tx, steps: RefundStep[]): Promise<void> {
  const moved = steps.filter(({ refund, previousStatus }) => refund.status !== previousStatus);
  if (moved.length > 0) await reportMoves(context, tx, moved);

  const paymentIds = steps.flatMap(({ refund }) => (refund.status === 'pending' ? [] : refund.transactionId));
  if (paymentIds.length > 0) await recomputeRefunded(tx, paymentIds);
}
