import type {
  FailedMembership,
  MerchantMail,
  Page,
  PaymentLink,
  PaymentLinkRequest,
} from '@payments-admin/contract';
import { api, path } from '../client';

// Each shares its tab with other things.
const SHORT_PAGE = 5;

export const listMails = (id: string, cursor?: string, signal?: AbortSignal) =>
  api.get<Page<MerchantMail>>(path`/merchants/${id}/mails`, { cursor, limit: SHORT_PAGE }, signal);

export const listPaymentLinks = (id: string, cursor?: string, signal?: AbortSignal) =>
  api.get<Page<PaymentLink>>(path`/merchants/${id}/payment-links`, { cursor, limit: SHORT_PAGE }, signal);

export const sendPaymentLink = (id: string, link: PaymentLinkRequest) =>
  api.post<PaymentLink>(path`/merchants/${id}/payment-links`, link);

export const sendSubscriptionEmail = (id: string, planId: string) =>
  api.post<MerchantMail>(path`/merchants/${id}/subscription-emails`, { planId });

export const listFailedMemberships = (cursor?: string, signal?: AbortSignal) =>
  api.get<Page<FailedMembership>>('/failed-memberships', { cursor }, signal);
