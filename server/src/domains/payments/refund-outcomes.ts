import { isDeepStrictEqual } from 'node:util';
import type { Refund } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { transact } from '../../core/db/transact';
import type { Job } from '../../core/jobs/queue';
import { PlatformStatusError, type RefundAnswer } from '../../core/platform/platform';
import { followRefunds, lockPayments } from './ledger';
import { adoptPlatformId } from './platform-ids';
import { readRefund } from './refund-read';
import { afterReply } from './refund-status';

function recordAnswer(context: Context, { id, transactionId }: Refund, answer: RefundAnswer): Promise<void> {
  return transact(context.db, async (tx) => {
    await lockPayments(tx, [transactionId]);
    const now = context.clock.now();
    const held = await tx.selectFrom('refunds').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    const answered = { ...held, ...afterReply(held, answer, now) };
    const refund = await adoptPlatformId(context, tx, answered, answer.refundId);
    if (isDeepStrictEqual(refund, held)) return;

    await tx.updateTable('refunds').set(refund).where('id', '=', id).execute();
    await followRefunds(context, tx, [{ refund, previousStatus: held.status, at: now.toISOString() }]);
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
      .set({ refused: true, detail: err.message, dismissedAt: sql`case when refused then dismissed_at end` })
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
