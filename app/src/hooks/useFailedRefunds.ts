import { refundsApi } from '@/api/payments/payments.api';
import { usePagedList } from './usePagedList';
import { useWrite } from './useWrite';

export const useFailedRefunds = () => usePagedList(refundsApi.listFailed, {}, { persist: true });

export const useDismissRefund = (id: string) =>
  useWrite((reason: string, options) => refundsApi.dismiss({ id, reason }, options));
