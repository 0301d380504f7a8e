import pg from 'pg';
import { SetupError } from '../refusal';
import type { Stop } from '../repeat';
import { type Connection, type Listener, openPool, type Pool } from './connection';
import { applicationName, LIMITS, type Limits, type Purpose, PURPOSES } from './limits';

const RECONNECT_MS = 1000;

async function listen(config: pg.ClientConfig, channel: string, listener: Listener): Promise<Stop> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    // Every failure ends the client, and the end is what starts the next attempt.
    client.on('error', () => undefined);
    client.once('end', () => {
      if (stopped) return;
      retry = setTimeout(() => connect().then(listener.onResume, () => client.end()), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  const stop: Stop = () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
  // The caller of a failed start has nothing to stop the retries with.
  await connect().catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return stop;
}

const sessionSettings = ({ statement, lock, pause }: Limits): string => `
  -- Whoever waited for a lock must then see what its holder wrote, whatever the database's default.
  set default_transaction_isolation = 'read committed';
  set datestyle = 'ISO';
  set statement_timeout = '${statement}s';
  set lock_timeout = '${lock}s';
  set idle_in_transaction_session_timeout = '${pause}s';
  -- Compiling a query costs more than any of ours takes to run. Ranking every merchant spills at 4 MB.
  set jit = off;
  set work_mem = '32MB'`;

export async function connectPostgres(url: string): Promise<Connection> {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };

  function open(purpose: Purpose): Pool {
    const limits = LIMITS[purpose];
    return openPool({
      ...config,
      application_name: applicationName(purpose),
      min: limits.kept,
      max: limits.connections,
      connectionTimeoutMillis: limits.queue * 1000,
      onConnect: (client) => client.query(sessionSettings(limits)),
    });
  }

  const pools = Object.fromEntries(PURPOSES.map((purpose) => [purpose, open(purpose)])) as Record<
    Purpose,
    Pool
  >;
  const close = async (): Promise<void> =>
    void (await Promise.all(Object.values(pools).map(({ pool }) => pool.end())));

  await pools.staff.pool.query('select 1').catch(async (error: Error & { code?: string }) => {
    await close();
    throw new SetupError(`DATABASE_URL: cannot connect (${error.message || error.code})`);
  });
  return {
    ...pools.upkeep,
    poolFor: (purpose) => pools[purpose],
    listen: (channel, listener) => listen(config, channel, listener),
    close,
  };
}
