import { isDeepStrictEqual } from 'node:util';
import { type AuditEntry, versionProblem } from '@payments-admin/contract';
import { sql } from 'kysely';
import { Refusal } from '../refusal';
import type { Editable } from './columns';
import type { Row, TableWith, Tx } from './tables';

export type Changes = NonNullable<AuditEntry['changes']>;

/** The fields of `values` that differ from `current`. An undefined one is left alone. */
export function changesBetween<Fields extends object>(current: Fields, values: Partial<Fields>): Changes {
  const pairs = Object.entries(values).map(
    ([field, after]) => [field, { before: current[field as keyof Fields] ?? null, after }] as const,
  );
  return Object.fromEntries(
    pairs.filter(([, { before, after }]) => after !== undefined && !isDeepStrictEqual(before, after)),
  );
}

/** `message` is for a record that can say more than that it has changed. */
export function requireVersion(
  current: { version: number },
  basedOn: number | undefined,
  message?: string,
): void {
  const problem = versionProblem(current, basedOn);
  if (problem) throw new Refusal('conflict', message ?? problem);
}

/**
 * Saves an admin's values to a row that the caller has locked. It raises the version and notes when each changed
 * field was set, which keeps older platform records from overwriting it. Returns null if nothing differs.
 */
export async function saveEdit<Table extends TableWith<Editable>>(
  tx: Tx,
  edit: {
    table: Table;
    key: (keyof Row<Table> & string)[];
    current: Row<Table>;
    values: Partial<Row<Table>>;
    at: Date;
  },
): Promise<Changes | null> {
  const changes = changesBetween(edit.current, edit.values);
  const changed = Object.entries(changes);
  if (changed.length === 0) return null;

  const editedAt = Object.fromEntries(changed.map(([field]) => [field, edit.at]));
  const assignments = changed.map(([field, { after }]) => sql`${sql.ref(field)} = ${after}`);
  const isThisRow = edit.key.map((field) => sql`${sql.ref(field)} = ${edit.current[field]}`);
  await sql`
    update ${sql.table(edit.table)}
    set ${sql.join(assignments)}, version = version + 1, edited_at = edited_at || ${JSON.stringify(editedAt)}::jsonb
    where ${sql.join(isThisRow, sql` and `)}`.execute(tx);
  return changes;
}
