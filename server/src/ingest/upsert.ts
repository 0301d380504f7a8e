import { type RawBuilder, sql } from 'kysely';
import { insertAll } from '../db/bulk';
import type { Editable, Ingested } from '../db/columns';
import { changesBetween } from '../db/edits';
import { isAnyOf } from '../db/expressions';
import type { Row, TableName, TableWith, Tx } from '../db/tables';
import type { IngestRecord } from './resource';

type Key<Table extends TableName> = (keyof Row<Table> & string)[];
type Incoming<Table extends TableName> = Partial<Row<Table>> & IngestRecord;

const keyOf = (key: string[], record: object): string =>
  key.map((field) => (record as Record<string, unknown>)[field]).join('\0');

export const isNewer = (record: IngestRecord, than: { updatedAt: string | null } | undefined): boolean =>
  record.updatedAt > (than?.updatedAt ?? '');

/** The last word on each key, in key order, so that concurrent batches take their locks alike. */
export function latestByKey<Item extends IngestRecord>(
  records: Item[],
  key: string[],
  supersedes: (record: Item, held: Item | undefined) => boolean = isNewer,
): Item[] {
  const latest = new Map<string, Item>();
  for (const record of records) {
    const id = keyOf(key, record);
    if (supersedes(record, latest.get(id))) latest.set(id, record);
  }
  return [...latest].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, record]) => record);
}

/** Inserts rows, does `onConflict` with those whose key is taken, and returns the ones written. */
async function writeRows<Table extends TableName, Item extends Incoming<Table>>(
  tx: Tx,
  target: { table: Table; key: Key<Table> },
  rows: Item[],
  onConflict: RawBuilder<unknown>,
): Promise<Item[]> {
  if (rows.length === 0) return [];
  const key = sql.join(target.key.map((field) => sql.ref(field)));
  const written = await sql<object>`
    ${insertAll(target.table, rows)} on conflict (${key}) ${onConflict} returning ${key}`.execute(tx);
  const writtenKeys = new Set(written.rows.map((row) => keyOf(target.key, row)));
  return rows.filter((row) => writtenKeys.has(keyOf(target.key, row)));
}

/** Stores rows, each over any stored one for which `condition` holds. Every row must have the same fields. */
export function upsert<Table extends TableName, Item extends Incoming<Table>>(
  tx: Tx,
  target: { table: Table; key: Key<Table> },
  rows: Item[],
  condition: RawBuilder<unknown> = sql`true`,
): Promise<Item[]> {
  const assignments = Object.keys(rows[0] ?? {}).map(
    (field) => sql`${sql.ref(field)} = excluded.${sql.ref(field)}`,
  );
  return writeRows(tx, target, rows, sql`do update set ${sql.join(assignments)} where ${condition}`);
}

/** Stores the rows that are newer than what is stored, and returns them. */
export function upsertNewer<Table extends TableWith<Ingested>, Item extends Incoming<Table>>(
  tx: Tx,
  target: { table: Table; key: Key<Table> },
  incoming: Item[],
): Promise<Item[]> {
  const isNews = sql`excluded.updated_at > coalesce(${sql.table(target.table)}.updated_at, '-infinity')`;
  return upsert(tx, target, latestByKey(incoming, target.key), isNews);
}

/**
 * `upsertNewer` for records that admins edit too. A field that an admin set after the record's `updatedAt` keeps
 * its value, `toRow` then applies the domain's own rules, and the version rises if anything differs.
 */
export async function mergeNewer<
  Table extends TableWith<Editable>,
  Item extends IngestRecord,
  Merged extends Incoming<Table>,
>(
  tx: Tx,
  target: { table: Table; key: Key<Table> },
  records: Item[],
  toRow: (record: Item, current: Row<Table> | undefined) => Merged,
): Promise<Merged[]> {
  type Stored = Row<Table> & { updatedAt: string | null; version: number; editedAt: Record<string, string> };

  const inBatch = target.key.map((field) =>
    isAnyOf(
      field,
      records.map((record) => keyOf([field], record)),
    ),
  );
  const { rows: locked } = await sql<Stored>`
    select * from ${sql.table(target.table)} where ${sql.join(inBatch, sql` and `)}
    order by ${sql.join(target.key.map((field) => sql.ref(field)))} for no key update`.execute(tx);
  const storedByKey = new Map(locked.map((row) => [keyOf(target.key, row), row]));

  const latest = latestByKey(records, target.key);
  const updates = latest.flatMap((record) => {
    const current = storedByKey.get(keyOf(target.key, record));
    if (!current || !isNewer(record, current)) return [];

    const laterEdits = Object.entries(current.editedAt)
      .filter(([field, editedAt]) => editedAt > record.updatedAt && field in record)
      .map(([field]) => [field, current[field as keyof Stored]]);
    const row = toRow({ ...record, ...Object.fromEntries(laterEdits) }, current);
    const differs = Object.keys(changesBetween<object>(current, row)).some((field) => field !== 'updatedAt');
    return { ...row, version: current.version + Number(differs) };
  });
  const updated = await upsertNewer(tx, target, updates);

  const unseen = latest.filter((record) => !storedByKey.has(keyOf(target.key, record)));
  const rows = unseen.map((record) => ({ ...toRow(record, undefined), version: 1 }));
  const inserted = await writeRows(tx, target, rows, sql`do nothing`);

  // A row that did not exist could not be locked. If another batch made it meanwhile, merge into that one.
  const insertedKeys = new Set(inserted.map((row) => keyOf(target.key, row)));
  const raced = unseen.filter((record) => !insertedKeys.has(keyOf(target.key, record)));
  return [...updated, ...inserted, ...(raced.length > 0 ? await mergeNewer(tx, target, raced, toRow) : [])];
}
