import { type RawBuilder, sql } from 'kysely';
import { insertAll } from '../db/bulk';
import type { Editable, Ingested } from '../db/columns';
import { changesBetween } from '../db/edits';
import { isAnyOf } from '../db/expressions';
import type { Row, TableName, TableWith, Tx } from '../db/tables';
import type { IngestRecord } from './resource';

export type Key<Table extends TableName> = (keyof Row<Table> & string)[];
export type Incoming<Table extends TableName> = Partial<Row<Table>> & IngestRecord;

const keyOf = (key: string[], record: object): string =>
  key.map((field) => (record as Record<string, unknown>)[field]).join('\0');

export const isNewer = (record: IngestRecord, than: { updatedAt: string | null } | undefined): boolean =>
  record.updatedAt > (than?.updatedAt ?? '');

/**
 * Takes a batch's records one by one, as if each had come alone. `step` gives the row that a record makes of what is
 * held by then, or nothing to skip it. Returns each key's last row, in key order, so that batches take locks alike.
 */
export function replay<Item extends object, Held extends object, Made extends Partial<Held>>(
  records: Item[],
  key: string[],
  stored: Held[],
  step: (record: Item, held: Held | undefined) => Made | undefined,
): Made[] {
  const held = new Map(stored.map((row) => [keyOf(key, row), row]));
  const made = new Map<string, Made>();
  for (const record of records) {
    const id = keyOf(key, record);
    const row = step(record, held.get(id));
    if (!row) continue;
    made.set(id, row);
    held.set(id, Object.assign({}, held.get(id), row));
  }
  return [...made].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, row]) => row);
}

/** The last word on each key, for records that replace one another whole. */
export const latestByKey = <Item extends IngestRecord>(
  records: Item[],
  key: string[],
  supersedes: (record: Item, held: Item | undefined) => boolean = isNewer,
): Item[] =>
  replay<Item, Item, Item>(records, key, [], (record, held) =>
    supersedes(record, held) ? record : undefined,
  );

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
  // Assigning a key, even to itself, takes a lock that blocks every row that refers to this one.
  const assignments = Object.keys(rows[0] ?? {})
    .filter((field) => !target.key.some((key) => key === field))
    .map((field) => sql`${sql.ref(field)} = excluded.${sql.ref(field)}`);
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
 * `upsertNewer` for rows with a version, which rises if anything differs. `toRow` makes the row from a record and
 * what is stored. `onLocked` runs before that, if anything is.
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
  onLocked?: () => Promise<void>,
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
  if (locked.length > 0) await onLocked?.();
  const storedByKey = new Map(locked.map((row) => [keyOf(target.key, row), row]));

  const merged = replay(records, target.key, locked, (record, held) => {
    if (!isNewer(record, held)) return undefined;
    // A row that this batch made has had no edits.
    const current = held && { ...held, editedAt: held.editedAt ?? {} };
    return toRow(record, current) as Merged & Partial<Stored>;
  });

  const updates = merged.flatMap((row) => {
    const stored = storedByKey.get(keyOf(target.key, row));
    if (!stored) return [];
    const differs = Object.keys(changesBetween<object>(stored, row)).some((field) => field !== 'updatedAt');
    return { ...row, version: stored.version + Number(differs) };
  });
  const updated = await upsert(tx, target, updates);

  const unseen = merged.filter((row) => !storedByKey.has(keyOf(target.key, row)));
  const inserted = await writeRows(
    tx,
    target,
    unseen.map((row) => ({ ...row, version: 1 })),
    sql`do nothing`,
  );

  // A row that did not exist could not be locked. If another batch made it meanwhile, merge into that one.
  const settled = new Set([...locked, ...inserted].map((row) => keyOf(target.key, row)));
  const raced = records.filter((record) => !settled.has(keyOf(target.key, record)));
  return [
    ...updated,
    ...inserted,
    ...(raced.length > 0 ? await mergeNewer(tx, target, raced, toRow, onLocked) : []),
  ];
}
