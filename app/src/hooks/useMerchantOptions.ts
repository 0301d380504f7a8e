import { listMerchantOptions } from '@/api/merchants/merchants.api';
import { usePagedList } from './usePagedList';

export const useMerchantOptions = (q: string) =>
  usePagedList({
    key: ['merchant-options', q],
    read: (cursor, signal) => listMerchantOptions(q, cursor, signal),
  });
