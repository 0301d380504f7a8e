import type { Context } from '../../core/context';
import type { Row, Tx } from '../../core/db/tables';
import { afterReport } from './refund-status';

type RefundRow = Row<'refunds'>;

const isCopy = (other: RefundRow, refund: RefundRow): boolean =>
  other.adminId === null &&
  other.transactionId === refund.transactionId &&
  other.amountMinor === refund.amountMinor;

async function removeCopy(tx: Tx, copy: RefundRow): Promise<void> {
  await tx.updateTable('refunds').set({ retryOf: null }).where('retryOf', '=', copy.id).execute();
  await tx
    .deleteFrom('timelineEvents')
    .where((eb) => eb.and({ transactionId: copy.transactionId, refundId: copy.id }))
    .execute();
  await tx.deleteFrom('refunds').where('id', '=', copy.id).execute();
}

/**
 * The refund under the platform's id for it. Ingest may have brought that id first, as a refund made elsewhere. That
 * copy is then removed, and what it said counts as if it had come after the reply.
 */
export async function adoptPlatformId(
  { clock, log }: Context,
  tx: Tx,
  refund: RefundRow,
  platformId: string | undefined,
): Promise<RefundRow> {
  if (!platformId || platformId === refund.id || refund.platformId) return refund;
  const other = await tx
    .selectFrom('refunds')
    .selectAll()
    .where((eb) => eb.or({ id: platformId, platformId }))
    .executeTakeFirst();
  if (!other) return { ...refund, platformId };
  if (!isCopy(other, refund)) {
    // Both go on counting, which can only leave too little to refund.
    log.warn({ refundId: refund.id, otherRefundId: other.id }, "the reply's refundId names another refund");
    return refund;
  }

  await removeCopy(tx, other);
  if ((refund.updatedAt ?? '') > (other.updatedAt ?? '')) return { ...refund, platformId };
  const state = afterReport(refund, other, clock.now());
  const revivedAt = state.revivedAt ?? other.revivedAt;
  const dismissedAt = state.dismissedAt ?? (state.status === other.status ? other.dismissedAt : null);
  return { ...refund, ...state, revivedAt, dismissedAt, updatedAt: other.updatedAt, platformId };
}
