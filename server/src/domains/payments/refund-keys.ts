import type { Refund } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import type { Row, Tx } from '../../core/db/tables';
import { transact } from '../../core/db/transact';
import { Refusal } from '../../core/refusal';
import { readRefund } from './refund-read';

/** Names one attempt to refund. Unlike other writes' keys it never expires, since a request may arrive any time. */
export interface RefundKey {
  adminId: string;
  idempotencyKey: string;
}

/** Holds the key until commit, and gives the refund made under it, which must have these fields. */
export async function lockKey(
  tx: Tx,
  key: RefundKey,
  expected: Partial<Row<'refunds'>>,
): Promise<Refund | undefined> {
  // The payment's lock alone would not order one key that is sent for two payments.
  await sql`select pg_advisory_xact_lock(hashtext(${key.adminId}), hashtext(${key.idempotencyKey}))`.execute(
    tx,
  );
  const made = await tx
    .selectFrom('refunds')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  if (!made) return undefined;
  if (Object.entries(expected).some(([field, value]) => made[field as keyof typeof made] !== value)) {
    throw new Refusal('idempotency_mismatch', 'This Idempotency-Key was already used for another refund');
  }
  return readRefund(tx, made.id);
}

export async function refuseCancelledKey(tx: Tx, key: RefundKey): Promise<void> {
  const cancelled = await tx
    .selectFrom('cancelledRefundKeys')
    .select('cancelledAt')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  if (cancelled)
    throw new Refusal('conflict', 'This refund was cancelled before it arrived, so it was not made');
}

/** Ends an attempt. Gives the refund that it made, or null, after which it can never make one. */
export const cancelRefundKey = (
  { db, clock }: Context,
  key: RefundKey,
  transactionId: string,
): Promise<Refund | null> =>
  transact(db, async (tx) => {
    const made = await lockKey(tx, key, { transactionId });
    if (made) return made;
    await tx
      .insertInto('cancelledRefundKeys')
      .values({ ...key, cancelledAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return null;
  });
