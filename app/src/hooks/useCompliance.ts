// None of these reads is marked `persist`: compliance data stays in memory.
import type {
  AcknowledgeRequest,
  CaseDocument,
  CaseQuery,
  DecisionRequest,
  Filters,
} from '@payments-admin/contract';
import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { casesApi } from '@/api/compliance/compliance.api';
import { keyOf } from '@/services/query-cache';
import { useActionItems } from './useMetrics';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

// One queue's rows must never show under another's tab.
export const useCases = (filters: Filters<CaseQuery>, enabled: boolean) =>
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

export const useAcknowledgeNews = (id: string) =>
  useWrite(
    (seen: AcknowledgeRequest, options) => casesApi.acknowledgeNews({ id, ...seen }, options),
    showingReply(id),
  );

const fileOf = (id: string, document: CaseDocument) => ({
  id,
  documentId: document.id,
  sha256: document.sha256,
});

// A file never changes, and is dropped when the viewer closes.
const READ_ONCE = { staleTime: Infinity, gcTime: 0 };

/** As base64, since only text can be handed to a web view. */
export const useDocument = (caseId: string, document: CaseDocument) =>
  useQuery({
    queryKey: keyOf(casesApi.readDocument, fileOf(caseId, document)),
    async queryFn({ signal }) {
      const { content } = await casesApi.readDocument(fileOf(caseId, document), { signal });
      return { base64: fromByteArray(new Uint8Array(content)) };
    },
    ...READ_ONCE,
  });
