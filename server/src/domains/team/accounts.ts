import { isDeepStrictEqual } from 'node:util';
import { ACCESS, type Permission } from '@payments-admin/contract';
import { writeAudit } from '../../core/audit/log';
import type { Clock } from '../../core/context';
import { type Changes, changesBetween } from '../../core/db/edits';
import type { Row, Tx } from '../../core/db/tables';
import type { Actor } from '../../core/sessions/sessions';

/** A change to an account whose row is locked. It has no actor when the operator makes it at the command line. */
export interface AccountChange {
  tx: Tx;
  clock: Clock;
  account: Row<'admins'>;
  actor: Actor | null;
  reason?: string;
}

export const auditAccount = (
  { tx, clock, account, actor, reason }: AccountChange,
  verb: string,
  changes?: Changes,
): Promise<void> =>
  writeAudit({ clock }, tx, actor, {
    action: `admin.${verb}`,
    targetId: account.id,
    audience: ACCESS.signIns,
    reason: reason || null,
    changes,
  });

/** Spares the session that asks for it. */
export async function endSessions({ tx, account, actor }: AccountChange): Promise<void> {
  await tx.deleteFrom('challenges').where('adminId', '=', account.id).execute();
  await tx
    .deleteFrom('sessions')
    .where('adminId', '=', account.id)
    .where('tokenHash', 'is distinct from', actor?.tokenHash ?? null)
    .execute();
}

export async function liftLocks({ tx, account }: AccountChange): Promise<void> {
  await tx
    .updateTable('admins')
    .set({ wrongCodes: 0, lockedUntil: null })
    .where('id', '=', account.id)
    .execute();
  await tx.deleteFrom('passwordAttempts').where('email', '=', account.email).execute();
}

const saveAccess = (
  { tx, account }: AccountChange,
  access: { permissions?: Permission[]; enabled?: boolean },
) =>
  tx
    .updateTable('admins')
    .set({ ...access, version: account.version + 1 })
    .where('id', '=', account.id)
    .execute();

export async function setPermissions(change: AccountChange, permissions: Permission[]): Promise<void> {
  if (isDeepStrictEqual(new Set(permissions), new Set(change.account.permissions))) return;
  await saveAccess(change, { permissions });
  await auditAccount(change, 'permissions', changesBetween(change.account, { permissions }));
}

export async function setEnabled(change: AccountChange, enabled: boolean): Promise<void> {
  if (enabled === change.account.enabled) return;
  await saveAccess(change, { enabled });
  if (!enabled) await endSessions(change);
  await auditAccount(change, enabled ? 'enable' : 'disable');
}
