import type { FeatureFlag } from '@payments-admin/contract';
import { useQueryClient } from '@tanstack/react-query';
import type { CallOptions } from '@/api/calls';
import { profileApi } from '@/api/merchants/merchants.api';
import { reportsApi } from '@/api/reporting/reporting.api';
import { keyOf } from '@/services/query-cache';
import { usePagedList } from './usePagedList';
import { itemsOf, useRead } from './useRead';
import { useWrite } from './useWrite';

export const useRecentVolume = (id: string) =>
  useRead(reportsApi.listMerchantVolume, { id }, { persist: true });

export const useFees = (id: string) => useRead(profileApi.readFees, { id }, { persist: true });

export const useSetFees = () =>
  useWrite(profileApi.setFees, {
    replyKey: ({ merchantId }) => keyOf(profileApi.readFees, { id: merchantId }),
  });

export const useFeatureFlags = (id: string) =>
  useRead(itemsOf(profileApi.listFeatures), { id }, { persist: true });

export function useSwitchFeature({ merchantId: id, key }: FeatureFlag) {
  const queryClient = useQueryClient();
  async function write(enabled: boolean, options: CallOptions): Promise<void> {
    const saved = await profileApi.switchFeature({ id, key, enabled }, options);
    // Or the switch would jump back until the list is reread.
    queryClient.setQueryData<FeatureFlag[]>(keyOf(profileApi.listFeatures, { id }), (flags) =>
      flags?.map((flag) => (flag.key === key ? saved : flag)),
    );
  }
  return useWrite(write, { perTap: true });
}

export const useTeamMembers = (id: string) =>
  usePagedList(profileApi.listTeam, { id }, { persist: true, keepPrevious: false });

/** Never kept on the device. */
export const useBankAccount = (id: string) => useRead(profileApi.readBankAccount, { id });
