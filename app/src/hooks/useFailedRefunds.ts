import { dismissRefund, listFailedRefunds } from '@/api/payments/payments.api';
import { usePagedList } from './usePagedList';
import { useWrite } from './useWrite';

export const useFailedRefunds = () =>
  usePagedList({ key: ['failed-refunds'], read: listFailedRefunds, persist: true });

export const useDismissRefund = (id: string) =>
  useWrite({ write: (reason: string) => dismissRefund(id, { reason }) });
