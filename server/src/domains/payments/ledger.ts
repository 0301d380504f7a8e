import type { RefundStatus } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { followPayments } from '../reporting/rollup-upkeep';
import { insertAll } from '../../core/db/bulk';
import { isAnyOf } from '../../core/db/expressions';
import type { Row, Tx } from '../../core/db/tables';
import { notifyOfFailedRefunds } from '../notifications/merchant-events';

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

/** A pending refund may settle either way. Only ingest can later fail one that succeeded. */
export function nextRefundStatus(
  current: RefundStatus,
  reported: RefundStatus,
  via: 'reply' | 'ingest',
): RefundStatus {
  if (current === 'pending') return reported;
  return via === 'ingest' && reported === 'failed' ? 'failed' : current;
}

export interface RefundStep {
  refund: Pick<Row<'refunds'>, 'id' | 'transactionId' | 'amountMinor' | 'status' | 'reason' | 'detail'>;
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
  }));
  await insertAll('timelineEvents', events).execute(tx);
  const failed = moved.flatMap(({ refund, at }) => (refund.status === 'failed' ? { ...refund, at } : []));
  await notifyOfFailedRefunds(context, tx, failed);

  // A dismissal was of the earlier trouble, not of this outcome.
  const known = moved.flatMap(({ refund, previousStatus }) => (previousStatus ? refund.id : []));
  if (known.length === 0) return;
  await tx
    .updateTable('refunds')
    .set({ dismissed: false })
    .where(isAnyOf('id', known))
    .where('dismissed', '=', true)
    .execute();
}

const succeededMinor = sql<number>`(
  select coalesce(sum(amount_minor), 0) from refunds where transaction_id = transactions.id and status = 'succeeded'
)`;

async function recomputeRefunded(tx: Tx, paymentIds: string[]): Promise<void> {
  const before = await lockPayments(tx, paymentIds);
  const changed = await tx
    .updateTable('transactions')
    .set({ refundedMinor: succeededMinor })
    .where(isAnyOf('id', paymentIds))
    .where('refundedMinor', '<>', succeededMinor)
    .returning('id')
    .execute();
  await followPayments(
    tx,
    changed.map(({ id }) => id),
    before,
  );
}

/** Brings timelines, payments' totals and the rollups up to refunds that were just written. */
export async function followRefunds(context: Context, tx: Tx, steps: RefundStep[]): Promise<void> {
  const moved = steps.filter(({ refund, previousStatus }) => refund.status !== previousStatus);
  if (moved.length > 0) await reportMoves(context, tx, moved);

  const paymentIds = steps.flatMap(({ refund, previousStatus }) =>
    [refund.status, previousStatus].includes('succeeded') ? refund.transactionId : [],
  );
  if (paymentIds.length > 0) await recomputeRefunded(tx, paymentIds);
}
