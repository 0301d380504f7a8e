import type { PasswordChange } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { transact } from '../../core/db/transact';
import { RecordedRefusal } from '../../core/refusal';
import { hashPassword } from '../../core/sessions/credentials';
import { tryPassword } from '../../core/sessions/password-attempts';
import { type Actor, requireStepUp } from '../../core/sessions/sessions';
import { auditAccount, endSessions } from './accounts';

const WRONG = 'That is not your current password';

export const changeOwnPassword = (
  context: Context,
  actor: Actor,
  { currentPassword, newPassword }: PasswordChange,
  address: string,
): Promise<void> =>
  transact(context.db, async (tx) => {
    // First, so that a session alone cannot be used to guess the password.
    requireStepUp(actor, context.clock);
    const account = await tryPassword(
      { ...context, db: tx },
      { email: actor.email, password: currentPassword },
      address,
    );
    if (!account) throw new RecordedRefusal('invalid', WRONG, { currentPassword: WRONG });

    const passwordHash = await hashPassword(newPassword);
    await tx.updateTable('admins').set({ passwordHash }).where('id', '=', actor.id).execute();
    const change = { tx, clock: context.clock, account, actor };
    await endSessions(change);
    await auditAccount(change, 'password');
  });
