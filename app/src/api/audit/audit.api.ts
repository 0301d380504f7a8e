import type { AuditEntry, AuditQuery, Filters, Page } from '@payments-admin/contract';
import { api } from '../client';

export const listAuditEntries = (target: Filters<AuditQuery>, cursor?: string, signal?: AbortSignal) =>
  api.get<Page<AuditEntry>>('/audit', { ...target, cursor }, signal);
