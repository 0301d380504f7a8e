import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Stop } from '../repeat';
import type { Purpose } from './limits';
import { PreparingClient } from './prepared';
import type { Db, Tables } from './tables';

export interface Listener {
  onMessage(payload: string): void;
  /** Called when listening resumes after a break, during which messages were lost. */
  onResume?(): void;
}

export interface Pool {
  db: Db;
  pool: pg.Pool;
}

/** Its own `db` and `pool` are those for upkeep. */
export interface Connection extends Pool {
  poolFor(purpose: Purpose): Pool;
  /** Hears `pg_notify` on a channel, from any instance. */
  listen(channel: string, listener: Listener): Promise<Stop>;
  close(): Promise<void>;
}

const { INT8, NUMERIC, TIMESTAMPTZ, DATE } = pg.types.builtins;
const parseTime: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows leave the database in the form that replies use: numbers and ISO 8601 text.
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTime(text).toISOString());

export function openPool(config: pg.PoolConfig): Pool {
  const pool = new pg.Pool({ ...config, types, Client: PreparingClient });
  // A lost connection fails its query and leaves the pool; unheard, it would also end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
