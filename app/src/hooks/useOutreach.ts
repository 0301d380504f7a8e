import type { PaymentLinkRequest } from '@payments-admin/contract';
import {
  listFailedMemberships,
  listMails,
  listPaymentLinks,
  sendPaymentLink,
  sendSubscriptionEmail,
} from '@/api/merchants/outreach.api';
import { usePagedList } from './usePagedList';
import { useWrite } from './useWrite';

const WHILE_WAITING_MS = 3000;

export const useMails = (id: string) =>
  usePagedList({
    key: ['mails', id],
    read: (cursor, signal) => listMails(id, cursor, signal),
    persist: true,
    keepPrevious: false,
    refetchInterval: (mails) => mails.some(({ status }) => status === 'queued') && WHILE_WAITING_MS,
  });

export const usePaymentLinks = (id: string) =>
  usePagedList({
    key: ['payment-links', id],
    read: (cursor, signal) => listPaymentLinks(id, cursor, signal),
    persist: true,
    keepPrevious: false,
    refetchInterval: (links) => links.some(({ url }) => !url) && WHILE_WAITING_MS,
  });

export const useSendPaymentLink = (id: string) =>
  useWrite({ write: (link: PaymentLinkRequest) => sendPaymentLink(id, link) });

export const useSendSubscriptionEmail = (id: string) =>
  useWrite({ write: (planId: string) => sendSubscriptionEmail(id, planId) });

export const useFailedMemberships = () =>
  usePagedList({ key: ['failed-memberships'], read: listFailedMemberships, persist: true });
