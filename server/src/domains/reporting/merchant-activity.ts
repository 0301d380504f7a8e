import { type Expression, type RawBuilder, sql } from 'kysely';
import { matching } from '../../core/db/expressions';
import { runPrepared } from '../../core/db/prepared';
import type { Db } from '../../core/db/tables';
import { type CellFilter, inCells } from './cell-filter';
import { columnList, FIGURES, type Figures, isCapturedRow, paymentFigures } from './figures';
import { type PeriodWindow, periodWindow, type Window } from './periods';
import { TRAILING_PERIODS } from './rollup-upkeep';

interface MerchantFilter extends CellFilter {
  /** An id, or the column of an outer query. */
  merchantId?: string | Expression<string>;
}

type MerchantFigures = Figures & { merchantId: string; currency: string };

/** Rows whose sum for each merchant is its figures in the window. Long periods come from the rollups. */
export function merchantParts(
  { from, to, now, zone }: PeriodWindow,
  filter: MerchantFilter = {},
): RawBuilder<MerchantFigures> {
  const wanted = sql`${inCells(filter)} and ${matching({ merchantId: filter.merchantId })}`;
  const payments = (sign: number, since: unknown, until: unknown) => sql<MerchantFigures>`
    select merchant_id, currency, ${paymentFigures(FIGURES, sql.lit(sign))} from transactions
    where created_at >= ${since} and created_at < ${until} and ${wanted}`;
  const period = TRAILING_PERIODS.find(
    (one) => periodWindow(one, now, zone).from.getTime() === from.getTime(),
  );
  if (!period) return payments(1, from, to);

  // The rollups hold everything since their start. Once that is aligned, the raw stretches are empty.
  const start = sql`coalesce((select since from trailing_starts where period = ${period}), 'infinity')`;
  return sql`
    select merchant_id, currency, ${columnList(FIGURES)} from merchant_rollups where period = ${period} and ${wanted}
    union all ${payments(1, from, start)}
    union all ${payments(-1, start, from)}
    union all ${payments(-1, to, 'infinity')}`;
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
  const rows = await runPrepared(
    db,
    sql<{ count: number }>`select
    (select count(*) from merchant_captures where last_captured_at >= ${window.from} and last_captured_at < ${window.to})
    + (select count(*) from merchant_captures where last_captured_at >= ${window.to} and ${hasCapturedIn(window)})
    as count`,
  );
  return rows[0]?.count ?? 0;
}
