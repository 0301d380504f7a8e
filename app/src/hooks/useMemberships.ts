import { membershipsApi } from '@/api/billing/billing.api';
import { usePagedList } from './usePagedList';
import { useWrite } from './useWrite';

export const useFailedMemberships = () => usePagedList(membershipsApi.listFailed, {}, { persist: true });

export const useSendSubscriptionEmail = () => useWrite(membershipsApi.sendEmail);
