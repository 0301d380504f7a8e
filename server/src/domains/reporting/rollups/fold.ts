import { sql } from 'kysely';
import type { Db, Tx } from '../../../core/db/tables';
import { transact } from '../../../core/db/transact';
import { byQuarterHour, type TimedFacts } from './facts';
import { coarsen, shelveFacts } from './shelves';
import { addBlocks, BLOCKS_LOCK, withKeys } from './store';

// Requests wait while a batch is summed, and a server that is stopping waits for a run.
const FACTS_PER_BATCH = 5000;
const BATCHES_PER_RUN = 40;

// Every report passes over the log's dead rows, and would for a minute if they were left to autovacuum.
const MOST_DEAD_ROWS = 2000;
let deadRows = 0;

/** Gives the number of facts moved: none while another instance is at it. */
async function foldBatch(tx: Tx): Promise<number> {
  const { rows: timed } = await sql<TimedFacts>`
    with taken as (
      delete from rollup_changes where ctid = any(array(
        select ctid from rollup_changes where (select pg_try_advisory_xact_lock(${BLOCKS_LOCK}))
        order by at limit ${FACTS_PER_BATCH}
      )) returning *
    ) ${byQuarterHour(sql`taken`)}`.execute(tx);
  if (timed.length === 0) return 0;

  await withKeys(tx, (keys) => {
    const { days, finer } = shelveFacts(timed, keys);
    const months = coarsen(days, 'month');
    return addBlocks(tx, [...finer, ...days, ...months, ...coarsen(months, 'ever')]);
  });
  return timed.reduce((count, { facts }) => count + facts.length, 0);
}

/** Moves what the triggers have logged into blocks. Reports are exact without it, only slower. */
export async function foldChanges(db: Db): Promise<void> {
  for (let batch = 0; batch < BATCHES_PER_RUN; batch++) {
    const moved = await transact(db, foldBatch);
    deadRows += moved;
    if (moved < FACTS_PER_BATCH) break;
  }
  if (deadRows < MOST_DEAD_ROWS) return;
  deadRows = 0;
  // Truncating would lock ingest out.
  await sql`vacuum (skip_locked, truncate false, index_cleanup on) rollup_changes`.execute(db);
}
