import { mailApi, paymentLinksApi } from '@/api/merchants/merchants.api';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

// Each shares its tab with other things.
const SHORT_PAGE = 5;
const OF_ONE_MERCHANT = { persist: true, keepPrevious: false };

export const useMails = (id: string) =>
  usePagedList(mailApi.list, { id, limit: SHORT_PAGE }, OF_ONE_MERCHANT);

export const useResendMail = () => useWrite(mailApi.resend);

export const usePaymentLink = (id: string) => useRead(paymentLinksApi.read, { id });

export const usePaymentLinks = (id: string) =>
  usePagedList(paymentLinksApi.list, { id, limit: SHORT_PAGE }, OF_ONE_MERCHANT);

export const useSendPaymentLink = () => useWrite(paymentLinksApi.send);
