import type { AuditFilters } from '@payments-admin/contract';
import { auditApi } from '@/api/audit/audit.api';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';

// None is kept on the device, since the log holds compliance decisions.

export const useAuditLog = (filters: AuditFilters) => usePagedList(auditApi.list, filters);

export const useAuditEntry = (id: string) => useRead(auditApi.read, { id });

export const useAuditChoices = () => useRead(auditApi.readChoices, {});
