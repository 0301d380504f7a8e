// For other lists' search boxes. They cannot say which words were left out, so only fillers ever are.
import { type AdminUser, isFiller, readSearch, type TypedSearch } from '@payments-admin/contract';
import { type RawBuilder, sql } from 'kysely';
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

/** A condition that holds where `column` is the ID of a merchant that `q` finds. */
export async function matchesMerchant(
  context: Context,
  admin: Searcher,
  column: string,
  q: string,
): Promise<RawBuilder<boolean>> {
  return sql`${sql.ref(column)} in ${selectMerchantIds(context.db, await matchingRows(context, admin, q))}`;
}

/** In no order. */
export async function matchingMerchantIds(context: Context, admin: Searcher, q: string): Promise<string[]> {
  const entries = await selectMerchantIds(context.db, await matchingRows(context, admin, q)).execute();
  return entries.flatMap(({ merchantId }) => merchantId ?? []);
}
