import type { FastifyBaseLogger } from 'fastify';
import { SetupError } from '../refusal';
import { type Connection, openPool, type Pool } from './connection';
import { FailoverWatch } from './failover';
import { applicationName, LIMITS, type Limits, type Purpose, PURPOSES } from './limits';
import { shareListening } from './listener';

const sessionSettings = (purpose: Purpose, { statement, lock, pause }: Limits): string => `
  set application_name = '${applicationName(purpose)}';
  -- Whoever waited for a lock must then see what its holder wrote, whatever the database's default.
  set default_transaction_isolation = 'read committed';
  set datestyle = 'ISO';
  set statement_timeout = '${statement}s';
  set lock_timeout = '${lock}s';
  set idle_in_transaction_session_timeout = '${pause}s';
  -- Compiling a query costs more than any of ours takes to run. Ranking every merchant spills at 4 MB.
  set jit = off;
  set work_mem = '32MB'`;

export async function connectPostgres(url: string, log?: FastifyBaseLogger): Promise<Connection> {
  const config = {
    connectionString: url,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };

  const failover = new FailoverWatch();
  const listening = shareListening({ ...config, application_name: applicationName('listener') }, (err) => {
    log?.error({ err }, 'the connection that listens for events was lost');
    failover.dropUnused();
  });

  function open(purpose: Purpose): Pool {
    const limits = LIMITS[purpose];
    const opened = openPool({
      ...config,
      min: limits.kept,
      max: limits.connections,
      connectionTimeoutMillis: limits.queue * 1000,
      onConnect: (client) => {
        failover.watchConnection(client, limits);
        return client.query(sessionSettings(purpose, limits));
      },
    });
    failover.watchPool(opened.pool, limits);
    return opened;
  }

  const pools = Object.fromEntries(PURPOSES.map((purpose) => [purpose, open(purpose)])) as Record<
    Purpose,
    Pool
  >;
  const close = async (): Promise<void> =>
    void (await Promise.all([listening.close(), ...Object.values(pools).map(({ pool }) => pool.end())]));

  await pools.staff.pool.query('select 1').catch(async (error: Error & { code?: string }) => {
    await close();
    throw new SetupError(`DATABASE_URL: cannot connect (${error.message || error.code})`);
  });
  return {
    ...pools.upkeep,
    poolFor: (purpose) => pools[purpose],
    listen: listening.listen,
    close,
  };
}
