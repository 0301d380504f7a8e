import type { Page } from '@payments-admin/contract';
import { keepPreviousData, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { type Call, standingFor } from '@/api/calls';
import { keyOf, STORED_FOR_MS } from '@/services/query-cache';
import { useRereadOnFocus } from './useRereadOnFocus';

interface ReadOptions<Data> extends Pick<
  UseQueryOptions<Data>,
  'staleTime' | 'gcTime' | 'initialData' | 'initialDataUpdatedAt'
> {
  enabled?: boolean;
  /** Keeps the reply on the device for offline use: all of it, or what the function returns. */
  persist?: boolean | ((data: Data) => Data);
  /** Shows the last input's data while a new input's loads. */
  keepPrevious?: boolean;
}

/** A read that stays fresh: it is made again whenever one of its endpoint's topics changes. */
export function useRead<Input, Data>(
  call: Call<Input, Data>,
  input: NoInfer<Input>,
  { persist, keepPrevious, ...options }: ReadOptions<NoInfer<Data>> = {},
): UseQueryResult<Data> {
  const query = useQuery<Data>({
    queryKey: keyOf(call, input),
    queryFn: ({ signal }) => call(input, { signal }),
    meta: { persist, topics: call.endpoint.topics },
    ...(persist && { gcTime: STORED_FOR_MS }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...options,
  });
  useRereadOnFocus(call.endpoint, query.refetch, options.enabled);
  return query;
}

/** A list that comes whole, as its items. */
export const itemsOf = <Input, Item>(list: Call<Input, Page<Item>>): Call<Input, Item[]> =>
  standingFor(list.endpoint, async (input: Input, options) => (await list(input, options)).items);
