import { type RawBuilder, sql } from 'kysely';
import type { Row, TableName } from './tables';

const snakeCase = (name: string): string => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Any number of a table's rows as one JSON parameter, to select from. The first row names the columns. */
export function recordSet<Table extends TableName>(
  table: Table,
  rows: readonly Partial<Row<Table>>[],
): RawBuilder<unknown> {
  const fields = Object.keys(rows[0] ?? {}).map(
    (field) => [field as keyof Row<Table>, snakeCase(field)] as const,
  );
  const json = JSON.stringify(
    rows.map((row) => Object.fromEntries(fields.map(([field, column]) => [column, row[field]]))),
  );
  return sql`json_populate_recordset(null::${sql.table(table)}, ${json}::json)`;
}

/** An `insert` of a `recordSet`, to which `on conflict` may be added. */
export function insertAll<Table extends TableName>(
  table: Table,
  rows: readonly Partial<Row<Table>>[],
): RawBuilder<unknown> {
  const columns = sql.join(Object.keys(rows[0] ?? {}).map((field) => sql.id(snakeCase(field))));
  return sql`insert into ${sql.table(table)} (${columns}) select ${columns} from ${recordSet(table, rows)}`;
}
