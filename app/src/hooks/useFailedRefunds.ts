import type { FailedRefund } from '@payments-admin/contract';
import { refundsApi } from '@/api/payments/payments.api';
import { usePagedList } from './usePagedList';
import { useWrite } from './useWrite';

export const useFailedRefunds = () => usePagedList(refundsApi.listFailed, {}, { persist: true });

export const useDismissRefund = ({ id, trouble, excessMinor }: FailedRefund) =>
  useWrite((reason: string, options) => refundsApi.dismiss({ id, trouble, excessMinor, reason }, options));
