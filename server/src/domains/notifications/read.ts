import type { AdminUser, NotificationPage, PageQuery } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { countRows, isAnyOf, matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Db } from '../../core/db/tables';
import type { EventLoader } from '../../core/events/announce';
import { notFound } from '../../core/refusal';
import { DAY, secondsBefore } from '../../core/time';

const KEPT_SECONDS = 30 * DAY;
const COLUMNS = ['id', 'title', 'body', 'targetRoute', 'audience', 'createdAt'] as const;

const visibleTo = (db: Db, admin: AdminUser) =>
  db.selectFrom('notifications').where((eb) => eb('audience', '&&', eb.val(admin.permissions)));

const isReadBy = (admin: AdminUser) =>
  sql<boolean>`exists (
    select from notification_reads where notification_id = notifications.id and admin_id = ${admin.id}
  )`;

const unreadBy = (db: Db, admin: AdminUser) => visibleTo(db, admin).where((eb) => eb.not(isReadBy(admin)));

export async function listNotifications(
  db: Db,
  admin: AdminUser,
  query: PageQuery,
): Promise<NotificationPage> {
  const page = await fetchPage(
    visibleTo(db, admin).select([...COLUMNS, isReadBy(admin).as('read')]),
    { list: 'notifications', direction: 'desc', by: { createdAt: 'timestamptz', id: 'text' } },
    query,
  );
  return { ...page, unreadCount: await countRows(unreadBy(db, admin)) };
}

/** Notifications that were just made, so that nobody has read them. */
export const loadNewNotifications: EventLoader = async (db, ids) => {
  const made = await db
    .selectFrom('notifications')
    .select([...COLUMNS, sql.lit(false).as('read')])
    .where(isAnyOf('id', ids))
    .execute();
  return made.map((notification) => ({
    id: notification.id,
    audience: notification.audience,
    frame: { type: 'notification.new', notification },
  }));
};

/** Marks one notification as read by this admin or, with no `id`, all that they may see. */
export async function markNotificationsRead(db: Db, admin: AdminUser, id?: string): Promise<void> {
  if (id && (await countRows(visibleTo(db, admin).where('id', '=', id))) === 0)
    throw notFound('notification');
  await db
    .insertInto('notificationReads')
    .columns(['notificationId', 'adminId'])
    .expression(
      unreadBy(db, admin)
        .where(matching({ id }))
        .select(['id', sql<string>`${admin.id}::text`.as('adminId')])
        .orderBy('id'),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function forgetOldNotifications({ db, clock }: Context): Promise<void> {
  const longAgo = secondsBefore(clock.now(), KEPT_SECONDS).toISOString();
  await db.deleteFrom('notifications').where('createdAt', '<', longAgo).execute();
}
