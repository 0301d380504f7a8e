import type { Admin, AdminAction, Page, PageQuery } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { requireVersion } from '../../core/db/edits';
import { fetchPage } from '../../core/db/paging';
import { transact } from '../../core/db/transact';
import { notFound, Refusal } from '../../core/refusal';
import { passwordLockEnd } from '../../core/sessions/password-attempts';
import { type Actor, requireStepUp } from '../../core/sessions/sessions';
import type { AccountChange } from './accounts';

function selectAdmins({ db, clock }: Context) {
  const now = clock.now();
  return db
    .selectFrom('admins')
    .select(['id', 'email', 'name', 'permissions', 'enabled', 'lastSignInAt', 'version'])
    .select([
      sql<string | null>`nullif(greatest(locked_until, ${passwordLockEnd}, ${now}), ${now})`.as(
        'lockedUntil',
      ),
      sql<number>`(select count(*) from sessions where admin_id = admins.id and expires_at > ${now})`.as(
        'sessionCount',
      ),
    ]);
}

export const listAdmins = (context: Context, page: PageQuery): Promise<Page<Admin>> =>
  fetchPage(
    selectAdmins(context),
    { list: 'admins', direction: 'asc', by: { name: 'text', id: 'text' } },
    page,
  );

export const readAdmin = (context: Context, id: string): Promise<Admin> =>
  selectAdmins(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('admin'));

interface Asked {
  context: Context;
  actor: Actor;
  params: { id: string };
  body: AdminAction;
}

/**
 * Makes one admin's change to another. The actor must still hold `admins` under the lock and cannot change
 * themselves, so a holder is always left, even when two remove each other at once.
 */
export const changeColleague = (
  { context, actor, params: { id }, body }: Asked,
  make: (change: AccountChange) => Promise<void>,
): Promise<Admin> =>
  transact(context.db, async (tx) => {
    if (id === actor.id) throw new Refusal('conflict', 'You cannot change your own access. Ask a colleague.');
    const both = await tx
      .selectFrom('admins')
      .selectAll()
      .where('id', 'in', [actor.id, id])
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    const [own, account] = [actor.id, id].map((wanted) => both.find((admin) => admin.id === wanted));
    if (!own?.enabled || !own.permissions.includes('admins')) throw new Refusal('no_access', 'No access');
    if (!account) throw notFound('admin');
    requireVersion(account, body.version);
    requireStepUp(actor, context.clock);

    await make({ tx, clock: context.clock, account, actor, reason: body.reason });
    return readAdmin({ ...context, db: tx }, id);
  });
