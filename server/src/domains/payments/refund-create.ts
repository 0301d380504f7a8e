import {
  ACCESS,
  type BalanceSeen,
  exceedsRefundableMessage,
  formatMoney,
  isCaptured,
  type Refund,
  type RetryRequest,
} from '@payments-admin/contract';
import { writeAudit } from '../../core/audit/log';
import type { Context } from '../../core/context';
import type { Row, Tx } from '../../core/db/tables';
import { transact } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { notFound, Refusal } from '../../core/refusal';
import { type Actor, requireStepUp } from '../../core/sessions/sessions';
import { readBalance } from './balance';
import { followRefunds, lockPayments } from './ledger';
import { findMadeUnder, refuseCancelledKey } from './refund-keys';
import { askPlatform, chaseRefund } from './refund-outcomes';
import { readRefund } from './refund-read';

export type RefundOrder = Pick<Row<'refunds'>, 'transactionId' | 'amountMinor' | 'reason' | 'retryOf'> &
  BalanceSeen;

// Longer than the request itself waits for the platform, so that a quick answer costs one call.
const FIRST_CHASE_SECONDS = 8;

async function requireRefundable(tx: Tx, payment: Row<'transactions'>, order: RefundOrder): Promise<void> {
  if (!isCaptured(payment.status)) {
    throw new Refusal('not_refundable', `A ${payment.status} payment cannot be refunded`);
  }
  const { refundableMinor } = await readBalance(tx, payment);
  if ((order.refundableMinor ?? refundableMinor) !== refundableMinor) {
    const balance = formatMoney(refundableMinor, payment.currency);
    throw new Refusal(
      'conflict',
      `This payment has changed since you saw it: ${balance} can now be refunded`,
    );
  }
  if (order.amountMinor > refundableMinor) {
    const message = exceedsRefundableMessage(refundableMinor, payment.currency);
    throw new Refusal('exceeds_refundable', message, { amountMinor: message });
  }
}

async function takeOffQueue({ clock }: Context, tx: Tx, failedId: string): Promise<void> {
  const { status, redone, dismissedAt } = await readRefund(tx, failedId);
  if (status !== 'failed')
    throw new Refusal('conflict', `Only a failed refund can be retried; this one is ${status}`);
  if (redone) throw new Refusal('conflict', 'This refund has already been redone, so it cannot be retried');
  // It may have been paid another way, which leaves no mark on the balance.
  if (dismissedAt)
    throw new Refusal(
      'conflict',
      'This refund has been dismissed, so it cannot be retried. See the payment’s History.',
    );
  await tx.updateTable('refunds').set({ dismissedAt: clock.now() }).where('id', '=', failedId).execute();
}

const termsOf = ({ transactionId, amountMinor, reason, retryOf }: RefundOrder) => ({
  transactionId,
  amountMinor,
  reason,
  retryOf,
});

async function recordPending(
  context: Context,
  tx: Tx,
  actor: Actor,
  key: string,
  order: RefundOrder,
): Promise<Refund> {
  const [payment] = await lockPayments(tx, [order.transactionId]);
  if (!payment) throw notFound('transaction');
  if (order.retryOf) await takeOffQueue(context, tx, order.retryOf);
  await requireRefundable(tx, payment, order);
  requireStepUp(actor, context.clock);

  const id = newId('re');
  await tx
    .insertInto('refunds')
    .values({
      id,
      ...termsOf(order),
      adminId: actor.id,
      idempotencyKey: key,
      status: 'pending',
      createdAt: context.clock.now(),
    })
    .execute();
  const refund = await readRefund(tx, id);
  await followRefunds(context, tx, [{ refund, at: refund.createdAt }]);
  await writeAudit(context, tx, actor, {
    action: order.retryOf ? 'refund.retry' : 'refund.create',
    targetType: 'transaction',
    targetId: payment.id,
    audience: ACCESS.readTransactions,
    reason: order.reason,
    details: { refundId: id, amountMinor: order.amountMinor, currency: payment.currency },
  });
  await context.jobs.enqueue(tx, chaseRefund, { refundId: id }, FIRST_CHASE_SECONDS);
  return refund;
}

export const recordRefund = (
  context: Context,
  actor: Actor,
  key: string,
  order: RefundOrder,
): Promise<Refund> =>
  transact(context.db, async (tx) => {
    const write = { adminId: actor.id, key };
    const made = await findMadeUnder(tx, write, termsOf(order));
    if (made) return made;
    await refuseCancelledKey(tx, write);
    return recordPending(context, tx, actor, key, order);
  });

export async function recordRetry(
  context: Context,
  actor: Actor,
  key: string,
  failedId: string,
  seen: RetryRequest,
): Promise<Refund> {
  const { transactionId, amountMinor, reason } = await readRefund(context.db, failedId);
  return recordRefund(context, actor, key, {
    ...seen,
    transactionId,
    amountMinor,
    reason,
    retryOf: failedId,
  });
}

/** Asks the platform only once the pending refund has committed, so that a crash in between loses nothing. */
export async function sendRecordedRefund(
  context: Context,
  refund: Refund,
  isRepeat: boolean,
): Promise<Refund> {
  if (!isRepeat && refund.status === 'pending') await askPlatform(context, refund);
  return readRefund(context.db, refund.id);
}
