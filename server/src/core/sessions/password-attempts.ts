import type { LoginRequest } from '@payments-admin/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../context';
import type { Db, Row } from '../db/tables';
import { transact } from '../db/transact';
import { Refusal } from '../refusal';
import { MINUTE, secondsAfter } from '../time';
import { auditSignIn } from './audit';

const LIMIT_PER_ADDRESS = 10;
const LIMIT_PER_EMAIL = 100;
const LOCK_MINUTES = 30;
const EVERY_ADDRESS = '*';

/** Returns whether that was the last attempt allowed. */
async function count(db: Db, email: string, address: string, limit: number, now: Date): Promise<boolean> {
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
  return counted.attempts === limit;
}

/**
 * Counts an attempt before its password is checked, so that guesses sent at once cannot pass the limit. The limit
 * per email spares addresses where that admin has signed in: a stranger cannot lock out the person on call.
 */
function countAttempt({ db, clock }: Context, email: string, address: string): Promise<boolean> {
  return transact(db, async (tx) => {
    const isLastHere = await count(tx, email, address, LIMIT_PER_ADDRESS, clock.now());
    const known = await tx
      .selectFrom('knownAddresses')
      .select('email')
      .where('email', '=', email)
      .where('address', '=', address)
      .executeTakeFirst();
    const isLastAnywhere = !known && (await count(tx, email, EVERY_ADDRESS, LIMIT_PER_EMAIL, clock.now()));
    return isLastHere || isLastAnywhere;
  });
}

async function forgiveAttempts(db: Db, email: string, address: string): Promise<void> {
  await db
    .updateTable('passwordAttempts')
    .set({ attempts: sql`case when address = ${address} then 0 else greatest(attempts - 1, 0) end` })
    .where('email', '=', email)
    .where('address', 'in', [address, EVERY_ADDRESS])
    .execute();
}

/** Gives the account if this is its password. A wrong one counts towards a lock. */
export async function tryPassword(
  context: Context,
  { email, password }: LoginRequest,
  address: string,
): Promise<Row<'admins'> | undefined> {
  const { db, credentials } = context;
  const isLast = await countAttempt(context, email, address);
  const account = await db.selectFrom('admins').selectAll().where('email', '=', email).executeTakeFirst();
  if ((await credentials.checkPassword(account, password)) && account) {
    await forgiveAttempts(db, email, address);
    return account;
  }
  if (isLast && account)
    await transact(db, (tx) =>
      auditSignIn(context, tx, account, 'locked', { cause: 'wrong_passwords', address }),
    );
  return undefined;
}

/** For a row of `admins`: when the last lock on their password ends, which may have passed. */
export const passwordLockEnd: RawBuilder<string | null> = sql`(
  select max(forget_at) from password_attempts
  where password_attempts.email = admins.email
    and attempts >= case address when ${EVERY_ADDRESS} then ${sql.lit(LIMIT_PER_EMAIL)} else ${sql.lit(LIMIT_PER_ADDRESS)} end
)`;
