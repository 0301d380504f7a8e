import type { Filters, TransactionDetail, TransactionQuery } from '@payments-admin/contract';
import { useIsFocused } from '@react-navigation/native';
import { getTransaction, listTransactions } from '@/api/payments/payments.api';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';

const PENDING_POLL_MS = 5000;

export const useTransactions = (filters: Filters<TransactionQuery>) =>
  usePagedList({
    key: ['transactions', filters],
    read: (cursor, signal) => listTransactions(filters, cursor, signal),
    persist: true,
  });

const isUnderway = (payment: TransactionDetail): boolean =>
  [payment, ...payment.refunds].some(({ status }) => status === 'pending');

/** While in view, it follows a pending payment or refund to its outcome. */
export function useTransaction(id: string) {
  const isFocused = useIsFocused();
  return useRead<TransactionDetail>({
    key: ['transaction', id],
    read: (signal) => getTransaction(id, signal),
    persist: true,
    refetchInterval: ({ state }) =>
      isFocused && state.data && isUnderway(state.data) ? PENDING_POLL_MS : false,
  });
}
