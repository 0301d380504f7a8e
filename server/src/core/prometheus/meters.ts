import type { FastifyInstance } from 'fastify';
import { type RawBuilder, sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../context';
import { PURPOSES } from '../db/limits';
import { within } from '../deadline';
import type { Intake } from '../ingest/admission';

const PREFIX = 'payments_admin_';
const READ_SECONDS = 3;

type Sample = [labels: Record<string, string>, value: number];

/** A gauge that is read at each scrape. One that cannot be read has no samples, and the others are still served. */
function gauge(
  registry: Registry,
  name: string,
  help: string,
  labelNames: string[],
  read: () => Promise<Sample[]>,
): void {
  new Gauge({
    name: PREFIX + name,
    help,
    labelNames,
    registers: [registry],
    async collect() {
      const samples = await within(READ_SECONDS, read()).catch(() => []);
      this.reset();
      for (const [labels, value] of samples) this.set(labels, value);
    },
  });
}

function meterRequests(registry: Registry, app: FastifyInstance): void {
  const durations = new Histogram({
    name: `${PREFIX}http_request_duration_seconds`,
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  // The route's pattern, never the address, which may hold an ID or a search.
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) =>
    durations.observe({ method, route: routeOptions.url ?? 'none', status: statusCode }, elapsedTime / 1000),
  );
  gauge(registry, 'sockets', 'Open WebSockets', [], async () => [[{}, app.websocketServer.clients.size]]);
}

function meterDatabase(registry: Registry, { poolFor }: Context): void {
  const pools = PURPOSES.map((name) => [name, poolFor(name).pool] as const);
  gauge(registry, 'db_pool_connections', 'Open database connections', ['pool', 'state'], async () =>
    pools.flatMap(([pool, { totalCount, idleCount }]): Sample[] => [
      [{ pool, state: 'busy' }, totalCount - idleCount],
      [{ pool, state: 'idle' }, idleCount],
    ]),
  );
  gauge(registry, 'db_pool_waiting', 'Queries that wait for a connection', ['pool'], async () =>
    pools.map(([pool, { waitingCount }]) => [{ pool }, waitingCount]),
  );
}

function meterJobs(registry: Registry, { jobs }: Context): void {
  gauge(registry, 'jobs', 'Jobs of all instances', ['job', 'state'], async () =>
    (await jobs.backlog()).flatMap(({ lane: job, waiting, running }): Sample[] => [
      [{ job, state: 'waiting' }, waiting],
      [{ job, state: 'running' }, running],
    ]),
  );
  gauge(registry, 'jobs_overdue_seconds', 'The wait of the oldest job that is due', ['job'], async () =>
    (await jobs.backlog()).map(({ lane: job, overdueSeconds }) => [{ job }, overdueSeconds]),
  );
}

function meterCommands(registry: Registry, { poolFor, clock }: Context): void {
  async function byState(figure: RawBuilder<unknown>): Promise<Sample[]> {
    const { rows } = await sql<{ state: string; value: number }>`
      select state, coalesce(${figure}, 0) as value
      from (values ('waiting'), ('refused')) as states (state)
      left join (select * from commands where state in ('waiting', 'refused')) as commands using (state)
      group by state`.execute(poolFor('control').db);
    return rows.map(({ state, value }) => [{ state }, value]);
  }
  gauge(registry, 'commands', 'Commands that the platform has not accepted', ['state'], () =>
    byState(sql`count(id)`),
  );
  gauge(registry, 'commands_oldest_seconds', 'The age of the oldest of those', ['state'], () =>
    byState(sql`extract(epoch from ${clock.now()}::timestamptz - min(created_at))`),
  );
}

function meterIngest(registry: Registry, { turns, feeds }: Intake, { clock }: Context): void {
  gauge(registry, 'ingest_batches', 'Batches in this instance', ['state'], async () => [
    [{ state: 'waiting' }, turns.waiting.size],
    [{ state: 'running' }, turns.running.size],
  ]);
  gauge(
    registry,
    'ingest_lag_seconds',
    'The age of the newest updatedAt that this instance has taken',
    ['resource'],
    async () =>
      [...feeds].map(([resource, newest]) => [
        { resource },
        Math.max(0, clock.now().getTime() - Date.parse(newest)) / 1000,
      ]),
  );
}

/** Call it before the routes are added. No label holds anything that a user typed or a record holds. */
export function startMeters(app: FastifyInstance, context: Context, intake: Intake): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  meterRequests(registry, app);
  meterDatabase(registry, context);
  meterJobs(registry, context);
  meterCommands(registry, context);
  meterIngest(registry, intake, context);
  return registry;
}
