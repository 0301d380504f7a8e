import type { Subscription, SubscriptionEdit } from '@payments-admin/contract';
import { api, path } from '../client';

export const getSubscription = (merchantId: string, signal?: AbortSignal) =>
  api.get<Subscription | null>(path`/merchants/${merchantId}/subscription`, {}, signal);

export const changeSubscription = (merchantId: string, edit: SubscriptionEdit) =>
  api.patch<Subscription>(path`/merchants/${merchantId}/subscription`, edit);

export const cancelSubscription = (merchantId: string, reason: string) =>
  api.post<Subscription>(path`/merchants/${merchantId}/subscription/cancel`, { reason });
