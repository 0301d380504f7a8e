import type { Refund } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { transact } from '../../core/db/transact';
import type { Job } from '../../core/jobs/queue';
import { PlatformStatusError, type RefundAnswer } from '../../core/platform/platform';
import { followRefunds, lockPayments, nextRefundStatus } from './ledger';
import { readRefund } from './refund-read';

function recordAnswer(context: Context, { id, transactionId }: Refund, answer: RefundAnswer): Promise<void> {
  return transact(context.db, async (tx) => {
    await lockPayments(tx, [transactionId]);
    const current = await readRefund(tx, id);
    const status = nextRefundStatus(current.status, answer.status, 'reply');
    if (status === current.status) return;

    const outcome = { status, detail: answer.detail ?? null };
    await tx.updateTable('refunds').set(outcome).where('id', '=', id).execute();
    const refund = { ...current, ...outcome };
    await followRefunds(context, tx, [
      { refund, previousStatus: current.status, at: context.clock.now().toISOString() },
    ]);
  });
}

const isRefusal = (error: unknown): error is PlatformStatusError =>
  error instanceof PlatformStatusError && error.code >= 400 && error.code < 500;

/** Asks the platform once. Without its word the refund stays pending, since the money may have moved. */
export async function askPlatform(context: Context, refund: Refund): Promise<void> {
  try {
    await recordAnswer(context, refund, await context.platform.refund(refund));
  } catch (err) {
    context.log.warn({ err, refundId: refund.id }, 'refund is still unanswered');
    if (!isRefusal(err)) return;
    await context.db
      .updateTable('refunds')
      .set({ refused: true, detail: err.message })
      .where('id', '=', refund.id)
      .where('status', '=', 'pending')
      .execute();
  }
}

export const chaseRefund: Job<{ refundId: string }> = {
  name: 'chase-refund',
  async run(context, { refundId }) {
    const refund = await readRefund(context.db, refundId);
    if (refund.status !== 'pending') return 'done';
    await askPlatform(context, refund);
    return (await readRefund(context.db, refundId)).status === 'pending' ? 'again' : 'done';
  },
};
