import type { Page } from '@payments-admin/contract';
import { type InfiniteData, keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { firstPagesOf, STORED_FOR_MS } from '@/services/query-cache';

type ItemOf<Reply extends Page<unknown>> = Reply['items'][number];

interface PagedListOptions<Reply extends Page<unknown>> {
  key: QueryKey;
  read(cursor: string | undefined, signal: AbortSignal): Promise<Reply>;
  /** Keeps the first pages on the device for offline use: every item, or those that the function passes. */
  persist?: boolean | ((item: ItemOf<Reply>) => boolean);
  /** Shows the last key's rows while a new key loads. On unless turned off. */
  keepPrevious?: boolean;
  enabled?: boolean;
  /** A function is given the rows loaded so far. */
  refetchInterval?: number | false | ((items: ItemOf<Reply>[]) => number | false);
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
  /** For what only the first page carries, such as totals. */
  firstPage: Reply | undefined;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
}

export function usePagedList<Reply extends Page<unknown>>({
  key,
  read,
  persist,
  keepPrevious = true,
  refetchInterval,
  ...options
}: PagedListOptions<Reply>): PagedRead<ItemOf<Reply>, Reply> {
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

  const query = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam, signal }) => read(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Reply) => page.nextCursor,
    refetchInterval:
      typeof refetchInterval === 'function'
        ? ({ state }) => refetchInterval(state.data?.pages.flatMap((page) => page.items) ?? [])
        : refetchInterval,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...(persist && { meta: { persist: trimForStorage }, gcTime: STORED_FOR_MS }),
    ...options,
  });
  const pages = query.data?.pages;
  const data = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const { error, dataUpdatedAt, isFetching, isPlaceholderData, refetch, hasNextPage } = query;

  // By default the next page cancels a reread that is under way, and the old rows then pass for fresh ones.
  async function readNextPage(): Promise<void> {
    if (isFetching) await refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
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
