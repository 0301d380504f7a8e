import type {
  AdminUser,
  AuditChoices,
  AuditEntry,
  AuditFilters,
  AuditQuery,
  Page,
} from '@payments-admin/contract';
import { type Expression, sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../core/context';
import { matching } from '../../core/db/expressions';
import { readCursor, writeCursor } from '../../core/db/paging';
import { runPrepared } from '../../core/db/prepared';
import type { Db } from '../../core/db/tables';
import { notFound } from '../../core/refusal';
import { isWithin } from '../reporting/date-filters';
import { isVisibleTo, visibleKinds } from './kinds';
import { targetName } from './target-names';

const publicId = sql<number>`coalesce(public_id, audit_entries.id)`;
const newestFirst = sql`audit_entries.at desc, audit_entries.id desc`;

export const selectEntries = (db: Db, reader: AdminUser) =>
  db
    .selectFrom('auditEntries')
    .select([publicId.as('id'), 'at', 'adminId', 'adminName', 'action', 'targetType', 'targetId', targetName])
    .select(['reason', 'changes', 'details'])
    .where(isVisibleTo(reader))
    .orderBy(newestFirst);

export const passing = (
  context: Context,
  { period, firstDay, lastDay, ...columns }: AuditFilters,
): Expression<boolean> =>
  sql`${matching(columns)} and ${isWithin(context, 'at', { period, firstDay, lastDay })}`;

/** A cursor names the last entry shown, since its place in the log would count the hidden ones. */
const beyond = (cursor: string | undefined, reader: AdminUser): Expression<boolean> =>
  cursor === undefined
    ? sql`true`
    : sql`(at, id) < (
        select at, id from audit_entries
        where ${publicId} = ${readCursor(cursor, 'audit', z.tuple([z.int()]))[0]} and ${isVisibleTo(reader)}
      )`;

export async function listEntries(
  context: Context,
  reader: AdminUser,
  { cursor, limit, ...filters }: AuditQuery,
): Promise<Page<AuditEntry>> {
  const { db } = context;
  const isWanted = sql<boolean>`${passing(context, filters)} and ${beyond(cursor, reader)}`;
  // The newest of each visible kind, merged, so that a page costs the same however many entries it passes over.
  const isOnPage = sql<boolean>`audit_entries.id = any(array(
    select id from ${visibleKinds(db, reader, filters).selectAll().as('kind')}, lateral (
      select id, at from audit_entries
      where (action, target_type, audience) = (kind.action, kind.target_type, kind.audience) and ${isWanted}
      order by ${newestFirst} limit ${sql.lit(limit + 1)}
    ) as audit_entries
    order by ${newestFirst} limit ${sql.lit(limit + 1)}
  ))`;

  const rows = await runPrepared(
    db,
    selectEntries(db, reader)
      .where(filters.targetId ? isWanted : isOnPage)
      .limit(limit + 1),
  );
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? writeCursor('audit', [items.at(-1)?.id]) : null };
}

export const readEntry = (db: Db, reader: AdminUser, id: string): Promise<AuditEntry> =>
  selectEntries(db, reader)
    .where(publicId, '=', z.int().catch(0).parse(Number(id)))
    .executeTakeFirstOrThrow(() => notFound('audit entry'));

export async function readChoices(db: Db, reader: AdminUser): Promise<AuditChoices> {
  const admins = await db.selectFrom('admins').select(['id', 'name']).orderBy('name').execute();
  const kinds = await visibleKinds(db, reader).select('action').distinct().orderBy('action').execute();
  return { admins, actions: kinds.map(({ action }) => action) };
}
