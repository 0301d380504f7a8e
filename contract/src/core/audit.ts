import { z } from 'zod';
import { PageQuery } from './lists';
import { ReportPeriod } from './periods';
import { RecordId, Timestamp } from './values';

export const AuditEntry = z.object({
  /** Not in sequence, since gaps would count the entries that the reader may not see. */
  id: z.int(),
  /** Null for the platform, the console itself and the operator at the command line. */
  adminId: z.string().nullable(),
  adminName: z.string().nullable(),
  /** `<thing>.<verb>`, as in `merchant.publish`. */
  action: z.string(),
  targetType: z.string(),
  targetId: z.string(),
  /** What the target, or its merchant or partner, is called now. Null once it is deleted. */
  targetName: z.string().nullable(),
  reason: z.string().nullable(),
  /** By field, for an edit. */
  changes: z.record(z.string(), z.object({ before: z.unknown(), after: z.unknown() })).nullable(),
  /** Further facts, such as a refund's `amountMinor` and `currency`. */
  details: z.record(z.string(), z.unknown()).nullable(),
  at: Timestamp,
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const AuditFilters = z
  .object({
    targetId: RecordId,
    // The platform's ids are only unique within one kind of record.
    targetType: RecordId,
    adminId: RecordId,
    action: RecordId.toLowerCase(),
    period: ReportPeriod,
    firstDay: z.iso.date(),
    lastDay: z.iso.date(),
  })
  .partial()
  .refine(({ firstDay, lastDay }) => !firstDay || !lastDay || firstDay <= lastDay, {
    path: ['lastDay'],
    error: 'The last day is before the first',
  });
export type AuditFilters = z.infer<typeof AuditFilters>;

export const AuditQuery = AuditFilters.safeExtend(PageQuery.shape);
export type AuditQuery = z.infer<typeof AuditQuery>;

/** What the log can be filtered by. */
export const AuditChoices = z.object({
  admins: z.array(z.object({ id: z.string(), name: z.string() })),
  /** Those of the entries that the reader may see. */
  actions: z.array(z.string()),
});
export type AuditChoices = z.infer<typeof AuditChoices>;
