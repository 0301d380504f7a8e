import { isDeepStrictEqual } from 'node:util';
import type { Refund } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { transact } from '../../core/db/transact';
import type { Job } from '../../core/jobs/queue';
import { PlatformStatusError, type RefundAnswer } from '../../core/platform/platform';
import { secondsAfter } from '../../core/time';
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

async function recordErrorStatus(
  { db, clock }: Context,
  id: string,
  error: PlatformStatusError,
): Promise<void> {
  const refusal = {
    refused: true,
    detail: error.detail ? `${error.detail} (${error.code})` : error.message,
    dismissedAt: sql<string | null>`case when refused then dismissed_at end`,
  };
  await db
    .updateTable('refunds')
    .set({
      askAfter: secondsAfter(clock.now(), error.retryAfterSeconds ?? 0),
      ...(error.isRefusal && refusal),
    })
    .where((eb) => eb.and({ id, status: 'pending' }))
    .execute();
}

/** Asks the platform once. Without its word the refund stays pending, since the money may have moved. */
export async function askPlatform(context: Context, refund: Refund): Promise<void> {
  try {
    await recordAnswer(context, refund, await context.platform.refund(refund));
  } catch (err) {
    context.log.warn({ err, refundId: refund.id }, 'refund is still unanswered');
    if (err instanceof PlatformStatusError && (err.isRefusal || err.retryAfterSeconds)) {
      await recordErrorStatus(context, refund.id, err);
    }
  }
}

export const chaseRefund: Job<{ refundId: string }> = {
  name: 'chase-refund',
  async run(context, { refundId }) {
    const refund = await readRefund(context.db, refundId);
    if (refund.status !== 'pending') return 'done';
    const waitMs = refund.askAfter ? Date.parse(refund.askAfter) - context.clock.now().getTime() : 0;
    if (waitMs > 0) return { againInSeconds: waitMs / 1000 };
    await askPlatform(context, refund);
    return (await readRefund(context.db, refundId)).status === 'pending' ? 'again' : 'done';
  },
};
