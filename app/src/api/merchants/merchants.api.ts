import type {
  Filters,
  FoundMerchantOption,
  MerchantDetail,
  MerchantEdit,
  MerchantPage,
  MerchantQuery,
  NewMerchant,
  Page,
  PublishRequest,
  StandingChange,
} from '@payments-admin/contract';
import { api, path } from '../client';

export const listMerchants = (filters: Filters<MerchantQuery>, cursor?: string, signal?: AbortSignal) =>
  api.get<MerchantPage>('/merchants', { ...filters, cursor }, signal);

export const listMerchantOptions = (q: string, cursor?: string, signal?: AbortSignal) =>
  api.get<Page<FoundMerchantOption>>('/merchant-options', { q, cursor }, signal);

export const getMerchant = (id: string, signal?: AbortSignal) =>
  api.get<MerchantDetail>(path`/merchants/${id}`, {}, signal);

export const createMerchant = (id: string, merchant: NewMerchant) =>
  api.post<MerchantDetail>(path`/merchants/${id}`, merchant);

export const editMerchant = (id: string, edit: MerchantEdit) =>
  api.patch<MerchantDetail>(path`/merchants/${id}`, edit);

export const publishMerchant = (id: string, change: PublishRequest) =>
  api.post<MerchantDetail>(path`/merchants/${id}/publish`, change);

export const changeStanding = (id: string, change: StandingChange, reason: string) =>
  api.post<MerchantDetail>(path`/merchants/${id}/${change}`, { reason });
