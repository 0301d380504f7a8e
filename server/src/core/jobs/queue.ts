import { CompiledQuery, sql } from 'kysely';
import PgBoss from 'pg-boss';
import type { Context } from '../context';
import type { Connection } from '../db/connection';
import type { Db } from '../db/tables';
import { transact } from '../db/transact';

/** `again` waits longer after each attempt. `againInSeconds` makes that wait at least so long. */
export type JobOutcome = 'done' | 'again' | { againInSeconds: number };

export interface Job<Data = never> {
  name: string;
  /** May run more than once, and must end within 20 seconds. It is run again, with backoff, until it is done. */
  run(context: Context, data: Data, attempt: number): Promise<JobOutcome>;
}

export interface JobQueue {
  /** Pass the transaction of the change that needs the job, so that neither exists without the other. */
  enqueue<Data>(db: Db, job: Job<Data>, data: Data, delaySeconds?: number): Promise<void>;
  /** Starts the jobs that are due, as far as there is room, and gives their promises. */
  startDue(context: Context): Promise<Promise<void>[]>;
  /** How long the oldest job that is due has waited to be started. */
  longestWaitSeconds(): Promise<number>;
  /** Waits for the jobs that are running. */
  close(): Promise<void>;
}

interface Envelope {
  job: string;
  data: unknown;
  attempt: number;
}

const QUEUE = 'work';
const QUEUE_SETUP_LOCK = 2;
const MAX_RUNNING = 50;

const backoffSeconds = (attempt: number): number => Math.min(2 ** attempt, 300);

// Without our plugins, which would rename the columns that pg-boss reads.
const through = (db: Db): PgBoss.Db => ({
  executeSql: (text, values) => db.withoutPlugins().executeQuery(CompiledQuery.raw(text, values)),
});

async function startBoss({ pool }: Connection, log: Context['log']): Promise<PgBoss> {
  // Instances that start together would race to create the schema, so they take turns on one connection each.
  const setup = await pool.connect();
  let executor: Pick<typeof pool, 'query'> = setup;
  const boss = new PgBoss({
    db: { executeSql: (text, values) => executor.query(text, values) },
    schedule: false,
    // With the expiry below, this frees a dead instance's jobs within a minute.
    maintenanceIntervalSeconds: 10,
  });
  boss.on('error', (err) => log.error({ err }, 'job maintenance failed'));
  try {
    await setup.query('select pg_advisory_lock($1)', [QUEUE_SETUP_LOCK]);
    await boss.start();
    await boss.createQueue(QUEUE);
    await setup.query('select pg_advisory_unlock($1)', [QUEUE_SETUP_LOCK]);
  } finally {
    executor = pool;
    setup.release();
  }
  return boss;
}

/**
 * pg-boss stores, hands out and reclaims the jobs. The loop is ours, because its own cannot cap a backoff and
 * leaves a rejection unhandled when the database goes away.
 */
export async function openJobQueue(
  connection: Connection,
  jobs: Job[],
  log: Context['log'],
): Promise<JobQueue> {
  const boss = await startBoss(connection, log);
  const running = new Set<Promise<void>>();

  async function send(db: Db, envelope: Envelope, startAfter: number): Promise<void> {
    const neverGiveUp = { retryLimit: 1_000_000, retentionDays: 3650 };
    await boss.send(QUEUE, envelope, { db: through(db), startAfter, expireInSeconds: 25, ...neverGiveUp });
  }

  async function run(context: Context, id: string, envelope: Envelope): Promise<void> {
    const { job, data, attempt } = envelope;
    const outcome = await jobs
      .find(({ name }) => name === job)
      ?.run(context, data as never, attempt)
      .catch((err: unknown) => log.warn({ err, job, attempt }, 'job failed'));

    await transact(context.db, async (tx) => {
      await boss.deleteJob(QUEUE, id, { db: through(tx) });
      if (outcome === 'done') return;
      const asked = typeof outcome === 'object' ? Math.ceil(outcome.againInSeconds) : 0;
      await send(tx, { ...envelope, attempt: attempt + 1 }, Math.max(asked, backoffSeconds(attempt)));
    });
  }

  return {
    enqueue: (db, job, data, delaySeconds = 0) => send(db, { job: job.name, data, attempt: 1 }, delaySeconds),

    async startDue(context) {
      if (running.size >= MAX_RUNNING) return [];
      const due = await boss.fetch<Envelope>(QUEUE, { batchSize: MAX_RUNNING - running.size });
      return due.map(({ id, data }) => {
        const finished: Promise<void> = run(context, id, data)
          .catch((err: unknown) => log.error({ err }, 'job could not be closed'))
          .finally(() => running.delete(finished));
        running.add(finished);
        return finished;
      });
    },

    async longestWaitSeconds() {
      const { rows } = await sql<{ seconds: number | null }>`
        select extract(epoch from now() - min(start_after)) as seconds
        from pgboss.job where name = ${QUEUE} and state < 'active'`.execute(connection.db);
      return Math.max(0, rows[0]?.seconds ?? 0);
    },

    async close() {
      await Promise.all(running);
      await boss.stop({ graceful: false });
    },
  };
}
