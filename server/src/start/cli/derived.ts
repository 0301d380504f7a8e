import { Argument, Command } from 'commander';
import { sql } from 'kysely';
import { connectPostgres } from '../../core/db/postgres';
import type { Db } from '../../core/db/tables';
import { gathered, type OnProgress } from '../../core/domain';
import { SetupError } from '../../core/refusal';
import { DOMAINS } from '../domains';
import { needsMigrating, prepareDatabase, storedMode } from '../prepare';
import { AdminEnvironment, readEnvironment } from './environment';

const DERIVED = gathered(DOMAINS, 'derived');
const PROGRESS_STEP = 5;

/** Prints a line for every few per cent, which suits a terminal and a log alike. */
function progressOf(work: string): OnProgress {
  let shown = -PROGRESS_STEP;
  return (done, total) => {
    const percent = total === 0 ? 100 : Math.floor((100 * done) / total / PROGRESS_STEP) * PROGRESS_STEP;
    if (percent !== shown) console.error(`${work}: ${percent}%`);
    shown = percent;
  };
}

/** Migrating would take tables away from under a server of an earlier release. */
async function spareEarlierRelease(db: Db): Promise<void> {
  if (!(await needsMigrating(db))) return;
  const { rows: others } = await sql`
    select from pg_stat_activity where datname = current_database() and backend_type = 'client backend'
      and backend_start < now() - make_interval(secs => ${process.uptime()})`.execute(db);
  if (others.length > 0) {
    throw new SetupError(
      'This database is in use, and is still of an earlier release. Upgrade the server first.',
    );
  }
}

async function onDatabase(task: (db: Db) => Promise<void>): Promise<void> {
  const { db, close } = await connectPostgres(
    readEnvironment(AdminEnvironment.pick({ DATABASE_URL: true })).DATABASE_URL,
  );
  try {
    const mode = await storedMode(db);
    await spareEarlierRelease(db);
    await prepareDatabase(db, { mode });
    await task(db);
  } finally {
    await close();
  }
}

async function checkAll(db: Db): Promise<void> {
  for (const [name, { check }] of Object.entries(DERIVED)) {
    const differences = await check(db, progressOf(`Checking ${name}`));
    for (const difference of differences) console.log(`${name}: ${difference}`);
    console.log(
      differences.length > 0
        ? `Mend it with: payments-admin rebuild ${name}`
        : `${name}: matches the records`,
    );
    if (differences.length > 0) process.exitCode = 1;
  }
}

export const checkCommand = (): Command =>
  new Command('check')
    .description('compare the search index and the rollups with the records; exit 1 if they differ')
    .action(() => onDatabase(checkAll));

export const rebuildCommand = (): Command =>
  new Command('rebuild')
    .description('make derived data again from the records; safe beside a running server')
    .addArgument(new Argument('<what>').choices(Object.keys(DERIVED)))
    .action((name: string) =>
      onDatabase(async (db) => {
        await DERIVED[name]?.rebuild(db, progressOf(`Rebuilding ${name}`));
        console.log(`${name}: rebuilt`);
      }),
    );
