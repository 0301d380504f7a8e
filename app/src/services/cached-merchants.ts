import type { FoundMerchant, MerchantDetail, MerchantPage, Searchable } from '@payments-admin/contract';
import type { InfiniteData, Query } from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { merchantsApi, searchApi } from '@/api/merchants/merchants.api';
import { queryClient } from './query-cache';

export interface CachedMerchants {
  /** Newest first, as the server lists them. */
  merchants: (FoundMerchant & Searchable)[];
  /** When the oldest of them was read. */
  asOf: number;
}

function merchantsIn({ queryKey, state: { data } }: Query): CachedMerchants['merchants'] {
  if (data === undefined) return [];
  if (queryKey[0] === searchApi.listMerchants.endpoint.path) {
    const { pages } = data as InfiniteData<MerchantPage>;
    return pages.flatMap(({ items }) => items.map((merchant) => ({ ...merchant, match: undefined })));
  }
  if (queryKey[0] !== merchantsApi.read.endpoint.path) return [];
  const merchant = data as MerchantDetail;
  return [{ ...merchant, processorAccountId: merchant.paymentSetup?.processorAccountId }];
}

/** The latest copy of every merchant that a list, a search or a profile has left in the cache. */
export function cachedMerchants(): CachedMerchants {
  const copies = queryClient
    .getQueryCache()
    .getAll()
    .flatMap((query) => merchantsIn(query).map((merchant) => ({ merchant, at: query.state.dataUpdatedAt })));
  const latest = uniqBy(orderBy(copies, 'at', 'desc'), ({ merchant }) => merchant.id);
  const merchants = latest.map(({ merchant }) => merchant);
  return { merchants: orderBy(merchants, 'createdAt', 'desc'), asOf: latest.at(-1)?.at ?? 0 };
}
