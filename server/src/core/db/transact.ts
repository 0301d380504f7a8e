import pg from 'pg';
import { RecordedRefusal } from '../refusal';
import type { Db, Tx } from './tables';

const DEADLOCK = '40P01';
const ATTEMPTS = 5;

function keepIfRecorded(error: unknown): RecordedRefusal {
  if (error instanceof RecordedRefusal) return error;
  throw error;
}

/**
 * Runs `work` in a transaction, again if it loses a deadlock. Given a transaction, as in a write's handler, it joins
 * that one. It must not touch the network or the outer handle.
 */
export async function transact<Result>(db: Db, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  if (db.isTransaction) return work(db as Tx);
  for (let attempt = 1; ; attempt++) {
    try {
      const outcome = await db.transaction().execute((tx) => work(tx).catch(keepIfRecorded));
      if (outcome instanceof RecordedRefusal) throw outcome;
      return outcome;
    } catch (error) {
      const lostDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK;
      if (!lostDeadlock || attempt === ATTEMPTS) throw error;
    }
  }
}
