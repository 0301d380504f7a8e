import type { Period } from '@payments-admin/contract';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { matching } from '../db/expressions';
import type { Db } from '../db/tables';
import { type CellFilter, inCells } from './cell-filter';
import { columnList, FIGURES, type Figures, hasActivity, isCapturedRow, paymentFigures } from './figures';
import type { Window } from './periods';
import { TRAILING_PERIODS } from './rollup-upkeep';

export interface MerchantFilter extends CellFilter {
  merchantId?: string | string[];
}

export type MerchantFigures = Figures & { merchantId: string; currency: string };

/** Rows whose sum for each merchant is its figures in the window. */
function partsOf(
  { from, to, period }: Window & { period?: Period },
  filter: MerchantFilter,
): RawBuilder<MerchantFigures> {
  const wanted = sql`${inCells(filter)} and ${matching({ merchantId: filter.merchantId })}`;
  const payments = (sign: number, since: unknown, until: unknown) => sql<MerchantFigures>`
    select merchant_id, currency, ${paymentFigures(FIGURES, sql.lit(sign))} from transactions
    where created_at >= ${since} and created_at < ${until} and ${wanted}`;
  // The rollups are ordered by place, so a few merchants are found sooner by their payments.
  if (!period || !TRAILING_PERIODS.includes(period) || filter.merchantId) return payments(1, from, to);

  // The rollups hold everything since their start. Once that is aligned, the raw stretches are empty.
  const start = sql`coalesce((select since from trailing_starts where period = ${period}), 'infinity')`;
  return sql`
    select merchant_id, currency, ${columnList(FIGURES)} from merchant_rollups where period = ${period} and ${wanted}
    union all ${payments(1, from, start)}
    union all ${payments(-1, start, from)}
    union all ${payments(-1, to, 'infinity')}`;
}

/**
 * A row for each merchant and currency with a captured or failed payment in the window, to join or select from.
 * A window from `periodWindow` is read from rollups where there are any.
 */
export function merchantFigures(
  db: Db,
  window: Window & { period?: Period },
  filter: MerchantFilter = {},
): SelectQueryBuilder<object, never, MerchantFigures> {
  return db
    .selectFrom(sql<MerchantFigures>`(${partsOf(window, filter)})`.as('parts'))
    .select(['merchantId', 'currency'])
    .select(FIGURES.map((figure) => sql<number>`sum(${sql.ref(figure)})`.as(figure)))
    .groupBy(['merchantId', 'currency'])
    .having(hasActivity) as unknown as SelectQueryBuilder<object, never, MerchantFigures>;
}

/** For a query with `merchantCaptures`: the merchant has a captured payment in a window that ends now. */
export const hasCapturedIn = ({ from, to }: Window): RawBuilder<boolean> => sql`(
  merchant_captures.last_captured_at >= ${from} and (
    merchant_captures.last_captured_at < ${to}
    -- A payment dated ahead of our clock says nothing about the window.
    or exists (
      select from transactions where merchant_id = merchant_captures.merchant_id
      and created_at >= ${from} and created_at < ${to} and ${isCapturedRow} offset 0
    )
  )
)`;

export async function countActiveMerchants(db: Db, window: Window): Promise<number> {
  // Counted apart, so that all but the few dated ahead come from the index alone.
  const { rows } = await sql<{ count: number }>`select
    (select count(*) from merchant_captures where last_captured_at >= ${window.from} and last_captured_at < ${window.to})
    + (select count(*) from merchant_captures where last_captured_at >= ${window.to} and ${hasCapturedIn(window)})
    as count`.execute(db);
  return rows[0]?.count ?? 0;
}
