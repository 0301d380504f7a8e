import type { NewMerchant, StandingChange, Versioned } from '@payments-admin/contract';
import { merchantsApi } from '@/api/merchants/merchants.api';
import type { Identified } from '@/api/records/records.api';
import { keyOf } from '@/services/query-cache';
import { useRead } from './useRead';
import { useSeen } from './useSeen';
import { useWrite } from './useWrite';

const replyKey = ({ id }: Identified) => keyOf(merchantsApi.read, { id });

export const useMerchant = (id: string) => useRead(merchantsApi.read, { id }, { persist: true });

export const useCreateMerchant = (id: string) =>
  useWrite((merchant: NewMerchant, options) => merchantsApi.create({ id, ...merchant }, options), {
    replyKey,
    amend:
      ({ version }) =>
      (merchant, options) =>
        merchantsApi.edit({ id, ...merchant, version }, options),
  });

export const useEditMerchant = () => useWrite(merchantsApi.edit, { replyKey });

export const usePublishMerchant = () => useWrite(merchantsApi.publish, { replyKey });

export const useChangeStanding = (change: StandingChange) => useWrite(merchantsApi[change], { replyKey });

/** `useSeen` for a merchant or one of its parts, which share its History. */
export const useSeenOfMerchant = <Item extends Versioned | null>(targetId: string, latest: Item) =>
  useSeen(latest, { targetType: 'merchant', targetId });
