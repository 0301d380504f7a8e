// None of these reads is marked `persist`: compliance data stays in memory.
import type { CaseDetail, CaseQuery, DecisionRequest, Filters } from '@payments-admin/contract';
import { countOpenCases, decideCase, getCase, getDocument, listCases } from '@/api/compliance/compliance.api';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

const replyKey = ({ id }: Pick<CaseDetail, 'id'>) => ['case', id];

export const useCases = (filters: Filters<CaseQuery>, enabled: boolean) =>
  usePagedList({
    key: ['cases', filters],
    read: (cursor, signal) => listCases(filters, cursor, signal),
    // One queue's rows must never show under another's tab.
    keepPrevious: false,
    enabled,
  });

export const useOpenCaseCounts = () => useRead({ key: ['case-counts'], read: countOpenCases });

export const useCase = (id: string) =>
  useRead({ key: replyKey({ id }), read: (signal) => getCase(id, signal) });

export const useDecideCase = (id: string) =>
  useWrite({ write: (decision: DecisionRequest) => decideCase(id, decision), replyKey });

/** Read once for each version of the case, and dropped when the viewer closes. */
export const useDocument = ({ id, version }: CaseDetail, documentId: string) =>
  useRead({
    key: ['document', id, version, documentId],
    read: (signal) => getDocument(id, documentId, signal),
    staleTime: Infinity,
    gcTime: 0,
  });
