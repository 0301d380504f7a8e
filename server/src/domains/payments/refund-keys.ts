import type { Refund } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import type { Row, Tx } from '../../core/db/tables';
import { transact } from '../../core/db/transact';
import { type KeyedWrite, lockKey } from '../../core/http/repeats';
import { Refusal } from '../../core/refusal';
import { readRefund } from './refund-read';

// Any write is safe to repeat for a day. A refund's request, or a device's question about it, may come later than
// that, so its key also stays for good: on the refund that it made, or among the cancelled.

const columnsOf = ({ adminId, key }: KeyedWrite) => ({ adminId, idempotencyKey: key });

/** Holds the key until commit, and gives the refund made under it, which must have these fields. */
export async function findMadeUnder(
  tx: Tx,
  write: KeyedWrite,
  expected: Partial<Row<'refunds'>>,
): Promise<Refund | undefined> {
  await lockKey(tx, write);
  const made = await tx
    .selectFrom('refunds')
    .selectAll()
    .where((eb) => eb.and(columnsOf(write)))
    .executeTakeFirst();
  if (!made) return undefined;
  if (Object.entries(expected).some(([field, value]) => made[field as keyof typeof made] !== value)) {
    throw new Refusal('idempotency_mismatch', 'This Idempotency-Key was already used for another refund');
  }
  return readRefund(tx, made.id);
}

export async function refuseCancelledKey(tx: Tx, write: KeyedWrite): Promise<void> {
  const cancelled = await tx
    .selectFrom('cancelledRefundKeys')
    .select('cancelledAt')
    .where((eb) => eb.and(columnsOf(write)))
    .executeTakeFirst();
  if (cancelled)
    throw new Refusal('conflict', 'This refund was cancelled before it arrived, so it was not made');
}

/** Ends an attempt. Gives the refund that it made, or null, after which it can never make one. */
export const cancelRefundKey = (
  { db, clock }: Context,
  write: KeyedWrite,
  transactionId: string,
): Promise<Refund | null> =>
  transact(db, async (tx) => {
    const made = await findMadeUnder(tx, write, { transactionId });
    if (made) return made;
    await tx
      .insertInto('cancelledRefundKeys')
      .values({ ...columnsOf(write), cancelledAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return null;
  });
