import type { Subscription } from '@payments-admin/contract';
import { subscriptionsApi } from '@/api/billing/billing.api';
import { keyOf } from '@/services/query-cache';
import { useSubscriptionService } from '@/services/subscriptions/index';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

const replyKey = ({ merchantId }: Subscription) => keyOf(subscriptionsApi.read, { id: merchantId });

export const useSubscription = (id: string) =>
  useRead(useSubscriptionService().subscriptions.read, { id }, { persist: true });

export const useChangeSubscription = () =>
  useWrite(useSubscriptionService().subscriptions.change, { replyKey });

export const useCancelSubscription = () =>
  useWrite(useSubscriptionService().subscriptions.cancel, { replyKey });
