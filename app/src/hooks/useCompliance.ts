// None of these reads is marked `persist`: compliance data stays in memory.
import type { CaseDetail, CaseQuery, DecisionRequest, Filters } from '@payments-admin/contract';
import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { casesApi } from '@/api/compliance/compliance.api';
import { keyOf } from '@/services/query-cache';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

// One queue's rows must never show under another's tab.
export const useCases = (filters: Filters<CaseQuery>, enabled: boolean) =>
  usePagedList(casesApi.list, filters, { keepPrevious: false, enabled });

export const useOpenCaseCounts = () => useRead(casesApi.countOpen, {});

export const useCase = (id: string) => useRead(casesApi.read, { id });

export const useDecideCase = (id: string) =>
  useWrite((decision: DecisionRequest, options) => casesApi.decide({ id, ...decision }, options), {
    replyKey: () => keyOf(casesApi.read, { id }),
  });

/** As base64, since only text can be handed to a web view. Read once for each version of the case, and dropped when the viewer closes. */
export const useDocument = ({ id, version }: CaseDetail, documentId: string) =>
  useQuery({
    queryKey: [...keyOf(casesApi.readDocument, { id, documentId }), version],
    queryFn: async ({ signal }) =>
      fromByteArray(new Uint8Array((await casesApi.readDocument({ id, documentId }, { signal })).content)),
    staleTime: Infinity,
    gcTime: 0,
  });
