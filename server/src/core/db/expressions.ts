import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

/** `column = any(values)`: one parameter however long the list, and valid for an empty one. */
export const isAnyOf = (column: string, values: readonly unknown[]): RawBuilder<boolean> =>
  sql<boolean>`${sql.ref(column)} = any(${values})`;

/** Joins the filters that were given, by column. A list accepts any of its values. */
export function matching(filters: Record<string, unknown>): Expression<boolean> {
  const conditions = Object.entries(filters).flatMap(([column, wanted]) => {
    if (wanted === undefined) return [];
    const values: unknown[] = [wanted].flat();
    // Only a plain equality lets an index give the rows in order.
    return values.length === 1 ? sql`${sql.ref(column)} = ${values[0]}` : isAnyOf(column, values);
  });
  return sql<boolean>`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

export const countAll = sql<number>`count(*)`.as('count');

/** The number of rows that a query's `from` and `where` reach. */
export async function countRows<From, Alias extends keyof From>(
  query: SelectQueryBuilder<From, Alias, object>,
): Promise<number> {
  return (await query.select(countAll).$castTo<{ count: number }>().executeTakeFirstOrThrow()).count;
}

/** True where every word of `q` is in one of the columns, in any case. */
export function containing(q: string | undefined, ...columns: string[]): Expression<boolean> {
  const conditions = (q?.match(/\S+/g) ?? []).map((word) => {
    const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
    const inColumns = columns.map((column) => sql`${sql.ref(column)} ilike ${pattern}`);
    return sql`(${sql.join(inColumns, sql` or `)})`;
  });
  return sql<boolean>`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}
