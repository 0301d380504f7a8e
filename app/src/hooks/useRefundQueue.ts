import { dismissRefund, listTroubledRefunds } from '@/api/payments/payments.api';
import { usePagedList } from './usePagedList';
import { useWrite } from './useWrite';

export const useRefundQueue = () =>
  usePagedList({ key: ['failed-refunds'], read: listTroubledRefunds, persist: true });

export const useDismissRefund = (id: string) =>
  useWrite({ write: (reason: string) => dismissRefund(id, { reason }) });
