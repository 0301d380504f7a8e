import type { Permission } from '@payments-admin/contract';
import { Secret, TOTP } from 'otpauth';
import type { Context } from '../../core/context';
import type { Row } from '../../core/db/tables';
import { transact } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { SetupError } from '../../core/refusal';
import { hashPassword, isUnderAnotherKey, sealSecret } from '../../core/sessions/credentials';
import {
  type AccountChange,
  auditAccount,
  endSessions,
  liftLocks,
  setEnabled,
  setPermissions,
} from './accounts';
import { requireRightKey } from './secret-key';

/** Whoever runs the command line. They hold the database, so none of the app's rules binds them. */
export type Operator = Pick<Context, 'db' | 'clock'> & { secretKey: string };

async function issueCredentials(operator: Operator, email: string, password: string) {
  // One secret under another key would keep the server from starting.
  await requireRightKey(operator);
  const secret = new Secret({ size: 20 });
  return {
    stored: {
      passwordHash: await hashPassword(password),
      totpSecret: sealSecret(operator.secretKey, secret),
    },
    uri: new TOTP({ issuer: 'Payments Admin', label: email, secret }).toString(),
  };
}

const changeAccount = (
  { db, clock }: Operator,
  email: string,
  make: (change: AccountChange) => Promise<void>,
): Promise<void> =>
  transact(db, async (tx) => {
    const account = await tx
      .selectFrom('admins')
      .selectAll()
      .where('email', '=', email)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new SetupError(`No admin has the email ${email}`));
    await make({ tx, clock, account, actor: null });
  });

/** Returns the `otpauth://` URI for the admin's authenticator app. */
export async function addAdmin(
  operator: Operator,
  { password, ...admin }: { email: string; name: string; permissions: Permission[]; password: string },
): Promise<string> {
  const { stored, uri } = await issueCredentials(operator, admin.email, password);
  await transact(operator.db, async (tx) => {
    const account = await tx
      .insertInto('admins')
      .values({ id: newId('adm'), ...admin, ...stored })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new SetupError(`An admin already has the email ${admin.email}`));
    await auditAccount({ tx, clock: operator.clock, account, actor: null }, 'add', {
      permissions: { before: [], after: admin.permissions },
    });
  });
  return uri;
}

/** Returns the new `otpauth://` URI. */
export async function resetAdmin(operator: Operator, email: string, password: string): Promise<string> {
  const { stored, uri } = await issueCredentials(operator, email, password);
  await changeAccount(operator, email, async (change) => {
    await change.tx
      .updateTable('admins')
      .set({ ...stored, lastTotpStep: 0 })
      .where('email', '=', email)
      .execute();
    await liftLocks(change);
    await endSessions(change);
    await auditAccount(change, 'reset');
  });
  return uri;
}

export const replacePermissions = (
  operator: Operator,
  email: string,
  permissions: Permission[],
): Promise<void> => changeAccount(operator, email, (change) => setPermissions(change, permissions));

export const disableAdmin = (operator: Operator, email: string): Promise<void> =>
  changeAccount(operator, email, (change) => setEnabled(change, false));

export const enableAdmin = (operator: Operator, email: string): Promise<void> =>
  changeAccount(operator, email, (change) => {
    if (isUnderAnotherKey(operator.secretKey, change.account))
      throw new SetupError(
        `SECRET_KEY: ${email} enrolled under another key. Check the key, or reset them first.`,
      );
    return setEnabled(change, true);
  });

/** Signs out those who enrolled under another key and forgets their secrets. Returns their emails. */
export const replaceLostKey = (operator: Operator): Promise<string[]> =>
  transact(operator.db, async (tx) => {
    const accounts = await listAccounts({ ...operator, db: tx });
    const shutOut = accounts.filter((account) => isUnderAnotherKey(operator.secretKey, account));
    for (const { email } of shutOut) {
      await changeAccount({ ...operator, db: tx }, email, async (change) => {
        await tx.updateTable('admins').set({ totpSecret: null }).where('email', '=', email).execute();
        await endSessions(change);
        await auditAccount(change, 'reset');
      });
    }
    return shutOut.map(({ email }) => email);
  });

export const listAccounts = ({ db }: Operator): Promise<Row<'admins'>[]> =>
  db.selectFrom('admins').selectAll().orderBy('email').execute();
