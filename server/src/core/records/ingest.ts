import { sql } from 'kysely';
import { isAnyOf } from '../db/expressions';
import type { Row, Tx } from '../db/tables';
import { type IngestRecord, type RecordProblem, refuseProblems } from '../ingest/resource';
import { mergeNewer } from '../ingest/upsert';
import type { KeptTable } from './kind';

type Sent<Table extends KeptTable> = Partial<Row<Table>> & IngestRecord & { id: string };

/** An optional time: as sent, or as stored, or else when the platform first wrote the record. */
export const firstKnownAt = <Field extends string>(
  field: Field,
  record: IngestRecord & { [Name in NoInfer<Field>]?: string | null },
  current: Record<NoInfer<Field>, string> | undefined,
): string => record[field] ?? current?.[field] ?? record.updatedAt;

/** `mergeNewer` by id. A record from before an admin deleted it stays deleted. */
export async function mergeKept<
  Table extends KeptTable,
  Item extends IngestRecord & { id: string },
  Merged extends Sent<Table> = Item & Sent<Table>,
>(
  tx: Tx,
  { table, thing }: { table: Table; thing: string },
  records: Item[],
  toRow: (record: Item, current: Row<Table> | undefined) => Merged = (record) => record as Item & Merged,
): Promise<Merged[]> {
  const deletions = await tx
    .selectFrom('auditEntries')
    .select(['targetId', 'at'])
    .where(
      isAnyOf(
        'targetId',
        records.map(({ id }) => id),
      ),
    )
    .where('action', '=', `${thing}.delete`)
    .orderBy('id')
    .execute();
  const deletedAt = new Map(deletions.map(({ targetId, at }) => [targetId, at]));
  const living = records.filter(({ id, updatedAt }) => updatedAt > (deletedAt.get(id) ?? ''));
  return mergeNewer(tx, { table, key: ['id' as keyof Row<Table> & string] }, living, toRow);
}

/**
 * Runs `merge`, then refuses the batch if it left two records with one value of `field` in any case. The table's
 * `<table>_<field>_key` constraint waits meanwhile, so two records may swap their values.
 */
export async function keepingUnique<Item extends { id: string }>(
  tx: Tx,
  { table, field, problem }: { table: KeptTable; field: string; problem: string },
  records: Item[],
  merge: () => Promise<Item[]>,
): Promise<number> {
  await sql`lock table ${sql.table(table)} in exclusive mode`.execute(tx);
  await sql`set constraints ${sql.id(`${table}_${field}_key`)} deferred`.execute(tx);
  const written = await merge();
  const { rows } = await sql<{ id: string }>`
    select mine.id from ${sql.table(table)} mine
    join ${sql.table(table)} other
      on lower(${sql.ref(`other.${field}`)}) = lower(${sql.ref(`mine.${field}`)}) and other.id <> mine.id
    where mine.id = any(${written.map(({ id }) => id)})`.execute(tx);
  const clashing = new Set(rows.map(({ id }) => id));
  refuseProblems(
    records.flatMap(({ id }, index): RecordProblem[] => (clashing.has(id) ? [[index, field, problem]] : [])),
  );
  return written.length;
}
