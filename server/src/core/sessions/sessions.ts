import { type AdminUser, STEP_UP_SECONDS } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Clock, Context } from '../context';
import { matching } from '../db/expressions';
import { runPrepared } from '../db/prepared';
import { Refusal } from '../refusal';
import { secondsAfter } from '../time';
import { hashToken } from './tokens';

/** The admin behind a request, with their session. */
export interface Actor extends AdminUser {
  tokenHash: string;
  expiresAt: string;
  lastMfaAt: string;
}

/** Read afresh for each request, so that a change of permissions applies at once. */
export function findActors({ db, clock }: Context, tokenHashes: string[]): Promise<Actor[]> {
  return runPrepared(
    db,
    sql<Actor>`
      select id, email, name, permissions, true as mfa_enabled, token_hash, expires_at, last_mfa_at
      from sessions join admins on admins.id = admin_id
      where ${matching({ tokenHash: tokenHashes })} and expires_at > ${clock.now()} and enabled`,
  );
}

export const findActor = async (context: Context, accessToken: string): Promise<Actor | undefined> =>
  (await findActors(context, [hashToken(accessToken)]))[0];

export async function signOut({ db }: Context, actor: Actor): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', actor.tokenHash).execute();
}

export function requireStepUp(actor: Actor, clock: Clock): void {
  if (clock.now() > secondsAfter(new Date(actor.lastMfaAt), STEP_UP_SECONDS)) {
    throw new Refusal('step_up_required', 'Enter a code from your authenticator app to continue');
  }
}
