// For other lists' search boxes. They cannot say which words were left out, so only fillers ever are.
import { type AdminUser, isFiller, readSearch, type TypedSearch } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../../core/context';
import { selectMerchantIds } from './entries';
import { findMatches, scopeOf } from './search';

type Searcher = Pick<AdminUser, 'permissions'>;

async function matchingRows(context: Context, admin: Searcher, q: string): Promise<number[]> {
  const rowsFor = async (typed: TypedSearch): Promise<number[]> =>
    (await findMatches(context, { typed, scope: scopeOf(admin), needsEveryWord: true })).hits.map(
      ({ row }) => row,
    );
  const typed = readSearch(q);
  const rows = await rowsFor(typed);
  if (rows.length > 0 || typed.isLiteral || !typed.words.some(isFiller)) return rows;
  return rowsFor(readSearch(typed.words.filter((word) => !isFiller(word)).join(' ')));
}

/** In no order. Pass them to a query as values: joined to `search_entries`, a sorted list probes it for every row. */
export async function matchingMerchantIds(context: Context, admin: Searcher, q: string): Promise<string[]> {
  const { ids } = await selectMerchantIds(context.db, await matchingRows(context, admin, q))
    .clearSelect()
    .select(sql<string[] | null>`json_agg(merchant_id)`.as('ids'))
    .where('merchantId', 'is not', null)
    .executeTakeFirstOrThrow();
  return ids ?? [];
}
