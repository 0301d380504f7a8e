import type { SubscriptionEdit } from '@payments-admin/contract';
import { useSubscriptionService } from '@/services/subscriptions';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

const keyOf = (merchantId: string) => ['subscription', merchantId];

export function useSubscription(merchantId: string) {
  const { subscriptions } = useSubscriptionService();
  return useRead({
    key: keyOf(merchantId),
    read: (signal) => subscriptions.read(merchantId, signal),
    persist: true,
  });
}

export function useChangeSubscription(merchantId: string) {
  const { subscriptions } = useSubscriptionService();
  return useWrite({
    write: (edit: SubscriptionEdit) => subscriptions.change(merchantId, edit),
    replyKey: () => keyOf(merchantId),
  });
}

export function useCancelSubscription(merchantId: string) {
  const { subscriptions } = useSubscriptionService();
  return useWrite({
    write: (reason: string) => subscriptions.cancel(merchantId, reason),
    replyKey: () => keyOf(merchantId),
  });
}
