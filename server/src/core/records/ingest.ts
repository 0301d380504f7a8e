import type { CommandType } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { isAnyOf } from '../db/expressions';
import type { Row, Tx } from '../db/tables';
import { crosses, editsBehind, noteInStep } from '../ingest/held-edits';
import { type IngestRecord, type RecordProblem, refuseProblems } from '../ingest/resource';
import { mergeShared, type SharedKind } from '../ingest/shared-records';
import { subjectOf } from '../platform/commands';
import type { KeptTable, RecordKind } from './kind';

type Sent<Table extends KeptTable> = Partial<Row<Table>> & IngestRecord & { id: string };

/** An optional time: as sent, or as stored, or else when the platform first wrote the record. */
export const firstKnownAt = <Field extends string>(
  field: Field,
  record: IngestRecord & { [Name in NoInfer<Field>]?: string | null },
  current: Record<NoInfer<Field>, string> | undefined,
): string => record[field] ?? current?.[field] ?? record.updatedAt;

/** `mergeShared` by id. What an admin deleted stays deleted against a record written without knowing of that. */
export async function mergeKept<
  Table extends KeptTable,
  Item extends IngestRecord & { id: string },
  Merged extends Sent<Table> = Item & Sent<Table>,
>(
  context: Context,
  tx: Tx,
  kind: RecordKind<Table, object> & Pick<SharedKind<Table>, 'isBadNews'>,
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
    .where('action', '=', `${kind.thing}.delete`)
    .orderBy('id')
    .execute();
  const deletedAt = new Map(deletions.map(({ targetId, at }) => [targetId, at]));
  const type = `${kind.thing}.deleted` as CommandType;
  const told = await editsBehind(
    tx,
    type,
    records.filter(({ id }) => deletedAt.has(id)),
  );
  const living = records.filter((record) => {
    const at = deletedAt.get(record.id);
    return (
      !at ||
      (record.updatedAt > at && !told.get(subjectOf(type, record))?.some((edit) => crosses(record, edit)))
    );
  });

  // A record that comes back leaves nothing different of a deletion that was given up.
  const undone = living
    .filter(({ id }) => deletedAt.has(id))
    .flatMap((record) => told.get(subjectOf(type, record)) ?? [])
    .map(({ id }) => id);
  await noteInStep(tx, undone);

  const read = (_tx: Tx, row: Row<Table>): Promise<object> =>
    kind
      .select(tx, context.clock.now())
      .where(sql.ref(`${kind.table}.id`), '=', (row as { id: string }).id)
      .executeTakeFirstOrThrow();
  return mergeShared(context, tx, { ...kind, read }, living, toRow);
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
