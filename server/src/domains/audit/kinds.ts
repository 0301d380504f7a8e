import type { AdminUser, AuditFilters } from '@payments-admin/contract';
import { type Expression, sql } from 'kysely';
import { matching } from '../../core/db/expressions';
import type { Db, Row } from '../../core/db/tables';

type Kind = Pick<Row<'auditEntries'>, 'action' | 'targetType' | 'audience'>;

export const isVisibleTo = (reader: AdminUser): Expression<boolean> => sql`audience && ${reader.permissions}`;

// About a hundred, however long the log is. Each is one step through an index, where `distinct` would read every entry.
const everyKind = sql<Kind>`(
  with recursive found as (
    (select action, target_type, audience from audit_entries order by 1, 2, 3 limit 1)
    union all
    select following.* from found, lateral (
      select action, target_type, audience from audit_entries
      where (action, target_type, audience) > (found.action, found.target_type, found.audience)
      order by 1, 2, 3 limit 1
    ) following
  )
  select * from found
)`.as('kinds');

/** The kinds of entry that a reader may see. */
export const visibleKinds = (db: Db, reader: AdminUser, { action, targetType }: AuditFilters = {}) =>
  db.selectFrom(everyKind).where(isVisibleTo(reader)).where(matching({ action, targetType }));
