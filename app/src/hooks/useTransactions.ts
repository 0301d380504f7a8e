import type { Filters, TransactionQuery } from '@payments-admin/contract';
import { transactionsApi } from '@/api/payments/payments.api';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';

export const useTransactions = (filters: Filters<TransactionQuery>) =>
  usePagedList(transactionsApi.list, filters, { persist: true });

export const useTransaction = (id: string) => useRead(transactionsApi.read, { id }, { persist: true });
