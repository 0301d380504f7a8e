import type { AuditEntry, Permission } from '@payments-admin/contract';
import type { Generated } from 'kysely';
import type { Json, Time } from '../db/columns';

declare module '../db/tables' {
  interface Tables {
    auditEntries: Omit<AuditEntry, 'id' | 'changes' | 'details' | 'at'> & {
      id: Generated<number>;
      changes: Json<AuditEntry['changes']>;
      details: Json<AuditEntry['details']>;
      audience: Permission[];
      at: Time;
    };
  }
}
