import type { Permission } from '@payments-admin/contract';
import type { Updateable } from 'kysely';
import { Secret, TOTP } from 'otpauth';
import { writeAudit } from '../../core/audit/log';
import type { Context } from '../../core/context';
import { type Changes, changesBetween } from '../../core/db/edits';
import type { Row, Tables, Tx } from '../../core/db/tables';
import { transact } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { SetupError } from '../../core/refusal';
import { hashPassword, sealSecret } from '../../core/sessions/credentials';
import { isUnderAnotherKey, requireRightKey } from './secret-key';

/** Admins are managed from the command line only, so these take no actor. */
export type Operator = Pick<Context, 'db' | 'clock'> & { secretKey: string };

async function issueCredentials(secretKey: string, email: string, password: string) {
  const secret = new Secret({ size: 20 });
  return {
    stored: { passwordHash: await hashPassword(password), totpSecret: sealSecret(secretKey, secret) },
    uri: new TOTP({ issuer: 'Payments Admin', label: email, secret }).toString(),
  };
}

const auditAdmin = (operator: Operator, tx: Tx, id: string, verb: string, changes?: Changes): Promise<void> =>
  writeAudit(operator, tx, null, {
    action: `admin.${verb}`,
    targetId: id,
    audience: ['operations'],
    changes,
  });

async function changeAdmin(
  tx: Tx,
  email: string,
  values: Updateable<Tables['admins']>,
): Promise<Row<'admins'>> {
  const before = await tx
    .selectFrom('admins')
    .selectAll()
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!before) throw new SetupError(`No admin has the email ${email}`);
  await tx.updateTable('admins').set(values).where('id', '=', before.id).execute();
  return before;
}

async function endSessions(tx: Tx, adminId: string): Promise<void> {
  await tx.deleteFrom('challenges').where('adminId', '=', adminId).execute();
  await tx.deleteFrom('sessions').where('adminId', '=', adminId).execute();
}

/** Returns the `otpauth://` URI for the admin's authenticator app. */
export async function addAdmin(
  operator: Operator,
  { password, ...admin }: { email: string; name: string; permissions: Permission[]; password: string },
): Promise<string> {
  // One secret under another key would keep the server from starting.
  await requireRightKey(operator);
  const { stored, uri } = await issueCredentials(operator.secretKey, admin.email, password);
  await transact(operator.db, async (tx) => {
    const added = await tx
      .insertInto('admins')
      .values({ id: newId('adm'), ...admin, ...stored })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) throw new SetupError(`An admin already has the email ${admin.email}`);
    await auditAdmin(operator, tx, added.id, 'add', {
      permissions: { before: [], after: admin.permissions },
    });
  });
  return uri;
}

/** Returns the new `otpauth://` URI. */
export async function resetAdmin(operator: Operator, email: string, password: string): Promise<string> {
  await requireRightKey(operator);
  const { stored, uri } = await issueCredentials(operator.secretKey, email, password);
  await transact(operator.db, async (tx) => {
    const { id } = await changeAdmin(tx, email, {
      ...stored,
      lastTotpStep: 0,
      wrongCodes: 0,
      lockedUntil: null,
    });
    await tx.deleteFrom('passwordAttempts').where('email', '=', email).execute();
    await endSessions(tx, id);
    await auditAdmin(operator, tx, id, 'reset');
  });
  return uri;
}

export const setPermissions = (operator: Operator, email: string, permissions: Permission[]): Promise<void> =>
  transact(operator.db, async (tx) => {
    const before = await changeAdmin(tx, email, { permissions });
    await auditAdmin(operator, tx, before.id, 'permissions', changesBetween(before, { permissions }));
  });

export const setEnabled = (operator: Operator, email: string, enabled: boolean): Promise<void> =>
  transact(operator.db, async (tx) => {
    const { id, totpSecret } = await changeAdmin(tx, email, { enabled });
    if (enabled && isUnderAnotherKey(operator.secretKey, { totpSecret })) {
      throw new SetupError(
        `SECRET_KEY: ${email} enrolled under another key. Check the key, or reset them first.`,
      );
    }
    if (!enabled) await endSessions(tx, id);
    await auditAdmin(operator, tx, id, enabled ? 'enable' : 'disable');
  });

/** Signs out those who enrolled under another key and forgets their secrets. Returns their emails. */
export const replaceLostKey = (operator: Operator): Promise<string[]> =>
  transact(operator.db, async (tx) => {
    const admins = await listAdmins({ ...operator, db: tx });
    const shutOut = admins.filter((admin) => isUnderAnotherKey(operator.secretKey, admin));
    for (const { id, email } of shutOut) {
      await changeAdmin(tx, email, { totpSecret: null });
      await endSessions(tx, id);
      await auditAdmin(operator, tx, id, 'reset');
    }
    return shutOut.map(({ email }) => email);
  });

export const listAdmins = ({ db }: Operator): Promise<Row<'admins'>[]> =>
  db.selectFrom('admins').selectAll().orderBy('email').execute();
