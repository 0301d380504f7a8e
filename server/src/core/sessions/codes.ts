import type { Context } from '../context';
import type { Row, Tx } from '../db/tables';
import { transact } from '../db/transact';
import { RecordedRefusal, Refusal } from '../refusal';
import { MINUTE, secondsAfter } from '../time';
import { auditSignIn } from './audit';

const WRONG_CODE_LIMIT = 10;
const LOCK_MINUTES = 30;

/** Checks a code under the account's lock and, if it is right, runs `onRight` in the same transaction. */
export function withRightCode<Result>(
  context: Context,
  attempt: { adminId: string; code: string },
  onRight: (tx: Tx, account: Row<'admins'>) => Promise<Result>,
): Promise<Result> {
  const { db, clock, credentials } = context;
  return transact(db, async (tx) => {
    const now = clock.now();
    const account = await tx
      .selectFrom('admins')
      .selectAll()
      .where('id', '=', attempt.adminId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (account.lockedUntil !== null && new Date(account.lockedUntil) > now) {
      const minutes = Math.ceil((Date.parse(account.lockedUntil) - now.getTime()) / 60_000);
      throw new Refusal('locked', `Too many wrong codes. Try again in ${minutes} min.`);
    }

    const verdict = credentials.checkCode(account, attempt.code, now);
    if (verdict.kind === 'reused') {
      throw new Refusal('invalid_code', 'That code has been used. Wait for the next code.');
    }

    const update = tx.updateTable('admins').where('id', '=', account.id);
    if (verdict.kind === 'wrong') {
      const wrongCodes = account.wrongCodes + 1;
      const lockedUntil = wrongCodes >= WRONG_CODE_LIMIT ? secondsAfter(now, LOCK_MINUTES * MINUTE) : null;
      await update.set({ wrongCodes, lockedUntil }).execute();
      if (lockedUntil) await auditSignIn(context, tx, account, 'locked', { cause: 'wrong_codes' });
      throw new RecordedRefusal('invalid_code', 'That code is invalid or has expired');
    }

    await update.set({ wrongCodes: 0, lockedUntil: null, lastTotpStep: verdict.step }).execute();
    return onRight(tx, account);
  });
}
