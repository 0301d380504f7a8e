import type { Searchable } from '@payments-admin/contract';
import { sql } from 'kysely';
import { isAnyOf } from '../../../core/db/expressions';
import { runPrepared } from '../../../core/db/prepared';
import type { Db } from '../../../core/db/tables';

export interface Entry {
  seq: number;
  document: string | null;
}

/** `createdAt` is in milliseconds. */
export type MerchantDocument = Searchable & { createdAt: number };

export function readDocument(document: string): MerchantDocument {
  const [
    id,
    tradingName,
    legalName,
    email,
    phone,
    country,
    region,
    status,
    planId,
    kycStatus,
    createdAt,
    processorAccountId,
    members,
  ] = JSON.parse(document);
  const team = members?.map(([name, email]: string[]) => ({ name, email }));
  return {
    id,
    tradingName,
    legalName,
    email,
    phone,
    country,
    region,
    status,
    planId,
    kycStatus,
    createdAt,
    processorAccountId,
    team,
  };
}

export const selectEntries = (db: Db) => db.selectFrom('searchEntries').select(['seq', 'document']);

export const readEntries = (db: Db, rows: number[]): Promise<Entry[]> =>
  selectEntries(db).where(isAnyOf('seq', rows)).orderBy('seq').execute();

export const selectMerchantIds = (db: Db, rows: number[]) =>
  db.selectFrom('searchEntries').select('merchantId').where(isAnyOf('seq', rows));

/** How far the database had come when it was last asked. */
export interface Bookmark {
  snapshot: string;
  lastRow: number;
}

type Changes = Bookmark & { rows: number[] };

/**
 * The entries that were written by transactions which `snapshot` did not see, or without one all of them. A counter or
 * a time would miss a transaction that began early and committed late; a snapshot lists those that were under way.
 */
export async function changesSince(db: Db, snapshot: string | undefined): Promise<Changes> {
  const [changes] = await runPrepared(
    db,
    sql<Changes>`select pg_current_snapshot()::text as snapshot, to_json(search_changes(${snapshot ?? null})) as rows,
      to_json(last_value) as "lastRow" from search_entries_seq_seq`,
  );
  if (!changes) throw new Error('The database gave no snapshot');
  return changes;
}

/** Whether the database has gone back in time, as after a restore or a failover that lost its last commits. */
export function isEarlier(bookmark: Bookmark, than: Bookmark): boolean {
  const nextTransactionOf = ({ snapshot }: Bookmark): number => Number(snapshot.split(':')[1]);
  return nextTransactionOf(bookmark) < nextTransactionOf(than) || bookmark.lastRow < than.lastRow;
}
