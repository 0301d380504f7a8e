import type {
  BankAccount,
  FeatureFlag,
  FeeEdit,
  FeeSchedule,
  MerchantVolume,
  Page,
  TeamMember,
} from '@payments-admin/contract';
import { api, path } from '../client';

export const getRecentVolume = async (id: string, signal?: AbortSignal) =>
  (await api.get<Page<MerchantVolume>>(path`/merchants/${id}/volume`, {}, signal)).items;

export const getFees = (id: string, signal?: AbortSignal) =>
  api.get<FeeSchedule | null>(path`/merchants/${id}/fees`, {}, signal);

export const setFees = (id: string, edit: FeeEdit) => api.put<FeeSchedule>(path`/merchants/${id}/fees`, edit);

export const listFeatures = async (id: string, signal?: AbortSignal) =>
  (await api.get<Page<FeatureFlag>>(path`/merchants/${id}/features`, {}, signal)).items;

export const switchFeature = (id: string, key: string, enabled: boolean) =>
  api.put<FeatureFlag>(path`/merchants/${id}/features/${key}`, { enabled });

export const listTeam = (id: string, cursor?: string, signal?: AbortSignal) =>
  api.get<Page<TeamMember>>(path`/merchants/${id}/team`, { cursor }, signal);

export const getBankAccount = (id: string, signal?: AbortSignal) =>
  api.get<BankAccount | null>(path`/merchants/${id}/bank-account`, {}, signal);
