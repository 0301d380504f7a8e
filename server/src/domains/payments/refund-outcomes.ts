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

async function recordRefusal({ db }: Context, id: string, refusal: PlatformStatusError): Promise<void> {
  await db
    .updateTable('refunds')
    .set({
      refused: true,
      detail: refusal.detail ? `${refusal.detail} (${refusal.code})` : refusal.message,
      dismissedAt: sql`case when refused then dismissed_at end`,
    })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .execute();
}

/**
 * Asks the platform once. Without its word the refund stays pending, since the money may have moved. Gives the
 * seconds for which it asked to be left alone, if it did.
 */
export async function askPlatform(context: Context, refund: Refund): Promise<number | undefined> {
  try {
    await recordAnswer(context, refund, await context.platform.refund(refund));
    return undefined;
  } catch (err) {
    context.log.warn({ err, refundId: refund.id }, 'refund is still unanswered');
    if (!(err instanceof PlatformStatusError)) return undefined;
    if (err.isRefusal) await recordRefusal(context, refund.id, err);
    return err.retryAfterSeconds;
  }
}

export const chaseRefund: Job<{ refundId: string }> = {
  name: 'chase-refund',
  async run(context, { refundId }) {
    const refund = await readRefund(context.db, refundId);
    if (refund.status !== 'pending') return 'done';
    const againInSeconds = await askPlatform(context, refund);
    if ((await readRefund(context.db, refundId)).status !== 'pending') return 'done';
    return againInSeconds ? { againInSeconds } : 'again';
  },
};
