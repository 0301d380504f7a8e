import {
  ACCESS,
  exceedsRefundableMessage,
  isCaptured,
  type Refund,
  refundableMinor,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import { writeAudit } from '../../core/audit/log';
import { type Actor, requireStepUp } from '../../core/sessions/sessions';
import type { Context } from '../../core/context';
import { changesBetween } from '../../core/db/edits';
import type { Row, Tx } from '../../core/db/tables';
import { transact } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { notFound, Refusal } from '../../core/refusal';
import { followRefunds, lockPayments } from './ledger';
import { askPlatform, chaseRefund } from './refund-outcomes';
import { readRefund, refundsOf } from './refund-read';

export type RefundOrder = Pick<Row<'refunds'>, 'transactionId' | 'amountMinor' | 'reason' | 'retryOf'>;

// Longer than the request itself waits for the platform, so that a quick answer costs one call.
const FIRST_CHASE_SECONDS = 8;

async function findReplay(
  tx: Tx,
  actor: Actor,
  key: string,
  order: RefundOrder,
): Promise<string | undefined> {
  // The payment's lock alone would not order one key that is sent for two payments.
  await sql`select pg_advisory_xact_lock(hashtext(${actor.id}), hashtext(${key}))`.execute(tx);
  const earlier = await tx
    .selectFrom('refunds')
    .selectAll()
    .where('adminId', '=', actor.id)
    .where('idempotencyKey', '=', key)
    .executeTakeFirst();
  if (earlier && Object.keys(changesBetween(earlier, order)).length > 0) {
    throw new Refusal('idempotency_mismatch', 'This Idempotency-Key was already used for another refund');
  }
  return earlier?.id;
}

async function requireRefundable(tx: Tx, payment: Row<'transactions'>, amountMinor: number): Promise<void> {
  if (!isCaptured(payment.status)) {
    throw new Refusal('not_refundable', `A ${payment.status} payment cannot be refunded`);
  }
  const refundable = refundableMinor(payment.amountMinor, await refundsOf(tx, payment.id));
  if (amountMinor > refundable) {
    const message = exceedsRefundableMessage(refundable, payment.currency);
    throw new Refusal('exceeds_refundable', message, { amountMinor: message });
  }
}

async function takeOffQueue(tx: Tx, failedId: string): Promise<void> {
  const { status } = await readRefund(tx, failedId);
  if (status !== 'failed')
    throw new Refusal('conflict', `Only a failed refund can be retried; this one is ${status}`);
  if (await tx.selectFrom('refunds').select('id').where('retryOf', '=', failedId).executeTakeFirst()) {
    throw new Refusal('conflict', 'This refund has already been retried');
  }
  await tx.updateTable('refunds').set({ dismissed: true }).where('id', '=', failedId).execute();
}

async function recordPending(
  context: Context,
  tx: Tx,
  actor: Actor,
  key: string,
  order: RefundOrder,
): Promise<Refund> {
  const [payment] = await lockPayments(tx, [order.transactionId]);
  if (!payment) throw notFound('transaction');
  if (order.retryOf) await takeOffQueue(tx, order.retryOf);
  await requireRefundable(tx, payment, order.amountMinor);
  requireStepUp(actor, context.clock);

  const id = newId('re');
  await tx
    .insertInto('refunds')
    .values({
      id,
      ...order,
      status: 'pending',
      adminId: actor.id,
      idempotencyKey: key,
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

/** Records the refund as pending, and only then asks the platform: a crash in between loses nothing. */
export async function createRefund(
  context: Context,
  actor: Actor,
  key: string,
  order: RefundOrder,
): Promise<Refund> {
  const { refund, isNew } = await transact(context.db, async (tx) => {
    const replayed = await findReplay(tx, actor, key, order);
    return replayed
      ? { refund: await readRefund(tx, replayed), isNew: false }
      : { refund: await recordPending(context, tx, actor, key, order), isNew: true };
  });
  if (!isNew) return refund;
  await askPlatform(context, refund);
  return readRefund(context.db, refund.id);
}

export async function retryRefund(
  context: Context,
  actor: Actor,
  key: string,
  failedId: string,
): Promise<Refund> {
  const { transactionId, amountMinor, reason } = await readRefund(context.db, failedId);
  return createRefund(context, actor, key, { transactionId, amountMinor, reason, retryOf: failedId });
}
