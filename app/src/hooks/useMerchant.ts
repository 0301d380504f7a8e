import type {
  MerchantDetail,
  MerchantEdit,
  NewMerchant,
  PublishRequest,
  StandingChange,
} from '@payments-admin/contract';
import {
  changeStanding,
  createMerchant,
  editMerchant,
  getMerchant,
  publishMerchant,
} from '@/api/merchants/merchants.api';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

const replyKey = ({ id }: Pick<MerchantDetail, 'id'>) => ['merchant', id];

export const useMerchant = (id: string) =>
  useRead({ key: replyKey({ id }), read: (signal) => getMerchant(id, signal), persist: true });

export const useCreateMerchant = (id: string) =>
  useWrite({ write: (merchant: NewMerchant) => createMerchant(id, merchant), replyKey });

export const useEditMerchant = (id: string) =>
  useWrite({ write: (edit: MerchantEdit) => editMerchant(id, edit), replyKey });

export const usePublishMerchant = (id: string) =>
  useWrite({ write: (change: PublishRequest) => publishMerchant(id, change), replyKey });

export const useChangeStanding = (id: string, change: StandingChange) =>
  useWrite({ write: (reason: string) => changeStanding(id, change, reason), replyKey });
