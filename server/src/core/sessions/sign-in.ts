import type { LoginReply, LoginRequest, MfaRequest, Session, StepUpReply } from '@payments-admin/contract';
import type { Context } from '../context';
import { transact } from '../db/transact';
import { Refusal } from '../refusal';
import { MINUTE, secondsAfter } from '../time';
import { auditSignIn } from './audit';
import { withRightCode } from './codes';
import { tryPassword } from './password-attempts';
import type { Actor } from './sessions';
import { hashToken, newToken } from './tokens';

const CHALLENGE_SECONDS = 5 * MINUTE;

const wrongCredentials = (): Refusal => new Refusal('invalid_credentials', 'Wrong email or password');

const challengeExpired = (): Refusal =>
  new Refusal('invalid_code', 'This sign-in has expired. Enter your email and password again.');

export async function logIn(context: Context, request: LoginRequest, address: string): Promise<LoginReply> {
  const { db, clock } = context;
  const account = await tryPassword(context, request, address);
  if (!account) throw wrongCredentials();

  const challenge = newToken();
  const expiresAt = secondsAfter(clock.now(), CHALLENGE_SECONDS);
  await transact(db, async (tx) => {
    // Checking a password is slow, and the account may have been disabled or given another meanwhile.
    const { passwordHash, enabled } = await tx
      .selectFrom('admins')
      .select(['passwordHash', 'enabled'])
      .where('id', '=', account.id)
      .forShare()
      .executeTakeFirstOrThrow();
    if (passwordHash !== account.passwordHash) throw wrongCredentials();
    if (!enabled) throw new Refusal('not_admin', 'No admin access');
    await tx
      .insertInto('challenges')
      .values({ tokenHash: hashToken(challenge), adminId: account.id, address, expiresAt })
      .execute();
  });
  return { challenge };
}

export async function passChallenge(context: Context, { challenge, code }: MfaRequest): Promise<Session> {
  const { db, clock, settings } = context;
  const now = clock.now();
  const open = await db
    .selectFrom('challenges')
    .selectAll()
    .where('tokenHash', '=', hashToken(challenge))
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
  if (!open) throw challengeExpired();

  return withRightCode(
    context,
    { adminId: open.adminId, code },
    async (tx, { id, email, name, permissions }) => {
      const spent = await tx
        .deleteFrom('challenges')
        .where('tokenHash', '=', open.tokenHash)
        .executeTakeFirst();
      if (spent.numDeletedRows === 0n) throw challengeExpired();

      await tx
        .insertInto('knownAddresses')
        .values({ email, address: open.address, lastSeenAt: now })
        .onConflict((conflict) => conflict.columns(['email', 'address']).doUpdateSet({ lastSeenAt: now }))
        .execute();

      const accessToken = newToken();
      const times = {
        expiresAt: secondsAfter(now, settings.sessionTtlSeconds).toISOString(),
        lastMfaAt: now.toISOString(),
      };
      await tx
        .insertInto('sessions')
        .values({ tokenHash: hashToken(accessToken), adminId: id, ...times })
        .execute();
      await tx.updateTable('admins').set({ lastSignInAt: now }).where('id', '=', id).execute();
      await auditSignIn(context, tx, { id, name }, 'sign_in', { address: open.address });
      return { accessToken, ...times, user: { id, email, name, permissions, mfaEnabled: true } };
    },
  );
}

export function stepUp(context: Context, actor: Actor, code: string): Promise<StepUpReply> {
  return withRightCode(context, { adminId: actor.id, code }, async (tx) => {
    const lastMfaAt = context.clock.now().toISOString();
    await tx.updateTable('sessions').set({ lastMfaAt }).where('tokenHash', '=', actor.tokenHash).execute();
    return { lastMfaAt };
  });
}
