import type { Filters, MerchantQuery } from '@payments-admin/contract';
import { listMerchants } from '@/api/merchants/merchants.api';
import { usePagedList } from './usePagedList';

export const useMerchants = (filters: Filters<MerchantQuery>) =>
  usePagedList({
    key: ['merchants', filters],
    read: (cursor, signal) => listMerchants(filters, cursor, signal),
    persist: true,
  });
