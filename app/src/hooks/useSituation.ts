import { ACCESS, CaseStatus } from '@payments-admin/contract';
import { casesApi } from '@/api/compliance/compliance.api';
import { conversationsApi } from '@/api/inbox/inbox.api';
import { devicesApi } from '@/api/operations/operations.api';
import { transactionsApi } from '@/api/payments/payments.api';
import { useIsAllowed } from '@/stores/session';
import { itemsOf, useRead } from './useRead';
import { useSubscription } from './useSubscription';

const LATEST_PAYMENTS = 3;

/** What other sections know of a merchant. Each is read only for an admin who may open that section. */
export const useSituation = (id: string) => ({
  subscription: useSubscription(id),
  devices: useRead(
    devicesApi.count,
    { merchantId: id },
    { enabled: useIsAllowed(ACCESS.operations), persist: true },
  ),
  chat: useRead(conversationsApi.read, { id }, { enabled: useIsAllowed(ACCESS.support), persist: true }),
  cases: useRead(
    itemsOf(casesApi.list),
    { merchantId: id, status: CaseStatus.options },
    { enabled: useIsAllowed(ACCESS.compliance) },
  ),
});

export const useLatestPayments = (merchantId: string) =>
  useRead(itemsOf(transactionsApi.list), { merchantId, limit: LATEST_PAYMENTS }, { persist: true });
