// Entries can differ from the records only after writes that went around the triggers, as a partial restore does.
import { sql } from 'kysely';
import { countRows, isAnyOf } from '../../../core/db/expressions';
import type { Db } from '../../../core/db/tables';
import { transact } from '../../../core/db/transact';
import type { DerivedData, OnProgress } from '../../../core/domain';

const BATCH_SIZE = 2000;

/** Goes through the IDs of the merchants, and then of those that are gone but can still be found. */
async function inBatches(
  db: Db,
  onProgress: OnProgress,
  work: (ids: string[]) => Promise<void>,
): Promise<void> {
  const total = await countRows(db.selectFrom('merchants'));
  const merchants = db.selectFrom('merchants').select('id');
  for (let done = 0, after: string | undefined = ''; after !== undefined;) {
    const batch: { id: string }[] = await merchants
      .where('id', '>', after)
      .orderBy('id')
      .limit(BATCH_SIZE)
      .execute();
    await work(batch.map(({ id }) => id));
    onProgress(Math.min((done += batch.length), total), total);
    after = batch[BATCH_SIZE - 1]?.id;
  }
  const { rows: gone } = await sql<{ id: string }>`
    select merchant_id as id from search_entries
    where document is not null and not exists (select from merchants where id = merchant_id)`.execute(db);
  await work(gone.map(({ id }) => id));
}

async function check(db: Db, onProgress: OnProgress): Promise<string[]> {
  const differences: string[] = [];
  await inBatches(db, onProgress, async (ids) => {
    // One statement sees the records and their entries at one moment.
    const { rows } = await sql<{ id: string; problem: string }>`
      select merchant_id as id, case
        when stored.document is null then 'is missing from the search index'
        when fresh.document is null then 'is in the search index but does not exist'
        else 'has other details in the search index' end as problem
      from search_documents(${ids}) fresh
      full join (select * from search_entries where ${isAnyOf('merchantId', ids)}) stored using (merchant_id)
      where stored.document is distinct from fresh.document order by id`.execute(db);
    for (const { id, problem } of rows) differences.push(`Merchant ${id} ${problem}`);
  });
  return differences;
}

/** A merchant whose entry was lost gets a new row, so running instances must first let go of its old one. */
const emptyLostRows = (db: Db): Promise<void> =>
  transact(db, async (tx) => {
    // A row that another transaction has yet to commit would look lost.
    await sql`lock table search_entries in share row exclusive mode`.execute(tx);
    await sql`
      insert into search_entries (seq)
      select lost from generate_series(1, (select last_value from search_entries_seq_seq where is_called)) lost
      where not exists (select from search_entries where seq = lost)`.execute(tx);
  });

/** Running instances read the entries that this corrects, as they do any other change. */
async function rebuild(db: Db, onProgress: OnProgress): Promise<void> {
  await emptyLostRows(db);
  await inBatches(db, onProgress, (ids) =>
    transact(db, async (tx) => {
      await sql`
        insert into search_entries (merchant_id)
        select id from merchants
        where ${isAnyOf('id', ids)} and not exists (select from search_entries where merchant_id = id)
        order by created_at, id on conflict do nothing`.execute(tx);
      await sql`select refresh_search_entries(${ids})`.execute(tx);
    }),
  );
}

export const searchUpkeep: DerivedData = { check, rebuild };
