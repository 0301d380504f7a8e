import { sql } from 'kysely';
import type { Clock } from '../context';
import type { Db } from './tables';

export interface DatabaseClock extends Clock {
  /** Corrects it for drift. */
  sync(): Promise<void>;
}

/** The database's time, which every instance shares, carried forward without this machine's calendar clock. */
export async function databaseClock(db: Db): Promise<DatabaseClock> {
  let origin = 0;

  async function sync(): Promise<void> {
    const asked = performance.now();
    const { ms } = await db
      .selectNoFrom(sql<number>`extract(epoch from clock_timestamp()) * 1000`.as('ms'))
      .executeTakeFirstOrThrow();
    // The time was read between the question and the answer. Within that, the clock is left alone.
    origin = Math.min(Math.max(origin, ms - performance.now()), ms - asked);
  }

  // The first answer may be slow, from a new connection.
  await sync();
  await sync();
  return { now: () => new Date(origin + performance.now()), sync };
}
