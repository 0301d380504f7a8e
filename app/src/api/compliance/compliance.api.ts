import type {
  CaseDetail,
  CaseQuery,
  ComplianceCase,
  DecisionRequest,
  Filters,
  OpenCaseCounts,
  Page,
} from '@payments-admin/contract';
import { fromByteArray } from 'base64-js';
import { api, path, request } from '../client';

// A scan of many megabytes may come over a phone's connection.
const DOCUMENT_TIMEOUT_MS = 120_000;

export const listCases = (filters: Filters<CaseQuery>, cursor?: string, signal?: AbortSignal) =>
  api.get<Page<ComplianceCase>>('/compliance', { ...filters, cursor }, signal);

export const countOpenCases = (signal?: AbortSignal) =>
  api.get<OpenCaseCounts>('/compliance-counts', {}, signal);

export const getCase = (id: string, signal?: AbortSignal) =>
  api.get<CaseDetail>(path`/compliance/${id}`, {}, signal);

export const decideCase = (id: string, decision: DecisionRequest) =>
  api.post<CaseDetail>(path`/compliance/${id}/decision`, decision);

/** The bytes as base64, since only text can be handed to a web view. */
export async function getDocument(caseId: string, documentId: string, signal?: AbortSignal): Promise<string> {
  const bytes = await request<ArrayBuffer>({
    url: path`/compliance/${caseId}/documents/${documentId}`,
    responseType: 'arraybuffer',
    timeout: DOCUMENT_TIMEOUT_MS,
    signal,
  });
  return fromByteArray(new Uint8Array(bytes));
}
