import { sql } from 'kysely';
import { Refusal } from '../refusal';
import { insertAll } from './bulk';
import { changesBetween } from './edits';
import type { Row, TableWith, Tx } from './tables';

/**
 * Inserts a row under an id that the caller may have chosen, and gives it. If the same `values` are already there, it
 * gives nothing. `stamps` are the columns that the server sets.
 */
export async function createOnce<Table extends TableWith<{ id: string }>>(
  tx: Tx,
  { table, noun }: { table: Table; noun: string },
  values: Partial<Row<Table>> & { id: string },
  stamps: Partial<Row<Table>> = {},
): Promise<Row<Table> | undefined> {
  const insert = insertAll(table, [{ ...values, ...stamps } as object]);
  const created = await sql<Row<Table>>`${insert} on conflict (id) do nothing returning *`.execute(tx);
  if (created.rows[0]) return created.rows[0];

  const { rows } = await sql<object>`select * from ${sql.table(table)} where id = ${values.id}`.execute(tx);
  if (Object.keys(changesBetween<object>(rows[0] ?? {}, values)).length === 0) return undefined;
  throw new Refusal('conflict', `This ${noun} was already saved, with other details`);
}

/**
 * What a new record holds besides the `values` that it was given and the names of the ids among them. Nobody chose
 * these, so they are no part of an edit. An agreement's `version` is chosen.
 */
export const defaultsIn = <Made extends object>(record: Made, values: object): Partial<Made> =>
  Object.fromEntries(
    Object.entries(record).filter(
      ([field]) => !(field in values || field.replace(/Name$/, 'Id') in values || field === 'version'),
    ),
  ) as Partial<Made>;
