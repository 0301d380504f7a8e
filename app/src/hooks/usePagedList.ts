import type { Page } from '@payments-admin/contract';
import { hashKey, type InfiniteData, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Call } from '@/api/calls';
import type { Paging } from '@/api/records/records.api';
import { firstPagesOf, pagesKeyOf, STORED_FOR_MS } from '@/services/query-cache';
import { useRereadOnFocus } from './useRereadOnFocus';

// Whoever passes the first pages is going far, so the rest come in fewer round trips.
const SHORT_PAGES = 2;
const LONG_PAGE = 100;

type ItemOf<Reply extends Page<unknown>> = Reply['items'][number];

interface PagedListOptions<Reply extends Page<unknown>> {
  /** Keeps the first pages on the device for offline use: every item, or those that the function passes. */
  persist?: boolean | ((item: ItemOf<Reply>) => boolean);
  /** Shows the last filters' rows while new ones load. On unless turned off. */
  keepPrevious?: boolean;
  enabled?: boolean;
}

/** What `QueryView` needs to tell loading, failed, stale and fresh apart. A TanStack query is one. */
export interface ReadState<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  isFetching: boolean;
  isPlaceholderData: boolean;
  refetch(): Promise<unknown>;
}

/** `data` is the items of every page loaded so far. */
export interface PagedRead<Item, Reply = unknown> extends ReadState<Item[]> {
  /** Its name in the cache, which differs for each list and each choice of filters. */
  key: string;
  /** For what only the first page carries, such as totals. */
  firstPage: Reply | undefined;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
}

/** A list that stays fresh, as `useRead` does. */
export function usePagedList<Input extends Paging, Reply extends Page<unknown>>(
  call: Call<Input, Reply>,
  input: NoInfer<Input>,
  { persist, keepPrevious = true, enabled = true }: PagedListOptions<NoInfer<Reply>> = {},
): PagedRead<ItemOf<Reply>, Reply> {
  function trimForStorage(loaded: InfiniteData<Reply>): InfiniteData<Reply> {
    const kept = firstPagesOf(loaded);
    if (typeof persist !== 'function') return kept;
    // No cursor is kept, since one may point at an item that was left out.
    const items = kept.pages.flatMap((page) => page.items).filter(persist);
    return {
      pages: kept.pages.slice(0, 1).map((page) => ({ ...page, items, nextCursor: null })),
      pageParams: [null],
    };
  }

  const queryKey = pagesKeyOf(call, input);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => call({ ...input, ...pageParam }, { signal }),
    initialPageParam: null as Paging | null,
    getNextPageParam: ({ nextCursor: cursor }: Reply, { length }) =>
      cursor ? { cursor, ...(length >= SHORT_PAGES && { limit: LONG_PAGE }) } : null,
    enabled,
    meta: { persist: persist && trimForStorage, topics: call.endpoint.topics },
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...(persist && { gcTime: STORED_FOR_MS }),
  });
  useRereadOnFocus(call.endpoint, query.refetch, enabled);
  const pages = query.data?.pages;
  const data = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const { error, dataUpdatedAt, isFetching, isPlaceholderData, refetch, hasNextPage } = query;

  // By default the next page cancels a reread that is under way, and the old rows then pass for fresh ones.
  async function readNextPage(): Promise<void> {
    if (isFetching) await refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    key: hashKey(queryKey),
    data,
    error,
    dataUpdatedAt,
    isFetching,
    isPlaceholderData,
    refetch,
    firstPage: pages?.[0],
    hasMore: hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (hasNextPage && !isPlaceholderData && !query.isFetchingNextPage) void readNextPage();
    },
  };
}
