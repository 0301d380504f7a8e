import pg from 'pg';
import type { Db, Tx } from './tables';

const DEADLOCK = '40P01';
const ATTEMPTS = 5;

/** Runs `work` in a transaction, again if it loses a deadlock. It must not touch the network or the outer handle. */
export async function transact<Result>(db: Db, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      const lostDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK;
      if (!lostDeadlock || attempt === ATTEMPTS) throw error;
    }
  }
}
