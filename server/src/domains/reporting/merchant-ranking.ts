import type {
  DatesQuery,
  Page,
  PageQuery,
  PlaceMerchant,
  PlaceMerchantOrder,
  ReportDates,
} from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import { runPrepared } from '../../core/db/prepared';
import type { Db } from '../../core/db/tables';
import { ROWS_PER_BATCH } from '../../core/exports/csv';
import { type CellFilter, cellTest } from './cell-filter';
import { type PeriodWindow, reportDates, reportWindow } from './periods';
import { PLACES_EVER } from './place-activity';
import { type Order, ranked, rankedPage } from './ranking';
import { type MerchantSums, sumByMerchant } from './rollups/by-merchant';
import { readRollups, type Slice } from './rollups/read';
import { figuresAt } from './rollups/sums';

/** Which merchants a list holds, and in what order. */
export interface MerchantScope {
  window: PeriodWindow;
  filter: CellFilter & { currency: string };
  sort: PlaceMerchantOrder;
  /** Leaves out those that have only failed payments. */
  withMoneyOnly?: boolean;
  merchantIds?: string[];
}

export function merchantScope(
  { clock, settings }: Context,
  {
    currency = settings.currency,
    sort = 'volume',
    ...query
  }: DatesQuery & CellFilter & { sort?: PlaceMerchantOrder },
): MerchantScope {
  return {
    window: reportWindow(query, clock.now(), settings.timeZone),
    filter: { ...query, currency },
    sort,
  };
}

export interface Ranking {
  scope: MerchantScope;
  merchants: MerchantSums;
  /** The rows of `merchants` that are listed, in no order. */
  rows: number[];
  order: Order<number>;
  /** What `merchants` was summed from: all of the currency's cells. */
  slice: Slice;
  ever: Slice;
}

export async function readRanking(db: Db, scope: MerchantScope): Promise<Ranking> {
  const { window, filter, sort, withMoneyOnly, merchantIds } = scope;
  const [ever, slice] = await readRollups(db, window.now, [
    PLACES_EVER,
    { series: 'merchants', window, currency: filter.currency },
  ]);
  const merchants = sumByMerchant(slice, cellTest(filter, ever));
  const { volumeMinor, refundedMinor, failedCount } = merchants.sums;
  const isListed = (row: number): boolean =>
    volumeMinor[row] !== 0 || refundedMinor[row] !== 0 || (!withMoneyOnly && failedCount[row] !== 0);
  const [first, second] = sort === 'volume' ? [volumeMinor, failedCount] : [failedCount, volumeMinor];
  return {
    scope,
    merchants,
    rows: merchantIds?.map(merchants.rowOf).filter(isListed) ?? merchants.rowsWhere(isListed),
    order: [(row) => first[row] ?? 0, (row) => second[row] ?? 0, merchants.idAt],
    slice,
    ever,
  };
}

type Unnamed = Omit<PlaceMerchant, 'merchantName'>;

function withFigures({ idAt, inFull }: MerchantSums, rows: number[]): Unnamed[] {
  const sums = inFull(rows);
  return rows.map((row, index) => ({ merchantId: idAt(row), ...figuresAt(sums, index + 1) }));
}

async function named(db: Db, merchants: Unnamed[]): Promise<PlaceMerchant[]> {
  const ids = merchants.map(({ merchantId }) => merchantId);
  const wanted = db.selectFrom('merchants').select(['id', 'tradingName']).where(isAnyOf('id', ids));
  const names = new Map((await runPrepared(db, wanted)).map(({ id, tradingName }) => [id, tradingName]));
  return merchants.map((merchant) => ({ ...merchant, merchantName: names.get(merchant.merchantId) ?? '' }));
}

export async function pageOfRanking(
  db: Db,
  list: string,
  { scope, merchants, rows, order }: Ranking,
  page: PageQuery,
): Promise<Page<PlaceMerchant> & ReportDates & { currency: string; total?: number }> {
  const { items, nextCursor } = rankedPage(`${list} by ${scope.sort}`, rows, order, page);
  return {
    items: await named(db, withFigures(merchants, items)),
    nextCursor,
    total: page.cursor === undefined ? rows.length : undefined,
    currency: scope.filter.currency,
    ...reportDates(scope.window),
  };
}

export async function* wholeRanking(db: Db, scope: MerchantScope): AsyncGenerator<PlaceMerchant[]> {
  const { merchants, rows, order } = await readRanking(db, scope);
  const inOrder = withFigures(merchants, ranked(rows, order));
  for (let start = 0; start < inOrder.length; start += ROWS_PER_BATCH) {
    yield await named(db, inOrder.slice(start, start + ROWS_PER_BATCH));
  }
}
