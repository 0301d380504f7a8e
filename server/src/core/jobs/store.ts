import { CompiledQuery, sql } from 'kysely';
import PgBoss from 'pg-boss';
import type { Context } from '../context';
import type { Connection } from '../db/connection';
import type { Db } from '../db/tables';

export interface Envelope {
  job: string;
  data: unknown;
  attempt: number;
}

export interface Claim {
  lane: string;
  id: string;
  envelope: Envelope;
}

/** A claim that is not renewed for this long goes to another instance. */
const CLAIM_SECONDS = 25;
const QUEUE_SETUP_LOCK = 2;

// Without our plugins, which would rename the columns that pg-boss reads.
const through = (db: Db): PgBoss.Db => ({
  executeSql: (text, values) => db.withoutPlugins().executeQuery(CompiledQuery.raw(text, values)),
});

async function startBoss(
  { pool, poolFor }: Connection,
  lanes: string[],
  log: Context['log'],
): Promise<PgBoss> {
  // Instances that start together would race to create the schema, so they take turns on one connection each.
  const setup = await pool.connect();
  let executor: Pick<typeof pool, 'query'> = setup;
  const boss = new PgBoss({
    db: { executeSql: (text, values) => executor.query(text, values) },
    schedule: false,
    // With the length of a claim, this frees a dead instance's jobs within a minute.
    maintenanceIntervalSeconds: 10,
  });
  boss.on('error', (err) => log.error({ err }, 'job maintenance failed'));
  try {
    await setup.query('select pg_advisory_lock($1)', [QUEUE_SETUP_LOCK]);
    await boss.start();
    for (const lane of lanes) await boss.createQueue(lane);
    await setup.query('select pg_advisory_unlock($1)', [QUEUE_SETUP_LOCK]);
  } finally {
    executor = poolFor('control').pool;
    setup.release();
  }
  return boss;
}

/** pg-boss stores, hands out and reclaims the jobs. Each kind of job has a lane, which is a queue of its own there. */
export async function openJobStore(connection: Connection, lanes: string[], log: Context['log']) {
  const boss = await startBoss(connection, lanes, log);
  const control = connection.poolFor('control').db;

  return {
    async add(db: Db, envelope: Envelope, startAfter: number): Promise<void> {
      const neverGiveUp = { retryLimit: 1_000_000, retentionDays: 3650 };
      await boss.send(envelope.job, envelope, {
        db: through(db),
        startAfter,
        expireInSeconds: CLAIM_SECONDS,
        ...neverGiveUp,
      });
    },

    /** Read from the database, which may also hold the one lane that release 0.1.0 had. */
    async lanesWithJobsDue(): Promise<string[]> {
      const { rows } = await sql<{ name: string }>`
        select name from pgboss.queue where exists (
          select from pgboss.job where job.name = queue.name and state < 'active' and start_after < now()
        )`.execute(control);
      return rows.map(({ name }) => name);
    },

    async claim(lane: string, batchSize: number): Promise<Claim[]> {
      // pg-boss takes a failed read for an empty queue, so its statement is awaited here too.
      let statement: ReturnType<PgBoss.Db['executeSql']> | undefined;
      const db: PgBoss.Db = {
        executeSql: (text, values) => (statement = through(control).executeSql(text, values)),
      };
      const jobs = await boss.fetch<Envelope>(lane, { batchSize, db });
      await statement;
      return jobs.map(({ id, data }) => ({ lane, id, envelope: data }));
    },

    async renew(claims: Claim[]): Promise<void> {
      await sql`
        update pgboss.job set started_on = now() where (name, id) in (
          select name, id from pgboss.job
          where name = any(${claims.map(({ lane }) => lane)}) and id = any(${claims.map(({ id }) => id)})
            and state = 'active'
          for update skip locked
        )`.execute(control);
    },

    /** False if another instance took the job over, and has removed it. */
    async remove(db: Db, { lane, id }: Claim): Promise<boolean> {
      const { rows } =
        await sql`delete from pgboss.job where name = ${lane} and id = ${id} returning id`.execute(db);
      return rows.length > 0;
    },

    async backlog(): Promise<Backlog[]> {
      const { rows } = await sql<Backlog>`
        select name as lane,
          count(*) filter (where state < 'active') as waiting,
          count(*) filter (where state = 'active') as running,
          greatest(0, extract(epoch from now() - min(start_after) filter (where state < 'active'))) as overdue_seconds
        from pgboss.queue left join pgboss.job using (name) group by name`.execute(control);
      return rows;
    },

    close: (): Promise<void> => boss.stop({ graceful: false }),
  };
}

export interface Backlog {
  lane: string;
  waiting: number;
  running: number;
  /** How long the oldest job that is due has waited to be started. */
  overdueSeconds: number;
}
