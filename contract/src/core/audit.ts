import { z } from 'zod';
import { PageQuery } from './lists';
import { RecordId, Timestamp } from './values';

export const AuditEntry = z.object({
  id: z.int(),
  /** Null when the operator acted through the command line. */
  adminId: z.string().nullable(),
  adminName: z.string().nullable(),
  /** `<thing>.<verb>`, as in `merchant.publish`. */
  action: z.string(),
  targetType: z.string(),
  targetId: z.string(),
  reason: z.string().nullable(),
  /** By field, for an edit. */
  changes: z.record(z.string(), z.object({ before: z.unknown(), after: z.unknown() })).nullable(),
  /** Further facts, such as a refund's `amountMinor` and `currency`. */
  details: z.record(z.string(), z.unknown()).nullable(),
  at: Timestamp,
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const AuditQuery = PageQuery.extend({
  targetId: RecordId.optional(),
  // The platform's ids are only unique within one kind of record.
  targetType: RecordId.optional(),
});
export type AuditQuery = z.infer<typeof AuditQuery>;
