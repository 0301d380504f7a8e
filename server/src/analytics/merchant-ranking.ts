import {
  type Page,
  type PageQuery,
  type PlaceMerchant,
  type PlaceMerchantOrder,
  RecordId,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { readCursor, writeCursor } from '../db/paging';
import type { Db } from '../db/tables';
import type { CellFilter } from './cell-filter';
import { columnList } from './figures';
import { merchantFigures } from './merchant-activity';
import type { PeriodWindow } from './periods';

const RANKED_BY = {
  volume: ['volumeMinor', 'failedCount', 'merchantId'],
  failed: ['failedCount', 'volumeMinor', 'merchantId'],
} as const;

const Position = z.tuple([z.int(), z.int(), RecordId]);

interface Ranking extends PageQuery {
  /** Goes into the cursor, so that another list refuses it. */
  list: string;
  filter: CellFilter & { currency: string };
  sort: PlaceMerchantOrder;
  capturedOnly?: boolean;
}

/** Pages by itself rather than with `fetchPage`, so that only the page's rows get a name and a cursor. */
export async function rankMerchants(
  db: Db,
  window: PeriodWindow,
  { list, filter, sort, capturedOnly, cursor, limit }: Ranking,
): Promise<Page<PlaceMerchant>> {
  const keys = RANKED_BY[sort];
  const order = sql.join(keys.map((key) => sql`${sql.ref(key)} desc`));
  const after = cursor === undefined ? undefined : readCursor(cursor, `${list} by ${sort}`, Position);

  const { rows } = await sql<PlaceMerchant>`
    select page.*, merchants.trading_name as merchant_name from (
      select merchant_id, volume_minor, tx_count, failed_count, isv_earnings_minor, no_fee_count
      from ${merchantFigures(db, window, filter)} as figures
      where ${capturedOnly ? sql`tx_count > 0` : sql`true`}
        and ${after ? sql`(${columnList(keys)}) < (${sql.join(after)})` : sql`true`}
      order by ${order} limit ${limit + 1}
    ) as page join merchants on merchants.id = page.merchant_id
    order by ${order}`.execute(db);

  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last
      ? writeCursor(
          `${list} by ${sort}`,
          keys.map((key) => last[key]),
        )
      : null,
  };
}
