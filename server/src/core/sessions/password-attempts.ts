import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { transact } from '../db/transact';
import { Refusal } from '../refusal';
import { MINUTE, secondsAfter } from '../time';

const LIMIT_PER_ADDRESS = 10;
const LIMIT_PER_EMAIL = 100;
const LOCK_MINUTES = 30;
const EVERY_ADDRESS = '*';

async function count(db: Db, email: string, address: string, limit: number, now: Date): Promise<void> {
  const forgetAt = secondsAfter(now, LOCK_MINUTES * MINUTE);
  const earlier = sql<number>`case when password_attempts.forget_at > ${now} then password_attempts.attempts else 0 end`;
  const counted = await db
    .insertInto('passwordAttempts')
    .values({ email, address, attempts: 1, forgetAt })
    .onConflict((conflict) =>
      conflict
        .columns(['email', 'address'])
        .doUpdateSet({ attempts: sql`${earlier} + 1`, forgetAt })
        .where(earlier, '<', limit),
    )
    .returning('attempts')
    .executeTakeFirst();
  if (!counted)
    throw new Refusal('locked', `Too many wrong passwords. Try again in ${LOCK_MINUTES} minutes.`);
}

/**
 * Counts an attempt before its password is checked, so that guesses sent at once cannot pass the limit. The limit
 * per email spares addresses where that admin has signed in: a stranger cannot lock out the person on call.
 */
export function countPasswordAttempt({ db, clock }: Context, email: string, address: string): Promise<void> {
  return transact(db, async (tx) => {
    await count(tx, email, address, LIMIT_PER_ADDRESS, clock.now());
    const known = await tx
      .selectFrom('knownAddresses')
      .select('email')
      .where('email', '=', email)
      .where('address', '=', address)
      .executeTakeFirst();
    if (!known) await count(tx, email, EVERY_ADDRESS, LIMIT_PER_EMAIL, clock.now());
  });
}

export async function forgivePasswordAttempts(db: Db, email: string, address: string): Promise<void> {
  await db
    .updateTable('passwordAttempts')
    .set({ attempts: sql`case when address = ${address} then 0 else greatest(attempts - 1, 0) end` })
    .where('email', '=', email)
    .where('address', 'in', [address, EVERY_ADDRESS])
    .execute();
}
