import type { RefundFilters } from '@payments-admin/contract';
import { refundsApi } from '@/api/payments/payments.api';
import { usePagedList } from './usePagedList';
import { itemsOf, useRead } from './useRead';

const listMakers = itemsOf(refundsApi.listMakers);

export const useRefunds = (filters: RefundFilters) =>
  usePagedList(refundsApi.list, filters, { persist: true });

export const useRefundMakers = () => useRead(listMakers, {}, { persist: true });
