import type {
  Agreement,
  AgreementFields,
  Lead,
  LeadFields,
  Page,
  Renewal,
  RoyaltyLine,
  RoyaltySummary,
} from '@payments-admin/contract';
import { api } from '../client';
import { type ListFilters, recordReader, recordSource } from '../records/records.api';

export const leads = recordSource<Lead, LeadFields>('leads');
export const agreements = recordSource<Agreement, AgreementFields>('agreements');
export const renewals = recordReader<Renewal>('renewals');

export const listRoyalties = (filters: ListFilters, cursor?: string, signal?: AbortSignal) =>
  api.get<Page<RoyaltyLine>>('/royalties', { ...filters, cursor }, signal);

export const getRoyaltySummary = (filters: ListFilters, signal?: AbortSignal) =>
  api.get<RoyaltySummary>('/royalties/summary', filters, signal);
