import { createHmac } from 'node:crypto';
import { sql } from 'kysely';
import type { Clock, Context } from '../context';
import { matching } from '../db/expressions';
import type { Tx } from '../db/tables';
import { Refusal } from '../refusal';
import { hashToken } from '../sessions/tokens';
import { DAY, secondsBefore } from '../time';

export interface KeyedWrite {
  adminId: string;
  key: string;
}

const oldestKept = (clock: Clock): string => secondsBefore(clock.now(), DAY).toISOString();

/** Makes all that is done under one `Idempotency-Key` take turns. */
export async function lockKey(tx: Tx, { adminId, key }: KeyedWrite): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${adminId}), hashtext(${key}))`.execute(tx);
}

/**
 * Runs `work` unless this admin has already made this request under this key, and gives the first outcome either
 * way. The outcome commits with the work, and a refusal leaves the key unused.
 */
export async function oncePerKey(
  tx: Tx,
  clock: Clock,
  { request, ...write }: KeyedWrite & { request: unknown },
  work: () => Promise<unknown>,
): Promise<{ outcome: unknown; isRepeat: boolean }> {
  const name = { adminId: write.adminId, keyHash: hashToken(write.key) };
  // Keyed by what is not stored, since a request may hold a password.
  const requestHash = createHmac('sha256', write.key).update(JSON.stringify(request)).digest('base64');

  await lockKey(tx, write);
  const first = await tx
    .selectFrom('writeOutcomes')
    .selectAll()
    .where(matching(name))
    .where('createdAt', '>', oldestKept(clock))
    .executeTakeFirst();
  if (first?.requestHash === requestHash)
    return { outcome: first.outcome && JSON.parse(first.outcome), isRepeat: true };
  if (first)
    throw new Refusal('idempotency_mismatch', 'This Idempotency-Key was already used for another request');

  const outcome = await work();
  const kept = { requestHash, outcome: JSON.stringify(outcome) ?? null, createdAt: clock.now() };
  await tx
    .insertInto('writeOutcomes')
    .values({ ...name, ...kept })
    .onConflict((conflict) => conflict.columns(['adminId', 'keyHash']).doUpdateSet(kept))
    .execute();
  return { outcome, isRepeat: false };
}

export async function forgetOldOutcomes({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('writeOutcomes').where('createdAt', '<=', oldestKept(clock)).execute();
}
