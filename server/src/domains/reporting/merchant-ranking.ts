import {
  type Page,
  type PageQuery,
  type PlaceMerchant,
  type PlaceMerchantOrder,
  RecordId,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { readCursor, writeCursor } from '../../core/db/paging';
import { runPrepared } from '../../core/db/prepared';
import type { Db } from '../../core/db/tables';
import type { CellFilter } from './cell-filter';
import { columnList, summed } from './figures';
import { merchantParts } from './merchant-activity';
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

  // Every merchant's sums are held in memory to be ranked, so the other figures wait until the page is known.
  const rows = await runPrepared(
    db,
    sql<PlaceMerchant>`
    select page.*, rest.*, (select trading_name from merchants where id = page.merchant_id) as merchant_name from (
      select * from (
        select merchant_id, ${summed(['volumeMinor', 'failedCount'])}
        from (${merchantParts(window, filter)}) as parts group by merchant_id
      ) as sums
      where (volume_minor > 0 or ${capturedOnly ? sql`false` : sql`failed_count > 0`})
        and ${after ? sql`(${columnList(keys)}) < (${sql.join(after)})` : sql`true`}
      order by ${order} limit ${limit + 1}
    ) as page, lateral (
      select ${summed(['txCount', 'refundedMinor', 'isvEarningsMinor', 'noFeeCount'])}
      from (${merchantParts(window, { ...filter, merchantId: sql.ref('page.merchantId') })}) as parts
    ) as rest
    order by ${order}`,
  );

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
