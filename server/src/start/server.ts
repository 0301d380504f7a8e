import type { FastifyInstance } from 'fastify';
import type { Context } from '../core/context';
import type { Connection } from '../core/db/connection';
import { buildLateIndexes } from '../core/db/late-indexes';
import { endStalledSessions } from '../core/db/stalled';
import { buildApp } from '../core/http/app';
import { openJobQueue } from '../core/jobs/queue';
import { repeat, type Stop } from '../core/repeat';
import { watchMailer, watchPlatform } from '../domains/health/watched';
import { DOMAINS, LATE_INDEXES } from './domains';

/** The parts that differ between demo, live and tests. */
export type Surroundings = Omit<Context, 'db' | 'poolFor' | 'listen' | 'jobs' | 'hooks'>;

export interface Server {
  app: FastifyInstance;
  context: Context;
  /** Runs `task` now and then after every pause, until the server closes. */
  every(name: string, pauseMs: number, task: () => Promise<unknown>): void;
  /** Lets requests and jobs finish, then closes the database. */
  close(): Promise<void>;
}

/** Puts a server together on a prepared database. It neither listens nor works in the background yet. */
export async function assembleServer(connection: Connection, surroundings: Surroundings): Promise<Server> {
  const jobs = await openJobQueue(
    connection,
    DOMAINS.flatMap((domain) => domain.jobs ?? []),
    surroundings.log,
  );
  const { poolFor, listen } = connection;
  const { db } = poolFor('staff');
  const watcher = { ...surroundings, db: poolFor('control').db };
  const platform = watchPlatform(surroundings.platform, watcher);
  const mailer = surroundings.mailer && watchMailer(surroundings.mailer, watcher);
  const hooks = DOMAINS.flatMap((domain) => domain.hooks ?? []);
  const context: Context = { ...surroundings, db, poolFor, listen, platform, mailer, jobs, hooks };
  const app = buildApp(context, DOMAINS);
  const stops: Stop[] = [];

  return {
    app,
    context,
    every: (name, pauseMs, task) => void stops.push(repeat(name, pauseMs, context.log, task)),
    async close() {
      await Promise.all([app.close(), ...stops.map((stop) => stop())]);
      await jobs.close();
      await connection.close();
    },
  };
}

export function startBackgroundWork({ context: shared, every }: Server): void {
  const context = { ...shared, db: shared.poolFor('background').db };
  every('ending stalled sessions', 5000, () => endStalledSessions(context));
  every('building indexes', 60_000, () => buildLateIndexes(context, LATE_INDEXES));
  every('jobs', 500, () => context.jobs.startDue(context));
  for (const { name, pauseMs, run } of DOMAINS.flatMap((domain) => domain.chores ?? []))
    every(name, pauseMs, () => run(context));
}
