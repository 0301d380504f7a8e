import type { FoundMerchantOption } from '@payments-admin/contract';
import { searchApi } from '@/api/merchants/merchants.api';
import { type SearchResults, useCachedMatches, useTypedSearch, withItsQuery } from './useMerchantSearch';
import { usePagedList } from './usePagedList';

const listOptions = withItsQuery(searchApi.listOptions);

export const useMerchantOptions = (q: string) => usePagedList(listOptions, { q });

/** The merchant search as a picker may use it, whatever the admin's permissions. */
export function useMerchantOptionSearch(q: string): SearchResults<FoundMerchantOption> {
  const list = useMerchantOptions(q);
  const typed = useTypedSearch(list.firstPage?.query.q);
  const cached = useCachedMatches(q, list);
  if (!cached) return { list, typed, indexing: list.firstPage?.indexing };

  const data = cached.list.data?.map(({ id, tradingName: name, country, match }) => ({
    id,
    name,
    country,
    match,
  }));
  return { ...cached, list: { ...cached.list, data } };
}
