import { type RawBuilder, sql } from 'kysely';
import type { Row, TableName } from './tables';

const snakeCase = (name: string): string => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/**
 * An `insert` of any number of rows as one JSON parameter, to which `on conflict` may be added. The first row
 * names the columns.
 */
export function insertAll<Table extends TableName>(
  table: Table,
  rows: readonly Partial<Row<Table>>[],
): RawBuilder<unknown> {
  const fields = Object.keys(rows[0] ?? {}).map(
    (field) => [field as keyof Row<Table>, snakeCase(field)] as const,
  );
  const json = JSON.stringify(
    rows.map((row) => Object.fromEntries(fields.map(([field, column]) => [column, row[field]]))),
  );
  const columns = sql.join(fields.map(([, column]) => sql.id(column)));
  return sql`
    insert into ${sql.table(table)} (${columns})
    select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${json}::json)`;
}
