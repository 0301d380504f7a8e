import type { AuditEntry, Permission } from '@payments-admin/contract';
import type { Generated } from 'kysely';
import type { Json, Time } from '../db/columns';

declare module '../db/tables' {
  interface Tables {
    auditEntries: Omit<AuditEntry, 'id' | 'targetName' | 'changes' | 'details' | 'at'> & {
      /** The order of writing. It leaves the server only for an entry without a `publicId`. */
      id: Generated<number>;
      publicId: Generated<number | null>;
      changes: Json<AuditEntry['changes']>;
      details: Json<AuditEntry['details']>;
      audience: Permission[];
      at: Time;
    };
  }
}
