import { Migrator, sql } from 'kysely';
import type { Db, Tx } from '../core/db/tables';
import { installTopicTriggers } from '../core/events/topic-triggers';
import { SetupError } from '../core/refusal';
import { buildUnbuiltRollups } from '../domains/reporting/rollups/repair';
import { MIGRATIONS } from './migrations';
import { TABLE_TOPICS } from './table-topics';

export interface Stamp {
  mode: 'demo' | 'live';
  /** Left out by commands that deal in no prices, which then neither check nor fix it. */
  currency?: string;
}

const STAMP_LOCK = 1;

/** The stamp keeps the demo's any-password sign-in away from real data, and prices in their currency. */
async function checkStamp(db: Db, wanted: Stamp): Promise<void> {
  await db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock(${STAMP_LOCK})`.execute(tx);
    const { rows: tables } = await sql<{ name: string }>`
      select tablename as name from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema')`.execute(tx);

    if (!tables.some(({ name }) => name === 'database_stamp')) {
      if (wanted.mode === 'demo' && tables.length > 0) {
        throw new SetupError(
          'This database holds tables that the demo did not make. Give the demo an empty one.',
        );
      }
      await sql`create table database_stamp (mode text not null, currency text)`.execute(tx);
      await tx.insertInto('databaseStamp').values({ mode: wanted.mode }).execute();
    }

    const stamp = await tx.selectFrom('databaseStamp').selectAll().executeTakeFirstOrThrow();
    if (stamp.mode !== wanted.mode) {
      throw new SetupError(
        `This is a ${stamp.mode} database, so it cannot be opened in ${wanted.mode} mode.`,
      );
    }
    if (!wanted.currency) return;
    if (!stamp.currency) await tx.updateTable('databaseStamp').set({ currency: wanted.currency }).execute();
    else if (stamp.currency !== wanted.currency) {
      throw new SetupError(`REPORTING_CURRENCY: this database's prices are in ${stamp.currency}.`);
    }
  });
}

/** For commands that suit either mode, and have no business making a database. */
export async function storedMode(db: Db): Promise<Stamp['mode']> {
  const { rows } = await sql`select where to_regclass('database_stamp') is not null`.execute(db);
  if (rows.length === 0) throw new SetupError('DATABASE_URL: this database has never held the console.');
  return (await db.selectFrom('databaseStamp').select('mode').executeTakeFirstOrThrow()).mode;
}

function migratorOf(db: Db): Migrator {
  const migrations = Object.entries(MIGRATIONS).map(([name, migration]) => [
    name,
    { up: typeof migration === 'string' ? (tx: Tx) => sql.raw(migration).execute(tx) : migration },
  ]);
  return new Migrator({
    db,
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
  });
}

export const needsMigrating = async (db: Db): Promise<boolean> =>
  (await migratorOf(db).getMigrations()).some(({ executedAt }) => !executedAt);

async function migrate(db: Db): Promise<void> {
  const { error } = await migratorOf(db).migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new SetupError('This database was migrated by a newer release. Upgrade the program.');
  }
  if (error) throw error;
}

export async function prepareDatabase(db: Db, stamp: Stamp): Promise<void> {
  await checkStamp(db, stamp);
  await migrate(db);
  await buildUnbuiltRollups(db);
  await installTopicTriggers(db, TABLE_TOPICS);
}
