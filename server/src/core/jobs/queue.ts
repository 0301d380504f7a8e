import type { Context } from '../context';
import type { Connection } from '../db/connection';
import type { Db } from '../db/tables';
import { transact } from '../db/transact';
import { repeat } from '../repeat';
import { type Backlog, type Claim, openJobStore } from './store';

/** `again` waits longer after each attempt. `againInSeconds` makes that wait at least so long. */
export type JobOutcome = 'done' | 'again' | { againInSeconds: number };

export interface Job<Data = never> {
  name: string;
  /** How many of this kind an instance runs at a time. No kind waits for another. */
  atOnce?: number;
  /** May run more than once, and must limit its own waits. It is run again until it is done. */
  run(context: Context, data: Data, attempt: number): Promise<JobOutcome>;
}

export interface JobQueue {
  /** Pass the transaction of the change that needs the job, so that neither exists without the other. */
  enqueue<Data>(db: Db, job: Job<Data>, data: Data, delaySeconds?: number): Promise<void>;
  /** Starts the jobs that are due, as far as there is room, and gives their promises. */
  startDue(context: Context): Promise<Promise<void>[]>;
  backlog(): Promise<Backlog[]>;
  /** Waits for the jobs that are running. */
  close(): Promise<void>;
}

const AT_ONCE = 50;
const RENEW_CLAIMS_MS = 5000;

function delayAfter(outcome: Exclude<JobOutcome, 'done'>, attempt: number): number {
  const backoff = Math.min(2 ** attempt, 300);
  return outcome === 'again' ? backoff : Math.max(backoff, Math.ceil(outcome.againInSeconds));
}

/** The loop is ours, because pg-boss's cannot cap a backoff or keep a claim, and misses a lost database. */
export async function openJobQueue(
  connection: Connection,
  jobs: Job[],
  log: Context['log'],
): Promise<JobQueue> {
  const kinds = new Map(jobs.map((job) => [job.name, job]));
  const store = await openJobStore(connection, [...kinds.keys()], log);
  const running = new Map<Claim, Promise<void>>();

  const stopRenewing = repeat('renewing claims on jobs', RENEW_CLAIMS_MS, log, async () => {
    if (running.size > 0) await store.renew([...running.keys()]);
  });

  async function run(context: Context, claim: Claim): Promise<void> {
    const { job, data, attempt } = claim.envelope;
    const outcome = await kinds
      .get(job)
      ?.run(context, data as never, attempt)
      .catch((err: unknown) => log.warn({ err, job, attempt }, 'job failed'));

    await transact(context.db, async (tx) => {
      if (!(await store.remove(tx, claim)) || outcome === 'done') return;
      await store.add(tx, { job, data, attempt: attempt + 1 }, delayAfter(outcome ?? 'again', attempt));
    });
  }

  function start(context: Context, claim: Claim): Promise<void> {
    const finished = run(context, claim)
      .catch((err: unknown) => log.error({ err, job: claim.envelope.job }, 'job could not be closed'))
      .finally(() => running.delete(claim));
    running.set(claim, finished);
    return finished;
  }

  const roomIn = (lane: string): number =>
    (kinds.get(lane)?.atOnce ?? AT_ONCE) - [...running.keys()].filter((claim) => claim.lane === lane).length;

  return {
    enqueue: (db, job, data, delaySeconds = 0) =>
      store.add(db, { job: job.name, data, attempt: 1 }, delaySeconds),

    async startDue(context) {
      const started: Promise<void>[] = [];
      for (const lane of await store.lanesWithJobsDue()) {
        const room = roomIn(lane);
        if (room > 0) started.push(...(await store.claim(lane, room)).map((claim) => start(context, claim)));
      }
      return started;
    },

    backlog: store.backlog,

    async close() {
      await Promise.all(running.values());
      await stopRenewing();
      await store.close();
    },
  };
}
