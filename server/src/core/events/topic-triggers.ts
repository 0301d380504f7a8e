import { createHash } from 'node:crypto';
import type { Audience, TOPICS } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Db, TableName } from '../db/tables';
import { transact } from '../db/transact';
import { EVENTS_CHANNEL } from './announce';

type AnnouncedTopic = keyof typeof TOPICS;

/** A table's topic, or null if no screen follows it. `only` is the column that says who may hear of each row. */
export type TableTopic = AnnouncedTopic | { topic: AnnouncedTopic; only: 'audience' | 'admin_id' } | null;

/** What a transaction announces, once, for each topic in which it changed a row. */
export interface TopicChange {
  type: 'changed';
  topic: AnnouncedTopic;
  /** Some permissions, or an admin's id. */
  only: Audience | string | null;
}

const ANNOUNCE_CHANGE = `
  create function announce_change() returns trigger language plpgsql as $$
  begin
    execute format(
      $query$
        select pg_notify('${EVENTS_CHANNEL}', json_build_object('type', 'changed', 'topic', $1, 'only', hearers)::text)
        from (%s) as told (hearers)
      $query$,
      case when tg_nargs = 1 then 'select null from changed limit 1'
        else format('select distinct %I from changed', tg_argv[1]) end
    ) using tg_argv[0];
    return null;
  end $$`;

const CHANGED_ROWS = { insert: 'new', update: 'new', delete: 'old' };

/** Gives each table the triggers that announce its changes, so that no writer has to remember to. */
export function installTopicTriggers(db: Db, topics: Record<TableName, TableTopic>): Promise<void> {
  const stamp = createHash('sha256')
    .update(ANNOUNCE_CHANGE + JSON.stringify(topics))
    .digest('hex');
  return transact(db, async (tx) => {
    await sql`select pg_advisory_xact_lock(hashtext('announce_change'))`.execute(tx);
    // Making a trigger locks its table against writers, so an ordinary start makes none.
    const { rows } =
      await sql`select where obj_description(to_regproc('announce_change'), 'pg_proc') = ${stamp}`.execute(
        tx,
      );
    if (rows.length > 0) return;

    await sql`drop function if exists announce_change cascade`.execute(tx);
    await sql.raw(ANNOUNCE_CHANGE).execute(tx);
    await sql`comment on function announce_change is ${sql.lit(stamp)}`.execute(tx);
    for (const [table, topic] of Object.entries(topics)) {
      if (!topic) continue;
      const told = typeof topic === 'string' ? [topic] : [topic.topic, topic.only];
      for (const [event, side] of Object.entries(CHANGED_ROWS)) {
        await sql`
          create trigger ${sql.id(`announce_${event}`)} after ${sql.raw(event)} on ${sql.table(table)}
          referencing ${sql.raw(side)} table as changed
          execute function announce_change(${sql.join(told.map((text) => sql.lit(text)))})`.execute(tx);
      }
    }
  });
}
