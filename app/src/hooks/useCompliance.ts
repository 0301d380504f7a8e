// None of these reads is marked `persist`: compliance data stays in memory.
import type {
  AcknowledgeRequest,
  AssignRequest,
  CaseQuery,
  DecisionRequest,
  Filters,
} from '@payments-admin/contract';
import { casesApi } from '@/api/compliance/compliance.api';
import { keyOf } from '@/services/query-cache';
import { useActionItems } from './useMetrics';
import { usePagedList } from './usePagedList';
import { itemsOf, useRead } from './useRead';
import { useWrite } from './useWrite';

// One queue's rows must never show under another's tab.
export const useCases = (filters: Filters<CaseQuery>, enabled = true) =>
  usePagedList(casesApi.list, filters, { keepPrevious: false, enabled });

export const useOpenCaseCounts = () => useRead(casesApi.countOpen, {});

export const useCase = (id: string) => useRead(casesApi.read, { id });

export const useNewsCount = (): number | undefined =>
  useActionItems().data?.find(({ queue }) => queue === 'case_news')?.count;

const showingReply = (id: string) => ({ replyKey: () => keyOf(casesApi.read, { id }) });

export const useDecideCase = (id: string) =>
  useWrite(
    (decision: DecisionRequest, options) => casesApi.decide({ id, ...decision }, options),
    showingReply(id),
  );

export const useOfficers = () => useRead(itemsOf(casesApi.listOfficers), {});

export const useAssignCase = (id: string) =>
  useWrite((holder: AssignRequest, options) => casesApi.assign({ id, ...holder }, options), {
    ...showingReply(id),
    perTap: true,
  });

export const useAcknowledgeNews = (id: string) =>
  useWrite(
    (seen: AcknowledgeRequest, options) => casesApi.acknowledgeNews({ id, ...seen }, options),
    showingReply(id),
  );
