import {
  explainMatch,
  type FoundMerchant,
  type MerchantCounts,
  type MerchantPage,
  type PageQuery,
  rankerFor,
  rankingFor,
  readSearch,
  SEARCH_COUNT_CAP,
  type SearchScope,
  spellingsAmong,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { isAnyOf } from '../../../core/db/expressions';
import { readCursor, writeCursor } from '../../../core/db/paging';
import { runPrepared } from '../../../core/db/prepared';
import type { Db } from '../../../core/db/tables';
import { selectMerchants } from '../read';
import { activeFacets, countsFrom, type FacetFilters, sumOf, without } from './facets';
import { keyShares } from './plan';
import { RELATED_FIELDS } from './reindex';
import { type Entry, type Hit, looksBroad, type Position, scanRanks, type Scope, survey } from './scan';
import { wordsLike } from './spellings';

interface SearchRequest extends PageQuery {
  q: string;
  filters: FacetFilters;
  scope: SearchScope;
}

const LIST = 'merchant-search';
const Position = z.object({ rank: z.int().min(0), seq: z.int().min(0) });
const START: Position = { rank: -1, seq: 0 };

async function prepare(db: Db, { q, filters, scope }: SearchRequest): Promise<Scope | undefined> {
  const typed = readSearch(q);
  const [{ newest = 0, known = [] } = {}] = await runPrepared(
    db,
    sql<{ newest: number; known: string[] }>`
      select (select coalesce(max(seq), 0) from search_entries) as newest, ${wordsLike(typed.spellable)} as known`,
  );
  const ranking = rankingFor(typed, spellingsAmong(typed.spellable, known), scope);
  return ranking && { ranking, filters, newest, shares: keyShares(db, newest) };
}

const inOrder = (a: Position, b: Position): number => a.rank - b.rank || b.seq - a.seq;

/** Ranks the entries of a survey that found them all, or else has the index find the next ones. */
async function nextHits(db: Db, scope: Scope, entries: Entry[] | null, after: Position, limit: number) {
  if (!entries) return scanRanks(db, scope, after, limit);
  const rankOf = rankerFor(scope.ranking.ranks);
  return entries
    .map((entry): Hit => ({ rank: rankOf(entry), seq: entry.seq, merchantId: entry.merchantId }))
    .filter((hit) => inOrder(after, hit) < 0)
    .sort(inOrder)
    .slice(0, limit);
}

async function pageFrom(
  db: Db,
  scope: Scope,
  entries: Entry[] | null,
  after: Position,
  request: SearchRequest,
) {
  const next = await nextHits(db, scope, entries, after, request.limit + 1);
  const hits = next.slice(0, request.limit);
  const last = next.length > hits.length && hits.at(-1);
  const ids = hits.map(({ merchantId }) => merchantId);
  const rows =
    hits.length === 0
      ? []
      : await runPrepared(db, selectMerchants(db).select(RELATED_FIELDS).where(isAnyOf('merchants.id', ids)));

  const items = hits.flatMap(({ merchantId, rank }): FoundMerchant | [] => {
    const [row, earned] = [rows.find(({ id }) => id === merchantId), scope.ranking.ranks[rank]];
    if (!row || !earned) return [];
    const { team: _team, processorAccountId: _account, ...merchant } = row;
    return { ...merchant, match: explainMatch(row, earned) };
  });
  return { items, nextCursor: last ? writeCursor(LIST, { rank: last.rank, seq: last.seq }) : null };
}

/** One page of the merchants that match, best first. */
export async function searchMerchants(db: Db, request: SearchRequest): Promise<MerchantPage> {
  const after = request.cursor === undefined ? START : readCursor(request.cursor, LIST, Position);
  const scope = await prepare(db, request);
  if (!scope) return { items: [], nextCursor: null };
  const entries = looksBroad(scope) ? null : (await survey(db, scope, scope.filters)).entries;
  return pageFrom(db, scope, entries, after, request);
}

/** The first page, with its counts. */
export async function searchAndCount(db: Db, request: SearchRequest): Promise<MerchantPage & MerchantCounts> {
  const { filters } = request;
  const scope = await prepare(db, request);
  if (!scope) return { items: [], nextCursor: null, ...countsFrom([[]], filters, false) };

  // Most searches have few matches, and then this one survey tells everything. A broad one need not wait for it.
  const isBroad = looksBroad(scope);
  const unfiltered = survey(db, { ...scope, filters: {} }, filters);
  const narrowing = isBroad || !(await unfiltered).entries ? activeFacets(filters) : [];
  const filtered = narrowing.length > 0 ? survey(db, scope, isBroad ? undefined : filters) : unfiltered;
  const entries = isBroad ? Promise.resolve(null) : filtered.then((found) => found.entries);
  const [page, ...surveys] = await Promise.all([
    entries.then((found) => pageFrom(db, scope, found, START, request)),
    unfiltered,
    filtered,
    ...(narrowing.length > 1 ? narrowing : []).map((facet) =>
      survey(db, { ...scope, filters: without(filters, facet) }),
    ),
  ]);
  const samples = surveys.map(({ tallies }) => tallies);
  return { ...page, ...countsFrom(samples, filters, sumOf(surveys[0].tallies) > SEARCH_COUNT_CAP) };
}
