import type { MerchantPage, PageQuery } from '@payments-admin/contract';
import { sql } from 'kysely';
import { matching } from '../../../core/db/expressions';
import { fetchPage, type ListOrder } from '../../../core/db/paging';
import type { Db } from '../../../core/db/tables';
import { selectMerchants } from '../read';
import { countsFrom, type FacetFilters, passing, sumOf } from './facets';
import { filterClauses, passes } from './keys';

const NEWEST_FIRST: ListOrder = {
  list: 'merchants',
  direction: 'desc',
  by: { 'merchants.createdAt': 'timestamptz', 'merchants.id': 'text' },
};

/** Fetching a merchant through the search index takes as long as walking past this many. */
const FETCH_COST = 16;

/** The list without a search, newest first. Its facets are exact at any size. */
export async function browseMerchants(db: Db, filters: FacetFilters, page: PageQuery): Promise<MerchantPage> {
  const tallies = await db.selectFrom('merchantTallies').selectAll().where('count', '>', 0).execute();
  const { status, plan, kyc, country } = filters;
  let merchants = selectMerchants(db).where(matching({ status, planId: plan, kycStatus: kyc, country }));

  // Walking back from the newest passes many merchants for each that a rare filter keeps. Then it is less work to
  // fetch all that it keeps.
  const kept = sumOf(passing(tallies, filters));
  const clauses = filterClauses(filters).map(passes);
  if (clauses.length > 0 && kept * kept * FETCH_COST < sumOf(tallies) * page.limit) {
    const ids = sql`array(select merchant_id from search_entries where ${sql.join(clauses, sql` and `)})`;
    merchants = merchants.where(sql<boolean>`merchants.id = any(${ids}::text[])`);
  }

  const found = await fetchPage(merchants, NEWEST_FIRST, page);
  return page.cursor === undefined ? { ...found, ...countsFrom([tallies], filters, false) } : found;
}
