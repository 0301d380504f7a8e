import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db, TableName } from './tables';

/** An index on a table that may already be large, where a migration would hold writers up while it built. */
export interface LateIndex {
  name: string;
  table: TableName;
  /** What follows the table's name in `create index`. To change it, give the index another name. */
  definition: string;
}

// The comment on an index that is built and known to the planner.
const READY = 'ready';
const BUILDERS_LOCK = sql`hashtext('late_indexes')`;

/** An index whose build was cut short exists, and is not valid. */
async function stateOf(db: Db, { name }: LateIndex) {
  const { rows } = await sql<{ isValid: boolean; isReady: boolean | null }>`
    select indisvalid as is_valid, obj_description(indexrelid, 'pg_class') = ${READY} as is_ready
    from pg_index where indexrelid = to_regclass(${name})`.execute(db);
  return rows[0];
}

async function build(db: Db, index: LateIndex): Promise<void> {
  const [name, table] = [sql.id(index.name), sql.table(index.table)];
  if ((await stateOf(db, index))?.isValid === false) await sql`drop index concurrently ${name}`.execute(db);
  await sql`create index concurrently if not exists ${name} on ${table} ${sql.raw(index.definition)}`.execute(
    db,
  );
  // Statistics that call a table tiny would spoil the plans that connections keep while it fills.
  const { rows: plenty } = await sql`select from ${table} offset 1000 limit 1`.execute(db);
  if (plenty.length > 0) await sql`analyze ${table}`.execute(db);
  await sql`comment on index ${name} is ${sql.lit(READY)}`.execute(db);
}

/** Builds those that are missing, beside the running server and on one instance at a time. */
export async function buildLateIndexes(
  { db, poolFor, log }: Pick<Context, 'db' | 'poolFor' | 'log'>,
  indexes: LateIndex[],
): Promise<void> {
  const missing: LateIndex[] = [];
  for (const index of indexes) if (!(await stateOf(db, index))?.isReady) missing.push(index);
  if (missing.length === 0) return;

  const builder = poolFor('upkeep').db.connection();
  await builder.execute(async (session) => {
    const { rows: locked } = await sql`select where pg_try_advisory_lock(${BUILDERS_LOCK})`.execute(session);
    if (locked.length === 0) return;
    try {
      for (const index of missing) await build(session, index);
      log.info({ indexes: missing.length }, 'built the missing indexes');
    } finally {
      await sql`select pg_advisory_unlock(${BUILDERS_LOCK})`.execute(session);
    }
  });
}
