import pg from 'pg';
import { SetupError } from '../refusal';
import type { Stop } from '../repeat';
import { type Connection, type Listener, openPool } from './connection';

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

export async function connectPostgres(url: string): Promise<Connection> {
  const config = { connectionString: url, connectionTimeoutMillis: 10_000, keepAlive: true };
  const { db, pool } = openPool({
    ...config,
    // A search or Home asks several things at once, and a new connection's first queries are slow.
    min: 6,
    max: 16,
    // Compiling a query costs more than any of ours takes to run. Ranking every merchant spills at 4 MB.
    onConnect: (client) => client.query("set jit = off; set work_mem = '32MB'"),
  });

  await pool.query('select 1').catch(async (error: Error & { code?: string }) => {
    await pool.end();
    throw new SetupError(`DATABASE_URL: cannot connect (${error.message || error.code})`);
  });
  return {
    db,
    pool,
    listen: (channel, listener) => listen(config, channel, listener),
    close: () => pool.end(),
  };
}
