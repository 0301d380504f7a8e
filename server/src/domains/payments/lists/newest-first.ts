import type { CountedPage, LedgerFilters, PageQuery } from '@payments-admin/contract';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../../core/context';
import { beyondCursor, fetchPage, type ListOrder } from '../../../core/db/paging';
import { isWithin } from '../../reporting/date-filters';

// What the lists of payments and of refunds have in common.

type Ledger = 'transactions' | 'refunds';

export const MOST_COUNTED = 1000;

export const newestFirst = (table: Ledger, list: string = table): ListOrder => ({
  list,
  direction: 'desc',
  by: { [`${table}.createdAt`]: 'timestamptz', [`${table}.id`]: 'text' },
});

/** The filters by date and by amount. */
export function inRanges(context: Context, table: Ledger, filters: LedgerFilters): Expression<boolean> {
  const { minAmountMinor, maxAmountMinor } = filters;
  const bounds = (column: string, operator: string, values: unknown[]) =>
    values.flatMap((value) =>
      value === undefined ? [] : sql`${sql.ref(`${table}.${column}`)} ${sql.raw(operator)} ${value}`,
    );
  const conditions = [
    isWithin(context, `${table}.createdAt`, filters),
    ...bounds('amountMinor', '>=', [minAmountMinor]),
    ...bounds('amountMinor', '<=', [maxAmountMinor]),
  ];
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/** The rows of `table` that pass `filter` and meet any of the `alternatives`. */
export interface Matches {
  table: Ledger;
  filter: Expression<boolean>;
  alternatives?: Expression<boolean>[];
}

/**
 * A page of the matches, as `rows` selects them, and with the first page their count. Each alternative is asked for
 * its own newest: joined by `or`, they could not be read from their indexes in order.
 */
export async function fetchCountedPage<From, Alias extends keyof From, Item>(
  rows: SelectQueryBuilder<From, Alias, Item>,
  { table, filter, alternatives = [sql`true`] }: Matches,
  { cursor, limit }: PageQuery,
): Promise<CountedPage<Item>> {
  const order = newestFirst(table);
  const [id, createdAt] = [sql.ref(`${table}.id`), sql.ref(`${table}.createdAt`)];
  const remaining = sql`${filter} and ${beyondCursor(order, cursor)}`;
  const newestOfEach = alternatives.map(
    (alternative) => sql`(
      select ${createdAt}, ${id} from ${sql.table(table)} where ${alternative} and ${remaining}
      order by 1 desc, 2 desc limit ${sql.lit((cursor === undefined ? MOST_COUNTED : limit) + 1)}
    )`,
  );
  const found = sql`(
    select id, count(*) over () as matches from (${sql.join(newestOfEach, sql` union `)}) as newest
    order by created_at desc, id desc limit ${sql.lit(limit + 1)}
  )`.as('found');

  const joined = rows.innerJoin(found, (on) =>
    on.on(sql<boolean>`found.id = ${id}`),
  ) as unknown as typeof rows;
  const counted = joined.select(sql`found.matches`.as('matches')).$castTo<Item & { matches: number }>();
  const page = await fetchPage(counted, order, { limit });
  if (cursor !== undefined) return page;
  const matches = page.items[0]?.matches ?? 0;
  return { ...page, total: Math.min(matches, MOST_COUNTED), totalCapped: matches > MOST_COUNTED };
}
