import type { FeatureFlag, FeeEdit } from '@payments-admin/contract';
import { useQueryClient } from '@tanstack/react-query';
import {
  getBankAccount,
  getFees,
  getRecentVolume,
  listFeatures,
  listTeam,
  setFees,
  switchFeature,
} from '@/api/merchants/profile.api';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

export const useRecentVolume = (id: string) =>
  useRead({ key: ['merchant-volume', id], read: (signal) => getRecentVolume(id, signal), persist: true });

export const useFees = (id: string) =>
  useRead({ key: ['fees', id], read: (signal) => getFees(id, signal), persist: true });

export const useSetFees = (id: string) =>
  useWrite({ write: (edit: FeeEdit) => setFees(id, edit), replyKey: () => ['fees', id] });

export const useFeatureFlags = (id: string) =>
  useRead({ key: ['features', id], read: (signal) => listFeatures(id, signal), persist: true });

export function useSwitchFeature({ merchantId, key }: FeatureFlag) {
  const queryClient = useQueryClient();
  return useWrite({
    async write(enabled: boolean) {
      const saved = await switchFeature(merchantId, key, enabled);
      // Or the switch would jump back until the list is reread.
      queryClient.setQueryData<FeatureFlag[]>(['features', merchantId], (flags) =>
        flags?.map((flag) => (flag.key === key ? saved : flag)),
      );
    },
  });
}

export const useTeam = (id: string) =>
  usePagedList({
    key: ['team', id],
    read: (cursor, signal) => listTeam(id, cursor, signal),
    persist: true,
    keepPrevious: false,
  });

/** Never kept on the device. */
export const useBankAccount = (id: string) =>
  useRead({ key: ['bank-account', id], read: (signal) => getBankAccount(id, signal) });
