import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { STORED_FOR_MS } from '@/services/query-cache';

interface ReadOptions<Data> extends Pick<
  UseQueryOptions<Data>,
  | 'enabled'
  | 'refetchInterval'
  | 'staleTime'
  | 'gcTime'
  | 'placeholderData'
  | 'initialData'
  | 'initialDataUpdatedAt'
> {
  key: QueryKey;
  read(signal: AbortSignal): Promise<Data>;
  /** Keeps the reply on the device for offline use: all of it, or what the function returns. */
  persist?: boolean | ((data: Data) => Data);
  /** Shows the last key's data while a new key loads. */
  keepPrevious?: boolean;
}

export const useRead = <Data>({
  key,
  read,
  persist,
  keepPrevious,
  ...options
}: ReadOptions<Data>): UseQueryResult<Data> =>
  useQuery<Data>({
    queryKey: key,
    queryFn: ({ signal }) => read(signal),
    meta: { persist },
    ...(persist && { gcTime: STORED_FOR_MS }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...options,
  });
