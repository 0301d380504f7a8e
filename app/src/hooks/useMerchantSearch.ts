import {
  facetValuesOf,
  type FoundMerchant,
  type IndexingProgress,
  type KycStatus,
  type MerchantFacets,
  type MerchantPage,
  type MerchantStatus,
  passesFilters,
  readSearch,
  searcherOf,
  type TypedSearch,
} from '@payments-admin/contract';
import sum from 'lodash/sum';
import { useMemo } from 'react';
import { type Call, standingFor } from '@/api/calls';
import { searchApi } from '@/api/merchants/merchants.api';
import type { Paging } from '@/api/records/records.api';
import { cachedMerchants } from '@/services/cached-merchants';
import { useOnline } from './useOnline';
import { type PagedRead, usePagedList } from './usePagedList';

export interface MerchantFilters {
  status: MerchantStatus[];
  plan: string[];
  kyc: KycStatus[];
  country: string[];
}

export interface Count {
  value: number;
  /** The server stopped counting, so there may be more. */
  isCapped: boolean;
}

export interface SearchResults<Item> {
  list: PagedRead<Item>;
  /** The search that the rows answer, which trails the box while a reply is awaited. */
  typed: TypedSearch | undefined;
  /** Offline, the number of cached merchants that were searched in place of the server's. */
  searchedOffline?: number;
  /** Set while the server reads its merchants in, and may miss close matches. */
  indexing?: IndexingProgress;
}

export interface MerchantSearch extends SearchResults<FoundMerchant> {
  total?: Count;
  hidden?: Count;
  facets?: { counts: MerchantFacets; isCapped: boolean };
}

/** Each page says what it answers, since the rows trail the box while a reply is awaited. */
export const withItsQuery = <Query, Reply>(list: Call<Query, Reply>): Call<Query, Reply & { query: Query }> =>
  standingFor(list.endpoint, async (query: Query, options) => ({ ...(await list(query, options)), query }));

export const useTypedSearch = (q: string | undefined): TypedSearch | undefined =>
  useMemo(() => (q ? readSearch(q) : undefined), [q]);

/** The matches among the cached merchants, for as long as the server is away and has not answered this search. */
export function useCachedMatches(
  q: string,
  remote: PagedRead<unknown>,
): SearchResults<FoundMerchant> | undefined {
  const isNeeded = !useOnline() && (remote.data === undefined || remote.isPlaceholderData);
  const typed = useTypedSearch(q);
  const cached = useMemo(() => (isNeeded ? cachedMerchants() : undefined), [isNeeded]);
  const search = useMemo(() => cached && searcherOf(cached.merchants), [cached]);
  const data = useMemo(() => (search && typed ? search(typed) : cached?.merchants), [cached, search, typed]);
  if (!cached?.merchants.length) return undefined;

  const list = { ...remote, data, dataUpdatedAt: cached.asOf, isPlaceholderData: false, hasMore: false };
  return { list, typed, searchedOffline: cached.merchants.length };
}

function filterCached(matches: SearchResults<FoundMerchant>, filters: MerchantFilters): MerchantSearch {
  const all = matches.list.data ?? [];
  const data = all.filter((merchant) => passesFilters(facetValuesOf(merchant), filters));
  return {
    ...matches,
    list: { ...matches.list, data },
    total: { value: data.length, isCapped: false },
    hidden: { value: all.length - data.length, isCapped: false },
  };
}

function totalOf(page: MerchantPage, chosen: string[]): Count {
  const { total = 0, totalCapped = false, facets, facetsCapped } = page;
  if (!totalCapped || !facets || facetsCapped) return { value: total, isCapped: totalCapped };
  // Every merchant has one status, so exact counts by status give the total past the cap.
  const statuses = chosen.length > 0 ? chosen : Object.keys(facets.status);
  return { value: sum(statuses.map((status) => facets.status[status] ?? 0)), isCapped: false };
}

export function useMerchantSearch(q: string, filters: MerchantFilters): MerchantSearch {
  const query = { q, ...filters };
  const list = usePagedList(
    withItsQuery<typeof query & Paging, MerchantPage>(searchApi.listMerchants),
    query,
    {
      // Every pause in typing is a search, and storing them all would crowd out the other screens' data.
      persist: q === '',
    },
  );
  const page = list.firstPage;
  const typed = useTypedSearch(page?.query.q);
  const cached = useCachedMatches(q, list);
  if (cached) return filterCached(cached, filters);
  if (!page) return { list, typed };

  const { facets, hiddenByFilters = 0, facetsCapped: isCapped = false } = page;
  return {
    list,
    typed,
    indexing: page.indexing,
    total: totalOf(page, page.query.status),
    hidden: { value: hiddenByFilters, isCapped },
    facets: facets && { counts: facets, isCapped },
  };
}
