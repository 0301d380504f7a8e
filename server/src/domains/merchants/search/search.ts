import {
  ACCESS,
  type AdminUser,
  type FoundMerchant,
  type IndexingProgress,
  type IndexResults,
  type IndexSearch,
  isAllowed,
  type MerchantPage,
  type PageQuery,
  readSearch,
  searchIndex,
  type SearchScope,
} from '@payments-admin/contract';
import { z } from 'zod';
import type { Context } from '../../../core/context';
import { isAnyOf } from '../../../core/db/expressions';
import { readCursor, writeCursor } from '../../../core/db/paging';
import { runPrepared } from '../../../core/db/prepared';
import type { Db } from '../../../core/db/tables';
import { selectMerchants } from '../read';
import { readDocument } from './entries';
import { followerOf } from './follower';
import { searchWhileIndexing } from './while-indexing';

interface SearchRequest extends PageQuery, Pick<IndexSearch, 'filters' | 'scope' | 'onlyRanks'> {
  q: string;
}

const LIST = 'merchant-matches';
const Position = z.object({ rank: z.int().min(0), row: z.int32().min(0) });

export const scopeOf = ({ permissions }: Pick<AdminUser, 'permissions'>): SearchScope =>
  isAllowed(permissions, ACCESS.merchants) ? 'everything' : 'names';

export async function findMatches(
  context: Context,
  search: IndexSearch,
): Promise<IndexResults & { indexing?: IndexingProgress }> {
  const follower = followerOf(context);
  const index = await follower.current();
  if (index) return searchIndex(index, search);
  return { indexing: follower.progress, ...(await searchWhileIndexing(context.db, follower.index, search)) };
}

async function readHits(db: Db, hits: IndexResults['hits']): Promise<FoundMerchant[]> {
  if (hits.length === 0) return [];
  const rows = hits.map(({ row }) => row);
  const stored = await runPrepared(
    db,
    selectMerchants(db)
      .innerJoin('searchEntries', 'searchEntries.merchantId', 'merchants.id')
      .select(['seq', 'document'])
      .where(isAnyOf('seq', rows)),
  );
  const byRow = new Map(stored.map(({ seq, document, ...merchant }) => [seq, { document, merchant }]));
  return hits.flatMap(({ row, explain }) => {
    const found = byRow.get(row);
    return found?.document ? { ...found.merchant, match: explain(readDocument(found.document)) } : [];
  });
}

/** One page of the merchants that match, best first. The first page has the counts. */
export async function searchMerchants(
  context: Context,
  { q, cursor, ...search }: SearchRequest,
): Promise<MerchantPage> {
  const after = cursor === undefined ? undefined : readCursor(cursor, LIST, Position);
  const { hits, hasMore, counts, indexing } = await findMatches(context, {
    ...search,
    typed: readSearch(q),
    after,
  });
  const last = hasMore && hits.at(-1);
  return {
    items: await readHits(context.db, hits),
    nextCursor: last ? writeCursor(LIST, { rank: last.rank, row: last.row }) : null,
    ...(after ? {} : counts),
    indexing,
  };
}
