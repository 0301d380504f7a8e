import {
  countsFrom,
  type FacetFilters,
  facetValuesOf,
  type MerchantPage,
  type PageQuery,
  type Tally,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../../core/context';
import { countAll, matching } from '../../../core/db/expressions';
import { fetchPage, type ListOrder } from '../../../core/db/paging';
import type { Db } from '../../../core/db/tables';
import { selectMerchants } from '../read';
import { selectMerchantIds } from './entries';
import { followerOf } from './follower';

const NEWEST_FIRST: ListOrder = {
  list: 'merchants',
  direction: 'desc',
  by: { 'merchants.createdAt': 'timestamptz', 'merchants.id': 'text' },
};

/** Fetching a merchant by its row in the index takes as long as walking past this many. */
const FETCH_COST = 16;

async function countInDatabase(db: Db): Promise<Tally[]> {
  const columns = ['status', 'planId', 'kycStatus', 'country'] as const;
  const groups = await db
    .selectFrom('merchants')
    .select([...columns, countAll])
    .groupBy(columns)
    .execute();
  return groups.map((group) => ({ values: facetValuesOf(group), count: group.count }));
}

/** The list without a search, newest first. */
export async function browseMerchants(
  context: Context,
  filters: FacetFilters,
  page: PageQuery,
): Promise<MerchantPage> {
  const { db } = context;
  const index = await followerOf(context).current();
  const counts = countsFrom(index?.tallies ?? (await countInDatabase(db)), filters);
  const { status, plan, kyc, country } = filters;
  let merchants = selectMerchants(db).where(matching({ status, planId: plan, kycStatus: kyc, country }));

  // Walking back from the newest passes many merchants for each that a rare filter keeps. Then it is less work to
  // fetch all that it keeps.
  if (index && (index.size - counts.hiddenByFilters) ** 2 * FETCH_COST < index.size * page.limit) {
    const ids = selectMerchantIds(db, index.rowsPassing(filters));
    merchants = merchants.where(sql<boolean>`merchants.id = any(array${ids}::text[])`);
  }

  const found = await fetchPage(merchants, NEWEST_FIRST, page);
  return page.cursor === undefined ? { ...found, ...counts } : found;
}
